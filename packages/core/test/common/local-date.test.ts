import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addLocalDays,
  countDaysBetween,
  getWeekStart,
  localDateSchema,
  toLocalDate,
} from '../../src';

afterEach(() => vi.unstubAllEnvs());

describe('localDateSchema', () => {
  it.each(['2027-02-30', '2027-1-8', '08/01/2027', '2027-01-08T00:00'])('rejects %s', (value) => {
    expect(localDateSchema.allows(value)).toBe(false);
  });

  it('accepts a leap day', () => {
    expect(localDateSchema.allows('2028-02-29')).toBe(true);
  });
});

describe('toLocalDate', () => {
  it('uses the time zone of the device', () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');

    expect(toLocalDate(new Date('2027-01-08T23:30:00Z'))).toBe('2027-01-09');
  });
});

describe('addLocalDays', () => {
  it.each(['Europe/London', 'America/Santiago'])('inverts countDaysBetween in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        expect(countDaysBetween('2027-01-08', addLocalDays('2027-01-08', dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('getWeekStart', () => {
  it.each([
    ['2027-01-03', '2026-12-28'],
    ['2027-01-04', '2027-01-04'],
    ['2027-01-10', '2027-01-04'],
  ])('maps %s to Monday %s', (localDate, expectedDate) => {
    expect(getWeekStart(localDate)).toBe(expectedDate);
  });
});
