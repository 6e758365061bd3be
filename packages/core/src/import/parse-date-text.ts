import { localDateSchema, type LocalDate } from '../common';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date under each order. They differ only for a spelling such as 01/02/2027. */
export interface DateText extends Record<DateOrder, LocalDate | undefined> {
  /** `HH:mm:ss.SSS` */
  time?: string;
  /** `Z` or an offset such as `+01:00`. */
  zone?: string;
}

const MAX_DATE_LENGTH = 80;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const FILLER_WORD = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of|at)$/;
const TIME_SUFFIX =
  /[t\s](\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?([+-]\d\d(?::?\d\d)?)?$/;

// A spreadsheet stores a date as the number of days since 30 December 1899.
const SERIAL_NUMBER = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;

function buildDate(year: string, month: string, day: string): LocalDate | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const localDate = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(?:19|2)/.test(fullYear) && localDateSchema.allows(localDate) ? localDate : undefined;
}

function applyToBothOrders(localDate: LocalDate | undefined): DateText {
  return { dayFirst: localDate, monthFirst: localDate };
}

function parseCalendarDate(text: string): DateText {
  const separatedText = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = separatedText.match(/\d+/g) ?? [];
  const wordTokens = (text.match(/[a-z]+/g) ?? []).filter((word) => !FILLER_WORD.test(word));
  const [first = '', second = '', third = ''] = numbers;
  const [monthName] = wordTokens;
  const isYearFirst = first.length === 4;
  if (numbers.length + wordTokens.length !== 3) return applyToBothOrders(undefined);

  if (monthName !== undefined) {
    const month = String(MONTHS.indexOf(monthName.slice(0, 3)) + 1);
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    return applyToBothOrders(buildDate(year, month, day));
  }
  if (isYearFirst) return applyToBothOrders(buildDate(first, second, third));
  const dayFirst = buildDate(third, second, first);
  // The locales that separate with full stops all put the day first.
  if (text.includes('.')) return applyToBothOrders(dayFirst);
  return { dayFirst, monthFirst: buildDate(third, first, second) };
}

function convertSerialNumber(text: string): string {
  const days = Number(text.replace(',', '.'));
  const instant = new Date(SERIAL_EPOCH_MS + Math.round(days * SECONDS_PER_DAY) * 1000);
  const [date = '', time = ''] = instant.toISOString().split(/[TZ]/);
  return Number.isInteger(days) ? date : `${date} ${time}`;
}

/** Reads ISO 8601 and the spellings that spreadsheets save. */
export function parseDateText(value: string): DateText {
  const trimmedValue = value.trim().toLowerCase();
  if (trimmedValue.length > MAX_DATE_LENGTH) return applyToBothOrders(undefined);
  const text = SERIAL_NUMBER.test(trimmedValue) ? convertSerialNumber(trimmedValue) : trimmedValue;
  const timeMatch = TIME_SUFFIX.exec(text);
  if (!timeMatch) return parseCalendarDate(text);

  const [, writtenHour, minute, second = '00', fraction = '', meridiem, utcName, offset] =
    timeMatch;
  const afternoonHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(writtenHour) % 12) + afternoonHours : Number(writtenHour);
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  return {
    ...parseCalendarDate(text.slice(0, timeMatch.index)),
    time: `${String(hour).padStart(2, '0')}:${minute}:${second}.${millisecond}`,
    zone: offset ?? (utcName && 'Z'),
  };
}
