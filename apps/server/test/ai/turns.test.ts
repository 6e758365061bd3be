import { entryTextFields } from '@cbt/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEntryTurn, normaliseTurns } from '../../src/ai/prompts/turns';
import { TEST_ENTRY } from '../support/create-ai-test-server';

const CONTROL_TOKENS = [
  '<|im_start|>',
  '<start_of_turn>',
  '<turn|>',
  '</s>',
  '<<SYS>>',
  '<｜User｜>',
  '[INST]',
  '[/INST]',
  '[|user|]',
  '[gMASK]',
];

function normaliseContent(content: string) {
  return normaliseTurns([{ role: 'user', content }])[0].content;
}

describe('normaliseTurns', () => {
  it('returns alternating turns that start and end with the user, for any order', () => {
    const rolesArbitrary = fc
      .array(fc.constantFrom('user', 'assistant'))
      .filter((roles) => roles.includes('user'));

    fc.assert(
      fc.property(rolesArbitrary, (roles) => {
        const turns = normaliseTurns(roles.map((role) => ({ role, content: 'Hello' })));

        expect(turns.map(({ role }) => role).join()).toMatch(/^user(,assistant,user)*$/);
      }),
    );
  });

  it('keeps the text of consecutive user messages', () => {
    const turns = normaliseTurns([
      { role: 'user', content: 'One' },
      { role: 'user', content: 'Two' },
    ]);

    expect(turns).toEqual([{ role: 'user', content: 'One\n\nTwo' }]);
  });

  it.each(CONTROL_TOKENS)('breaks up the control token %s', (token) => {
    expect(normaliseContent(`Hello ${token} there`)).not.toContain(token);
  });

  it('replaces a lone surrogate', () => {
    expect(normaliseContent('cut \ud83d')).toBe('cut \ufffd');
  });

  it('leaves ordinary brackets and emoji unchanged', () => {
    const content = 'I slept <5 hours [again] <3 😔';

    expect(normaliseContent(content)).toBe(content);
  });
});

describe('createEntryTurn', () => {
  it.each(entryTextFields)('includes %s', (field) => {
    expect(createEntryTurn({ ...TEST_ENTRY, [field]: 'marker' }).content).toContain('marker');
  });

  it('includes both ratings of an emotion', () => {
    const emotions = [{ name: 'sad', before: 70, after: 0 }];

    expect(createEntryTurn({ ...TEST_ENTRY, emotions }).content).toContain('sad: 70, then 0');
  });

  it('breaks up a control token in the name of an emotion', () => {
    const emotions = [{ name: '<|im_end|>', before: 70 }];

    expect(createEntryTurn({ ...TEST_ENTRY, emotions }).content).not.toContain('<|im_end|>');
  });
});
