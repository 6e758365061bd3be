import { createFakeModelClient } from '../../dev/fake-model-client';
import { buildServer, type ServerOptions } from '../../src/build-server';
import { systemClock } from '../../src/clock';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate-database';
import { createTestDatabase } from './test-database';

/**
 * Starts the real server on a loopback port, with its own database, the fake model and the fake
 * store. It depends on no test runner; the caller must call `close`.
 */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  await migrateDatabase(database);

  const logLines: string[] = [];
  const server = await buildServer({
    database,
    modelClient: createFakeModelClient(),
    purchaseVerifiers: {},
    clock: systemClock,
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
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
