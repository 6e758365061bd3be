/**
 * A regular expression over whole words of the output of normaliseCrisisText, with three additions:
 *
 * - `kill*` matches any word that starts with "kill".
 * - `wish ~3 dead` allows up to 3 tokens between the words, within one sentence.
 * - `pills ~~8 tonight` allows up to 8 tokens, across sentences too.
 *
 * No other repetition is allowed, which keeps matching linear in the length of the text.
 */
export type Phrase = string;

export type PhrasesByKind = Record<string, readonly Phrase[]>;

export interface PhraseMatcher {
  test(text: string): boolean;
  /** Each match includes its leading space; index is its offset in text. */
  replaceAll(text: string, getReplacement: (match: string, index: number) => string): string;
}

export function joinAlternatives(...alternatives: readonly Phrase[]): Phrase {
  return `(${alternatives.join('|')})`;
}

function compilePhrases(phrases: readonly Phrase[]): RegExp {
  const source = joinAlternatives(...phrases)
    .replace(/\*/g, '[a-z]*')
    .replace(/ ~~(\d+)/g, '( [^ ]+){0,$1}')
    .replace(/ ~(\d+)/g, '( [^ .]+){0,$1}')
    // Capturing groups are slower, and no caller reads them.
    .replace(/\((?!\?)/g, '(?:');
  return new RegExp(` ${source}(?= )`, 'g');
}

/** Compiles phrases on first use, so that importing the rules does not delay start-up. */
export function createPhraseMatcher(phrases: readonly Phrase[]): PhraseMatcher {
  let pattern: RegExp | undefined;
  const getPattern = (): RegExp => (pattern ??= compilePhrases(phrases));
  return {
    test: (text) => text.search(getPattern()) !== -1,
    replaceAll: (text, getReplacement) => text.replace(getPattern(), getReplacement),
  };
}
