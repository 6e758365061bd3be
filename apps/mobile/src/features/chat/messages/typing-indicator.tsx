import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { useReduceMotion } from '../../../services/use-device-state';
import { Row } from '../../../ui/layout';
import { useColors } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

const DOT_DELAYS_MS = [0, 200, 400];

const pulseAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: 600,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function TypingIndicator(): ReactElement {
  const colors = useColors();
  const reduceMotion = useReduceMotion();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="The AI guide is writing"
      style={[styles.pill, { backgroundColor: colors.primaryContainer }]}
    >
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[
            styles.dot,
            { backgroundColor: colors.primary },
            !reduceMotion && { ...pulseAnimation, animationDelay },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    gap: 5,
    height: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
