import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedStyle = { backgroundColor: isDark ? colors.background : colors.surface };
  return (
    <Row
      role="tablist"
      align="stretch"
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && selectedStyle]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
