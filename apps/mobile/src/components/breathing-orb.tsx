import { useMotify } from 'moti/author';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing } from 'react-native-reanimated';

import { Orb } from './orb';

interface BreathingOrbProps {
  size: number;
  /** The size to animate to, from 0 (exhaled) to 1 (inhaled). */
  fullness: number;
  durationMs: number;
}

const EXHALED_SCALE = 0.68;
const breathEasing = Easing.inOut(Easing.sin);

// Memoised, because each render would hand the running animation a new configuration.
export const BreathingOrb = memo(function BreathingOrb({
  size,
  fullness,
  durationMs,
}: BreathingOrbProps): ReactElement {
  const { style } = useMotify({
    from: { scale: EXHALED_SCALE },
    animate: { scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * fullness },
    transition: { scale: { type: 'timing', duration: durationMs, easing: breathEasing } },
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Orb size={size} />
    </Animated.View>
  );
});
