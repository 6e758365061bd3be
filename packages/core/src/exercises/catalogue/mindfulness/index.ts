import type { Exercise } from '../../exercise';
import { breathingSpace } from './breathing-space';
import { fiveSenses } from './five-senses';

export const mindfulnessExercises: readonly Exercise[] = [fiveSenses, breathingSpace];
