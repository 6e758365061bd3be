import { type } from 'arktype';

import { formatCount, nonBlankTextSchema } from '../common';
import {
  emotionRatingSchema,
  entryTextFields,
  MAX_EMOTION_NAME_LENGTH,
  MAX_ENTRY_EMOTIONS,
  MAX_ENTRY_FIELD_LENGTH,
  type EmotionRating,
  type EntryTextField,
  type JournalEntry,
} from './journal-entry';

// The editor and the server's request schema share these rules.
export const optionalEntryTextSchema = type('string').atMostLength(MAX_ENTRY_FIELD_LENGTH);
export const requiredEntryTextSchema = nonBlankTextSchema.and(optionalEntryTextSchema);
export const emotionNameSchema = type('string > 0').atMostLength(MAX_EMOTION_NAME_LENGTH);
export const entryEmotionsSchema = emotionRatingSchema
  .merge({ name: emotionNameSchema })
  .onUndeclaredKey('reject')
  .array()
  .atMostLength(MAX_ENTRY_EMOTIONS);

export type EntryAction = 'save' | 'analyse';
export type ValidatedField = EntryTextField | 'emotions';

export interface EntryError {
  field: ValidatedField;
  message: string;
}

const missingTextMessages: Record<EntryAction, Partial<Record<EntryTextField, string>>> = {
  save: {},
  analyse: {
    situation: 'To analyse this entry, add what happened.',
    automaticThoughts: 'To analyse this entry, add what went through your mind.',
  },
};

function validateText(text: string, missingTextMessage: string | undefined): string | undefined {
  const excessLength = text.length - MAX_ENTRY_FIELD_LENGTH;
  if (!optionalEntryTextSchema.allows(text))
    return `This is ${formatCount(excessLength, 'character')} too long. Nothing has been cut, so shorten it when you’re ready.`;
  return requiredEntryTextSchema.allows(text) ? undefined : missingTextMessage;
}

function validateEmotions(emotions: EmotionRating[]): string | undefined {
  if (emotions.length === 0) return 'Choose at least one emotion.';
  if (entryEmotionsSchema.allows(emotions)) return undefined;
  return `Choose up to ${MAX_ENTRY_EMOTIONS} emotions, each up to ${MAX_EMOTION_NAME_LENGTH} characters long.`;
}

/** Returns one error for each field that prevents `action`. */
export function validateEntry(entry: JournalEntry, action: EntryAction): EntryError[] {
  const errors: EntryError[] = [];
  for (const field of entryTextFields) {
    const message = validateText(entry[field], missingTextMessages[action][field]);
    if (message) errors.push({ field, message });
  }
  const emotionsMessage = validateEmotions(entry.emotions);
  if (emotionsMessage) errors.push({ field: 'emotions', message: emotionsMessage });
  return errors;
}
