import { hasSameContent, type JournalEntry } from '@cbt/core';

import { autosaveJournalEntry } from './journal';
import { selectById } from './record-sql';
import { getLoadedRecord, setLoadedRecord } from './record-store';
import type { Storage } from './storage';
import { tables, type Table } from './tables';
import { useStoreRowIds } from './use-store';

// Edits wait in this buffer until they are committed. It belongs to the store and not to the
// editor, so that text which cannot be written outlives the screen. Neither table is on disk.
const bufferedEntries: Table<JournalEntry> = { ...tables.entries, name: 'buffered_entries' };
const FAILED_ENTRIES_TABLE = 'failed_entries';

export function bufferEntry({ store }: Storage, entry: JournalEntry): void {
  setLoadedRecord(store, bufferedEntries, entry);
}

export function isEntryBuffered({ store }: Storage, entryId: string): boolean {
  return store.hasRow(bufferedEntries.name, entryId);
}

export function dropBufferedEntry({ store }: Storage, entryId: string): void {
  store.delRow(bufferedEntries.name, entryId).delRow(FAILED_ENTRIES_TABLE, entryId);
}

/** Takes an id, so that a retry from a closed editor cannot overwrite newer edits. */
export async function commitBufferedEntry(storage: Storage, entryId: string): Promise<void> {
  const { store } = storage;
  const entry = getLoadedRecord(store, bufferedEntries, entryId);
  if (!entry) return;
  try {
    await autosaveJournalEntry(storage, entry);
  } catch (error) {
    if (store.hasRow(bufferedEntries.name, entryId))
      store.setRow(FAILED_ENTRIES_TABLE, entryId, { hasFailed: true });
    throw error;
  }
  const newestEntry = getLoadedRecord(store, bufferedEntries, entryId);
  if (newestEntry && hasSameContent(newestEntry, entry)) dropBufferedEntry(storage, entryId);
}

/** Returns the ids of the buffered entries whose last commit failed. */
export function useFailedEntryIds({ store }: Storage): string[] {
  return useStoreRowIds(store, FAILED_ENTRIES_TABLE);
}

/** Returns the newest version of an entry: buffered, its working copy, or the entry itself. */
export async function loadEditableEntry(
  storage: Storage,
  entryId: string,
): Promise<JournalEntry | undefined> {
  const { ids, rowCount } = await storage.loadRecords(tables.entries, selectById(entryId));
  if (ids.length < rowCount) throw new Error(`Entry ${entryId} is unreadable`);
  await storage.loadRecords(tables.workingCopies, selectById(entryId));
  return (
    getLoadedRecord(storage.store, bufferedEntries, entryId) ??
    getLoadedRecord(storage.store, tables.workingCopies, entryId) ??
    getLoadedRecord(storage.store, tables.entries, entryId)
  );
}
