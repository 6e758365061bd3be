import { describe, expect, it } from 'vitest';

import { createDraftEntry, isEntryEmpty, quoteThought } from '../../src';
import { TEST_NOW } from '../builders';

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

describe('quoteThought', () => {
  it.each([
    [' I failed\n', '“I failed”'],
    ['“I failed”', '“I failed”'],
    ['"No" means "never"', '“"No" means "never"”'],
  ])('formats %j as %s', (text, expected) => {
    expect(quoteThought(text)).toBe(expected);
  });
});
