import { butToAnd } from './but-to-and';
import { credit } from './credit';
import { findYourNorth } from './find-your-north';
import { fiveMinutes } from './five-minutes';
import { oneSmallThing } from './one-small-thing';
import { passengers } from './passengers';
import { promise } from './promise';
import { startAgain } from './start-again';
import { twoMinds } from './two-minds';
import { whenThen } from './when-then';
import type { Exercise } from '../../exercise';

export const motivationExercises: readonly Exercise[] = [
  oneSmallThing,
  findYourNorth,
  fiveMinutes,
  butToAnd,
  passengers,
  whenThen,
  credit,
  promise,
  twoMinds,
  startAgain,
];
