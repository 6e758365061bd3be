import { describe, expect, it } from 'vitest';

import {
  exerciseCatalogue,
  exerciseCategories,
  exerciseMotifs,
  findExercise,
  focusAreas,
} from '../../src';
import { findDuplicates } from '../prose';

function filterByCategory(category) {
  return exerciseCatalogue.filter((exercise) => exercise.category === category);
}

describe.each(focusAreas)('focus area %s', (focusArea) => {
  const exercises = filterByCategory(focusArea);

  it('has ten exercises', () => {
    expect(exercises).toHaveLength(10);
  });

  it('has exactly two free exercises, listed first', () => {
    expect(exercises.filter((exercise) => !exercise.premium)).toEqual(exercises.slice(0, 2));
  });
});

describe.each(exerciseCategories)('category %s', (category) => {
  const exercises = filterByCategory(category);

  it('has both methods', () => {
    expect(new Set(exercises.map((exercise) => exercise.method))).toEqual(new Set(['CBT', 'ACT']));
  });

  it('has an exercise of two minutes or less', () => {
    expect(Math.min(...exercises.map((exercise) => exercise.minutes))).toBeLessThanOrEqual(2);
  });
});

describe('exerciseCatalogue', () => {
  it('has three panic exercises, all free', () => {
    const premiumFlags = filterByCategory('panic').map((exercise) => exercise.premium);

    expect(premiumFlags).toEqual([false, false, false]);
  });

  it('offers anx-box-breath to free users', () => {
    expect(findExercise('anx-box-breath')).toMatchObject({ premium: false });
  });

  it.each(['id', 'title', 'technique', 'motif'])('has no duplicate %s', (field) => {
    expect(findDuplicates(exerciseCatalogue.map((exercise) => exercise[field]))).toEqual([]);
  });

  it.each([
    ['anxiety', 'anx'],
    ['stress', 'str'],
    ['motivation', 'mot'],
    ['change', 'chg'],
    ['mindfulness', 'mnd'],
    ['panic', 'pan'],
  ])('prefixes every %s id with %s', (category, expectedPrefix) => {
    const prefixes = filterByCategory(category).map((exercise) => exercise.id.split('-')[0]);

    expect(new Set(prefixes)).toEqual(new Set([expectedPrefix]));
  });

  it.each([
    ['anxiety', 'sailboat', 'scales'],
    ['stress', 'cairn', 'mushrooms'],
    ['motivation', 'sprout', 'watering-can'],
    ['change', 'signpost', 'geese'],
    ['mindfulness', 'moon', 'constellation'],
    ['panic', 'wave', 'crescent'],
  ])('gives %s the motifs from %s to %s', (category, firstMotif, lastMotif) => {
    const expectedMotifs = exerciseMotifs.slice(
      exerciseMotifs.indexOf(firstMotif),
      exerciseMotifs.indexOf(lastMotif) + 1,
    );

    const motifs = filterByCategory(category).map((exercise) => exercise.motif);

    expect(new Set(motifs)).toEqual(new Set(expectedMotifs));
  });

  it.each([
    ['CBT', 'Behavioural activation'],
    ['CBT', 'Cognitive restructuring'],
    ['CBT', 'Behavioural experiment'],
    ['CBT', 'Worry postponement'],
    ['CBT', 'Graded exposure'],
    ['CBT', 'Structured problem solving'],
    ['CBT', 'Progressive muscle relaxation'],
    ['CBT', 'Assertive boundary setting'],
    ['CBT', 'Burnout recovery planning'],
    ['CBT', 'Pre-sleep wind-down'],
    ['CBT', 'Self-compassion letter'],
    ['ACT', 'Acceptance of emotion'],
    ['ACT', 'Cognitive defusion'],
    ['ACT', 'Present-moment awareness'],
    ['ACT', 'Self-as-context'],
    ['ACT', 'Values clarification'],
    ['ACT', 'Committed action'],
  ])('covers the %s technique "%s"', (method, technique) => {
    expect(exerciseCatalogue).toContainEqual(expect.objectContaining({ method, technique }));
  });
});
