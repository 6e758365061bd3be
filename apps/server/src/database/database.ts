import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 20_000;

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionLoss);
  pool.on('connect', (client) => client.on('error', ignoreConnectionLoss));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/**
 * An `error` event without a listener ends the process. No action is needed: the query in
 * progress rejects, and the pool replaces the connection.
 */
function ignoreConnectionLoss(): void {}
