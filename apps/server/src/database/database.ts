import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';

import type { Tables } from './tables';

export type Database = Kysely<Tables>;

// pg also applies it to the wait for a free connection, which is long during a burst of requests.
const CONNECTION_TIMEOUT_MS = 20_000;
const SOCKET_TIMEOUT_MS = 20_000;

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), or a socket's error code.
// ENOENT is a Unix socket whose server has stopped.
const UNAVAILABLE_CODE_PATTERN =
  /^((08|53|57)\w{3}|E(CONN(REFUSED|RESET)|(HOST|NET)UNREACH|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|NOENT))$/;
// pg gives no code to a lost connection or a timeout.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error) return UNAVAILABLE_CODE_PATTERN.test(String(error.code));
  return UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}

export function createDatabase(databaseUrl: string, socketTimeoutMs = SOCKET_TIMEOUT_MS): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(socketTimeoutMs),
  });
  pool.on('error', ignoreConnectionLoss);
  pool.on('connect', (client) => client.on('error', ignoreConnectionLoss));
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** pg's `query_timeout` would return an unresponsive connection to the pool. This closes it. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

/**
 * An `error` event without a listener ends the process. No action is needed: the query in
 * progress rejects, and the pool replaces the connection.
 */
function ignoreConnectionLoss(): void {}
