import type { Exercise } from '@cbt/core';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IllustrationFrame } from '../ui/illustrations/illustration';
import { MotifScene } from '../ui/illustrations/motif-scene';

interface ExercisePictureProps {
  exercise: Exercise;
  style: StyleProp<ViewStyle>;
}

export function ExercisePicture({ exercise, style }: ExercisePictureProps): ReactElement {
  return (
    <IllustrationFrame style={style}>
      <MotifScene category={exercise.category} motif={exercise.motif} />
    </IllustrationFrame>
  );
}
