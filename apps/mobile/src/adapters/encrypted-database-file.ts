import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createKey, deleteKeys, readKey } from './database-keys';
import { createSqlConnection } from './sqlite-connection';
import type { DatabaseFile, SqlConnection } from '../services/database-file';

const FILE_NAME = 'journal.db';
const DIRECTORY_NAME_PATTERN = /^database-(\d+)$/;

function getDirectory(fileIndex: number): Directory {
  return new Directory(Paths.document, `database-${fileIndex}`);
}

function listFileIndexes(): number[] {
  return Paths.document
    .list()
    .flatMap(({ name }) => DIRECTORY_NAME_PATTERN.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);
}

function getCurrentFileIndex(): number {
  return listFileIndexes().at(-1) ?? 0;
}

async function readOrCreateKey(fileIndex: number): Promise<string> {
  const storedKey = await readKey(fileIndex);
  if (storedKey !== null) return storedKey;
  if (new File(getDirectory(fileIndex), FILE_NAME).exists)
    throw new Error(`Database file ${fileIndex} exists, but its key is missing`);
  return createKey(fileIndex);
}

async function applyKey(connection: SqlConnection, hexKey: string): Promise<void> {
  // The x'…' form is a raw key, which skips SQLCipher's slow key derivation.
  await connection.execute(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores both pragmas and would store the journal unencrypted.
  const versionRows = await connection.query('PRAGMA cipher_version', []);
  if (versionRows.length === 0) throw new Error('expo-sqlite was built without SQLCipher');
}

/**
 * Each database has a numbered directory, shared with its WAL files, and a key of the same number.
 * The highest number is current. Archiving only creates the next directory, so it is atomic.
 */
export function createEncryptedDatabaseFile(): DatabaseFile {
  return {
    async open() {
      const fileIndex = getCurrentFileIndex();
      const hexKey = await readOrCreateKey(fileIndex);
      const { uri } = getDirectory(fileIndex);
      const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true }, uri);
      const connection = createSqlConnection(database);
      try {
        await applyKey(connection, hexKey);
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
    archive: () => Promise.resolve().then(() => getDirectory(getCurrentFileIndex() + 1).create()),
    async deleteAll() {
      const lastFileIndex = getCurrentFileIndex();
      // In this order an interruption neither makes an archive current nor leaves a keyless file.
      for (const fileIndex of listFileIndexes()) getDirectory(fileIndex).delete();
      await deleteKeys(lastFileIndex);
    },
  };
}
