import { formatCount } from '../common';
import { formatEmotionName, type EmotionRating, type JournalEntry } from '../journal';
import { formatMoodChange, PANIC_HELP_ID, type PracticeSession } from '../practice';
import {
  calculateMean,
  calculateMeanPair,
  filterCompletePairs,
  summariseMoodChange,
  summariseReframing,
} from '../progress';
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

/** Uses complete pairs if there are any, so that both averages describe the same ratings. */
function averageRatings(ratings: EmotionRating[]): Omit<EmotionRating, 'name'> {
  const pairs = filterCompletePairs(ratings);
  if (pairs.length === 0)
    return { before: Math.round(calculateMean(ratings.map(({ before }) => before))) };
  const { before, after } = calculateMeanPair(pairs);
  return { before: Math.round(before), after: Math.round(after) };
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

function buildIntensityFigure(entries: JournalEntry[]): SummaryFigure | undefined {
  const { value: means, sampleSize } = summariseReframing(entries);
  if (!means) return undefined;
  return {
    label: 'Difficult emotions',
    value: `${Math.round(means.before)} → ${Math.round(means.after)}`,
    detail: `average of ${formatCount(sampleSize, 'record')}, 0–100`,
  };
}

function buildMoodFigure(sessions: PracticeSession[]): SummaryFigure | undefined {
  const { value: moodChange, sampleSize } = summariseMoodChange(sessions);
  if (moodChange === undefined) return undefined;
  return {
    label: 'Mood change',
    value: formatMoodChange(moodChange),
    detail: `average of ${formatCount(sampleSize, 'exercise')}, 0–10`,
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
      buildIntensityFigure(entries),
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
