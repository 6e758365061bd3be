import { describe, expect, it } from 'vitest';

import { calculateMoodChange, formatMoodChange } from '../../src';

describe('calculateMoodChange', () => {
  it('averages complete pairs only', () => {
    const moodChange = calculateMoodChange([
      { moodBefore: 3, moodAfter: 7 },
      { moodBefore: 5, moodAfter: 4 },
      { moodBefore: 1 },
      { moodAfter: 10 },
    ]);

    expect(moodChange).toEqual({ average: 1.5, pairCount: 2 });
  });

  it('counts a rating of 0', () => {
    expect(calculateMoodChange([{ moodBefore: 0, moodAfter: 2 }])?.average).toBe(2);
  });

  it('returns undefined without a complete pair', () => {
    expect(calculateMoodChange([{ moodBefore: 4 }])).toBeUndefined();
  });
});

describe('formatMoodChange', () => {
  it.each([
    [2.33, '+2.3'],
    [-0.5, '−0.5'],
    [0, '0.0'],
    [-0.04, '0.0'],
  ])('formats %d as %s', (average, expectedText) => {
    expect(formatMoodChange(average)).toBe(expectedText);
  });
});
