import { afterAnAttack } from './after-an-attack';
import { understandAnAttack } from './understand-an-attack';
import { wakingAtNight } from './waking-at-night';
import type { Exercise } from '../../exercise';

export const panicExercises: readonly Exercise[] = [
  understandAnAttack,
  afterAnAttack,
  wakingAtNight,
];
