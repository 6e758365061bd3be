import { normaliseSearchText } from '../common';
import { joinSpacedLetters, restoreSpelling } from './restore-spelling';
import { CANONICAL_PHRASES, CANONICAL_WORDS, FILLER_WORDS } from './vocabulary';

/** A word, with any characters that may mask a letter, or one punctuation mark. */
const TOKEN_PATTERN = /[a-z0-9$](?:[a-z0-9*@$#]|!(?=[a-z]))*|[.!?;\n,:—–]/g;

function expandApostrophes(text: string): string {
  // Without its apostrophe each of these contractions is a different word.
  return text.replace(/\b(i|we|he|she)['`´ʼ]ll\b/g, '$1 will').replace(/['`´ʼ]/g, '');
}

function normaliseToken(token: string): string[] {
  if ('.!?;\n'.includes(token)) return ['.'];
  if (',:—–'.includes(token)) return [','];
  return restoreSpelling(token)
    .replace(/!/g, ' . ')
    .split(/[ *@$#]/)
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
}

/**
 * Reduces text to lower-case words in one spelling, with "." between sentences, "," between clauses
 * and a space on both sides of every token: "I rly don’t wanna d!e" is " . i do not want to die . ".
 */
export function normaliseCrisisText(text: string): string {
  const foldedText = expandApostrophes(normaliseSearchText(text))
    .replace(/[\u00ad\u200b-\u200d\u2060\ufeff]/g, '')
    // An ellipsis is more often a hesitation than the end of a sentence.
    .replace(/\.{2,}/g, ' ');
  const tokens = joinSpacedLetters(foldedText).match(TOKEN_PATTERN) ?? [];
  return CANONICAL_PHRASES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    ` ${['.', ...tokens.flatMap(normaliseToken), '.'].join(' ')} `,
  );
}
