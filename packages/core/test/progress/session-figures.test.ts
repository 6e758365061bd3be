import { describe, expect, it } from 'vitest';

import {
  PANIC_HELP_ID,
  rankHelpfulExercises,
  summariseMoodChange,
  summarisePanic,
} from '../../src';
import { buildRatedSessions, buildSession } from '../builders';

function buildEpisode(intensityBefore?: number, intensityAfter?: number) {
  return buildSession({ exerciseId: PANIC_HELP_ID, intensityBefore, intensityAfter });
}

describe('summariseMoodChange', () => {
  it('averages rises and falls', () => {
    const sessions = buildRatedSessions('anx-box-breath', [4, 3, -1]);

    expect(summariseMoodChange(sessions)).toEqual({ value: 2, sampleSize: 3 });
  });

  it.each([
    ['a skipped first rating', buildSession({ moodAfter: 9 })],
    ['a skipped second rating', buildSession({ moodBefore: 1 })],
    ['a panic episode', buildEpisode(9, 2)],
  ])('does not take %s as the third record', (_description, session) => {
    const sessions = [...buildRatedSessions('anx-box-breath', [4, 3]), session];

    expect(summariseMoodChange(sessions)).toEqual({ value: undefined, sampleSize: 2 });
  });
});

describe('rankHelpfulExercises', () => {
  it('orders by average rise, then by the number of ratings', () => {
    const sessions = [
      ...buildRatedSessions('anx-box-breath', [1, 1, 1]),
      ...buildRatedSessions('mnd-five-senses', [1, 2, 3]),
      ...buildRatedSessions('str-tense-and-release', [0, 2, 1, 1]),
    ];

    expect(rankHelpfulExercises(sessions)).toMatchObject([
      { exercise: { id: 'mnd-five-senses' }, moodChange: 2, sampleSize: 3 },
      { exercise: { id: 'str-tense-and-release' }, moodChange: 1, sampleSize: 4 },
      { exercise: { id: 'anx-box-breath' }, moodChange: 1, sampleSize: 3 },
    ]);
  });

  it.each([
    ['only two ratings', 'anx-box-breath', [5, 5]],
    ['no rise on average', 'anx-box-breath', [1, 0, -1]],
    ['a fall on average', 'anx-box-breath', [1, -2, -1]],
    ['an id that is not in the catalogue', 'anx-withdrawn', [3, 3, 3]],
  ])('omits an exercise with %s', (_description, exerciseId, moodChanges) => {
    expect(rankHelpfulExercises(buildRatedSessions(exerciseId, moodChanges))).toEqual([]);
  });
});

describe('summarisePanic', () => {
  it('averages the episodes that have both ratings, including a rating of zero', () => {
    const sessions = [buildEpisode(9, 5), buildEpisode(8, 4), buildEpisode(7, 0), buildEpisode(10)];

    expect(summarisePanic(sessions).intensity).toEqual({
      value: { before: 8, after: 3 },
      sampleSize: 3,
    });
  });

  it('counts unrated episodes but not exercises', () => {
    expect(summarisePanic([buildEpisode(), buildEpisode(9, 5), buildSession()]).episodeCount).toBe(
      2,
    );
  });

  it('reports no intensity from two rated episodes', () => {
    expect(
      summarisePanic([buildEpisode(9, 5), buildEpisode(8, 4)]).intensity.value,
    ).toBeUndefined();
  });
});
