import type { LocalDate } from '../common';
import { findDistortion, type JournalEntry } from '../journal';
import type { PracticeSession } from '../practice';
import type { CheckIn } from './check-in';
import { rankFrequentTags, summariseReframing, type TagFrequency } from './journal-figures';
import { summariseMood } from './mood-trend';
import { filterByPeriod, listProgressWeeks, type Period } from './period';
import {
  rankHelpfulExercises,
  summariseMoodChange,
  summarisePanic,
  type HelpfulExercise,
  type PanicSummary,
} from './session-figures';
import type { Figure, RatingPair } from './statistics';

/** The finished sessions, saved entries and check-ins of one period, oldest first. */
export interface ProgressRecords {
  sessions: PracticeSession[];
  entries: JournalEntry[];
  checkIns: CheckIn[];
}

interface PeriodTotals {
  sessionCount: number;
  entryCount: number;
  moodChange: Figure<number>;
  checkInMood: Figure<number>;
}

export type WeekSummary = Period & PeriodTotals;

export interface ProgressSummary extends PeriodTotals {
  weeks: WeekSummary[];
  checkIns: CheckIn[];
  reframing: Figure<RatingPair>;
  frequentEmotions: TagFrequency[];
  frequentDistortions: TagFrequency[];
  panic: PanicSummary;
  helpfulExercises: HelpfulExercise[];
}

function calculateTotals({ sessions, entries, checkIns }: ProgressRecords): PeriodTotals {
  return {
    sessionCount: sessions.length,
    entryCount: entries.length,
    moodChange: summariseMoodChange(sessions),
    checkInMood: summariseMood(checkIns),
  };
}

function summariseWeek(records: ProgressRecords, week: Period): WeekSummary {
  const totals = calculateTotals({
    sessions: filterByPeriod(records.sessions, week),
    entries: filterByPeriod(records.entries, week),
    checkIns: filterByPeriod(records.checkIns, week),
  });
  return { ...week, ...totals };
}

/** `records` are those of `getProgressPeriod(today)`. */
export function summariseProgress(records: ProgressRecords, today: LocalDate): ProgressSummary {
  const { sessions, entries, checkIns } = records;
  const emotionNames = entries.map(({ emotions }) => emotions.map(({ name }) => name));
  const distortionIds = entries.map(({ distortions }) => distortions.filter(findDistortion));
  return {
    ...calculateTotals(records),
    weeks: listProgressWeeks(today).map((week) => summariseWeek(records, week)),
    checkIns,
    reframing: summariseReframing(entries),
    frequentEmotions: rankFrequentTags(emotionNames),
    frequentDistortions: rankFrequentTags(distortionIds),
    panic: summarisePanic(sessions),
    helpfulExercises: rankHelpfulExercises(sessions),
  };
}
