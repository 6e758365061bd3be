import { createDefaultSettings, SETTINGS_ID } from '@cbt/core';

import { applyMigrations, LATEST_SCHEMA_VERSION, readSchemaVersion } from './migrations';
import { selectById, upsertRecords } from './record-sql';
import { runStartupRepairs } from './startup-repairs';
import { createStorage, type Storage } from './storage';
import { tables } from './tables';
import { runSqlTransaction } from './transaction';
import type { DatabaseFile, SqlConnection } from '../services/database-file';

// Without journal_size_limit, the WAL file would keep the size of the largest restore.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 500;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 5000000;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

async function openInLockingMode(
  databaseFile: Pick<DatabaseFile, 'open'>,
  lockingMode: 'NORMAL' | 'EXCLUSIVE',
): Promise<SqlConnection> {
  const connection = await databaseFile.open();
  try {
    await connection.execute(`PRAGMA locking_mode = ${lockingMode}; ${CONNECTION_PRAGMAS}`);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function openConnection(databaseFile: Pick<DatabaseFile, 'open'>): Promise<SqlConnection> {
  // A full disk has no room for the WAL index file, which even a read needs. With exclusive
  // locking, SQLite keeps that index in memory.
  return openInLockingMode(databaseFile, 'NORMAL').catch(() =>
    openInLockingMode(databaseFile, 'EXCLUSIVE'),
  );
}

/** Takes the write lock only if there is a migration to apply. */
async function prepareSchema(connection: SqlConnection, now: Date): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion === LATEST_SCHEMA_VERSION) return;
  await runSqlTransaction(connection, async () => {
    await applyMigrations(connection, schemaVersion);
    // Settings are created only with the schema. Missing settings mean damage, not a first run.
    if (schemaVersion === 0)
      await upsertRecords(connection, tables.settings, [createDefaultSettings(now)]);
  });
}

/** Rejects, leaving the stored records unchanged, if the database or its settings are unreadable. */
export async function openStorage(
  databaseFile: Pick<DatabaseFile, 'open'>,
  now: Date,
): Promise<Storage> {
  const connection = await openConnection(databaseFile);
  const storage = createStorage(connection, () => openConnection(databaseFile));
  try {
    await prepareSchema(connection, now);
    const settings = await storage.loadRecords(tables.settings, selectById(SETTINGS_ID));
    if (settings.ids.length === 0) throw new Error('The settings record is missing or unreadable');
    await storage.loadRecords(tables.entitlements);
    // A full disk or a lock must not stop the user from reading. The next start tries again.
    await runStartupRepairs(storage, connection, now).catch(() => undefined);
    return storage;
  } catch (error) {
    await storage.close();
    throw error;
  }
}
