import type { CheckIn, LocalDate } from '@cbt/core';

import { selectById, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

export const newestCheckInsSelection: Selection = { orderBy: 'local_date DESC' };

/** Creates the check-in of `localDate`, or changes its mood and keeps its note. */
export function saveCheckInMood(
  storage: Storage,
  change: Pick<CheckIn, 'localDate' | 'mood' | 'updatedAt'>,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const checkIn = await getRecord(tables.checkIns, change.localDate);
    await putRecord(tables.checkIns, { id: change.localDate, note: '', ...checkIn, ...change });
  });
}

/** Does nothing if the check-in was removed, so that a late autosave cannot bring it back. */
export function saveCheckInNote(
  storage: Storage,
  change: Pick<CheckIn, 'localDate' | 'note' | 'updatedAt'>,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const checkIn = await getRecord(tables.checkIns, change.localDate);
    if (checkIn) await putRecord(tables.checkIns, { ...checkIn, ...change });
  });
}

export function deleteCheckIn(storage: Storage, localDate: LocalDate): Promise<void> {
  return storage.write(({ deleteRecords }) =>
    deleteRecords(tables.checkIns, selectById(localDate)),
  );
}
