import type { Exercise } from '../../exercise';
import { inYourHands } from './in-your-hands';
import { letterFromAFriend } from './letter-from-a-friend';

export const changeExercises: readonly Exercise[] = [inYourHands, letterFromAFriend];
