import type { Exercise } from '@cbt/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { RoundPicture } from './player-pictures';
import { categoryTones } from '../../components/category-tones';
import { useReduceMotion } from '../../services/use-device-state';
import { Column } from '../../ui/layout';
import { getToneColors } from '../../ui/palettes';
import { useColors } from '../../ui/theme';

interface ProgressRingProps {
  exercise: Exercise;
  size: number;
  /** From 0 to 1. */
  progress: number;
}

const STROKE_WIDTH = 7;
const PICTURE_INSET = 17;
// Equal to the interval between timer ticks, so that the ring moves without stopping.
const TRANSITION_MS = 1000;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The exercise's picture, inside a ring that fills clockwise from the top. */
export function ProgressRing({ exercise, size, progress }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const reduceMotion = useReduceMotion();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const drawnProgress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));

  useEffect(() => {
    const timing = { duration: TRANSITION_MS, easing: Easing.linear };
    drawnProgress.set(reduceMotion ? progress : withTiming(progress, timing));
  }, [drawnProgress, progress, reduceMotion]);

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={colors[getToneColors(categoryTones[exercise.category]).foreground]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <RoundPicture exercise={exercise} size={size - 2 * PICTURE_INSET} />
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
