import { describe, expect, it } from 'vitest';

import { exerciseCatalogue, findExercise } from '../../src';
import { countWords, findDuplicates, FORBIDDEN_PUNCTUATION, splitSentences } from '../prose';

const MAX_BODY_LENGTH = 240;
const MAX_PLACEHOLDER_WORDS = 10;
const OPT_OUT_INSTRUCTION = /\b(skip|stop)\b/i;

const allSteps = exerciseCatalogue.flatMap((exercise) => exercise.steps);

function listParagraphs({ description, whyItHelps, steps }) {
  return [description, whyItHelps, ...steps.map((step) => step.body)];
}

function listScreenText(exercise) {
  const stepText = exercise.steps.flatMap((step) => [
    step.title,
    step.label ?? '',
    step.placeholder ?? '',
    ...(step.options ?? []),
  ]);
  return [exercise.title, ...listParagraphs(exercise), ...stepText];
}

function joinBodies(steps) {
  return steps.map((step) => step.body).join(' ');
}

describe('exercise text', () => {
  it('uses no sentence twice', () => {
    const sentences = exerciseCatalogue.flatMap(listParagraphs).flatMap(splitSentences);

    expect(findDuplicates(sentences)).toEqual([]);
  });

  it('uses no step title twice', () => {
    expect(findDuplicates(allSteps.map((step) => step.title))).toEqual([]);
  });

  it(`limits step bodies to ${MAX_BODY_LENGTH} characters`, () => {
    expect(allSteps.filter((step) => step.body.length > MAX_BODY_LENGTH)).toEqual([]);
  });

  it(`limits placeholders to ${MAX_PLACEHOLDER_WORDS} words`, () => {
    const placeholders = allSteps.flatMap((step) => step.placeholder ?? []);

    expect(placeholders.filter((text) => countWords(text) > MAX_PLACEHOLDER_WORDS)).toEqual([]);
  });

  it('has no straight quotation mark or exclamation mark', () => {
    const screenText = exerciseCatalogue.flatMap(listScreenText);

    expect(screenText.filter((text) => FORBIDDEN_PUNCTUATION.test(text))).toEqual([]);
  });
});

describe('safety text', () => {
  const pacedExercises = exerciseCatalogue.filter(({ steps }) =>
    steps.some((step) => step.kind === 'breathing'),
  );

  it.each(pacedExercises)('$id offers an opt-out no later than its breathing step', ({ steps }) => {
    const breathingIndex = steps.findIndex((step) => step.kind === 'breathing');

    expect(joinBodies(steps.slice(0, breathingIndex + 1))).toMatch(OPT_OUT_INSTRUCTION);
  });

  it.each([
    'anx-drop-anchor',
    'anx-look-outwards',
    'str-tense-and-release',
    'chg-missing-what-mattered',
    'mnd-five-senses',
    'mnd-breathing-space',
    'mnd-count-ten-breaths',
    'mnd-body-scan',
    'mnd-sky-and-weather',
    'mnd-slow-steps',
    'mnd-name-the-feeling',
  ])('%s offers an opt-out in its first two steps', (exerciseId) => {
    const { steps } = findExercise(exerciseId);

    expect(joinBodies(steps.slice(0, 2))).toMatch(OPT_OUT_INSTRUCTION);
  });

  it.each([
    ['anx-leaves-on-a-stream', /danger/],
    ['anx-worst-best-likely', /hurt you/],
    ['anx-weigh-the-evidence', /Grief, mistreatment and real danger/],
    ['anx-make-room', /never means putting up with harm/],
    ['anx-test-a-prediction', /Never experiment with your health/],
    ['anx-small-steps', /trauma/],
    ['str-say-no', /danger/],
    ['str-share-the-blame', /abused/],
    ['chg-in-your-hands', /hurting or frightening you/],
    ['chg-name-the-story', /grief and real threats/],
    ['chg-not-knowing', /safe/],
    ['chg-year-from-now', /bereavement/],
    ['mnd-outlast-an-urge', /hurt yourself/],
  ])('%s states its exclusion in the first step', (exerciseId, expectedExclusion) => {
    expect(findExercise(exerciseId).steps[0].body).toMatch(expectedExclusion);
  });

  it.each(exerciseCatalogue.filter((exercise) => exercise.category === 'panic'))(
    '$id refers chest pain to emergency services',
    ({ steps }) => {
      const warningStep = steps.find((step) => step.body.includes('chest pain'));

      expect(warningStep?.body).toMatch(/call emergency services/i);
    },
  );
});
