import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { exerciseCatalogue, searchExercises } from '../../src';

describe('searchExercises', () => {
  it.each([
    ['BOX', 'anx-box-breath'],
    ['bóx bréathing', 'anx-box-breath'],
    ['  breathing   box ', 'anx-box-breath'],
    ["what's in your hands", 'chg-in-your-hands'],
    ['whats in your hands', 'chg-in-your-hands'],
    ['worst best', 'anx-worst-best-likely'],
  ])('matches %j to %s', (searchText, expectedId) => {
    expect(searchExercises(searchText).map(({ id }) => id)).toEqual([expectedId]);
  });

  it('returns the whole catalogue for blank text', () => {
    expect(searchExercises(' ')).toEqual(exerciseCatalogue);
  });

  it('treats pattern characters as text', () => {
    expect(searchExercises('[a-z]*')).toEqual([]);
  });

  it('finds an exercise by any part of its title in upper case', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...exerciseCatalogue),
        fc.nat(20),
        fc.nat(20),
        (exercise, offset, length) => {
          const searchText = exercise.title.slice(offset, offset + length).toUpperCase();

          expect(searchExercises(searchText)).toContain(exercise);
        },
      ),
    );
  });
});
