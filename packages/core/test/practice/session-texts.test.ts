import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  findExercise,
  findQuotedAnswer,
  getAnswerText,
  listSessionTexts,
  MAX_SESSION_TEXT_LENGTH,
  setAnswer,
  validateSessionText,
} from '../../src';
import { buildSession } from '../builders';

const exercise = findExercise('str-set-one-thing-down');
const answerSteps = exercise.steps.filter((step) => step.answerId);
const [firstStep, quotingStep] = answerSteps;

describe('setAnswer', () => {
  it('holds the latest text of each step, in step order, after any edits', () => {
    const editArbitrary = fc.tuple(fc.constantFrom(...answerSteps), fc.string());
    fc.assert(
      fc.property(fc.array(editArbitrary), (edits) => {
        const latestTexts = new Map(edits);
        const expectedTexts = answerSteps.map((step) => latestTexts.get(step)).filter(Boolean);

        const answers = edits.reduce(
          (current, [step, text]) => setAnswer(exercise, current, step, text),
          [],
        );

        expect(answers.map(({ text }) => text)).toEqual(expectedTexts);
      }),
    );
  });

  it('keeps an answer whose step is no longer in the exercise', () => {
    const oldAnswer = { answerId: 'removed', label: 'Removed', text: 'Still mine' };

    expect(setAnswer(exercise, [oldAnswer], firstStep, 'Report')).toContain(oldAnswer);
  });

  it('keeps whitespace that is being typed', () => {
    expect(getAnswerText(setAnswer(exercise, [], firstStep, ' '), firstStep)).toBe(' ');
  });
});

describe('findQuotedAnswer', () => {
  it('ignores a blank answer', () => {
    expect(
      findQuotedAnswer(setAnswer(exercise, [], firstStep, ' \n'), quotingStep),
    ).toBeUndefined();
  });
});

describe('listSessionTexts', () => {
  it('lists the note after the answers', () => {
    const session = buildSession({
      answers: setAnswer(exercise, [], firstStep, 'Report'),
      note: 'Lighter',
    });

    expect(listSessionTexts(session).map(({ text }) => text)).toEqual(['Report', 'Lighter']);
  });

  it('omits a blank note', () => {
    expect(listSessionTexts(buildSession({ note: ' ' }))).toEqual([]);
  });
});

describe('validateSessionText', () => {
  it('accepts text at the limit', () => {
    expect(validateSessionText('a'.repeat(MAX_SESSION_TEXT_LENGTH))).toBeUndefined();
  });

  it('names the limit for longer text', () => {
    expect(validateSessionText('a'.repeat(MAX_SESSION_TEXT_LENGTH + 1))).toContain('4,000');
  });
});
