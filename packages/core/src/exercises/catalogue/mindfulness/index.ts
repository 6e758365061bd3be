import { bodyScan } from './body-scan';
import { breathingSpace } from './breathing-space';
import { countTenBreaths } from './count-ten-breaths';
import { fiveSenses } from './five-senses';
import { goodMoment } from './good-moment';
import { goodWishes } from './good-wishes';
import { nameTheFeeling } from './name-the-feeling';
import { outlastAnUrge } from './outlast-an-urge';
import { skyAndWeather } from './sky-and-weather';
import { slowSteps } from './slow-steps';
import type { Exercise } from '../../exercise';

export const mindfulnessExercises: readonly Exercise[] = [
  fiveSenses,
  breathingSpace,
  countTenBreaths,
  bodyScan,
  skyAndWeather,
  slowSteps,
  nameTheFeeling,
  goodMoment,
  goodWishes,
  outlastAnUrge,
];
