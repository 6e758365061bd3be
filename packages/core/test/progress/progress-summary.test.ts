import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addLocalDays,
  finishPracticeSession,
  getProgressPeriod,
  summariseProgress,
} from '../../src';
import { buildEntry, buildRatedSessions, buildSession, TEST_TODAY } from '../builders';

afterEach(() => vi.unstubAllEnvs());

function summariseRecords(records, today = TEST_TODAY) {
  return summariseProgress({ sessions: [], entries: [], checkIns: [], ...records }, today);
}

function countSessionsByWeek(sessionDates: string[], today = TEST_TODAY) {
  const sessions = sessionDates.map((localDate) => buildSession({ localDate }));
  return summariseRecords({ sessions }, today).weeks.map(({ sessionCount }) => sessionCount);
}

describe('getProgressPeriod', () => {
  it.each([
    ['Sunday', '2027-01-10', { startDate: '2026-11-16', endDate: '2027-01-10' }],
    ['Monday', '2027-01-11', { startDate: '2026-11-23', endDate: '2027-01-17' }],
  ])('spans eight whole weeks on a %s', (_dayName, today, expectedPeriod) => {
    expect(getProgressPeriod(today)).toEqual(expectedPeriod);
  });
});

describe('summariseProgress', () => {
  it('starts a new week on Monday, also across New Year', () => {
    const dates = ['2026-11-16', '2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'];

    expect(countSessionsByWeek(dates)).toEqual([1, 0, 0, 0, 0, 1, 2, 1]);
  });

  it.each([
    ['Europe/London', '2027-03-28', '2027-03-29'],
    ['Europe/London', '2026-10-25', '2026-10-26'],
    ['America/Santiago', '2026-09-06', '2026-09-07'],
  ])('keeps the week boundary in %s when the clocks change on %s', (timeZone, sunday, monday) => {
    vi.stubEnv('TZ', timeZone);

    expect(countSessionsByWeek([sunday, monday], monday)).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  });

  it('keeps a Sunday-night session in its week after a flight east', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const session = finishPracticeSession(buildSession(), new Date('2027-01-04T04:30:00Z'));
    vi.stubEnv('TZ', 'Europe/Paris');

    const { weeks } = summariseRecords({ sessions: [session] });

    expect(weeks.slice(-2)).toMatchObject([{ sessionCount: 1 }, { sessionCount: 0 }]);
  });

  it('puts each day of the period in exactly one week', () => {
    fc.assert(
      fc.property(fc.nat(800), fc.nat(55), (todayOffset, dayOffset) => {
        const today = addLocalDays(TEST_TODAY, todayOffset);
        const sessionDate = addLocalDays(getProgressPeriod(today).startDate, dayOffset);
        const expectedCounts = Array(8)
          .fill(0)
          .with(Math.floor(dayOffset / 7), 1);

        expect(countSessionsByWeek([sessionDate], today)).toEqual(expectedCounts);
      }),
    );
  });

  it('counts a backdated entry in the week of its date', () => {
    const { weeks } = summariseRecords({ entries: [buildEntry({ localDate: '2026-12-02' })] });

    expect(weeks.map(({ entryCount }) => entryCount)).toEqual([0, 0, 1, 0, 0, 0, 0, 0]);
  });

  it('includes a week of too few ratings in the overall mood change only', () => {
    const sessions = [
      buildSession({ localDate: '2026-12-30', moodBefore: 0, moodAfter: 10 }),
      ...buildRatedSessions('anx-box-breath', [1, 2, 3]),
    ];

    const summary = summariseRecords({ sessions });

    expect([...summary.weeks.slice(-2), summary].map(({ moodChange }) => moodChange)).toEqual([
      { value: undefined, sampleSize: 1 },
      { value: 2, sampleSize: 3 },
      { value: 4, sampleSize: 4 },
    ]);
  });

  it('ranks only the thinking patterns that the app knows', () => {
    const entries = Array.from({ length: 3 }, () =>
      buildEntry({ distortions: ['labelling', 'unknown'] }),
    );

    expect(summariseRecords({ entries }).frequentDistortions).toEqual([
      { tag: 'labelling', entryCount: 3 },
    ]);
  });
});
