import { createTestDatabase } from './test-database';
import { createFakeModelClient } from '../../dev/fake-model-client';
import { createFakePurchaseVerifiers } from '../../dev/fake-purchase-verifiers';
import { buildServer, type ServerOptions } from '../../src/build-server';
import { systemClock } from '../../src/clock';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate-database';

// Every test request comes from the loopback address.
const UNREACHED_LIMIT = 1_000_000;

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'database'>> {
  /** An existing database to use, such as that of another test server. */
  databaseUrl?: string;
}

/**
 * Starts the real server on a loopback port, with its own database, the fake model and the fake
 * store. It depends on no test runner; the caller must call `close`.
 */
export async function startTestServer({ databaseUrl, ...overrides }: TestServerOptions = {}) {
  const testDatabase = databaseUrl ? { url: databaseUrl, drop() {} } : await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  await migrateDatabase(database);

  const logLines: string[] = [];
  const server = await buildServer({
    database,
    modelClient: createFakeModelClient(),
    purchaseVerifiers: createFakePurchaseVerifiers(overrides.clock),
    clock: systemClock,
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    trustedProxies: [],
    addressRequestsPerMinute: UNREACHED_LIMIT,
    addressAiRequestsPerHour: UNREACHED_LIMIT,
    freeRequestsPerHour: UNREACHED_LIMIT,
    ...overrides,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function close() {
    server.server.closeAllConnections();
    await server.close();
    await database.destroy();
    await testDatabase.drop();
  }

  return { server, url, database, databaseUrl: testDatabase.url, logLines, close };
}
