import type { Exercise } from '../../exercise';
import { findYourNorth } from './find-your-north';
import { oneSmallThing } from './one-small-thing';

export const motivationExercises: readonly Exercise[] = [oneSmallThing, findYourNorth];
