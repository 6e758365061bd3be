import { describe, expect, it } from 'vitest';

import { formatPeriodTitle } from '../../src';
import { TEST_TODAY } from '../builders';

describe('formatPeriodTitle', () => {
  it.each([
    ['2027-01-04', 'This week'],
    ['2027-01-03', 'Last week'],
    ['2026-12-28', 'Last week'],
    ['2026-12-27', 'December 2026'],
  ])('formats %s as "%s"', (localDate, expected) => {
    expect(formatPeriodTitle(localDate, TEST_TODAY)).toBe(expected);
  });
});
