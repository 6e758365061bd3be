import { describe, expect, it } from 'vitest';

import { calculateCycleSeconds, exerciseCatalogue, exerciseSchema } from '../../src';
import { countWords, findDuplicates } from '../prose';

const READ_ALOUD_WORDS_PER_MINUTE = 150;
const ANSWER_SECONDS = { text: 0, choice: 10, input: 50 };
const MAX_BREATHS_PER_MINUTE = 8;
const MAX_HOLD_SECONDS = 4;

function estimateStepSeconds(step) {
  // The body of a timed step is read while its timer runs.
  if ('seconds' in step) return step.seconds;
  const wordCount = countWords(`${step.title} ${step.body}`);
  return (wordCount / READ_ALOUD_WORDS_PER_MINUTE) * 60 + ANSWER_SECONDS[step.kind];
}

function listAnswerIds(steps) {
  return steps.flatMap((step) => step.answerId ?? []);
}

describe.each(exerciseCatalogue)('$id', (exercise) => {
  const { steps } = exercise;

  it('matches exerciseSchema', () => {
    expect(() => exerciseSchema.assert(exercise)).not.toThrow();
  });

  it('has no duplicate answerId', () => {
    expect(findDuplicates(listAnswerIds(steps))).toEqual([]);
  });

  it('has no duplicate option within a choice step', () => {
    expect(steps.flatMap((step) => findDuplicates(step.options ?? []))).toEqual([]);
  });

  it('quotes only answers from earlier steps', () => {
    const invalidSteps = steps.filter(
      ({ quotedAnswerId }, stepIndex) =>
        quotedAnswerId && !listAnswerIds(steps.slice(0, stepIndex)).includes(quotedAnswerId),
    );

    expect(invalidSteps).toEqual([]);
  });

  it('states the estimated duration of its steps to the nearest minute', () => {
    const estimatedSeconds = steps.reduce((total, step) => total + estimateStepSeconds(step), 0);

    expect(exercise.minutes).toBe(Math.round(estimatedSeconds / 60));
  });
});

const breathingSteps = exerciseCatalogue.flatMap(({ id, steps }) =>
  steps.filter((step) => step.kind === 'breathing').map((step) => ({ id, ...step })),
);

describe.each(breathingSteps)('breathing step of $id', ({ pattern, seconds }) => {
  const cycleSeconds = calculateCycleSeconds(pattern);

  it('lasts a whole number of cycles', () => {
    expect(seconds % cycleSeconds).toBe(0);
  });

  it(`paces at most ${MAX_BREATHS_PER_MINUTE} breaths a minute`, () => {
    expect(60 / cycleSeconds).toBeLessThanOrEqual(MAX_BREATHS_PER_MINUTE);
  });

  it(`holds the breath for at most ${MAX_HOLD_SECONDS} seconds`, () => {
    const longestHoldSeconds = Math.max(pattern.hold, pattern.holdAfterExhale ?? 0);

    expect(longestHoldSeconds).toBeLessThanOrEqual(MAX_HOLD_SECONDS);
  });
});
