import { addLocalDays, calculateStreak } from '@cbt/core';
import {
  buildCheckIn,
  buildConversation,
  buildEntry,
  buildSession,
  TEST_NOW,
  TEST_TODAY,
} from '@cbt/core/test/builders';
import fc from 'fast-check';

import { loadActivity } from '../../src/storage/activity';
import { selectByIds } from '../../src/storage/record-sql';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

// The dates cross a leap day and the end of a month.
const dates = Array.from({ length: 7 }, (_, dayOffset) => addLocalDays('2028-02-26', dayOffset));

const writeArbitrary = fc.record({
  tableKey: fc.constantFrom('entries', 'sessions'),
  operation: fc.constantFrom('put', 'put', 'delete'),
  rows: fc.array(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      localDate: fc.constantFrom(...dates),
      isActive: fc.constantFrom(true, true, false),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

function applyWrite(storage, { tableKey, operation, rows }) {
  const records = rows.map(({ isActive, ...fields }) =>
    tableKey === 'entries'
      ? buildEntry({ ...fields, status: isActive ? 'saved' : 'draft' })
      : buildSession({ ...fields, finishedAt: isActive ? TEST_NOW.toISOString() : undefined }),
  );
  return storage.write(({ putRecords, deleteRecords }) =>
    operation === 'put'
      ? putRecords(tables[tableKey], records)
      : deleteRecords(tables[tableKey], selectByIds(rows.map(({ id }) => id))),
  );
}

async function readActiveDates(storage) {
  const entries = await storage.readRecords(tables.entries);
  const sessions = await storage.readRecords(tables.sessions);
  return [
    ...entries.filter(({ status }) => status === 'saved'),
    ...sessions.filter(({ finishedAt }) => finishedAt),
  ].map(({ localDate }) => localDate);
}

describe('loadActivity', () => {
  it('agrees with calculateStreak after any inserts, edits, backdating and deletes', async () => {
    const { storage } = await openTestStorage();

    await fc.assert(
      fc.asyncProperty(fc.array(writeArbitrary, { minLength: 3 }), async (writes) => {
        await storage.write(async ({ deleteRecords }) => {
          await deleteRecords(tables.entries, {});
          await deleteRecords(tables.sessions, {});
        });
        for (const write of writes) await applyWrite(storage, write);

        const activeDates = await readActiveDates(storage);
        for (const today of dates) {
          const { streakDayCount } = await loadActivity(storage, today);
          expect(streakDayCount).toBe(calculateStreak(activeDates, today));
        }
      }),
    );
  });

  it('counts a nine-year streak that was written newest first', async () => {
    const entries = Array.from({ length: 3300 }, (_, daysAgo) =>
      buildEntry({ localDate: addLocalDays(TEST_TODAY, -daysAgo) }),
    );
    const { storage } = await openTestStorage({ records: { entries } });

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ streakDayCount: 3300 });
  });

  it('leaves check-ins out of the streak', async () => {
    const { storage } = await openTestStorage({ records: { checkIns: [buildCheckIn()] } });

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ streakDayCount: 0 });
  });

  it('lists the active days from Monday to today', async () => {
    const entries = ['2027-01-03', '2027-01-04', '2027-01-09'].map((localDate) =>
      buildEntry({ localDate }),
    );
    const { storage } = await openTestStorage({ records: { entries, sessions: [buildSession()] } });

    const { activeWeekDates } = await loadActivity(storage, TEST_TODAY);

    expect(activeWeekDates).toEqual(['2027-01-04', '2027-01-08']);
  });

  it.each([
    ['a check-in', { checkIns: [buildCheckIn({ localDate: '2027-01-02' })] }],
    [
      'a conversation',
      { conversations: [buildConversation({ updatedAt: '2027-01-02T12:00:00.000Z' })] },
    ],
  ])('takes the date of last use from %s', async (_description, records) => {
    const entries = [buildEntry({ localDate: '2026-11-01' })];
    const { storage } = await openTestStorage({ records: { entries, ...records } });

    expect(await loadActivity(storage, TEST_TODAY)).toMatchObject({ lastUseDate: '2027-01-02' });
  });
});
