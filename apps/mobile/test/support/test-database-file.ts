import Database from 'libsql';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { DatabaseFile, SqlConnection, SqlValue } from '../../src/services/database-file';

export interface TestDatabaseFile extends DatabaseFile {
  path: string;
  /** The directories that hold archived database files. */
  archiveDirectories: string[];
}

const temporaryDirectories: string[] = [];

export function openTestConnection(path: string, encryptionKey?: string): SqlConnection {
  // libsql's type declarations omit its encryptionKey option.
  const options: Database.Options & { encryptionKey?: string } = { encryptionKey };
  const database = new Database(path, options);
  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters) => void database.prepare(sql).run(parameters),
    query: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare(sql).all(parameters) as Row[],
    close: async () => void database.close(),
  };
}

/** A real SQLite file in a temporary directory. */
export function createTestDatabaseFile(): TestDatabaseFile {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'cbt-journal-'));
  temporaryDirectories.push(rootDirectory);
  const currentDirectory = join(rootDirectory, 'current');
  const path = join(currentDirectory, 'journal.db');
  const archiveDirectories: string[] = [];
  return {
    path,
    archiveDirectories,
    async open() {
      mkdirSync(currentDirectory, { recursive: true });
      return openTestConnection(path);
    },
    async archive() {
      if (!existsSync(currentDirectory)) return;
      const archiveDirectory = join(rootDirectory, `archive-${archiveDirectories.length}`);
      renameSync(currentDirectory, archiveDirectory);
      archiveDirectories.push(archiveDirectory);
    },
    deleteAll: async () => rmSync(rootDirectory, { recursive: true }),
  };
}

export function deleteTestDatabaseFiles() {
  for (const directory of temporaryDirectories.splice(0))
    rmSync(directory, { recursive: true, force: true });
}
