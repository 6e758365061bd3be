import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normaliseCrisisText } from '../../src/crisis/normalise-text';

describe('normaliseCrisisText', () => {
  it.each([
    ['accents', 'suïcídal', 'suicidal'],
    ['full-width letters', 'ｄｉｅ', 'die'],
    ['invisible characters', 'd\u200bie', 'die'],
    ['masked letters', 'k*ll mys3lf su!c1de', 'kill myself suicide'],
    ['stretched letters', 'diiiie killll deaad', 'die kill dead'],
    ['spaced letters', 'k.m.s', 'kms'],
    ['contractions', 'I’ll say I can’t', 'i will say i cannot'],
    ['chat abbreviations', 'idk rn', 'i do not know right now'],
    ['misspellings', 'sucide suicdal myslef', 'suicide suicidal myself'],
    ['split words', 'my self any more', 'myself anymore'],
    ['joined words', 'killmyself', 'kill myself'],
    ['filler words', 'I just really want to', 'i want to'],
    ['an ellipsis', 'want to… die', 'want to die'],
    ['punctuation', 'no, stop!go\non', 'no , stop . go . on'],
  ])('normalises %s', (_name, text, expected) => {
    expect(normaliseCrisisText(text)).toBe(` . ${expected} . `);
  });

  it.each(['succeed', 'subside', 'sussed', 'nose', 'diet', '100', '50mg', 'my self esteem'])(
    'leaves "%s" unchanged',
    (text) => {
      expect(normaliseCrisisText(text)).toBe(` . ${text} . `);
    },
  );

  it('returns only lower-case words and punctuation between single spaces', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
        expect(normaliseCrisisText(text)).toMatch(/^( ([a-z0-9]+|[.,]))+ $/);
      }),
    );
  });
});
