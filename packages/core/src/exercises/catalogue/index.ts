import type { Exercise } from '../exercise';
import { anxietyExercises } from './anxiety';
import { changeExercises } from './change';
import { mindfulnessExercises } from './mindfulness';
import { motivationExercises } from './motivation';
import { panicExercises } from './panic';
import { stressExercises } from './stress';

export const exerciseCatalogue: readonly Exercise[] = [
  ...anxietyExercises,
  ...stressExercises,
  ...motivationExercises,
  ...changeExercises,
  ...mindfulnessExercises,
  ...panicExercises,
];
