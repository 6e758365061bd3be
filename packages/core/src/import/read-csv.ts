import Papa from 'papaparse';

import { isBlank } from '../common';
import { ImportFormatError, type RowValues, type SourceRow } from './source-row';
import { splitCsv, type CsvRow } from './split-csv';
import { scaleSteps, visitInSteps, type Steps } from './steps';
import { csvFields, csvHeaders, unguardFormula, type CsvField } from '../export/csv-format';

interface CsvLayout {
  headers: Partial<Record<CsvField, string>>;
  decodeCell: (cell: string) => string;
}

interface CsvHeader {
  /** One element for each column. Unknown columns are `undefined`. */
  fields: (CsvField | undefined)[];
  layout: CsvLayout;
  /** Whether a space follows each delimiter, as in a file that was typed. */
  isPadded: boolean;
}

const layouts: CsvLayout[] = [
  { headers: csvHeaders, decodeCell: unguardFormula },
  // FreeCBT
  {
    headers: {
      id: 'uuid',
      createdAt: 'createdAt',
      updatedAt: 'updatedAt',
      automaticThoughts: 'automaticThought',
      distortions: 'cognitiveDistortions',
      evidenceAgainst: 'challenge',
      newPerspective: 'alternativeThought',
    },
    decodeCell: (cell) => cell,
  },
];

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const MAX_HEADER_LENGTH = 40;

export function normaliseName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function matchesHeader(cell: string, header: string | undefined): boolean {
  if (header === undefined || cell.length > MAX_HEADER_LENGTH) return false;
  return normaliseName(cell) === normaliseName(header);
}

function parseHeader(cells: string[]): CsvHeader | undefined {
  return layouts
    .map((layout) => ({
      layout,
      isPadded: cells.slice(1).every((cell) => cell.startsWith(' ')),
      fields: cells.map((cell) =>
        csvFields.find((field) => matchesHeader(cell, layout.headers[field])),
      ),
    }))
    .find(
      ({ fields }) =>
        fields.includes('automaticThoughts') &&
        (fields.includes('localDate') || fields.includes('createdAt')),
    );
}

/** Finds the header below any title rows, and with it the delimiter. */
function findHeader(text: string): CsvHeader & { delimiter: string } {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/[\r\n]+/);
  for (const line of lines.filter((candidate) => /automatic/i.test(candidate))) {
    for (const delimiter of DELIMITERS) {
      const header = parseHeader(Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
      if (header) return { ...header, delimiter };
    }
  }
  throw new ImportFormatError(
    'It doesn’t look like an export from this app or FreeCBT. A CSV needs a header row with “Date” and “Automatic thoughts”, or “createdAt” and “automaticThought”.',
  );
}

function assertUniqueColumns({ fields, layout }: CsvHeader): void {
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (!repeatedField) return;
  throw new ImportFormatError(
    `Two columns are called “${layout.headers[repeatedField]}”. Rename or remove one.`,
  );
}

function isHeaderRow(cells: CsvRow, { fields, layout }: CsvHeader): boolean {
  return fields.every(
    (field, index) => !field || matchesHeader(cells?.[index] ?? '', layout.headers[field]),
  );
}

function readRow(cells: CsvRow, rowNumber: number, header: CsvHeader): SourceRow {
  const { fields, layout, isPadded } = header;
  const values: RowValues = {};
  if (!cells) {
    const errorMessage = 'It has a quotation mark that isn’t closed, or is too long.';
    return { rowNumber, values, errorMessage };
  }
  if (!cells.slice(fields.length).every(isBlank))
    return { rowNumber, values, errorMessage: 'It has more cells than the header row.' };
  fields.forEach((field, index) => {
    const cell = cells[index] ?? '';
    if (field) values[field] = layout.decodeCell(isPadded ? cell.trimStart() : cell);
  });
  return { rowNumber, values };
}

/** Numbers the rows as a spreadsheet does, counting title rows and empty rows. */
export function* readCsv(text: string): Steps<SourceRow[]> {
  const header = findHeader(text);
  assertUniqueColumns(header);
  const csvRows = yield* scaleSteps(splitCsv(text, header.delimiter), 0, 0.6);
  const headerIndex = csvRows?.findIndex((cells) => isHeaderRow(cells, header)) ?? -1;
  if (!csvRows || headerIndex === -1) {
    throw new ImportFormatError(
      'The file’s quotation marks don’t match up. Open it in a spreadsheet and save it as CSV UTF-8.',
    );
  }

  const rows: SourceRow[] = [];
  const reading = visitInSteps(csvRows, (cells, index) => {
    const isData = index > headerIndex && !cells?.every(isBlank) && !isHeaderRow(cells, header);
    if (isData) rows.push(readRow(cells, index + 1, header));
  });
  yield* scaleSteps(reading, 0.6, 1);
  return rows;
}
