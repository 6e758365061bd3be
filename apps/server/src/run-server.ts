import closeWithGrace from 'close-with-grace';

import { buildServer, type ServerOptions } from './build-server';
import { systemClock } from './clock';
import { ConfigError } from './config/parse-environment';
import { readServerConfig } from './config/server-config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';

/** The options that differ between the production and dev entries. */
type EntryOptions = Omit<ServerOptions, 'database' | 'clock' | 'log'>;

const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Serves until the process receives SIGINT or SIGTERM. A ConfigError ends it with status 1. */
export async function runServer(createEntryOptions: () => EntryOptions): Promise<void> {
  try {
    const { databaseUrl, host, port, ...settings } = readServerConfig(process.env);
    const entryOptions = createEntryOptions();
    const database = createDatabase(databaseUrl);
    await migrateDatabase(database);
    const server = await buildServer({
      ...settings,
      ...entryOptions,
      database,
      clock: systemClock,
    });
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
      if (err) server.log.fatal({ err }, 'uncaught error');
      await server.close();
      await database.destroy();
    });
    await server.listen({ host, port });
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
