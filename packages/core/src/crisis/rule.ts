import { createLazyPattern, type Phrase } from './phrase';

/** Phrases with two readings. Each occurrence counts unless an unlessNear phrase is close to it. */
interface AmbiguousRule {
  phrases: readonly Phrase[];
  unlessNear: readonly Phrase[];
  /** Characters on each side that are searched for unlessNear. Defaults to SENTENCE_LENGTH. */
  contextLength?: number;
}

export type Rule = Phrase | AmbiguousRule;
export type RulesByKind = Record<string, readonly Rule[]>;

type Matcher = (normalisedText: string) => boolean;

/** The contextLength for phrases whose ordinary reading is rare. */
export const CLAUSE_LENGTH = 30;

const SENTENCE_LENGTH = 70;

/** The contextLength for phrases whose ordinary reading is the more common one. */
export const PARAGRAPH_LENGTH = 250;

function getContext(text: string, match: RegExpExecArray, contextLength: number): string {
  const startIndex = Math.max(0, match.index - contextLength);
  return text.slice(startIndex, match.index + match[0].length + contextLength);
}

function createPhraseMatcher(phrases: readonly Phrase[]): Matcher {
  const getPattern = createLazyPattern(phrases);
  return (text) => text.search(getPattern()) !== -1;
}

function createAmbiguousMatcher(rule: AmbiguousRule): Matcher {
  const { phrases, unlessNear, contextLength = SENTENCE_LENGTH } = rule;
  const getPattern = createLazyPattern(phrases);
  const hasExplanation = createPhraseMatcher(unlessNear);
  return (text) =>
    [...text.matchAll(getPattern())].some(
      (match) => !hasExplanation(getContext(text, match, contextLength)),
    );
}

/** Returns a function that tells whether any of rules matches a normalised text. */
export function createRuleMatcher(rules: readonly Rule[]): Matcher {
  const phrases = rules.filter((rule) => typeof rule === 'string');
  const matchers = rules.filter((rule) => typeof rule !== 'string').map(createAmbiguousMatcher);
  if (phrases.length > 0) matchers.unshift(createPhraseMatcher(phrases));
  return (text) => matchers.some((hasMatch) => hasMatch(text));
}
