import { addCompletedDay, createProgrammeProgress, type FocusArea } from '@cbt/core';

import type { Storage } from './storage';
import { tables } from './tables';

/** Starts the programme if this is its first completed day. */
export function completeProgrammeDay(
  storage: Storage,
  focusArea: FocusArea,
  dayIndex: number,
  now: Date,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const storedProgress = await getRecord(tables.programmeProgress, focusArea);
    const progress = storedProgress ?? createProgrammeProgress(focusArea, now);
    await putRecord(tables.programmeProgress, addCompletedDay(progress, dayIndex, now));
  });
}

export function restartProgramme(storage: Storage, focusArea: FocusArea, now: Date): Promise<void> {
  return storage.write(({ putRecord }) =>
    putRecord(tables.programmeProgress, createProgrammeProgress(focusArea, now)),
  );
}

export async function hasFinishedExerciseSince(
  storage: Storage,
  exerciseId: string,
  since: Date,
): Promise<boolean> {
  const rows = await storage.query(
    "SELECT 1 FROM sessions WHERE parent_id = ? AND status = 'finished' AND sort_key >= ? LIMIT 1",
    [exerciseId, since.toISOString()],
  );
  return rows.length > 0;
}
