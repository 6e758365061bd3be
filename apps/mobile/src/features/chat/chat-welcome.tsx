import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useQuickActions } from './use-quick-actions';
import { TouchableCard } from '../../ui/card';
import { FadeIn } from '../../ui/fade-in';
import { IconBadge } from '../../ui/icon-badge';
import { Illustration } from '../../ui/illustrations/illustration';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, radii, SCREEN_MARGIN, spacing } from '../../ui/tokens';

// On a shorter screen the picture would push the quick actions out of view.
const MIN_HEIGHT_FOR_PICTURE = 720;

export function ChatWelcome(): ReactElement {
  const quickActions = useQuickActions();
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={layoutStyles.grow}
    >
      <FadeIn style={styles.content}>
        {hasPicture && <Illustration scene="guide" style={styles.picture} />}
        <Text variant="heading" align="center">
          Start wherever you are
        </Text>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Write freely, or choose a way in.
        </Text>
        <Row wrap gap="md" align="stretch" style={styles.tiles}>
          {quickActions.map(({ label, icon, tone, disabled, onPress }) => (
            <TouchableCard
              key={label}
              haptic="selection"
              disabled={disabled}
              onPress={onPress}
              style={styles.tile}
            >
              <IconBadge icon={icon} tone={tone} size={38} />
              <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
              </Text>
            </TouchableCard>
          ))}
        </Row>
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  picture: {
    alignSelf: 'center',
    width: 168,
    height: 168,
    borderRadius: radii.pill,
    marginBottom: spacing.lg,
  },
  tiles: { marginTop: spacing.lg },
  tile: { flexBasis: '45%', flexGrow: 1, padding: spacing.md },
});
