import type { Steps } from './steps';

// The lz-string package can neither pause nor limit its output, which grows with the square of the
// input's length: 60 KB can expand to 500 MB. This decoder of its LZW format does both.

const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BITS_PER_CHARACTER = 6;
const LITERAL_8_BIT = 0;
const LITERAL_16_BIT = 1;
const END_OF_STREAM = 2;
const CODES_PER_STEP = 10_000;

interface BitReader {
  /** Reads the least significant bit first. */
  readBits: (bitCount: number) => number;
  /** Exceeds 1 once a read has passed the end of the input. */
  getFractionRead: () => number;
}

function createBitReader(base64Text: string): BitReader {
  let characterIndex = 0;
  let characterValue = 0;
  let unreadBitCount = 0;
  return {
    getFractionRead: () => characterIndex / base64Text.length,
    readBits(bitCount) {
      let value = 0;
      for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
        if (unreadBitCount === 0) {
          characterValue = BASE64_ALPHABET.indexOf(base64Text.charAt(characterIndex));
          characterIndex += 1;
          unreadBitCount = BITS_PER_CHARACTER;
        }
        unreadBitCount -= 1;
        value |= ((characterValue >> unreadBitCount) & 1) << bitIndex;
      }
      return value;
    },
  };
}

/**
 * Reverses lz-string's `compressToBase64`. Returns `undefined` if the input is malformed or
 * truncated, or if the output would be longer than `maxLength`.
 */
export function* decompressLzString(
  base64Text: string,
  maxLength: number,
): Steps<string | undefined> {
  if (/[^A-Za-z0-9+/=]/.test(base64Text)) return undefined;
  const { readBits, getFractionRead } = createBitReader(base64Text);
  // The first three codes are the markers above.
  const dictionary = ['', '', ''];
  const phrases: string[] = [];
  let previousPhrase = '';
  let outputLength = 0;

  for (;;) {
    // A code may refer to the phrase that it is about to define, except at the start.
    const maxCode = previousPhrase === '' ? END_OF_STREAM : dictionary.length;
    let code = readBits(32 - Math.clz32(maxCode));
    if (code === LITERAL_8_BIT || code === LITERAL_16_BIT) {
      dictionary.push(String.fromCharCode(readBits(code === LITERAL_8_BIT ? 8 : 16)));
      code = dictionary.length - 1;
    }
    if (getFractionRead() > 1 || code > dictionary.length) return undefined;
    if (code === END_OF_STREAM) return phrases.join('');

    const phrase = dictionary[code] ?? previousPhrase + previousPhrase.charAt(0);
    outputLength += phrase.length;
    if (outputLength > maxLength) return undefined;
    if (previousPhrase !== '') dictionary.push(previousPhrase + phrase.charAt(0));
    phrases.push(phrase);
    previousPhrase = phrase;
    if (phrases.length % CODES_PER_STEP === 0) yield getFractionRead();
  }
}
