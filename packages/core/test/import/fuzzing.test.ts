import fc from 'fast-check';
import LZString from 'lz-string';
import { describe, expect, it } from 'vitest';

import { journalEntrySchema, parseImportFile } from '../../src';
import { anyText } from '../arbitraries';
import { buildEntry } from '../builders';
import { renderEntries } from '../export/render-entries';

const HEADER = 'Date,Automatic thoughts,Emotions\n';
const thought = { uuid: 'a', createdAt: '2026-12-25T18:00:00.000Z', automaticThought: 'Oh no' };
const json = JSON.stringify({ thoughts: [thought, { ...thought, uuid: 'b' }] });

function expectWellFormedResult(text: string) {
  const { entries, errors } = parseImportFile(text);
  expect(entries.filter((entry) => !journalEntrySchema.allows(entry))).toEqual([]);
  for (const { message } of errors) expect(message).toMatch(/^[A-Z][^]{10,200}\.$/);
}

describe('parseImportFile under fuzzing', () => {
  it.each([
    ['CSV', renderEntries('csv', [buildEntry({ id: 'a' }), buildEntry({ id: 'b' })])],
    ['JSON', json],
    ['backup text', `:FreeCBT:${LZString.compressToBase64(json)}:FreeCBT:`],
  ])('gives valid entries and short errors for damaged %s', (_form, validText) => {
    const edit = fc.tuple(
      fc.nat(validText.length),
      fc.nat(8),
      fc.oneof(anyText, fc.base64String()),
    );

    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
        let text = validText;
        for (const [index, deleteCount, insertedText] of edits)
          text = text.slice(0, index) + insertedText + text.slice(index + deleteCount);
        expectWellFormedResult(text);
      }),
      { numRuns: 500 },
    );
  });

  it('gives valid entries and short errors for any JSON value in a thought', () => {
    const field = fc.constantFrom(...Object.keys(thought), 'updatedAt', 'cognitiveDistortions');

    fc.assert(
      fc.property(field, fc.jsonValue(), (key, value) => {
        expectWellFormedResult(JSON.stringify({ thoughts: [{ ...thought, [key]: value }] }));
      }),
      { numRuns: 300 },
    );
  });

  it.each([
    ['deep nesting', `{"thoughts":[${'['.repeat(100_000)}${']'.repeat(100_000)}]}`],
    ['too many thoughts', `{"thoughts":[${'0,'.repeat(200_000)}0]}`],
    ['too many rows', HEADER + 'a\n'.repeat(1_000_000)],
    ['an unclosed quotation mark on every row', HEADER + '"a"b\n'.repeat(5000)],
    ['one endless row', HEADER + 'a'.repeat(5_000_000)],
    ['a long emotions cell', `${HEADER}2026-12-25,a,sad: 1${' '.repeat(150_000)}x`],
  ])('gives one error for %s', (_fault, text) => {
    expect(parseImportFile(text)).toMatchObject({
      entries: [],
      errors: [{ message: expect.any(String) }],
    });
  });
});
