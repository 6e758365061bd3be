import type { CsvField } from '../export/csv-format';

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;
const MAX_IMPORT_ROWS = 200_000;
const MAX_QUOTED_LENGTH = 40;

export type RowValues = Partial<Record<CsvField, string>>;

/** A CSV row or a FreeCBT thought, with its values still as text. */
export interface SourceRow {
  rowNumber: number;
  values: RowValues;
  /** Set if the row could not be split into values. */
  errorMessage?: string;
}

/** Its message is written for the user and may quote the file, so it must never be logged. */
export class ImportFormatError extends Error {}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROWS) return;
  throw new ImportFormatError(
    `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-GB')} rows. Split it into smaller files.`,
  );
}

export function quoteValue(value: string): string {
  const text = value.trim();
  if (text.length <= MAX_QUOTED_LENGTH) return `“${text}”`;
  // A cut after a high surrogate would leave half of an emoji.
  return `“${text.slice(0, MAX_QUOTED_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…”`;
}
