import { format } from 'date-fns/format';

import { isBlank, parseLocalDate, hasTimeOfDay } from '../common';
import { findExercise } from '../exercises';
import {
  entryFieldLabels,
  findDistortion,
  formatEmotionName,
  isAnalysisOutdated,
  MAX_INTENSITY,
  type Analysis,
  type EntryTextField,
  type JournalEntry,
} from '../journal';
import {
  getSessionTitle,
  listSessionTexts,
  PANIC_HELP_ID,
  type PracticeSession,
} from '../practice';

/** A labelled piece of unescaped text. Every export format is built from these. */
export interface Section {
  label: string;
  text: string;
}

export const EMOTIONS_LABEL = 'Emotions';
export const DISTORTIONS_LABEL = 'Thinking patterns';

export function omitBlankSections(sections: Section[]): Section[] {
  return sections.filter(({ text }) => !isBlank(text));
}

export function listDistortionTitles(distortionIds: string[]): string[] {
  return distortionIds.map((id) => findDistortion(id)?.title ?? id);
}

/** Returns "80 before, 45 after (out of 100)", or an empty string if neither rating exists. */
export function formatRatings(
  before: number | undefined,
  after: number | undefined,
  maximum: number,
): string {
  const ratings = [];
  if (before !== undefined) ratings.push(`${before} before`);
  if (after !== undefined) ratings.push(`${after} after`);
  return ratings.length > 0 ? `${ratings.join(', ')} (out of ${maximum})` : '';
}

export function formatEntryHeading({ createdAt, localDate }: JournalEntry): string {
  const instant = new Date(createdAt);
  if (hasTimeOfDay(instant, localDate)) return format(instant, 'EEEE d MMMM yyyy, H:mm');
  return format(parseLocalDate(localDate), 'EEEE d MMMM yyyy');
}

export function listEntrySections(entry: JournalEntry): Section[] {
  const getSection = (field: EntryTextField): Section => ({
    label: entryFieldLabels[field],
    text: entry[field],
  });
  const emotionLines = entry.emotions.map(
    ({ name, before, after }) =>
      `${formatEmotionName(name)}: ${formatRatings(before, after, MAX_INTENSITY)}`,
  );
  return omitBlankSections([
    getSection('situation'),
    getSection('automaticThoughts'),
    { label: EMOTIONS_LABEL, text: emotionLines.join('\n') },
    getSection('bodySensations'),
    { label: DISTORTIONS_LABEL, text: listDistortionTitles(entry.distortions).join(', ') },
    getSection('evidenceFor'),
    getSection('evidenceAgainst'),
    getSection('newPerspective'),
  ]);
}

export function formatAnalysisHeading(analysis: Analysis, entry: JournalEntry): string {
  const subject = isAnalysisOutdated(analysis, entry) ? ' of an earlier version' : '';
  return `AI analysis${subject} (not a clinical opinion)`;
}

export function listAnalysisSections(analysis: Analysis): Section[] {
  const exerciseTitles = analysis.exerciseIds.flatMap((id) => findExercise(id)?.title ?? []);
  return omitBlankSections([
    { label: 'Breakdown', text: analysis.breakdown },
    { label: 'Possible patterns', text: listDistortionTitles(analysis.distortions).join(', ') },
    { label: 'Insights', text: analysis.insights.join('\n') },
    { label: 'To reflect on', text: analysis.prompts.join('\n') },
    { label: 'Exercises to try', text: exerciseTitles.join(', ') },
  ]);
}

interface SessionDescription {
  date: string;
  title: string;
  ratingLabel: string;
  before: number | undefined;
  after: number | undefined;
  /** The user's answers and note. */
  sections: Section[];
}

export function describeSession(session: PracticeSession): SessionDescription {
  const { exerciseId, intensityBefore, intensityAfter, moodBefore, moodAfter } = session;
  const ratings =
    exerciseId === PANIC_HELP_ID
      ? { ratingLabel: 'Panic intensity', before: intensityBefore, after: intensityAfter }
      : { ratingLabel: 'Mood', before: moodBefore, after: moodAfter };
  return {
    ...ratings,
    date: format(parseLocalDate(session.localDate), 'EEE d MMM yyyy'),
    title: getSessionTitle(session),
    sections: listSessionTexts(session),
  };
}
