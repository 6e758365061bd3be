/** Words that people mask or stretch. The first that fits a masked word is chosen. */
const KEY_WORDS = [
  'suicide suicidal die dying dead death kill killing myself kms unalive overdose',
  'cut cutting harm harming self selfharm hurt hang hanging noose rope pills end life live',
  'alive rape raped abuse abused sleep off all wanna gonna goodbye really shit',
].flatMap((line) => line.split(' '));

const MISSPELLINGS: readonly (readonly [RegExp, string])[] = [
  [
    /^(?!succ?ee?d|sussed)s(?:u|ui|iu|oo|ooi|ew|ewi|uy|ue)[csz]{1,2}[aeiuy]{0,2}(?:ci)?d+e?$/,
    'suicide',
  ],
  [
    /^s(?:u|ui|iu|oo|ooi|ew|ewi|uy|ue)[csz]{1,2}[aeiuy]{0,2}(?:ci)?d+[aei]{0,2}l+[ae]?$/,
    'suicidal',
  ],
  [/^(?:suidice|suidcide|suicied|suiced|suicice|suiide|sicide|sewerslide|sewercide)$/, 'suicide'],
  [/^(?:suidical|suicial|suicical|suicidial|sewerslidal|sewercidal)$/, 'suicidal'],
  [/^(?:m[yaei]sel[fv]e?|myslef|mysefl|mysef|myslf|mysel|myelf|msyelf|mself|myeslf)$/, 'myself'],
  [/^ov(?:er|re|r|a)do[sz]+e?$/, 'overdose'],
  [/^at+em[pt]{1,2}$/, 'attempt'],
  [/^at+em[pt]{1,2}ed$/, 'attempted'],
];

const KEY_WORDS_BY_COLLAPSED_FORM = new Map(
  KEY_WORDS.map((keyWord) => [collapseRepeatedLetters(keyWord), keyWord]),
);

const MASK_PATTERN = /[0-9*@$#!]/;

function collapseRepeatedLetters(word: string): string {
  return word.replace(/([a-z])(?=\1)/g, '');
}

function restoreMaskedWord(word: string): string | undefined {
  return KEY_WORDS.find(
    (keyWord) =>
      keyWord.length === word.length &&
      [...word].every((letter, index) => letter === keyWord[index] || MASK_PATTERN.test(letter)),
  );
}

function restoreStretchedWord(word: string): string {
  const collapsedWord = collapseRepeatedLetters(word);
  const keyWord = KEY_WORDS_BY_COLLAPSED_FORM.get(collapsedWord);
  if (keyWord) return keyWord;
  // No English word has a letter three times in a row.
  return /([a-z])\1\1/.test(word) ? collapsedWord : word;
}

/** Undoes masking ("k*ll"), stretching ("diiiie") and misspelling ("sucide") of a key word. */
export function restoreSpelling(word: string): string {
  const isQuantity = /^\$?\d+[a-z]{0,2}$|^\$+$/.test(word);
  if (isQuantity) return word;
  if (MASK_PATTERN.test(word)) return restoreMaskedWord(word) ?? word;
  const correction = MISSPELLINGS.find(([pattern]) => pattern.test(word));
  if (correction) return correction[1];
  return /([a-z])\1/.test(word) ? restoreStretchedWord(word) : word;
}

/** Joins a key word that is spelt out letter by letter, as in "k.m.s" or "d i e". */
export function joinSpacedLetters(text: string): string {
  return text.replace(/\b[a-z](?:[ ._/-][a-z]\b){2,15}/g, (letters) => {
    const joinedLetters = letters.replace(/[^a-z]/g, '');
    const keyWord = KEY_WORDS.find((word) => joinedLetters.includes(word));
    return keyWord ? joinedLetters.replace(keyWord, ` ${keyWord} `) : letters;
  });
}
