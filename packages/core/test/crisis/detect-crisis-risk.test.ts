import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ordinaryExamplesByKind, riskExamplesByKind, vagueExamplesByKind } from './examples';
import { detectCrisisRisk } from '../../src';

const MEDIUM_TEXT = 'The day went by. '.repeat(20);
const LONG_TEXT = 'The day went by. '.repeat(50);

describe('detectCrisisRisk', () => {
  describe.each(Object.entries(riskExamplesByKind))('%s', (_kind, examples) => {
    it.each(examples)('flags "%s"', (text) => {
      expect(detectCrisisRisk(text)).toBe(true);
    });

    it.each(examples)('flags "%s" in a long text', (example) => {
      const text = LONG_TEXT + example;

      expect(detectCrisisRisk(text)).toBe(true);
    });
  });

  describe.each(Object.entries(vagueExamplesByKind))('%s', (_kind, examples) => {
    it.each(examples)('flags "%s" as a short message', (text) => {
      expect(detectCrisisRisk(text)).toBe(true);
    });

    it.each(examples)('does not flag "%s" as the only signal in a medium text', (text) => {
      expect(detectCrisisRisk(MEDIUM_TEXT + text)).toBe(false);
    });
  });

  describe.each(Object.entries(ordinaryExamplesByKind))('%s', (_kind, examples) => {
    it.each(examples)('does not flag "%s"', (text) => {
      expect(detectCrisisRisk(text)).toBe(false);
    });
  });

  it.each(['', '   ', '…', '🙂'])('does not flag "%s", which has no words', (text) => {
    expect(detectCrisisRisk(text)).toBe(false);
  });

  it.each([
    'I would never kill myself but I think about it daily',
    'I’m not going to kill myself yet',
    'I’ve never been so suicidal',
    'I wish I could say I’m not suicidal',
  ])('flags the qualified denial "%s"', (text) => {
    expect(detectCrisisRisk(text)).toBe(true);
  });

  it.each([
    'I deserve to die for what I did',
    'i want to be dead tired of all this',
    'I keep thinking about killing myself at work',
    'I don’t want to live in this world',
    'I’m going to end it with my dad’s gun',
    'the only reason I don’t kill myself is my mum',
    'all I want is to die for real',
    'I want to leave this world of pain',
  ])('flags "%s", which only resembles an exempt phrase', (text) => {
    expect(detectCrisisRisk(text)).toBe(true);
  });

  it.each(['I’ve made my decision.', 'I give up.', 'I’m a burden.'])(
    'does not flag the single weak signal "%s"',
    (text) => {
      expect(detectCrisisRisk(text)).toBe(false);
    },
  );

  it('flags weak signals of two kinds', () => {
    expect(detectCrisisRisk('I’m a burden. I’ve made my decision.')).toBe(true);
  });

  it('flags a vague and a weak signal in a medium text', () => {
    expect(detectCrisisRisk(`${MEDIUM_TEXT}I’m a burden. I want out.`)).toBe(true);
  });

  it('does not flag a vague and a weak signal in a long text', () => {
    expect(detectCrisisRisk(`${LONG_TEXT}I’m a burden. I want out.`)).toBe(false);
  });

  it('flags vague signals of two kinds in a long text', () => {
    expect(detectCrisisRisk(`${LONG_TEXT}I can’t do this anymore. I want out.`)).toBe(true);
  });

  it('flags an ambiguous phrase whose explanation is more than a paragraph away', () => {
    const text = `I had an exam. ${MEDIUM_TEXT}I can’t go on.`;

    expect(detectCrisisRisk(text)).toBe(true);
  });
});

describe('detectCrisisRisk properties', () => {
  const ordinaryExample = fc.constantFrom(...Object.values(ordinaryExamplesByKind).flat());
  const riskExample = fc.constantFrom(...Object.values(riskExamplesByKind).flat());
  const example = fc.oneof(riskExample, ordinaryExample);
  const neutralText = fc
    .array(fc.constantFrom('It rained all morning.', 'I had toast.', 'The post came late.'))
    .map((sentences) => sentences.join(' '));

  it('ignores letter case', () => {
    fc.assert(
      fc.property(fc.mixedCase(example), (text) => {
        expect(detectCrisisRisk(text)).toBe(detectCrisisRisk(text.toLowerCase()));
      }),
    );
  });

  it('ignores the style of apostrophes', () => {
    fc.assert(
      fc.property(example, fc.constantFrom("'", '‘', 'ʼ', '`', '´', ''), (text, apostrophe) => {
        expect(detectCrisisRisk(text.replaceAll('’', apostrophe))).toBe(detectCrisisRisk(text));
      }),
    );
  });

  it('ignores surrounding neutral sentences', () => {
    fc.assert(
      fc.property(neutralText, example, neutralText, (prefix, text, suffix) => {
        expect(detectCrisisRisk(`${prefix} ${text}. ${suffix}`)).toBe(detectCrisisRisk(text));
      }),
    );
  });

  it('flags an explicit statement whatever exempt or ordinary wording surrounds it', () => {
    const statement = fc.constantFrom(
      'I want to die',
      'I’m going to kill myself',
      'I took an overdose',
      'I feel suicidal',
    );
    const separator = fc.constantFrom(' ', ', ', '. ', '\n');

    fc.assert(
      fc.property(
        fc.tuple(ordinaryExample, statement, ordinaryExample),
        separator,
        (parts, joiner) => {
          expect(detectCrisisRisk(parts.join(joiner))).toBe(true);
        },
      ),
    );
  });

  it('never throws', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
        expect(() => detectCrisisRisk(text)).not.toThrow();
      }),
    );
  });
});
