import { type } from 'arktype';

import { decompressLzString } from './decompress-lz-string';
import { assertRowCount, ImportFormatError, MAX_IMPORT_BYTES, type SourceRow } from './source-row';
import { scaleSteps, visitInSteps, type Steps } from './steps';

export const FREECBT_MARKER = ':FreeCBT:';

const archiveSchema = type({ 'v?': 'unknown', thoughts: 'unknown[]' });
const knownVersionSchema = type("'Archive-v1' | 'Archive-v2' | undefined | null");

const optionalTextSchema = type('string | null').optional();
// Older records list every distortion and mark the chosen ones.
const distortionSchema = type('string').or({ slug: 'string', 'selected?': 'boolean | null' });
const thoughtSchema = type({
  uuid: optionalTextSchema,
  createdAt: optionalTextSchema,
  updatedAt: optionalTextSchema,
  automaticThought: 'string',
  challenge: optionalTextSchema,
  alternativeThought: optionalTextSchema,
  'cognitiveDistortions?': distortionSchema.array().or('null'),
});

function readThought(thought: unknown, rowNumber: number): SourceRow {
  if (!thoughtSchema.allows(thought))
    return { rowNumber, values: {}, errorMessage: 'It isn’t in the form that FreeCBT writes.' };
  const slugs = (thought.cognitiveDistortions ?? []).flatMap((distortion) => {
    if (typeof distortion === 'string') return distortion;
    return distortion.selected ? distortion.slug : [];
  });
  return {
    rowNumber,
    values: {
      id: thought.uuid ?? '',
      createdAt: thought.createdAt ?? '',
      updatedAt: thought.updatedAt ?? '',
      automaticThoughts: thought.automaticThought,
      evidenceAgainst: thought.challenge ?? '',
      newPerspective: thought.alternativeThought ?? '',
      distortions: slugs.join(','),
    },
  };
}

function createDamagedFileError(): ImportFormatError {
  return new ImportFormatError('The file is damaged or incomplete. Export it from FreeCBT again.');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // This also catches the RangeError with which Hermes refuses deep nesting.
    throw createDamagedFileError();
  }
}

export function* readFreeCbtJson(text: string): Steps<SourceRow[]> {
  const archive = parseJson(text);
  if (!archiveSchema.allows(archive))
    throw new ImportFormatError('The file is JSON, but it has no list of FreeCBT thoughts.');
  if (!knownVersionSchema.allows(archive.v))
    throw new ImportFormatError('The file is from a version of FreeCBT that this app can’t read.');
  assertRowCount(archive.thoughts.length);

  const rows: SourceRow[] = [];
  yield* visitInSteps(archive.thoughts, (thought, index) =>
    rows.push(readThought(thought, index + 1)),
  );
  return rows;
}

export function* readFreeCbtBackup(text: string): Steps<SourceRow[]> {
  const [, payload = ''] = text.split(FREECBT_MARKER, 2);
  // Mail and notes apps wrap long lines.
  const decompression = decompressLzString(payload.replace(/\s+/g, ''), MAX_IMPORT_BYTES);
  const json = yield* scaleSteps(decompression, 0, 0.8);
  if (json === undefined) throw createDamagedFileError();
  return yield* scaleSteps(readFreeCbtJson(json), 0.8, 1);
}
