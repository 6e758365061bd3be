export type PhoneNumberProblem = 'missing' | 'letters' | 'length' | 'format';

export type ParsedPhoneNumber =
  | { problem: PhoneNumberProblem }
  | { problem?: undefined; dialString: string; extension: string | undefined };

export type ContactMethod = 'call' | 'text';

// Emergency numbers can have 2 digits. E.164 allows 15, after an exit code of up to 4.
const MIN_DIGIT_COUNT = 2;
const MAX_DIGIT_COUNT = 19;
const MAX_INPUT_LENGTH = 80;

// Address books add invisible direction marks (\p{Cf}) to a copied number.
const SEPARATORS = /[\s\p{Cf}\p{Pd}−./()]/gu;
// In "+44 (0)20", the 0 is dialled only when the country code is not.
const TRUNK_PREFIX = /^(\D*(?:\+|00)\s*\d{1,3}[\s-]*)\(0\)/;
const EXTENSION = /(?:[,;]?(?:extension|ext|x):?|[,;]+)(\d+)$/;
// A menu choice is not dialled, because a tone sent too early can select another menu's option.
const MENU_CHOICE = /,?(?:then)?(?:option|press)\d$/;

function normalisePhoneNumber(input: string): string {
  return input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[٠-٩۰-۹]/g, (arabicDigit) => String(arabicDigit.charCodeAt(0) % 16))
    .replace(TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '')
    .replace(/^tel:?/, '')
    .replace(MENU_CHOICE, '');
}

export function parsePhoneNumber(input: string): ParsedPhoneNumber {
  if (input.length > MAX_INPUT_LENGTH) return { problem: 'length' };
  const text = normalisePhoneNumber(input);
  const dialString = text.replace(EXTENSION, '');
  if (dialString === '') return { problem: 'missing' };
  if (/\p{L}/u.test(dialString)) return { problem: 'letters' };
  // Some helplines start with * or #. Elsewhere those signs form codes that reconfigure the phone.
  const digits = /^[+*#]?(\d+)$/.exec(dialString)?.[1];
  if (digits === undefined) return { problem: 'format' };
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT)
    return { problem: 'length' };
  return { dialString, extension: EXTENSION.exec(text)?.[1] };
}

/** Returns `undefined` if `phoneNumber` cannot be dialled. */
export function buildContactUrl(method: ContactMethod, phoneNumber: string): string | undefined {
  const parsedNumber = parsePhoneNumber(phoneNumber);
  if (parsedNumber.problem) return undefined;
  const address = parsedNumber.dialString.replace('#', '%23');
  if (method === 'text') return `sms:${address}`;
  // The dialler pauses at a comma.
  return parsedNumber.extension ? `tel:${address},${parsedNumber.extension}` : `tel:${address}`;
}
