import { buildEntry, buildMessage, TEST_NOW } from '@cbt/core/test/builders';
import { symlinkSync } from 'node:fs';

import {
  buildLongEntry,
  createClosedDatabaseFile,
  limitPageCount,
  readEntriesAfterRestart,
} from './fault-helpers';
import { AUTOSAVE_RETRY_MS, createAutosaver } from '../../../src/storage/autosaver';
import { importEntries } from '../../../src/storage/import';
import {
  autosaveJournalEntry,
  deleteJournalEntry,
  saveJournalEntry,
} from '../../../src/storage/journal';
import { appendMessages } from '../../../src/storage/messages';
import { openStorage } from '../../../src/storage/open-storage';
import { tables } from '../../../src/storage/tables';
import { createBackupBytes, restoreBackupBytes } from '../backup/backup-helpers';

const FULL_MESSAGE = 'database or disk is full';
const entry = buildEntry();

async function openOnFullDisk(entries = [entry]) {
  const databaseFile = await createClosedDatabaseFile({ records: { entries } });
  // SQLite raises the limit to the file's current size.
  return { databaseFile, storage: await openStorage(limitPageCount(databaseFile, 1), TEST_NOW) };
}

afterEach(() => jest.useRealTimers());

describe('on a full disk', () => {
  it('the journal opens and reads', async () => {
    const { storage } = await openOnFullDisk();

    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('the journal opens although the WAL index file cannot be created', async () => {
    const databaseFile = await createClosedDatabaseFile({ records: { entries: [entry] } });
    symlinkSync('missing-directory/file', `${databaseFile.path}-shm`);

    expect(await readEntriesAfterRestart(databaseFile)).toEqual([entry]);
  });

  it('a failed edit leaves the saved entry intact', async () => {
    const { storage, databaseFile } = await openOnFullDisk();

    const saving = saveJournalEntry(storage, buildLongEntry({ id: entry.id }));

    await expect(saving).rejects.toThrow(FULL_MESSAGE);
    expect(await readEntriesAfterRestart(databaseFile)).toEqual([entry]);
  });

  it('autosave commits the text once there is space', async () => {
    const { storage, databaseFile } = await openOnFullDisk();
    jest.useFakeTimers();
    const draft = buildLongEntry({ status: 'draft' });
    const autosaver = createAutosaver((value) => autosaveJournalEntry(storage, value));
    autosaver.schedule(draft);
    expect(await autosaver.flush()).toBe(false);

    await storage.query('PRAGMA max_page_count = 1000', []);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_RETRY_MS);

    expect(await readEntriesAfterRestart(databaseFile)).toEqual([entry, draft]);
  });

  it('a failed message leaves no part of its conversation', async () => {
    const { storage } = await openOnFullDisk();
    const messages = [buildMessage(), buildMessage({ text: buildLongEntry().situation })];

    await expect(appendMessages(storage, messages)).rejects.toThrow(FULL_MESSAGE);

    expect(await storage.readRecords(tables.conversations)).toEqual([]);
  });

  it('a restore changes nothing', async () => {
    const messages = [buildMessage({ text: buildLongEntry().situation })];
    const bytes = await createBackupBytes({ records: { entries: [buildEntry()], messages } });
    const { storage } = await openOnFullDisk();

    await expect(restoreBackupBytes(storage, bytes)).rejects.toThrow(FULL_MESSAGE);

    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('an import changes nothing', async () => {
    const { storage } = await openOnFullDisk();

    const importing = importEntries(storage, [buildEntry(), buildLongEntry()], TEST_NOW);

    await expect(importing).rejects.toThrow(FULL_MESSAGE);
    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('deleting an entry makes room for another', async () => {
    const [oldEntry, newEntry] = [buildLongEntry(), buildLongEntry()];
    const { storage } = await openOnFullDisk([oldEntry]);

    await deleteJournalEntry(storage, oldEntry.id);
    await saveJournalEntry(storage, newEntry);

    expect(await storage.readRecords(tables.entries)).toEqual([newEntry]);
  });
});
