import {
  entryFieldLabels,
  MAX_INTENSITY,
  normaliseEmotionName,
  type EmotionRating,
} from '../journal';
import { DISTORTIONS_LABEL, EMOTIONS_LABEL } from './report-sections';

// The conventions of the app's CSV. Each encoding stands beside the decoding that import uses.

export const BYTE_ORDER_MARK = '\uFEFF';

export const csvFields = [
  'localDate',
  'situation',
  'automaticThoughts',
  'emotions',
  'bodySensations',
  'distortions',
  'evidenceFor',
  'evidenceAgainst',
  'newPerspective',
  'createdAt',
  'updatedAt',
  'id',
] as const;
export type CsvField = (typeof csvFields)[number];

export const csvHeaders: Record<CsvField, string> = {
  ...entryFieldLabels,
  localDate: 'Date',
  emotions: EMOTIONS_LABEL,
  distortions: DISTORTIONS_LABEL,
  createdAt: 'Created',
  updatedAt: 'Updated',
  id: 'ID',
};

// Leading apostrophes match too, so that text which already looks guarded survives unguarding.
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Adds an apostrophe to text that a spreadsheet would run as a formula. */
export function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** Returns `anxious: 80 to 45; sad: 30`. A name that would not read back is a JSON string. */
export function formatEmotionsCell(emotions: EmotionRating[]): string {
  const items = emotions.map(({ name, before, after }) => {
    const isPlainName = name === normaliseEmotionName(name) && !/[;:"]/.test(name);
    const ratings = after === undefined ? before : `${before} to ${after}`;
    return `${isPlainName ? name : JSON.stringify(name)}: ${ratings}`;
  });
  return items.join('; ');
}

const JSON_STRING = /"(?:[^"\\\0-\x1f]|\\["\\bfnrt]|\\u[0-9a-f]{4})+"/;
const EMOTION_ITEM = new RegExp(
  `(?:\\s*(${JSON_STRING.source})|([^;:"]+)):\\s*(\\d+)(?:\\s+[tT][oO]\\s+(\\d+))?\\s*(?:;|$)`,
  'gy',
);

/** Returns `undefined` unless the whole cell is a list of valid ratings. */
export function parseEmotionsCell(cell: string): EmotionRating[] | undefined {
  const text = cell.trim();
  const matches = [...text.matchAll(EMOTION_ITEM)];
  if (matches.map(([item]) => item).join('') !== text) return undefined;
  const emotions = matches.map(([, quotedName, plainName = '', before, after]) => ({
    name: quotedName ? String(JSON.parse(quotedName)) : normaliseEmotionName(plainName),
    before: Number(before),
    ...(after !== undefined && { after: Number(after) }),
  }));
  const areValid = emotions.every(
    ({ name, before, after = 0 }) => name !== '' && Math.max(before, after) <= MAX_INTENSITY,
  );
  return areValid ? emotions : undefined;
}
