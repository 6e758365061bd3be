import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabase, isDatabaseUnavailableError } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate-database';
import { createTestServer } from '../support/create-test-server';
import { startDatabaseProxy } from '../support/database-proxy';
import { createTestDatabase } from '../support/test-database';
import { POLL_OPTIONS } from '../support/wait-until';

async function startDuringOutage() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const proxy = await startDatabaseProxy(url);
  onTestFinished(proxy.close);
  const testServer = await createTestServer({ databaseUrl: proxy.url });
  await testServer.grantSubscription();
  proxy.startOutage();
  return { ...testServer, proxy };
}

describe('migrateDatabase', () => {
  it('succeeds on each of four instances that start together', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const databases = Array.from({ length: 4 }, () => createDatabase(url));
    for (const database of databases) onTestFinished(() => database.destroy());

    const results = await Promise.allSettled(databases.map(migrateDatabase));

    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });
});

describe('a database outage', () => {
  it.each([
    ['/health', 200],
    ['/ready', 503],
    ['/v1/entitlement', 503],
  ])('makes %s answer %i', async (url, expectedStatus) => {
    const { get } = await startDuringOutage();

    expect((await get(url)).statusCode).toBe(expectedStatus);
  });

  it('needs no restart of the server afterwards', async () => {
    const { proxy, get, getEntitlement } = await startDuringOutage();
    await get('/ready');

    proxy.endOutage();

    await expect.poll(getEntitlement, POLL_OPTIONS).toMatchObject({ active: true });
  });

  it('fails only the transaction that it interrupts', async () => {
    const { database, get } = await createTestServer();

    const interruptedTransaction = database
      .transaction()
      .execute((transaction) =>
        sql`SELECT pg_terminate_backend(pg_backend_pid())`.execute(transaction),
      );

    await expect(interruptedTransaction).rejects.toSatisfy(isDatabaseUnavailableError);
    expect((await get('/ready')).statusCode).toBe(200);
  });
});

describe('a query that gets no response', () => {
  async function runBlockedQuery() {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const lockHolder = new pg.Client(url);
    await lockHolder.connect();
    onTestFinished(() => lockHolder.end());
    await lockHolder.query('SELECT pg_advisory_lock(1)');
    const database = createDatabase(url, 1000);
    onTestFinished(() => database.destroy());
    const error = await sql`SELECT pg_advisory_lock(1)`.execute(database).catch((reason) => reason);
    return { database, error };
  }

  it('fails as an outage', async () => {
    const { error } = await runBlockedQuery();

    expect(error).toSatisfy(isDatabaseUnavailableError);
  });

  it('does not block later queries', async () => {
    const { database } = await runBlockedQuery();

    await expect
      .poll(() => sql`SELECT 1 AS value`.execute(database), POLL_OPTIONS)
      .toMatchObject({ rows: [{ value: 1 }] });
  });
});
