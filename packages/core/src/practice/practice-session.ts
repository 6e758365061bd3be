import { type } from 'arktype';

import {
  baseRecordSchema,
  formatRecordTime,
  generateId,
  localDateSchema,
  timestampSchema,
  toLocalDate,
  type LocalDate,
} from '../common';

/** The `exerciseId` of Panic help sessions. Panic help is a screen, not a catalogue exercise. */
export const PANIC_HELP_ID = 'panic-help';
export const MAX_RATING = 10;

const ratingSchema = type('number.integer >= 0').atMost(MAX_RATING);

// The label is stored so that history stays readable after an exercise is rewritten.
const sessionAnswerSchema = type({ answerId: 'string', label: 'string', text: 'string' });
export type SessionAnswer = typeof sessionAnswerSchema.infer;

export const practiceSessionSchema = baseRecordSchema.merge({
  exerciseId: 'string',
  startedAt: timestampSchema,
  'finishedAt?': timestampSchema,
  // The day on which the session finished or, until then, started.
  localDate: localDateSchema,
  stepIndex: 'number.integer >= 0',
  answers: sessionAnswerSchema.array(),
  // Higher is better for mood and worse for intensity, which only Panic help records.
  'moodBefore?': ratingSchema,
  'moodAfter?': ratingSchema,
  'intensityBefore?': ratingSchema,
  'intensityAfter?': ratingSchema,
  'note?': 'string',
});
export type PracticeSession = typeof practiceSessionSchema.infer;

export function createPracticeSession(exerciseId: string, now: Date): PracticeSession {
  return {
    id: generateId(),
    updatedAt: now.toISOString(),
    exerciseId,
    startedAt: now.toISOString(),
    localDate: toLocalDate(now),
    stepIndex: 0,
    answers: [],
  };
}

export function finishPracticeSession(session: PracticeSession, now: Date): PracticeSession {
  const timestamp = now.toISOString();
  return { ...session, updatedAt: timestamp, finishedAt: timestamp, localDate: toLocalDate(now) };
}

/** Formats when the session finished or, until then, started. */
export function formatSessionTime(session: PracticeSession, today: LocalDate): string {
  return formatRecordTime(session.finishedAt ?? session.startedAt, today, session.localDate);
}
