import { exerciseCatalogue } from './catalogue';
import type { Exercise } from './exercise';

export function findExercise(exerciseId: string): Exercise | undefined {
  return exerciseCatalogue.find((exercise) => exercise.id === exerciseId);
}

export function canOpenExercise(exercise: Exercise, isPremium: boolean): boolean {
  return isPremium || !exercise.premium;
}
