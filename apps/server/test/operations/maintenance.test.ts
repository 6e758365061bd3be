import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';

import { pruneExpiredRows } from '../../src/maintenance/prune-expired-rows';
import { saveProcessedNotification } from '../../src/subscriptions/notification-queries';
import { TEST_ENTRY } from '../support/create-ai-test-server';
import { createTestServer } from '../support/create-test-server';
import { TEST_DATE, TEST_NOW } from '../support/test-clock';

async function startWithRowInEachTable() {
  const testServer = await createTestServer();
  const { database, post, postChat } = testServer;
  await postChat();
  await post('/v1/reports', { reason: 'other' });
  await post('/v1/purchases', { store: 'apple', purchaseToken: 'fake:monthly:1' });
  await saveProcessedNotification(database, {
    store: 'apple',
    notificationId: '1',
    processedAt: TEST_NOW,
  });
  return testServer;
}

describe('pruneExpiredRows', () => {
  it.each([
    ['usageCounters', 9],
    ['freeTrafficCounters', 9],
    ['storeNotifications', 14],
    ['reports', 90],
    ['purchases', 90],
    ['purchaseLinks', 90],
  ] as const)('keeps %s for %i days', async (table, dayCount) => {
    const { database } = await startWithRowInEachTable();
    const rowCounts = [];

    for (const ageInDays of [dayCount, dayCount + 1]) {
      await pruneExpiredRows(database, addDays(TEST_NOW, ageInDays));
      rowCounts.push((await database.selectFrom(table).selectAll().execute()).length);
    }

    expect(rowCounts).toEqual([1, 0]);
  });

  it('keeps a weekly counter until its week has ended in every time zone', async () => {
    const { database, post, clock } = await createTestServer();
    await post('/v1/analyses', { entry: TEST_ENTRY, localDate: TEST_DATE });
    clock.setTime('2027-03-14T23:59:59-12:00');

    await pruneExpiredRows(database, clock.now());

    const response = await post('/v1/analyses', { entry: TEST_ENTRY, localDate: '2027-03-14' });
    expect(response.statusCode).toBe(402);
  });

  it('keeps an active purchase however long ago it was checked', async () => {
    const { database, grantSubscription, getEntitlement } = await createTestServer();
    await grantSubscription();

    await pruneExpiredRows(database, addDays(TEST_NOW, 200));

    expect(await getEntitlement()).toMatchObject({ active: true });
  });
});

describe('an instance that starts', () => {
  async function runSecondInstance(databaseUrl: string) {
    const { server } = await createTestServer({ databaseUrl });
    await server.close();
  }

  it('prunes expired rows', async () => {
    const { database, databaseUrl } = await startWithRowInEachTable();
    await database
      .updateTable('reports')
      .set({ createdAt: new Date(0) })
      .execute();

    await runSecondInstance(databaseUrl);

    expect(await database.selectFrom('reports').selectAll().execute()).toEqual([]);
  });

  it('refreshes a purchase that is due', async () => {
    const { database, databaseUrl, getEntitlement } = await startWithRowInEachTable();
    await database
      .updateTable('purchases')
      .set({ entitledUntil: null, nextCheckAt: TEST_NOW })
      .execute();

    await runSecondInstance(databaseUrl);

    expect(await getEntitlement()).toMatchObject({ active: true });
  });
});
