import { describe, expect, it } from 'vitest';

import { riskExamplesByKind, vagueExamplesByKind } from './examples';
import { EXEMPT_PHRASES_BY_KIND } from '../../src/crisis/exemptions';
import {
  RISK_RULES_BY_KIND,
  VAGUE_SIGNAL_RULES_BY_KIND,
  WEAK_SIGNAL_RULES_BY_KIND,
} from '../../src/crisis/rules';

const exemptPhrases = Object.values(EXEMPT_PHRASES_BY_KIND).flat();
const allPhrases = Object.values({
  ...RISK_RULES_BY_KIND,
  ...VAGUE_SIGNAL_RULES_BY_KIND,
  ...WEAK_SIGNAL_RULES_BY_KIND,
})
  .flat()
  .flatMap((rule) => (typeof rule === 'string' ? rule : [...rule.phrases, ...rule.unlessNear]))
  .concat(exemptPhrases);

describe('the crisis rule table', () => {
  it('has examples for every kind of risk', () => {
    expect(Object.keys(riskExamplesByKind).sort()).toEqual(Object.keys(RISK_RULES_BY_KIND).sort());
  });

  it('has examples for every kind of vague signal', () => {
    expect(Object.keys(vagueExamplesByKind)).toEqual(Object.keys(VAGUE_SIGNAL_RULES_BY_KIND));
  });

  it('has no unbounded repetition', () => {
    expect(allPhrases.filter((phrase) => /\+|,\}|[^a-z]\*/.test(phrase))).toEqual([]);
  });

  it('has no lookbehind or property escape', () => {
    expect(allPhrases.filter((phrase) => /\(\?<|\\p/i.test(phrase))).toEqual([]);
  });

  it('has a space before every gap', () => {
    expect(allPhrases.filter((phrase) => /(^|[^ ~])~/.test(phrase))).toEqual([]);
  });

  it('has no gap in an exempt phrase', () => {
    expect(exemptPhrases.filter((phrase) => phrase.includes('~'))).toEqual([]);
  });
});
