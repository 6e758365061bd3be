import { buildEntry, buildMessage } from '@cbt/core/test/builders';

import { readEntriesAfterRestart } from './fault-helpers';
import type { DatabaseFile } from '../../../src/services/database-file';
import { deleteJournalEntry, saveJournalEntry } from '../../../src/storage/journal';
import { appendMessages } from '../../../src/storage/messages';
import { tables } from '../../../src/storage/tables';
import { openTestStorage } from '../../support/open-test-storage';

const entry = buildEntry();
const editedEntry = { ...entry, situation: 'Edited' };
const seed = { records: { entries: [entry] } };

/** Takes a lock on a second connection. Resolves to the function that releases it. */
async function acquireLock(databaseFile: DatabaseFile, sql = 'BEGIN IMMEDIATE') {
  const connection = await databaseFile.open();
  await connection.execute(sql);
  return () => connection.execute('ROLLBACK');
}

describe('while another connection holds the write lock', () => {
  it('the journal opens and reads', async () => {
    const { databaseFile } = await openTestStorage(seed);
    const releaseLock = await acquireLock(databaseFile);

    expect(await readEntriesAfterRestart(databaseFile)).toEqual([entry]);
    await releaseLock();
  });

  it('the journal opens with an interrupted request that it cannot mark as failed', async () => {
    const { storage, databaseFile } = await openTestStorage(seed);
    await appendMessages(storage, [buildMessage({ state: 'sending' })]);
    const releaseLock = await acquireLock(databaseFile);

    expect(await readEntriesAfterRestart(databaseFile)).toEqual([entry]);
    await releaseLock();
  });

  it('a save rejects and changes nothing', async () => {
    const { storage, databaseFile } = await openTestStorage(seed);
    const releaseLock = await acquireLock(databaseFile);

    await expect(saveJournalEntry(storage, editedEntry)).rejects.toThrow('database is locked');

    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
    await releaseLock();
  });

  it('a failed save succeeds when it is repeated after the release', async () => {
    const { storage, databaseFile } = await openTestStorage(seed);
    const releaseLock = await acquireLock(databaseFile);
    await expect(saveJournalEntry(storage, editedEntry)).rejects.toThrow('database is locked');

    await releaseLock();
    await saveJournalEntry(storage, editedEntry);

    expect(await readEntriesAfterRestart(databaseFile)).toEqual([editedEntry]);
  });
});

describe('while another connection is reading', () => {
  it('a deletion succeeds although the WAL cannot be emptied', async () => {
    const { storage, databaseFile } = await openTestStorage(seed);
    const releaseLock = await acquireLock(databaseFile, 'BEGIN; SELECT * FROM entries');

    await deleteJournalEntry(storage, entry.id);

    expect(await storage.readRecords(tables.entries)).toEqual([]);
    await releaseLock();
  });
});
