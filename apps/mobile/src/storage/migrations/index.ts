import { createTablesSql } from './001-create-tables';
import type { SqlConnection } from '../../services/database-file';

/** Migration n takes `user_version` from n - 1 to n. A released migration never changes. */
const migrations: readonly string[] = [createTablesSql];

export const LATEST_SCHEMA_VERSION = migrations.length;

export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  if (!row) throw new Error('PRAGMA user_version returned no row');
  return row.user_version;
}

/** The caller supplies the transaction, so that a failed migration changes nothing. */
export async function applyMigrations(
  connection: SqlConnection,
  schemaVersion: number,
): Promise<void> {
  if (schemaVersion > LATEST_SCHEMA_VERSION) {
    throw new Error(
      `user_version must be at most ${LATEST_SCHEMA_VERSION}, received ${schemaVersion}`,
    );
  }
  for (const sql of migrations.slice(schemaVersion)) await connection.execute(sql);
  await connection.execute(`PRAGMA user_version = ${LATEST_SCHEMA_VERSION}`);
}
