import { hasSameContent, isEntryEmpty, type JournalEntry } from '@cbt/core';

import { selectById, selectByParent } from './record-sql';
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

/** Stores unfinished writing: as a working copy if the entry is saved, otherwise as a draft. */
export function autosaveJournalEntry(storage: Storage, entry: JournalEntry): Promise<void> {
  return storage.write(async ({ getRecord, putRecord, deleteRecords }) => {
    const storedEntry = await getRecord(tables.entries, entry.id);
    if (storedEntry?.status === 'saved') {
      if (hasSameContent(entry, storedEntry))
        await deleteRecords(tables.workingCopies, selectById(entry.id));
      else await putRecord(tables.workingCopies, { ...entry, status: 'saved' });
    } else if (entry.status === 'draft') {
      if (isEntryEmpty(entry)) await deleteRecords(tables.entries, selectById(entry.id));
      else await putRecord(tables.entries, entry);
    }
  });
}

export function discardWorkingCopy(storage: Storage, entryId: string): Promise<void> {
  return storage.write(({ deleteRecords }) =>
    deleteRecords(tables.workingCopies, selectById(entryId)),
  );
}

export function deleteJournalEntry(storage: Storage, entryId: string): Promise<void> {
  return storage.write(async ({ deleteRecords }) => {
    await deleteRecords(tables.entries, selectById(entryId));
    await deleteRecords(tables.workingCopies, selectById(entryId));
    await deleteRecords(tables.analyses, selectByParent(entryId));
  });
}
