import type { Exercise } from '@cbt/core';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Illustration } from '../ui/illustrations/illustration';

interface ExercisePictureProps {
  exercise: Exercise;
  style: StyleProp<ViewStyle>;
}

export function ExercisePicture({ exercise, style }: ExercisePictureProps): ReactElement {
  return (
    <Illustration
      scene={exercise.category === 'panic' ? 'anxiety' : exercise.category}
      style={style}
    />
  );
}
