import type { Exercise } from '../exercise';
import { boxBreath } from './anxiety/box-breath';

export const exerciseCatalogue: readonly Exercise[] = [boxBreath];
