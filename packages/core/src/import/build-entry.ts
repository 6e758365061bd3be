import { v5 as deriveUuid } from 'uuid';

import { parseEmotionsCell } from '../export/csv-format';
import {
  distortions,
  isEntryEmpty,
  listEntryTexts,
  type DistortionId,
  type EmotionRating,
  type JournalEntry,
} from '../journal';
import type { DateOrder } from './parse-date-text';
import { normaliseName } from './read-csv';
import { resolveEntryDates } from './resolve-dates';
import { ImportFormatError, quoteValue, type RowValues } from './source-row';

/** Derived ids are stored, so a change here would make a repeated import add duplicates. */
const IMPORT_NAMESPACE = '6f1d3c52-8b0e-4a47-9c35-2e7a90d4b1f8';
const FREECBT_ID_PREFIX = /^@quirk:thoughts:/;
const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The FreeCBT slugs that differ from the app's ids. */
const freeCbtSlugs: Record<string, DistortionId> = {
  overgeneralization: 'overgeneralising',
  'magnification-of-the-negative': 'mental-filter',
  'minimization-of-the-positive': 'discounting-positives',
  catastrophizing: 'catastrophising',
  labeling: 'labelling',
  'self-blaming': 'self-blame',
  'other-blaming': 'other-blame',
};

const distortionIdsByName = new Map<string, DistortionId>([
  ...distortions.map(({ id }) => [normaliseName(id), id] as const),
  ...distortions.map(({ id, title }) => [normaliseName(title), id] as const),
  ...Object.entries(freeCbtSlugs).map(([slug, id]) => [normaliseName(slug), id] as const),
]);

/** An unknown name is kept as it is, so that it costs neither the row nor the tag. */
function parseDistortions(cell: string): string[] {
  const names = cell.split(/[,;\n]/).map((name) => name.trim());
  const ids = names.map((name) => distortionIdsByName.get(normaliseName(name)) ?? name);
  return [...new Set(ids)].filter((id) => id !== '');
}

function parseEmotions(cell: string): EmotionRating[] {
  const emotions = parseEmotionsCell(cell);
  if (!emotions)
    throw new ImportFormatError(
      `The emotions ${quoteValue(cell)} need ratings from 0 to 100, like “anxious: 80 to 45; sad: 30”.`,
    );
  if (new Set(emotions.map(({ name }) => name)).size < emotions.length)
    throw new ImportFormatError(`The emotions ${quoteValue(cell)} list the same one twice.`);
  return emotions;
}

export interface BuiltEntry {
  entry: JournalEntry;
  /** Derives an id that is the same for the same writing, also after a spreadsheet has saved it. */
  deriveContentId: () => string;
}

/** Throws `ImportFormatError` if the row is invalid. */
export function buildEntry(values: RowValues, dateOrder: DateOrder | undefined): BuiltEntry {
  const { writtenDate, ...dates } = resolveEntryDates(values, dateOrder);
  const sourceId = (values.id ?? '').trim().toLowerCase().replace(FREECBT_ID_PREFIX, '');
  const entry: JournalEntry = {
    id: sourceId,
    ...dates,
    status: 'saved',
    situation: values.situation ?? '',
    automaticThoughts: values.automaticThoughts ?? '',
    emotions: parseEmotions(values.emotions ?? ''),
    bodySensations: values.bodySensations ?? '',
    distortions: parseDistortions(values.distortions ?? ''),
    evidenceFor: values.evidenceFor ?? '',
    evidenceAgainst: values.evidenceAgainst ?? '',
    newPerspective: values.newPerspective ?? '',
  };
  if (isEntryEmpty(entry)) throw new ImportFormatError('It has no writing in it.');

  const deriveId = (...parts: unknown[]): string =>
    deriveUuid(JSON.stringify([writtenDate, ...parts]), IMPORT_NAMESPACE);

  function deriveContentId(): string {
    const texts = listEntryTexts(entry).map((text) => text.trim().replaceAll('\r', ''));
    return deriveId(texts, entry.emotions, entry.distortions);
  }

  if (UUID.test(sourceId)) return { entry, deriveContentId };
  // An id such as "1" may recur in another file, and one such as "new" would break a route.
  const id = sourceId === '' ? deriveContentId() : deriveId(sourceId);
  return { entry: { ...entry, id }, deriveContentId };
}
