import { buildCrisisContact, buildEntry, TEST_NOW } from '@cbt/core/test/builders';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createClosedDatabaseFile } from './fault-helpers';
import type { DatabaseFile } from '../../../src/services/database-file';
import { createBackup } from '../../../src/storage/backup/create-backup';
import { saveCrisisContact } from '../../../src/storage/crisis-contacts';
import { openStorage } from '../../../src/storage/open-storage';
import { createStorageController } from '../../../src/storage/storage-controller';
import { tables } from '../../../src/storage/tables';
import { openTestStorage } from '../../support/open-test-storage';
import { backupOptions, restoreBackupBytes } from '../backup/backup-helpers';

const PAGE_BYTES = 4096;
const entries = Array.from({ length: 100 }, (_, index) =>
  buildEntry({ situation: `Situation ${index}.` }),
);

async function createDamagedFile(applyDamage: (bytes: Buffer) => Buffer) {
  const databaseFile = await createClosedDatabaseFile({ records: { entries } });
  const damagedBytes = applyDamage(readFileSync(databaseFile.path));
  writeFileSync(databaseFile.path, damagedBytes);
  return { databaseFile, damagedBytes };
}

/** Imitates SQLCipher, whose connection fails every statement once it has read a damaged page. */
function makeErrorsPermanent(databaseFile: DatabaseFile) {
  async function open() {
    const { execute, run, query, close } = await databaseFile.open();
    let lastStatement = Promise.resolve();
    const chainCalls = (runStatement) => (sql, parameters) =>
      (lastStatement = lastStatement.then(() => runStatement(sql, parameters)));
    return { execute: chainCalls(execute), run: chainCalls(run), query: chainCalls(query), close };
  }
  return { open };
}

describe.each([
  ['an overwritten header', (bytes) => bytes.fill(0xff, 0, 100)],
  ['an overwritten schema', (bytes) => bytes.fill(0xff, 100, PAGE_BYTES)],
  ['its second half missing', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('a file with %s', (_description, applyDamage) => {
  it('fails to open and stays as it is', async () => {
    const { databaseFile, damagedBytes } = await createDamagedFile(applyDamage);

    await expect(openStorage(databaseFile, TEST_NOW)).rejects.toThrow(/malformed|not a database/);

    expect(readFileSync(databaseFile.path).equals(damagedBytes)).toBe(true);
  });

  it('is kept when the user starts afresh', async () => {
    const { databaseFile, damagedBytes } = await createDamagedFile(applyDamage);
    const controller = createStorageController(databaseFile, { now: () => TEST_NOW });
    await controller.open();

    await controller.archiveAndReopen();

    const archivePath = join(databaseFile.archiveDirectories[0], basename(databaseFile.path));
    expect(controller.state.getValue().status).toBe('ready');
    expect(readFileSync(archivePath).equals(damagedBytes)).toBe(true);
  });
});

describe('a file with one overwritten page of entries', () => {
  async function openDamagedStorage() {
    const { databaseFile } = await createDamagedFile((bytes) => {
      const pageOffset = Math.floor(bytes.indexOf('Situation 50.') / PAGE_BYTES) * PAGE_BYTES;
      return bytes.fill(0xff, pageOffset, pageOffset + PAGE_BYTES);
    });
    return openStorage(makeErrorsPermanent(databaseFile), TEST_NOW);
  }

  it('rejects a read across that page, rather than returning a shorter journal', async () => {
    const storage = await openDamagedStorage();

    await expect(storage.readRecords(tables.entries)).rejects.toThrow('malformed');
  });

  it('still saves after such a read', async () => {
    const storage = await openDamagedStorage();
    const contact = buildCrisisContact();
    await expect(storage.readRecords(tables.entries)).rejects.toThrow();

    await saveCrisisContact(storage, contact, TEST_NOW);

    expect(await storage.readRecords(tables.crisisContacts)).toEqual([contact]);
  });

  it('backs up the entries on every other page, and counts the rest', async () => {
    const { storage: newStorage } = await openTestStorage();

    const backup = await createBackup(await openDamagedStorage(), backupOptions);
    await restoreBackupBytes(newStorage, backup.bytes);

    const restoredEntries = await newStorage.readRecords(tables.entries);
    expect(restoredEntries.length).toBeGreaterThanOrEqual(90);
    expect(restoredEntries).toHaveLength(entries.length - backup.unreadableCount);
  });
});
