import type { JournalEntry } from '@cbt/core';

import { selectById } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

/** Stores `entry` with the status that it has, and drops its working copy. */
export function saveJournalEntry(storage: Storage, entry: JournalEntry): Promise<void> {
  return storage.write(async ({ getRecord, putRecord, deleteRecords }) => {
    // An analysis may have arrived or been deleted since the caller read the entry.
    const storedEntry = await getRecord(tables.entries, entry.id);
    await putRecord(tables.entries, { ...entry, analysisId: storedEntry?.analysisId });
    await deleteRecords(tables.workingCopies, selectById(entry.id));
  });
}
