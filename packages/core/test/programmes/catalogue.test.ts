import { describe, expect, it } from 'vitest';

import { findExercise, focusAreas, programmes, programmeSchema } from '../../src';
import { countWords, findDuplicates, FORBIDDEN_PUNCTUATION, splitSentences } from '../prose';

// About one minute of reading.
const MIN_LESSON_WORDS = 120;
const MAX_LESSON_WORDS = 200;

describe.each(focusAreas)('%s programme', (focusArea) => {
  const programme = programmes[focusArea];
  const { days } = programme;
  const exercises = days.map((day) => findExercise(day.exerciseId));

  it('matches programmeSchema', () => {
    expect(() => programmeSchema.assert(programme)).not.toThrow();
  });

  it('is keyed by its focusArea', () => {
    expect(programme.focusArea).toBe(focusArea);
  });

  it('assigns an exercise of its category to each of seven days', () => {
    expect(exercises.map((exercise) => exercise?.category)).toEqual(Array(7).fill(focusArea));
  });

  it('assigns no exercise twice', () => {
    expect(findDuplicates(days.map((day) => day.exerciseId))).toEqual([]);
  });

  it('assigns free exercises to the first two days', () => {
    expect(exercises.slice(0, 2)).toMatchObject([{ premium: false }, { premium: false }]);
  });

  it.each(days)('has about a minute of reading in $title', ({ lesson }) => {
    const wordCount = countWords(lesson.join(' '));

    expect(wordCount).toBeGreaterThanOrEqual(MIN_LESSON_WORDS);
    expect(wordCount).toBeLessThanOrEqual(MAX_LESSON_WORDS);
  });

  it('has takeaways of one sentence', () => {
    expect(days.filter((day) => splitSentences(day.takeaway).length !== 1)).toEqual([]);
  });

  it('has no straight quotation mark or exclamation mark', () => {
    const dayText = days.flatMap((day) => [day.title, ...day.lesson, day.takeaway]);
    const screenText = [programme.title, programme.description, ...dayText];

    expect(screenText.filter((text) => FORBIDDEN_PUNCTUATION.test(text))).toEqual([]);
  });
});

describe('programmes', () => {
  it('includes burnout recovery in the stress programme', () => {
    const techniques = programmes.stress.days.map((day) => findExercise(day.exerciseId)?.technique);

    expect(techniques).toContain('Burnout recovery planning');
  });

  it('uses no sentence twice', () => {
    const sentences = Object.values(programmes)
      .flatMap((programme) => programme.days)
      .flatMap((day) => [...day.lesson, day.takeaway])
      .flatMap(splitSentences);

    expect(findDuplicates(sentences)).toEqual([]);
  });
});
