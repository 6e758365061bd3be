import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from './build-server';
import { systemClock } from './clock';
import { ConfigError } from './config/parse-environment';
import { readServerConfig, type ServerSettings } from './config/server-config';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { storeIds } from './subscriptions/purchase-verifier';

/** The options that differ between the production and dev entries. */
type EntryOptions = Omit<ServerOptions, 'database' | 'clock' | keyof ServerSettings>;

const SHUTDOWN_TIMEOUT_MS = 60_000;
const SHUTDOWN_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

/** Serves until the process receives SIGINT or SIGTERM. A ConfigError ends it with status 1. */
export async function runServer(createEntryOptions: () => EntryOptions): Promise<void> {
  try {
    await startServer(createEntryOptions);
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}

async function startServer(createEntryOptions: () => EntryOptions): Promise<void> {
  const { databaseUrl, host, port, settings } = readServerConfig(process.env);
  const entryOptions = createEntryOptions();
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database).catch((error: unknown) => {
    throw new ConfigError(`cannot migrate the database at DATABASE_URL: ${describeError(error)}`);
  });

  const server = await buildServer({ ...settings, ...entryOptions, database, clock: systemClock });
  for (const store of storeIds.filter((storeId) => !entryOptions.purchaseVerifiers[storeId])) {
    server.log.warn({ store }, 'the store has no credentials, so its purchases are refused');
  }

  closeOnSignalOrError(server, database);
  await server.listen({ host, port }).catch((error: unknown) => {
    throw new ConfigError(`cannot listen on HOST and PORT: ${describeError(error)}`);
  });
}

function closeOnSignalOrError(server: FastifyInstance, database: Database): void {
  // close-with-grace's own logger is off because it would print an error's message unredacted.
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger: false, skip: SHUTDOWN_SIGNALS } as const;
  const shutdown = closeWithGrace(options, async ({ err }) => {
    if (err) server.log.fatal({ err }, 'uncaught error');
    server.log.info('shutting down');
    await server.close();
    await database.destroy();
  });
  // A signal sent to the process group arrives again through npm. close-with-grace would exit
  // at the repeat, so it receives only the first.
  const firstSignal = new Promise((resolve) => {
    for (const signal of SHUTDOWN_SIGNALS) process.on(signal, resolve);
  });
  void firstSignal.then(() => shutdown.close());
}

// Node reports a failure to connect to each of a host's addresses with an empty message.
function describeError(error: unknown): string {
  return error instanceof AggregateError ? error.errors.join('; ') : String(error);
}
