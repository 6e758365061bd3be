import { joinSpacedLetters, restoreSpelling } from './restore-spelling';
import { CANONICAL_PHRASES, CANONICAL_WORDS, FILLER_WORDS } from './vocabulary';
import { normaliseSearchText } from '../common/text';

/** A word, with any characters that may mask a letter, or one punctuation mark. */
const TOKEN_PATTERN = /[a-z0-9$](?:[a-z0-9*@$#]|!(?=[a-z]))*|[.!?;\n,:—–]/g;

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;

/** Read as a hesitation, not as the end of a sentence. */
const ELLIPSIS_PATTERN = /\.{2,}/g;

function foldCharacters(text: string): string {
  return normaliseSearchText(text.replace(/[`´ʼ]/g, "'").normalize('NFKC'))
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(ELLIPSIS_PATTERN, ' ');
}

function removeApostrophes(text: string): string {
  // Without its apostrophe each of these contractions is a different word.
  return text
    .replace(/\b(i|we|he|she)'ll\b/g, '$1 will')
    .replace(/\bod'd\b/g, 'overdosed')
    .replace(/'/g, '');
}

function normaliseToken(token: string): string[] {
  if ('.!?;\n'.includes(token)) return ['.'];
  if (',:—–'.includes(token)) return [','];
  return restoreSpelling(token)
    .replace(/!/g, ' . ')
    .split(/[ *@$#]/)
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .filter((word) => word !== '');
}

function removeFillerWords(words: string[]): string[] {
  // "Not just suicidal" and "never been so suicidal" must not become denials.
  return words.filter((word, index) => !FILLER_WORDS.has(word) || words[index + 1] === 'suicidal');
}

/**
 * Reduces text to lower-case words in one spelling, with "." between sentences, "," between clauses
 * and a space on both sides of every token: "I rly don’t wanna d!e" is " . i do not want to die . ".
 */
export function normaliseCrisisText(text: string): string {
  const foldedText = joinSpacedLetters(removeApostrophes(foldCharacters(text)));
  const tokens = (foldedText.match(TOKEN_PATTERN) ?? []).flatMap(normaliseToken);
  return CANONICAL_PHRASES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    ` ${['.', ...removeFillerWords(tokens), '.'].join(' ')} `,
  );
}
