import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseImportFile } from '../../src';
import { anySavedEntry } from '../arbitraries';
import { buildEntry } from '../builders';
import { renderEntries } from '../export/render-entries';

const HEADER = 'Date,Automatic thoughts,Emotions,Situation';
const CSV = `${HEADER}\n2027-01-05,I will fail,anxious: 80 to 45,At work\n2027-01-06,Nobody cares,sad: 60,\n`;

function listThoughts(csv: string) {
  return parseImportFile(csv).entries.map((entry) => entry.automaticThoughts);
}

describe('the app’s CSV', () => {
  it('restores every entry, for any text', () => {
    fc.assert(
      fc.property(fc.array(anySavedEntry, { maxLength: 5 }), (entries) => {
        expect(parseImportFile(renderEntries('csv', entries))).toEqual({ entries, errors: [] });
      }),
      { numRuns: 300 },
    );
  });

  it('restores multi-line entries that span the parser’s chunks', () => {
    const entries = Array.from({ length: 150 }, (_, index) =>
      buildEntry({ situation: '"a",\r\n🌱'.repeat(350 + index) }),
    );

    expect(parseImportFile(renderEntries('csv', entries))).toEqual({ entries, errors: [] });
  });
});

describe('a CSV that a spreadsheet has saved', () => {
  it.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['a space after each comma', CSV.replaceAll(',', ', ')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['an upper-case header', CSV.replace(HEADER, HEADER.toUpperCase())],
    ['title rows', `My automatic thoughts,,,\n,,,\n${CSV}`],
    ['empty rows', CSV.replaceAll('\n', '\n,,,\n\n')],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['mixed line endings', CSV.replace('work\n', 'work\r\n')],
    ['no trailing empty cell', CSV.replace('60,', '60')],
    ['a repeated header', `${CSV}${HEADER}\n`],
    ['another date spelling', CSV.replace('2027-01-05', '5 Jan 2027')],
  ])('gives the same entries and ids with %s', (_change, csv) => {
    const { entries } = parseImportFile(CSV);

    expect(entries).toHaveLength(2);
    expect(parseImportFile(csv)).toEqual({ entries, errors: [] });
  });
});

describe('one invalid row', () => {
  it.each([
    ['soon,Second,,', '“soon” isn’t a date'],
    [',Second,,', 'It has no date'],
    ['2027-01-06,Second,sad: 101,', 'The emotions “sad: 101” need ratings'],
    [
      '2027-01-06,Second,sad: 10; Sad: 20,',
      'The emotions “sad: 10; Sad: 20” list the same one twice',
    ],
    ['2027-01-06,,,', 'It has no writing'],
    ['2027-01-06,Second,,One,Two', 'It has more cells'],
    ['2027-01-06,"Second,,', 'It has a quotation mark'],
  ])('is reported, and the rest are kept: %s', (row, expectedReason) => {
    const csv = `${HEADER}\n2027-01-05,First,,\n${row}\n2027-01-07,"Third",,`;

    expect(listThoughts(csv)).toEqual(['First', 'Third']);
    expect(parseImportFile(csv).errors).toEqual([
      { rowNumber: 3, message: expect.stringContaining(`Row 3: ${expectedReason}`) },
    ]);
  });

  it('is numbered as a spreadsheet shows it', () => {
    const csv = `Title\n\n${HEADER}\n2027-01-05,"Two\nlines",,\nsoon,Second,,`;

    expect(parseImportFile(csv).errors).toMatchObject([{ rowNumber: 5 }]);
  });
});

describe('ids', () => {
  it('keeps one of two identical rows', () => {
    expect(listThoughts(`${HEADER}\n2027-01-05,Same\n2027-01-05,Same`)).toEqual(['Same']);
  });

  it('keeps both of two different rows that share an id', () => {
    const csv = 'ID,Date,Automatic thoughts\n7,2027-01-05,Original\n7,2027-01-05,Rewritten';

    expect(listThoughts(csv)).toEqual(['Original', 'Rewritten']);
  });

  it('replaces an id that is not a UUID', () => {
    const { entries } = parseImportFile('ID,Date,Automatic thoughts\nnew,2027-01-05,First');

    expect(entries[0].id).toMatch(/^[0-9a-f-]{36}$/);
  });
});

describe('a file that cannot be read', () => {
  it.each([
    [' \n', 'The file is empty'],
    ['Name,Amount\nRent,900', 'needs a header row'],
    [`${HEADER},Date\n`, 'Two columns are called “Date”'],
  ])('gets one message without a row: %j', (text, expectedMessage) => {
    expect(parseImportFile(text)).toEqual({
      entries: [],
      errors: [{ message: expect.stringContaining(expectedMessage) }],
    });
  });
});
