import { isBlank } from '../common';
import {
  entryTextFields,
  type EmotionRating,
  type EntryTextField,
  type JournalEntry,
} from './journal-entry';

type TextAndEmotions = Pick<JournalEntry, EntryTextField | 'emotions'>;

/** Everything that the user can type into an entry: its text fields and its emotion names. */
export function listEntryTexts(entry: TextAndEmotions): string[] {
  const fieldTexts = entryTextFields.map((field) => entry[field]);
  return [...fieldTexts, ...entry.emotions.map((emotion) => emotion.name)];
}

export function isEntryEmpty(entry: JournalEntry): boolean {
  return entry.distortions.length === 0 && listEntryTexts(entry).every(isBlank);
}

function serialiseEmotions(emotions: EmotionRating[]): string {
  return JSON.stringify(emotions.map(({ name, before, after }) => [name, before, after]));
}

export function hasSameTextAndEmotions(first: TextAndEmotions, second: TextAndEmotions): boolean {
  return (
    entryTextFields.every((field) => first[field] === second[field]) &&
    serialiseEmotions(first.emotions) === serialiseEmotions(second.emotions)
  );
}

/** Compares every field that the editor can change. */
export function hasSameContent(first: JournalEntry, second: JournalEntry): boolean {
  return (
    hasSameTextAndEmotions(first, second) &&
    first.localDate === second.localDate &&
    first.distortions.join() === second.distortions.join()
  );
}

/** Encloses `text` in quotation marks, unless the user has already done so. */
export function quoteThought(text: string): string {
  const trimmedText = text.trim();
  return /^["“][^"“”]*["”]$/.test(trimmedText) ? trimmedText : `“${trimmedText}”`;
}
