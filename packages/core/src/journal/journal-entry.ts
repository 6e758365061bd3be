import { type } from 'arktype';

import {
  baseRecordSchema,
  generateId,
  localDateSchema,
  timestampSchema,
  toLocalDate,
} from '../common';

export const MAX_ENTRY_FIELD_LENGTH = 4000;
export const MAX_ENTRY_EMOTIONS = 50;
export const MAX_EMOTION_NAME_LENGTH = 40;
export const MAX_INTENSITY = 100;

export const entryTextFields = [
  'situation',
  'automaticThoughts',
  'bodySensations',
  'evidenceFor',
  'evidenceAgainst',
  'newPerspective',
] as const;
export type EntryTextField = (typeof entryTextFields)[number];

export const entryFieldLabels: Record<EntryTextField, string> = {
  situation: 'Situation',
  automaticThoughts: 'Automatic thoughts',
  bodySensations: 'Body sensations',
  evidenceFor: 'Evidence for',
  evidenceAgainst: 'Evidence against',
  newPerspective: 'New perspective',
};

const intensitySchema = type('number.integer >= 0').atMost(MAX_INTENSITY);

export const emotionRatingSchema = type({
  // An id from `emotionFamilies`, or the user's own word.
  name: 'string > 0',
  before: intensitySchema,
  'after?': intensitySchema,
});
export type EmotionRating = typeof emotionRatingSchema.infer;

/** The stored shape. It has no form rules: an over-long draft is a valid record. */
export const journalEntrySchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  localDate: localDateSchema,
  status: "'draft' | 'saved'",
  situation: 'string',
  automaticThoughts: 'string',
  emotions: emotionRatingSchema.array(),
  bodySensations: 'string',
  distortions: 'string[]',
  evidenceFor: 'string',
  evidenceAgainst: 'string',
  newPerspective: 'string',
  // The most recent analysis that succeeded.
  'analysisId?': 'string',
});
export type JournalEntry = typeof journalEntrySchema.infer;

export function createDraftEntry(now: Date): JournalEntry {
  return {
    id: generateId(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    localDate: toLocalDate(now),
    status: 'draft',
    situation: '',
    automaticThoughts: '',
    emotions: [],
    bodySensations: '',
    distortions: [],
    evidenceFor: '',
    evidenceAgainst: '',
    newPerspective: '',
  };
}
