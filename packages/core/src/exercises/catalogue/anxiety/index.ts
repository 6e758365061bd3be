import type { Exercise } from '../../exercise';
import { boxBreath } from './box-breath';
import { leavesOnAStream } from './leaves-on-a-stream';

export const anxietyExercises: readonly Exercise[] = [boxBreath, leavesOnAStream];
