import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqlConnection } from '../../src/adapters/sqlite-connection';
import type { DatabaseFile } from '../../src/services/database-file';

const FILE_INDEX_KEY = 'databaseFileIndex';

function readFileIndex(): number {
  return Number(localStorage.getItem(FILE_INDEX_KEY));
}

function getFileName(fileIndex: number): string {
  return `journal-${fileIndex}.db`;
}

/** Unencrypted SQLite in the browser's private file system. One tab can have it open at a time. */
export function createPreviewDatabaseFile(): DatabaseFile {
  return {
    open: async () => createSqlConnection(await openDatabaseAsync(getFileName(readFileIndex()))),
    archive() {
      localStorage.setItem(FILE_INDEX_KEY, String(readFileIndex() + 1));
      return Promise.resolve();
    },
    async deleteAll() {
      for (let fileIndex = readFileIndex(); fileIndex >= 0; fileIndex -= 1)
        await deleteDatabaseAsync(getFileName(fileIndex));
      localStorage.removeItem(FILE_INDEX_KEY);
    },
  };
}
