import { type } from 'arktype';

import { baseRecordSchema, localDateSchema, timestampSchema } from '../common';
import { focusAreaSchema } from '../exercises';

/** `id` is the programme's focus area. */
export const programmeProgressSchema = baseRecordSchema.merge({
  id: focusAreaSchema,
  startedAt: timestampSchema,
  completedDays: type({ dayIndex: '0 <= number.integer < 7', localDate: localDateSchema }).array(),
});
export type ProgrammeProgress = typeof programmeProgressSchema.infer;
