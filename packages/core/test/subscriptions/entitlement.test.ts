import { millisecondsInWeek } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { isEntitlementActive } from '../../src';
import { buildEntitlement, TEST_NOW } from '../builders';

describe('isEntitlementActive', () => {
  it('is false without a cached entitlement', () => {
    expect(isEntitlementActive(undefined, TEST_NOW)).toBe(false);
  });

  it('is false for an inactive entitlement', () => {
    expect(isEntitlementActive(buildEntitlement({ active: false }), TEST_NOW)).toBe(false);
  });

  it.each([
    [0, true],
    [millisecondsInWeek, true],
    [millisecondsInWeek + 1, false],
    [-millisecondsInWeek - 1, false],
  ])('%i ms after checkedAt is %s', (elapsedMs, expected) => {
    const now = new Date(TEST_NOW.getTime() + elapsedMs);

    expect(isEntitlementActive(buildEntitlement(), now)).toBe(expected);
  });

  it('outlasts expiresAt, because the plan may have renewed', () => {
    const entitlement = buildEntitlement({ expiresAt: '2027-01-01T00:00:00.000Z' });

    expect(isEntitlementActive(entitlement, TEST_NOW)).toBe(true);
  });
});
