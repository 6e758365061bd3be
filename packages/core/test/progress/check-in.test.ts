import { describe, expect, it } from 'vitest';

import { calculateMoodTrend, checkInReplies, findExercise, summariseMood } from '../../src';
import { buildCheckIn } from '../builders';

describe('checkInReplies', () => {
  const exerciseIds = Object.values(checkInReplies).flatMap(({ exerciseId }) => exerciseId ?? []);

  it.each(exerciseIds)('suggests %s, which is free', (exerciseId) => {
    expect(findExercise(exerciseId)).toMatchObject({ premium: false });
  });
});

describe('summariseMood', () => {
  it('averages three check-ins', () => {
    expect(summariseMood([{ mood: 1 }, { mood: 3 }, { mood: 5 }])).toEqual({
      value: 3,
      sampleSize: 3,
    });
  });

  it('reports no average from two', () => {
    expect(summariseMood([{ mood: 1 }, { mood: 3 }])).toEqual({ value: undefined, sampleSize: 2 });
  });
});

describe('calculateMoodTrend', () => {
  it('weights the check-ins within three days by distance, where there are at least three', () => {
    const checkIns = [
      buildCheckIn({ localDate: '2027-01-04', mood: 1 }),
      buildCheckIn({ localDate: '2027-01-05', mood: 2 }),
      buildCheckIn({ localDate: '2027-01-07', mood: 3 }),
      buildCheckIn({ localDate: '2027-01-10', mood: 4 }),
    ];

    expect(calculateMoodTrend(checkIns, '2027-01-04')).toEqual([
      { dayOffset: 0, mood: 1, movingAverage: expect.closeTo((4 * 1 + 3 * 2 + 3) / 8) },
      { dayOffset: 1, mood: 2, movingAverage: expect.closeTo((3 * 1 + 4 * 2 + 2 * 3) / 9) },
      { dayOffset: 3, mood: 3, movingAverage: expect.closeTo((1 + 2 * 2 + 4 * 3 + 4) / 8) },
      { dayOffset: 6, mood: 4, movingAverage: undefined },
    ]);
  });
});
