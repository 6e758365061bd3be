import { addLocalDays } from '@cbt/core';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { resolveQuotaDate, toUtcDate } from '../../src/quota/quota-date';

const instants = fc.date({
  min: new Date('2025-01-01'),
  max: new Date('2045-01-01'),
  noInvalidDate: true,
});

describe('resolveQuotaDate', () => {
  it('keeps the current date of every time zone', () => {
    fc.assert(
      fc.property(instants, fc.integer({ min: -12 * 60, max: 14 * 60 }), (now, offsetMinutes) => {
        const localDate = toUtcDate(addMinutes(now, offsetMinutes));

        expect(resolveQuotaDate(localDate, now)).toBe(localDate);
      }),
    );
  });

  it('refuses a date that is two days from the UTC date', () => {
    fc.assert(
      fc.property(instants, fc.constantFrom(-2, 2), (now, dayCount) => {
        const localDate = addLocalDays(toUtcDate(now), dayCount);

        expect(() => resolveQuotaDate(localDate, now)).toThrow('localDate must be within one day');
      }),
    );
  });

  it.each([
    ['has ended everywhere', '2027-03-09', '2027-03-10T12:00:00Z'],
    ['has started nowhere', '2027-03-11', '2027-03-10T09:59:59Z'],
  ])('replaces a date that %s with the nearest current date', (_description, localDate, now) => {
    expect(resolveQuotaDate(localDate, new Date(now))).toBe('2027-03-10');
  });
});
