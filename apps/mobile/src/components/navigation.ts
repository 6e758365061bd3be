import { canOpenExercise, type Exercise } from '@cbt/core';
import { router } from 'expo-router';

import { useIsPremium } from './use-is-premium';

const destinationPaths = { detail: '', player: '/play', programmePlayer: '/play?from=programme' };
export type ExerciseDestination = keyof typeof destinationPaths;

/** Why the Paywall opened. It arrives there as route parameters. */
export type PaywallTrigger =
  | { reason: 'message' | 'analysis' | 'settings' }
  | { reason: 'exercise'; exerciseId: string; destination: ExerciseDestination };

export function openPaywall(trigger: PaywallTrigger): void {
  router.navigate({ pathname: '/paywall', params: trigger });
}

export function getExercisePath(exerciseId: string, destination: ExerciseDestination): string {
  return `/exercise/${exerciseId}${destinationPaths[destination]}`;
}

/** The returned function opens the exercise, or the Paywall if it is locked. */
export function useOpenExercise(): (exercise: Exercise, destination: ExerciseDestination) => void {
  const isPremium = useIsPremium();
  return (exercise, destination) => {
    if (canOpenExercise(exercise, isPremium))
      router.navigate(getExercisePath(exercise.id, destination));
    else openPaywall({ reason: 'exercise', exerciseId: exercise.id, destination });
  };
}
