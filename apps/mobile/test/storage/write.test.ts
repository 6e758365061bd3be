import { buildEntry, TEST_NOW } from '@cbt/core/test/builders';
import fc from 'fast-check';

import { openStorage } from '../../src/storage/open-storage';
import { selectById } from '../../src/storage/record-sql';
import { getLoadedRecord } from '../../src/storage/record-store';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

function saveEntry(storage, entry) {
  return storage.write(({ putRecord }) => putRecord(tables.entries, entry));
}

describe('storage.write', () => {
  it('stores any text unchanged', async () => {
    const { storage } = await openTestStorage();
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const examples = [['\uFFFDtext'], ['a\0b'], ['\ud83d'], ["'); DROP TABLE entries; --"]];

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: codeUnit }), async (situation) => {
        const entry = buildEntry({ situation });
        await saveEntry(storage, entry);

        expect(await storage.readRecords(tables.entries, selectById(entry.id))).toEqual([entry]);
        expect(getLoadedRecord(storage.store, tables.entries, entry.id)).toEqual(entry);
      }),
      { examples },
    );
  });

  it('rolls back every write of a transaction that fails', async () => {
    const { storage } = await openTestStorage();

    const write = storage.write(async ({ putRecord }) => {
      await putRecord(tables.entries, buildEntry());
      throw new Error('Second write failed');
    });

    await expect(write).rejects.toThrow('Second write failed');
    expect(await storage.readRecords(tables.entries)).toEqual([]);
  });

  it('leaves the store unchanged when a write fails', async () => {
    const { storage, faults } = await openTestStorage();
    faults.write = 'fail';

    await expect(saveEntry(storage, buildEntry())).rejects.toThrow();

    expect(storage.store.getRowCount(tables.entries.name)).toBe(0);
  });

  it('refuses a record that could not be read back', async () => {
    const { storage } = await openTestStorage();
    const entry = buildEntry({ emotions: [{ name: 'sad', before: Number.NaN }] });

    await expect(saveEntry(storage, entry)).rejects.toThrow('schema of table entries');
  });

  it('commits a write that is still queued at close', async () => {
    const { storage, databaseFile } = await openTestStorage();
    const entry = buildEntry();

    void saveEntry(storage, entry);
    await storage.close();

    const reopenedStorage = await openStorage(databaseFile, TEST_NOW);
    expect(await reopenedStorage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('removes a deleted record from the store', async () => {
    const { storage } = await openTestStorage();
    const entry = buildEntry();
    await saveEntry(storage, entry);

    await storage.write(({ deleteRecords }) => deleteRecords(tables.entries, selectById(entry.id)));

    expect(getLoadedRecord(storage.store, tables.entries, entry.id)).toBeUndefined();
  });

  it('keeps a bulk write out of memory', async () => {
    const { storage } = await openTestStorage();
    const entries = Array.from({ length: 250 }, () => buildEntry());

    await storage.write(({ putRecords }) => putRecords(tables.entries, entries));

    expect(storage.store.getRowCount(tables.entries.name)).toBe(0);
  });
});
