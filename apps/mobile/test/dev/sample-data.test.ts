import { findExercise, PANIC_HELP_ID } from '@cbt/core';
import { TEST_NOW, TEST_TODAY } from '@cbt/core/test/builders';

import { createSampleSeed } from '../../dev/sample-data';
import { loadProgressSummary } from '../../src/storage/progress';
import { openTestStorage } from '../support/open-test-storage';

describe('createSampleSeed', () => {
  it('has enough records for every figure in Progress', async () => {
    const { storage } = await openTestStorage(createSampleSeed(TEST_NOW));

    const summary = await loadProgressSummary(storage, TEST_TODAY);

    expect([
      summary.moodChange.value,
      summary.checkInMood.value,
      summary.reframing.value,
      summary.panic.intensity.value,
      summary.frequentEmotions[0],
      summary.frequentDistortions[0],
      summary.helpfulExercises[0],
    ]).not.toContain(undefined);
  });

  it('refers only to exercises that its free user can open', () => {
    const { sessions, analyses } = createSampleSeed(TEST_NOW).records;
    const exerciseIds = [
      ...sessions.map(({ exerciseId }) => exerciseId).filter((id) => id !== PANIC_HELP_ID),
      ...analyses.flatMap((analysis) => analysis.exerciseIds),
    ];

    expect(exerciseIds.filter((id) => findExercise(id)?.premium !== false)).toEqual([]);
  });

  it('dates no record in the future, even just after midnight', () => {
    const now = new Date(2027, 0, 8, 0, 1);

    const records = Object.values(createSampleSeed(now).records).flat();

    expect(records.filter(({ updatedAt }) => updatedAt > now.toISOString())).toEqual([]);
  });
});
