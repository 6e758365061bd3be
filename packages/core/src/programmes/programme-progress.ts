import { type } from 'arktype';

import { baseRecordSchema, localDateSchema, timestampSchema, toLocalDate } from '../common';
import { focusAreaSchema, type FocusArea } from '../exercises';
import { PROGRAMME_DAY_COUNT } from './programme';

const dayIndexSchema = type('number.integer >= 0').lessThan(PROGRAMME_DAY_COUNT);

/** `id` is the programme's focus area. */
export const programmeProgressSchema = baseRecordSchema.merge({
  id: focusAreaSchema,
  startedAt: timestampSchema,
  completedDays: type({ dayIndex: dayIndexSchema, localDate: localDateSchema }).array(),
});
export type ProgrammeProgress = typeof programmeProgressSchema.infer;

export function createProgrammeProgress(focusArea: FocusArea, now: Date): ProgrammeProgress {
  const timestamp = now.toISOString();
  return { id: focusArea, updatedAt: timestamp, startedAt: timestamp, completedDays: [] };
}

/** A day that is already complete keeps its date. */
export function addCompletedDay(
  progress: ProgrammeProgress,
  dayIndex: number,
  now: Date,
): ProgrammeProgress {
  if (progress.completedDays.some((day) => day.dayIndex === dayIndex)) return progress;
  return {
    ...progress,
    updatedAt: now.toISOString(),
    completedDays: [...progress.completedDays, { dayIndex, localDate: toLocalDate(now) }],
  };
}
