import { buildEntry, TEST_NOW } from '@cbt/core/test/builders';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { copyDatabaseFile, readEntriesAfterRestart } from './fault-helpers';
import { saveJournalEntry } from '../../../src/storage/journal';
import { openStorage } from '../../../src/storage/open-storage';
import {
  createTestDatabaseFile,
  openTestConnection,
  type TestDatabaseFile,
} from '../../support/test-database-file';

// libsql's page encryption stands in for SQLCipher. The adapter's own test covers the keychain.

const entry = buildEntry();

function applyKey(databaseFile: TestDatabaseFile, encryptionKey: string | undefined) {
  return {
    ...databaseFile,
    open: async () => openTestConnection(databaseFile.path, encryptionKey),
  };
}

async function createEncryptedFile() {
  const databaseFile = createTestDatabaseFile();
  mkdirSync(dirname(databaseFile.path));
  const storage = await openStorage(applyKey(databaseFile, 'right'), TEST_NOW);
  await saveJournalEntry(storage, entry);
  await storage.query('PRAGMA wal_checkpoint(TRUNCATE)', []);
  return copyDatabaseFile(databaseFile.path);
}

describe.each([
  ['a wrong key', 'wrong'],
  ['no key', undefined],
])('opening an encrypted file with %s', (_description, encryptionKey) => {
  it('rejects and leaves the file as it is', async () => {
    const databaseFile = await createEncryptedFile();
    const expectedBytes = readFileSync(databaseFile.path);

    const opening = openStorage(applyKey(databaseFile, encryptionKey), TEST_NOW);

    await expect(opening).rejects.toThrow('file is not a database');
    expect(readFileSync(databaseFile.path).equals(expectedBytes)).toBe(true);
  });

  it('does not stop the right key from opening it later', async () => {
    const databaseFile = await createEncryptedFile();

    await expect(openStorage(applyKey(databaseFile, encryptionKey), TEST_NOW)).rejects.toThrow();

    expect(await readEntriesAfterRestart(applyKey(databaseFile, 'right'))).toEqual([entry]);
  });
});
