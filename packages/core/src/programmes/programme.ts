import { type } from 'arktype';

import { focusAreaSchema } from '../exercises';

export const PROGRAMME_DAY_COUNT = 7;

const programmeDaySchema = type({
  title: '0 < string <= 40',
  // One element for each paragraph.
  lesson: '2 <= string[] <= 4',
  takeaway: '0 < string <= 100',
  exerciseId: 'string > 0',
});
export type ProgrammeDay = typeof programmeDaySchema.infer;

export const programmeSchema = type({
  focusArea: focusAreaSchema,
  title: '0 < string <= 32',
  description: 'string > 0',
  days: programmeDaySchema.array().exactlyLength(PROGRAMME_DAY_COUNT),
});
export type Programme = typeof programmeSchema.infer;
