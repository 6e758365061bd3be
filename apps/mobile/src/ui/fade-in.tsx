import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_DURATION_MS } from './tokens';
import { useReduceMotion } from '../services/use-device-state';

const fadeAnimation = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_DURATION_MS,
};

export function FadeIn({ style, ...props }: ViewProps): ReactElement {
  const reduceMotion = useReduceMotion();
  return <Animated.View style={[style, !reduceMotion && fadeAnimation]} {...props} />;
}
