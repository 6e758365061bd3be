import { hasSameContent, isEntryEmpty, type JournalEntry } from '@cbt/core';

import { selectById, selectByParent } from './record-sql';
import type { Storage } from './storage';
import { advanceUpdatedAt } from './stored-versions';
import { tables } from './tables';

// A restore compares a working copy with its entry, so a write to either is dated after the other.

/** Stores `entry` with the status that it has, and drops its working copy. */
export function saveJournalEntry(storage: Storage, entry: JournalEntry): Promise<void> {
  return storage.write(async ({ query, getRecord, putRecord, deleteRecords }) => {
    // An analysis may have arrived or been deleted since the caller read the entry.
    const storedEntry = await getRecord(tables.entries, entry.id);
    const datedEntry = await advanceUpdatedAt({ query }, tables.workingCopies, entry);
    await putRecord(tables.entries, { ...datedEntry, analysisId: storedEntry?.analysisId });
    await deleteRecords(tables.workingCopies, selectById(entry.id));
  });
}

/** Stores unfinished writing: as a working copy if the entry is saved, otherwise as a draft. */
export function autosaveJournalEntry(storage: Storage, entry: JournalEntry): Promise<void> {
  return storage.write(async ({ query, getRecord, putRecord, deleteRecords }) => {
    const storedEntry = await getRecord(tables.entries, entry.id);
    if (storedEntry?.status === 'saved') {
      const datedEntry = await advanceUpdatedAt({ query }, tables.entries, entry);
      if (hasSameContent(entry, storedEntry))
        await deleteRecords(tables.workingCopies, selectById(entry.id));
      else await putRecord(tables.workingCopies, { ...datedEntry, status: 'saved' });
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
