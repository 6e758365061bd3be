import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

// Five labels must fit side by side on a 320-point screen.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };

  return (
    <Row role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;

        function handlePress(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={handlePress}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              {options?.tabBarIcon?.({ focused: isSelected, color: colors.primary, size: 22 })}
            </View>
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  label: { fontSize: 12 },
});
