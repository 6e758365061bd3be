import { describe, expect, it } from 'vitest';

import {
  addEmotion,
  createDraftEntry,
  createPendingAnalysis,
  formatPeriodTitle,
  isAnalysisOutdated,
  isEntryEmpty,
  quoteThought,
} from '../../src';
import { buildEntry, TEST_NOW, TEST_TODAY } from '../builders';

describe('isEntryEmpty', () => {
  it.each([
    [{ situation: ' \n' }, true],
    [{ localDate: '2027-01-01' }, true],
    [{ evidenceAgainst: 'a' }, false],
    [{ emotions: [{ name: 'sad', before: 0 }] }, false],
    [{ distortions: ['labelling'] }, false],
  ])('for a draft with %j returns %s', (changes, expected) => {
    expect(isEntryEmpty({ ...createDraftEntry(TEST_NOW), ...changes })).toBe(expected);
  });
});

describe('isAnalysisOutdated', () => {
  it.each([
    [{ newPerspective: 'Meetings move.' }, true],
    [{ emotions: [{ name: 'anxious', before: 80, after: 0 }] }, true],
    [{ emotions: [{ before: 80, name: 'anxious' }] }, false],
    [{ localDate: '2027-01-01' }, false],
    [{ distortions: ['labelling'] }, false],
  ])('after the change %j returns %s', (changes, expected) => {
    const analysis = createPendingAnalysis(buildEntry(), TEST_NOW);

    expect(isAnalysisOutdated(analysis, buildEntry(changes))).toBe(expected);
  });
});

describe('addEmotion', () => {
  it('keeps the rating of an emotion that is added again', () => {
    expect(addEmotion([{ name: 'sad', before: 90 }], 'sad')).toEqual([{ name: 'sad', before: 90 }]);
  });
});

describe('quoteThought', () => {
  it.each([
    [' I failed\n', '“I failed”'],
    ['“I failed”', '“I failed”'],
    ['"No" means "never"', '“"No" means "never"”'],
  ])('formats %j as %s', (text, expected) => {
    expect(quoteThought(text)).toBe(expected);
  });
});

describe('formatPeriodTitle', () => {
  it.each([
    ['2027-01-04', 'This week'],
    ['2027-01-03', 'Last week'],
    ['2026-12-28', 'Last week'],
    ['2026-12-27', 'December 2026'],
  ])('formats %s as "%s"', (localDate, expected) => {
    expect(formatPeriodTitle(localDate, TEST_TODAY)).toBe(expected);
  });
});
