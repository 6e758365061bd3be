import { describe, expect, it } from 'vitest';

import { calculateSavingPercent, formatMonthlyEquivalent } from '../../src';

describe('calculateSavingPercent', () => {
  it.each([
    [60, 10, 50],
    [47.99, 7.99, 49],
    [120, 10, 0],
    [130, 10, 0],
    [60, 0, 0],
    [0, 10, 0],
  ])('for %d a year against %d a month is %i', (yearlyPrice, monthlyPrice, expectedPercent) => {
    expect(calculateSavingPercent(yearlyPrice, monthlyPrice)).toBe(expectedPercent);
  });
});

describe('formatMonthlyEquivalent', () => {
  it.each([
    [47.99, 'USD', /^\D*4[.,]00\D*$/],
    [6000, 'JPY', /^\D*500\D*$/],
  ])('gives a twelfth of %d %s in that currency’s precision', (price, currency, expected) => {
    expect(formatMonthlyEquivalent(price, currency)).toMatch(expected);
  });
});
