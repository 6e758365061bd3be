import { burnoutRecovery } from './burnout-recovery';
import { earlySigns } from './early-signs';
import { kettlePause } from './kettle-pause';
import { ruleYouCarry } from './rule-you-carry';
import { sayNo } from './say-no';
import { setOneThingDown } from './set-one-thing-down';
import { shareTheBlame } from './share-the-blame';
import { solveOneProblem } from './solve-one-problem';
import { tenseAndRelease } from './tense-and-release';
import { windDown } from './wind-down';
import type { Exercise } from '../../exercise';

export const stressExercises: readonly Exercise[] = [
  setOneThingDown,
  tenseAndRelease,
  kettlePause,
  burnoutRecovery,
  solveOneProblem,
  sayNo,
  windDown,
  ruleYouCarry,
  shareTheBlame,
  earlySigns,
];
