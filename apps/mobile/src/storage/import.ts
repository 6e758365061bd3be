import { mergeImportedEntry, type JournalEntry } from '@cbt/core';

import { processInBatches, scaleProgress, type ProgressListener } from './batches';
import type { SqlReader } from './record-sql';
import type { Storage } from './storage';
import { readStoredVersions } from './stored-versions';
import { tables } from './tables';

/** Entries that are already in the journal are in neither list. */
export interface ImportChanges {
  addedEntries: JournalEntry[];
  updatedEntries: JournalEntry[];
}

/** Compares `entries` with the journal. It writes nothing. */
export async function previewImport(
  reader: SqlReader,
  entries: JournalEntry[],
  now: Date,
  onProgress?: ProgressListener,
): Promise<ImportChanges> {
  const addedEntries: JournalEntry[] = [];
  const updatedEntries: JournalEntry[] = [];
  await processInBatches(entries, onProgress, async (batch) => {
    const storedEntries = await readStoredVersions(reader, tables.entries, batch);
    for (const entry of batch) {
      const storedEntry = storedEntries.get(entry.id);
      const mergedEntry = storedEntry && mergeImportedEntry(storedEntry, entry, now);
      if (mergedEntry) updatedEntries.push(mergedEntry);
      // An unreadable entry stays on disk, because the file may hold less than it does.
      else if (!storedEntries.has(entry.id)) addedEntries.push(entry);
    }
  });
  return { addedEntries, updatedEntries };
}

/** Compares again and writes in one transaction. Resolves to the number of entries written. */
export function importEntries(
  storage: Storage,
  entries: JournalEntry[],
  now: Date,
  onProgress?: ProgressListener,
): Promise<number> {
  return storage.write(async (transaction) => {
    const changes = await previewImport(
      transaction,
      entries,
      now,
      scaleProgress(onProgress, 0, 0.2),
    );
    const changedEntries = [...changes.addedEntries, ...changes.updatedEntries];
    await processInBatches(changedEntries, scaleProgress(onProgress, 0.2, 1), (batch) =>
      transaction.putRecords(tables.entries, batch),
    );
    return changedEntries.length;
  });
}
