import { parseImportFile } from '@cbt/core';
import { buildEntry, TEST_NOW } from '@cbt/core/test/builders';

import { BATCH_SIZE } from '../../src/storage/batches';
import { importEntries } from '../../src/storage/import';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

const CSV = 'Date,Automatic thoughts\n2027-01-05,First\n2027-01-06,Second';

describe('importEntries', () => {
  it('adds nothing when a file without ids is imported twice', async () => {
    const { storage } = await openTestStorage();
    await importEntries(storage, parseImportFile(CSV).entries, TEST_NOW);

    await importEntries(storage, parseImportFile(CSV).entries, TEST_NOW);

    expect(await storage.readRecords(tables.entries)).toHaveLength(2);
  });

  it('keeps writing that is newer than the file', async () => {
    const [entry] = parseImportFile(CSV).entries;
    const editedEntry = {
      ...entry,
      automaticThoughts: 'Edited',
      updatedAt: TEST_NOW.toISOString(),
    };
    const { storage } = await openTestStorage({ records: { entries: [editedEntry] } });

    await importEntries(storage, [entry], TEST_NOW);

    expect(await storage.readRecords(tables.entries)).toEqual([editedEntry]);
  });

  it('updates an entry that is older than the file', async () => {
    const entry = buildEntry();
    const olderEntry = { ...entry, situation: 'Older', updatedAt: '2026-01-01T00:00:00.000Z' };
    const { storage } = await openTestStorage({ records: { entries: [olderEntry] } });

    await importEntries(storage, [entry], TEST_NOW);

    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('adds nothing if a write fails after the first batch', async () => {
    const entries = Array.from({ length: 2 * BATCH_SIZE }, () => buildEntry());
    const { storage, faults } = await openTestStorage();
    const failLaterWrites = (fraction: number) => fraction > 0.5 && (faults.write = 'fail');

    await expect(importEntries(storage, entries, TEST_NOW, failLaterWrites)).rejects.toThrow();

    expect(await storage.readRecords(tables.entries)).toEqual([]);
  });
});
