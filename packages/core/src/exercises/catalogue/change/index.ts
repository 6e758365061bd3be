import { forkInTheRoad } from './fork-in-the-road';
import { inYourCorner } from './in-your-corner';
import { inYourHands } from './in-your-hands';
import { letterFromAFriend } from './letter-from-a-friend';
import { missingWhatMattered } from './missing-what-mattered';
import { nameTheStory } from './name-the-story';
import { notKnowing } from './not-knowing';
import { oneFixedPoint } from './one-fixed-point';
import { weatheredBefore } from './weathered-before';
import { yearFromNow } from './year-from-now';
import type { Exercise } from '../../exercise';

export const changeExercises: readonly Exercise[] = [
  inYourHands,
  letterFromAFriend,
  nameTheStory,
  missingWhatMattered,
  oneFixedPoint,
  weatheredBefore,
  inYourCorner,
  forkInTheRoad,
  notKnowing,
  yearFromNow,
];
