import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { Card } from './card';
import { Column } from './layout';
import { useColors } from './theme';
import { radii, spacing } from './tokens';
import { useReduceMotion } from '../services/use-device-state';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const pulseAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.pill,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  const reduceMotion = useReduceMotion();
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View style={[shape, !reduceMotion && pulseAnimation]} />;
}

/** The loading state of a list of text cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ gap: spacing.md }}>
          <Skeleton width="35%" />
          <Skeleton width="85%" height={20} />
          <Skeleton width="60%" />
        </Card>
      ))}
    </Column>
  );
}
