import { buildCheckIn, buildEntry, buildSession, TEST_TODAY } from '@cbt/core/test/builders';

import { loadActivity } from '../../src/storage/activity';
import { loadProgressSummary } from '../../src/storage/progress';
import { createStorage } from '../../src/storage/storage';
import { openTestStorage } from '../support/open-test-storage';

async function loadSummary(records) {
  const { storage } = await openTestStorage({ records });
  return loadProgressSummary(storage, TEST_TODAY);
}

describe('loadProgressSummary', () => {
  it.each([
    ['the Sunday before the eight weeks', '2026-11-15', 0],
    ['their first Monday', '2026-11-16', 1],
    ['tomorrow, after a flight west', '2027-01-09', 1],
  ])('counts the records of %s (%s) as %i', async (_description, localDate, expectedCount) => {
    const summary = await loadSummary({
      sessions: [buildSession({ localDate })],
      entries: [buildEntry({ localDate })],
      checkIns: [buildCheckIn({ localDate })],
    });

    expect(summary).toMatchObject({
      sessionCount: expectedCount,
      entryCount: expectedCount,
      checkInMood: { sampleSize: expectedCount },
    });
  });

  it('leaves out drafts and unfinished sessions', async () => {
    const summary = await loadSummary({
      sessions: [buildSession({ finishedAt: undefined })],
      entries: [buildEntry({ status: 'draft' })],
    });

    expect(summary).toMatchObject({ sessionCount: 0, entryCount: 0 });
  });

  it('skips a corrupt record and counts the rest', async () => {
    const entries = [buildEntry({ id: 'corrupt' }), buildEntry()];
    const { storage } = await openTestStorage({ records: { entries } });
    await storage.query("UPDATE entries SET json = '{' WHERE id = 'corrupt' RETURNING id", []);

    expect(await loadProgressSummary(storage, TEST_TODAY)).toMatchObject({ entryCount: 1 });
  });
});

describe.each([
  ['loadActivity', loadActivity],
  ['loadProgressSummary', loadProgressSummary],
])('query plans of %s', (_name, loadData) => {
  it('scan no table that grows with use', async () => {
    const { storage, databaseFile } = await openTestStorage();
    await storage.close();
    const connection = await databaseFile.open();
    const query = jest.fn(connection.query);

    await loadData(createStorage({ ...connection, query }, databaseFile.open), TEST_TODAY);

    const plans = await Promise.all(
      query.mock.calls.map(([sql, parameters]) =>
        connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
    );
    const planText = plans
      .flat()
      .map(({ detail }) => detail)
      .join('\n');
    expect(planText).toMatch(/SEARCH entries/);
    expect(planText).not.toMatch(/SCAN (entries|sessions|check_ins|conversations|streak_starts)/);
  });
});
