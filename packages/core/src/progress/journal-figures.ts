import { findEmotionFamily, type JournalEntry } from '../journal';
import {
  calculateMeanPair,
  createFigure,
  filterCompletePairs,
  MIN_SAMPLE_SIZE,
  type Figure,
  type RatingPair,
} from './statistics';

const MAX_RANKED_TAGS = 5;

/** `tag` is an emotion name or a distortion id. */
export interface TagFrequency {
  tag: string;
  entryCount: number;
}

/**
 * Averages the re-rated emotions, giving each entry the same weight. Pleasant emotions are left
 * out, because their intensity runs in the opposite direction.
 */
export function summariseReframing(entries: readonly JournalEntry[]): Figure<RatingPair> {
  const entryPairs = entries
    .map(({ emotions }) => emotions.filter(({ name }) => findEmotionFamily(name)?.id !== 'ease'))
    .map(filterCompletePairs)
    .filter((emotionPairs) => emotionPairs.length > 0)
    .map(calculateMeanPair);
  return createFigure(calculateMeanPair(entryPairs), entryPairs.length);
}

/** Ranks the tags that occur in at least `MIN_SAMPLE_SIZE` entries. Ties are alphabetical. */
export function rankFrequentTags(tagsByEntry: readonly string[][]): TagFrequency[] {
  const entryCounts = new Map<string, number>();
  for (const tags of tagsByEntry) {
    for (const tag of new Set(tags)) entryCounts.set(tag, (entryCounts.get(tag) ?? 0) + 1);
  }
  return Array.from(entryCounts, ([tag, entryCount]) => ({ tag, entryCount }))
    .filter(({ entryCount }) => entryCount >= MIN_SAMPLE_SIZE)
    .sort((left, right) => right.entryCount - left.entryCount || left.tag.localeCompare(right.tag))
    .slice(0, MAX_RANKED_TAGS);
}
