import type { Exercise } from '../../exercise';
import { setOneThingDown } from './set-one-thing-down';
import { tenseAndRelease } from './tense-and-release';

export const stressExercises: readonly Exercise[] = [setOneThingDown, tenseAndRelease];
