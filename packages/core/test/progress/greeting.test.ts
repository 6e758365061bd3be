import { describe, expect, it } from 'vitest';

import { getGreeting, isReturningUser } from '../../src';

describe('getGreeting', () => {
  it.each([
    [4, 'Hello'],
    [5, 'Good morning'],
    [11, 'Good morning'],
    [12, 'Good afternoon'],
    [17, 'Good afternoon'],
    [18, 'Good evening'],
  ])('greets hour %i with "%s"', (hour, expectedGreeting) => {
    expect(getGreeting(new Date(2027, 0, 8, hour))).toBe(expectedGreeting);
  });
});

describe('isReturningUser', () => {
  it.each([
    [undefined, false],
    ['2027-01-01', false],
    ['2026-12-31', true],
  ])('on 8 January, for a last use on %s, is %s', (lastUseDate, expectedResult) => {
    expect(isReturningUser(lastUseDate, '2027-01-08')).toBe(expectedResult);
  });
});
