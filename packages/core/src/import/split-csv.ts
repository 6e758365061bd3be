import Papa from 'papaparse';

import { assertRowCount } from './source-row';
import type { Steps } from './steps';
import { BYTE_ORDER_MARK } from '../export/csv-format';

/** `undefined` stands for a row with unbalanced quotation marks or over `MAX_ROW_LENGTH`. */
export type CsvRow = string[] | undefined;

const MAX_ROW_LENGTH = 200_000;
// Each malformed row costs a scan of up to MAX_ROW_LENGTH characters.
const MAX_MALFORMED_ROWS = 100;

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
}

/** Parses the next `MAX_ROW_LENGTH` characters, up to the first incomplete or malformed row. */
function parseChunk(
  text: string,
  offset: number,
  dialect: Dialect,
): { chunkRows: string[][]; parsedLength: number } {
  const chunk = text.slice(offset, offset + MAX_ROW_LENGTH);
  const isLastChunk = offset + chunk.length === text.length;
  const chunkRows: string[][] = [];
  let parsedLength = 0;
  Papa.parse<string[]>(chunk, {
    ...dialect,
    step({ data: cells, errors, meta: { cursor } }, parser) {
      if (errors.length > 0 || (cursor >= chunk.length && !isLastChunk)) return parser.abort();
      // Splitting at LF accepts mixed line endings, but leaves CR on a last cell without quotes.
      const hasTrailingCr = /[^"]\r\n$/.test(chunk.slice(Math.max(0, cursor - 3), cursor));
      if (hasTrailingCr) cells.push((cells.pop() ?? '').replace(/\r$/, ''));
      chunkRows.push(cells);
      parsedLength = cursor;
    },
  });
  return { chunkRows, parsedLength };
}

/** Returns `undefined` if more than `MAX_MALFORMED_ROWS` rows are malformed. */
export function* splitCsv(text: string, delimiter: string): Steps<CsvRow[] | undefined> {
  const newline = /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const rows: CsvRow[] = [];
  let malformedCount = 0;
  let offset = 0;
  while (offset < text.length) {
    // Papa drops a byte order mark without counting it in `cursor`.
    if (text.startsWith(BYTE_ORDER_MARK, offset)) offset += 1;
    const { chunkRows, parsedLength } = parseChunk(text, offset, { delimiter, newline });
    if (parsedLength > 0) {
      chunkRows.forEach((cells) => rows.push(cells));
      offset += parsedLength;
    } else {
      // Resuming at the next line stops an unclosed quotation mark from consuming valid rows.
      const lineEnd = text.indexOf(newline, offset);
      offset = lineEnd === -1 ? text.length : lineEnd + 1;
      rows.push(undefined);
      malformedCount += 1;
      if (malformedCount > MAX_MALFORMED_ROWS) return undefined;
    }
    assertRowCount(rows.length);
    yield offset / text.length;
  }
  return rows;
}
