import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { addLocalDays, calculateStreak, createDraftEntry, toLocalDate } from '../../src';

afterEach(() => vi.unstubAllEnvs());

describe('calculateStreak', () => {
  it.each([
    ['no active day', [], 0],
    ['today alone', ['2027-01-08'], 1],
    ['a run that ends today', ['2027-01-06', '2027-01-07', '2027-01-08'], 3],
    ['a run that reached yesterday', ['2027-01-06', '2027-01-07'], 2],
    ['a run that ended two days ago', ['2027-01-05', '2027-01-06'], 0],
    ['a gap before today', ['2027-01-05', '2027-01-06', '2027-01-08'], 1],
    ['repeated and unordered dates', ['2027-01-08', '2027-01-07', '2027-01-08'], 2],
    ['a date after today', ['2027-01-08', '2027-01-09'], 1],
  ])('counts %s', (_description, activeDates, expectedCount) => {
    expect(calculateStreak(activeDates, '2027-01-08')).toBe(expectedCount);
  });

  it.each([
    ['Europe/London', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['Europe/London', ['2026-10-24', '2026-10-25', '2026-10-26']],
    ['America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
  ])('holds across a daylight-saving change in %s', (timeZone, activeDates) => {
    vi.stubEnv('TZ', timeZone);

    expect(calculateStreak(activeDates, activeDates[2])).toBe(3);
  });

  it('holds after saving at 23:30 and flying six time zones east', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const entry = createDraftEntry(new Date('2027-01-08T04:30:00Z'));
    vi.stubEnv('TZ', 'Europe/Paris');
    const today = toLocalDate(new Date('2027-01-08T14:00:00Z'));

    expect(calculateStreak(['2027-01-06', entry.localDate], today)).toBe(2);
  });

  it('ignores every day before the most recent gap', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 40 }), fc.array(fc.nat(40)), (runLength, offsets) => {
        const run = Array.from({ length: runLength }, (_, daysAgo) => daysAgo);
        const earlierDays = offsets.map((offset) => runLength + 1 + offset);
        const dates = [...earlierDays, ...run].map((daysAgo) =>
          addLocalDays('2027-01-08', -daysAgo),
        );

        expect(calculateStreak(dates, '2027-01-08')).toBe(runLength);
      }),
    );
  });
});
