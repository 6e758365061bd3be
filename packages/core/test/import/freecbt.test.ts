import fc from 'fast-check';
import LZString from 'lz-string';
import { describe, expect, it } from 'vitest';

import { distortions, parseImportFile } from '../../src';
import { decompressLzString } from '../../src/import/decompress-lz-string';
import { runSteps } from '../../src/import/steps';
import { anyText } from '../arbitraries';
import { TEST_NOW, TEST_TODAY } from '../builders';

const ID = '0b9d6c1e-52f4-4c53-9a0e-7d1f3b8a2c64';
const timestamp = TEST_NOW.toISOString();
const thought = {
  uuid: `@Quirk:thoughts:${ID}`,
  createdAt: timestamp,
  updatedAt: timestamp,
  automaticThought: 'I ruined it',
  cognitiveDistortions: ['labeling', 'self-blaming'],
  challenge: 'They thanked me',
  alternativeThought: 'It went well enough',
};

function encodeJson(...thoughts: unknown[]) {
  return JSON.stringify({ v: 'Archive-v2', thoughts });
}

const backupText = `:FreeCBT:${LZString.compressToBase64(encodeJson(thought))}:FreeCBT:`;
const csv = `${Object.keys(thought)}\n${Object.values(thought).map((value) => `"${value}"`)}`;

describe('FreeCBT files', () => {
  it.each([
    ['backup text', backupText],
    ['backup text with wrapped lines', backupText.replace(/.{60}/g, '$&\r\n')],
    ['JSON', encodeJson(thought)],
    ['JSON without a version', JSON.stringify({ thoughts: [thought] })],
    ['CSV', csv],
  ])('reads %s', (_form, text) => {
    const expectedEntry = {
      id: ID,
      createdAt: timestamp,
      updatedAt: timestamp,
      localDate: TEST_TODAY,
      status: 'saved',
      situation: '',
      automaticThoughts: 'I ruined it',
      emotions: [],
      bodySensations: '',
      distortions: ['labelling', 'self-blame'],
      evidenceFor: '',
      evidenceAgainst: 'They thanked me',
      newPerspective: 'It went well enough',
    };

    expect(parseImportFile(text)).toEqual({ entries: [expectedEntry], errors: [] });
  });

  it('maps the twelve slugs to the twelve thinking patterns', () => {
    const cognitiveDistortions = [
      'all-or-nothing',
      'catastrophizing',
      'mind-reading',
      'fortune-telling',
      'overgeneralization',
      'magnification-of-the-negative',
      'minimization-of-the-positive',
      'emotional-reasoning',
      'should-statements',
      'labeling',
      'self-blaming',
      'other-blaming',
    ];

    const { entries } = parseImportFile(encodeJson({ ...thought, cognitiveDistortions }));

    expect(entries[0].distortions).toEqual(distortions.map(({ id }) => id));
  });

  it('counts only the selected distortions of an older record', () => {
    const cognitiveDistortions = [
      { slug: 'mind-reading', selected: true },
      { slug: 'labeling', selected: false },
      { slug: 'fortune-telling' },
    ];

    const { entries } = parseImportFile(encodeJson({ ...thought, cognitiveDistortions }));

    expect(entries[0].distortions).toEqual(['mind-reading']);
  });

  it('names an invalid thought and keeps the rest', () => {
    expect(parseImportFile(encodeJson(null, thought))).toMatchObject({
      entries: [{ id: ID }],
      errors: [{ message: expect.stringMatching(/^Thought 1: /) }],
    });
  });

  it.each([
    ['truncated backup text', backupText.slice(0, 100), 'damaged or incomplete'],
    ['truncated JSON', encodeJson(thought).slice(0, 100), 'damaged or incomplete'],
    ['an unknown version', '{"v":"Archive-v9","thoughts":[]}', 'a version of FreeCBT'],
    ['other JSON', '{"notes":[]}', 'no list of FreeCBT thoughts'],
  ])('refuses %s', (_fault, text, expectedMessage) => {
    expect(parseImportFile(text).errors).toEqual([
      { message: expect.stringContaining(expectedMessage) },
    ]);
  });
});

describe('decompressLzString', () => {
  it('reverses the lz-string package for any text', () => {
    const repeatedText = fc.tuple(anyText, fc.nat(40)).map(([text, count]) => text.repeat(count));

    fc.assert(
      fc.property(fc.array(repeatedText), (parts) => {
        const text = parts.join('');

        expect(runSteps(decompressLzString(LZString.compressToBase64(text), Infinity))).toBe(text);
      }),
      { numRuns: 500 },
    );
  });

  it('stops at the output limit', () => {
    const compressedText = LZString.compressToBase64('a'.repeat(1001));

    expect(runSteps(decompressLzString(compressedText, 1000))).toBeUndefined();
  });
});
