/**
 * A regular expression over whole words of the output of normaliseCrisisText, with three additions:
 *
 * - `kill*` matches any word that starts with "kill".
 * - `wish ~3 dead` allows up to 3 tokens between the words, within one sentence.
 * - `pills ~~8 tonight` allows up to 8 tokens, across sentences too.
 *
 * `[.]` is the edge of a sentence, and `(?! (a|b) )` means that the next word is neither a nor b.
 * Any other repetition must have an upper bound, which keeps matching linear in the text's length.
 */
export type Phrase = string;

export function joinAlternatives(...alternatives: readonly Phrase[]): Phrase {
  return `(${alternatives.join('|')})`;
}

function compilePhrases(phrases: readonly Phrase[]): RegExp {
  const source = joinAlternatives(...phrases)
    .replace(/\*/g, '[a-z]*')
    .replace(/ ~~(\d+)/g, '( [^ ]+){0,$1}?')
    .replace(/ ~(\d+)/g, '( [^ .]+){0,$1}?')
    // Capturing groups are slower, and no caller reads them.
    .replace(/\((?!\?)/g, '(?:');
  return new RegExp(` ${source}(?= )`, 'g');
}

/** Compiles phrases on first use, so that importing the rules does not delay start-up. */
export function createLazyPattern(phrases: readonly Phrase[]): () => RegExp {
  let pattern: RegExp | undefined;
  return () => (pattern ??= compilePhrases(phrases));
}
