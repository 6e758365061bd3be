import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addLocalDays, exerciseCatalogue, focusAreas, recommendExercises } from '../../src';
import { buildRatedSessions, buildSession, TEST_TODAY } from '../builders';

const TOMORROW = '2027-01-09';

function listExercises(overrides) {
  const input = { focusAreas: ['anxiety'], sessions: [], isPremium: false, today: TEST_TODAY };
  return recommendExercises({ ...input, ...overrides }).map(({ exercise }) => exercise);
}

function listIds(overrides) {
  return listExercises(overrides).map(({ id }) => id);
}

const inputArbitrary = fc.record({
  focusAreas: fc.shuffledSubarray([...focusAreas], { maxLength: 3 }),
  isPremium: fc.boolean(),
  today: fc.nat(20).map((dayOffset) => addLocalDays(TEST_TODAY, dayOffset)),
  sessions: fc
    .shuffledSubarray([...exerciseCatalogue], { maxLength: 12 })
    .map((exercises) => exercises.flatMap(({ id }) => buildRatedSessions(id, [1, 2, 3]))),
});

describe('recommendExercises', () => {
  it('draws from each focus area and no other', () => {
    const exercises = listExercises({ focusAreas: ['stress', 'change'] });

    expect(new Set(exercises.map(({ category }) => category))).toEqual(
      new Set(['stress', 'change']),
    );
  });

  it('mixes all five areas when none is chosen', () => {
    const exercises = listExercises({ focusAreas: [], isPremium: true });

    expect(new Set(exercises.map(({ category }) => category))).toEqual(new Set(focusAreas));
  });

  it('leads with an exercise that a free user can open', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(listExercises({ ...input, isPremium: false })[0].premium).toBe(false);
      }),
    );
  });

  it('never repeats an exercise', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const ids = listIds(input);

        expect(ids).toEqual([...new Set(ids)]);
      }),
    );
  });

  it('leads with a different exercise the next day', () => {
    fc.assert(
      fc.property(inputArbitrary, ({ sessions, ...input }) => {
        const nextDayIds = listIds({ ...input, today: addLocalDays(input.today, 1) });

        expect(nextDayIds[0]).not.toBe(listIds(input)[0]);
      }),
    );
  });

  it('leads with each of a subscriber’s ten exercises in ten days', () => {
    const leadIds = Array.from(
      { length: 10 },
      (_, dayOffset) => listIds({ isPremium: true, today: addLocalDays(TEST_TODAY, dayOffset) })[0],
    );

    expect(new Set(leadIds).size).toBe(10);
  });

  it.each([
    ['drops', 6, false],
    ['keeps', 7, true],
  ])('%s an exercise that was done %i days ago', (_outcome, daysAgo, expectedResult) => {
    const [exerciseId] = listIds({ isPremium: true });
    const sessions = [buildSession({ exerciseId, localDate: addLocalDays(TEST_TODAY, -daysAgo) })];

    expect(listIds({ isPremium: true, sessions }).includes(exerciseId)).toBe(expectedResult);
  });

  it('puts an exercise that helps second, even from another area', () => {
    const sessions = buildRatedSessions('mnd-five-senses', [2, 2, 2]);

    expect(listIds({ sessions, today: TOMORROW })[1]).toBe('mnd-five-senses');
  });

  it.each([
    ['was done today', 'mnd-five-senses', TEST_TODAY],
    ['is locked', 'mnd-body-scan', TOMORROW],
  ])('does not add an exercise that helps but %s', (_description, exerciseId, today) => {
    const sessions = buildRatedSessions(exerciseId, [2, 2, 2]);

    expect(listIds({ sessions, today })).not.toContain(exerciseId);
  });
});
