import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createConversationTitle, findConversationTitleError, isBlank } from '../../src';

const messageTexts = fc
  .string({ unit: 'grapheme', maxLength: 120, size: 'max' })
  .filter((text) => !isBlank(text));

describe('createConversationTitle', () => {
  it.each([
    { name: 'keeps a short message', text: 'I feel tense.', expected: 'I feel tense.' },
    { name: 'joins lines', text: ' Work\n\nagain ', expected: 'Work again' },
    {
      name: 'shortens at a word boundary',
      text: 'I have to present to the whole department tomorrow, unfortunately for me',
      expected: 'I have to present to the whole department tomorrow…',
    },
    { name: 'keeps emoji whole', text: '😟'.repeat(40), expected: `${'😟'.repeat(29)}…` },
  ])('$name', ({ text, expected }) => {
    expect(createConversationTitle(text)).toBe(expected);
  });

  it('returns a title that the rename form accepts', () => {
    fc.assert(
      fc.property(messageTexts, (text) => {
        expect(findConversationTitleError(createConversationTitle(text))).toBeUndefined();
      }),
    );
  });
});

describe('findConversationTitleError', () => {
  it.each([
    [0, false],
    [1, true],
    [60, true],
    [61, false],
  ])('treats %i characters as valid: %s', (length, isValid) => {
    expect(findConversationTitleError('a'.repeat(length)) === undefined).toBe(isValid);
  });
});
