import { buildEntry, TEST_NOW } from '@cbt/core/test/builders';
import { copyFileSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Seed } from '../../../dev/seed-records';
import type { DatabaseFile } from '../../../src/services/database-file';
import { openStorage } from '../../../src/storage/open-storage';
import { tables } from '../../../src/storage/tables';
import { openTestStorage } from '../../support/open-test-storage';
import { createTestDatabaseFile } from '../../support/test-database-file';

export function copyDatabaseFile(sourcePath: string) {
  const databaseFile = createTestDatabaseFile();
  mkdirSync(dirname(databaseFile.path));
  copyFileSync(sourcePath, databaseFile.path);
  return databaseFile;
}

/** Returns a copy that nothing has open. libsql keeps a closed file open until garbage collection. */
export async function createClosedDatabaseFile(seed: Seed) {
  const { storage, databaseFile } = await openTestStorage(seed);
  await storage.query('PRAGMA wal_checkpoint(TRUNCATE)', []);
  return copyDatabaseFile(databaseFile.path);
}

export async function readEntriesAfterRestart(databaseFile: DatabaseFile) {
  const storage = await openStorage(databaseFile, TEST_NOW);
  return storage.readRecords(tables.entries);
}

/** An entry that needs many new pages. */
export function buildLongEntry(overrides = {}) {
  return buildEntry({ situation: 'A long day. '.repeat(5000), ...overrides });
}

/** A write that would grow the file beyond `pageCount` pages fails with SQLITE_FULL. */
export function limitPageCount(databaseFile: DatabaseFile, pageCount: number): DatabaseFile {
  return {
    ...databaseFile,
    async open() {
      const connection = await databaseFile.open();
      await connection.execute(`PRAGMA max_page_count = ${pageCount}`);
      return connection;
    },
  };
}
