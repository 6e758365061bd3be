import { canOpenExercise, exerciseCatalogue, type Exercise } from '@cbt/core';

import type { ModelClient } from './model-client';

export interface GenerationContext {
  modelClient: ModelClient;
  isSubscriber: boolean;
  signal: AbortSignal;
}

/** The model may recommend only exercises that the user can open. */
export function listAllowedExercises(isSubscriber: boolean): Exercise[] {
  return exerciseCatalogue.filter((exercise) => canOpenExercise(exercise, isSubscriber));
}
