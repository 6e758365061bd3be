import { formatCount } from '../common';
import {
  findEmotionFamily,
  formatEmotionName,
  type EmotionRating,
  type JournalEntry,
} from '../journal';
import {
  calculateMoodChange,
  formatMoodChange,
  PANIC_HELP_ID,
  type PracticeSession,
} from '../practice';
import { listDistortionTitles } from './report-sections';

interface SummaryFigure {
  label: string;
  value: string;
  detail: string;
}

export interface ReportSummary {
  figures: SummaryFigure[];
  /** The most frequent emotions, with display names and average ratings. */
  emotions: (EmotionRating & { count: number })[];
  distortions: { title: string; count: number }[];
}

const MAX_LISTED_ITEMS = 6;

function groupMostFrequent<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return [...groups]
    .sort(([, first], [, second]) => second.length - first.length)
    .slice(0, MAX_LISTED_ITEMS);
}

function calculateRoundedMean(values: number[]): number {
  return Math.round(values.reduce((sum, value) => sum + value, 0) / values.length);
}

function isRatedTwice(rating: EmotionRating): rating is Required<EmotionRating> {
  return rating.after !== undefined;
}

/** Uses complete pairs if there are any, so that both averages describe the same ratings. */
function averageRatings(ratings: EmotionRating[]): Omit<EmotionRating, 'name'> {
  const pairs = ratings.filter(isRatedTwice);
  if (pairs.length === 0)
    return { before: calculateRoundedMean(ratings.map(({ before }) => before)) };
  return {
    before: calculateRoundedMean(pairs.map(({ before }) => before)),
    after: calculateRoundedMean(pairs.map(({ after }) => after)),
  };
}

function buildCountFigure(
  label: string,
  records: { localDate: string }[],
): SummaryFigure | undefined {
  if (records.length === 0) return undefined;
  const dayCount = new Set(records.map(({ localDate }) => localDate)).size;
  const value = records.length.toLocaleString('en-GB');
  return { label, value, detail: `on ${formatCount(dayCount, 'day')}` };
}

function buildIntensityFigure(ratings: EmotionRating[]): SummaryFigure | undefined {
  // A rise in calm is an improvement, so it must not cancel a fall in anxiety.
  const pairs = ratings
    .filter(isRatedTwice)
    .filter(({ name }) => findEmotionFamily(name)?.id !== 'ease');
  if (pairs.length === 0) return undefined;
  const { before, after } = averageRatings(pairs);
  return {
    label: 'Difficult emotions',
    value: `${before} → ${after}`,
    detail: `average of ${formatCount(pairs.length, 'rating')}, 0–100`,
  };
}

function buildMoodFigure(sessions: PracticeSession[]): SummaryFigure | undefined {
  const moodChange = calculateMoodChange(sessions);
  if (!moodChange) return undefined;
  return {
    label: 'Mood change',
    value: formatMoodChange(moodChange.average),
    detail: `average of ${formatCount(moodChange.pairCount, 'exercise')}, 0–10`,
  };
}

export function summariseReport(
  entries: JournalEntry[],
  sessions: PracticeSession[],
): ReportSummary {
  const ratings = entries.flatMap((entry) => entry.emotions);
  const distortionTitles = entries.flatMap((entry) => listDistortionTitles(entry.distortions));
  const exerciseSessions = sessions.filter(({ exerciseId }) => exerciseId !== PANIC_HELP_ID);
  const panicSessions = sessions.filter(({ exerciseId }) => exerciseId === PANIC_HELP_ID);
  return {
    figures: [
      buildCountFigure('Thought records', entries),
      buildIntensityFigure(ratings),
      buildCountFigure('Exercises', exerciseSessions),
      buildMoodFigure(exerciseSessions),
      buildCountFigure('Panic help used', panicSessions),
    ].filter((figure) => figure !== undefined),
    emotions: groupMostFrequent(ratings, ({ name }) => name).map(([name, group]) => ({
      name: formatEmotionName(name),
      count: group.length,
      ...averageRatings(group),
    })),
    distortions: groupMostFrequent(distortionTitles, (title) => title).map(([title, group]) => ({
      title,
      count: group.length,
    })),
  };
}
