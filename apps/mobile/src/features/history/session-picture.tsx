import { findExercise, PANIC_HELP_ID } from '@cbt/core';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ExercisePicture } from '../../components/exercise-picture';
import { Illustration } from '../../ui/illustrations/illustration';

interface SessionPictureProps {
  exerciseId: string;
  style: StyleProp<ViewStyle>;
}

export function SessionPicture({ exerciseId, style }: SessionPictureProps): ReactElement {
  const exercise = findExercise(exerciseId);
  if (exercise) return <ExercisePicture exercise={exercise} style={style} />;
  return <Illustration scene={exerciseId === PANIC_HELP_ID ? 'panic' : 'journal'} style={style} />;
}
