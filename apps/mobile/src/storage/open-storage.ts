import { createDefaultSettings, SETTINGS_ID } from '@cbt/core';

import { applyMigrations, readSchemaVersion } from './migrations';
import { selectById, upsertRecords } from './record-sql';
import { createStorage, type Storage } from './storage';
import { tables } from './tables';
import { runSqlTransaction } from './transaction';
import type { DatabaseFile, SqlConnection } from '../services/database-file';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

async function prepareSchema(connection: SqlConnection, now: Date): Promise<void> {
  await runSqlTransaction(connection, async () => {
    const schemaVersion = await readSchemaVersion(connection);
    await applyMigrations(connection, schemaVersion);
    // Settings are created only with the schema. Missing settings mean damage, not a first run.
    if (schemaVersion === 0)
      await upsertRecords(connection, tables.settings, [createDefaultSettings(now)]);
  });
}

/** Marks the requests that were in flight when the app last closed as failed. */
async function failInterruptedRequests(storage: Storage): Promise<void> {
  const analyses = await storage.readRecords(tables.analyses, { where: "status = 'pending'" });
  const messages = await storage.readRecords(tables.messages, { where: "status = 'sending'" });
  await storage.write(async ({ putRecord }) => {
    for (const analysis of analyses)
      await putRecord(tables.analyses, { ...analysis, state: 'failed' });
    for (const message of messages)
      await putRecord(tables.messages, { ...message, state: 'failed' });
  });
}

/** Rejects, leaving the stored records unchanged, if the database or its settings are unreadable. */
export async function openStorage(databaseFile: DatabaseFile, now: Date): Promise<Storage> {
  const connection = await databaseFile.open();
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await prepareSchema(connection, now);
    const storage = createStorage(connection);
    const settings = await storage.loadRecords(tables.settings, selectById(SETTINGS_ID));
    if (settings.ids.length === 0) throw new Error('The settings record is missing or unreadable');
    await storage.loadRecords(tables.entitlements);
    // A full disk must not stop the user from reading. The next start tries again.
    await failInterruptedRequests(storage).catch(() => undefined);
    return storage;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
