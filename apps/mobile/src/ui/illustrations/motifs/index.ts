import type { ExerciseMotif } from '@cbt/core';
import type { ComponentType } from 'react';

import { forestMotifs } from './forest';
import { mountainsMotifs } from './mountains';
import { nightMotifs } from './night';
import { seaMotifs } from './sea';
import { shoreMotifs } from './shore';
import { sunriseMotifs } from './sunrise';

export const motifComponents: Record<ExerciseMotif, ComponentType> = {
  ...seaMotifs,
  ...forestMotifs,
  ...sunriseMotifs,
  ...mountainsMotifs,
  ...nightMotifs,
  ...shoreMotifs,
};
