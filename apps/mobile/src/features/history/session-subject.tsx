import { findExercise, PANIC_HELP_ID } from '@cbt/core';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ExercisePicture } from '../../components/exercise-picture';
import { Illustration } from '../../ui/illustrations/illustration';

// A session belongs to a catalogue exercise, to Panic help, or to an exercise that this version of
// the app lacks, as after restoring a newer backup.

interface SessionPictureProps {
  exerciseId: string;
  style: StyleProp<ViewStyle>;
}

export function getSessionTitle(exerciseId: string): string {
  if (exerciseId === PANIC_HELP_ID) return 'Panic help';
  return findExercise(exerciseId)?.title ?? 'Exercise';
}

export function SessionPicture({ exerciseId, style }: SessionPictureProps): ReactElement {
  const exercise = findExercise(exerciseId);
  if (exercise) return <ExercisePicture exercise={exercise} style={style} />;
  return <Illustration scene={exerciseId === PANIC_HELP_ID ? 'panic' : 'journal'} style={style} />;
}
