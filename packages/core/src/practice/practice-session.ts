import { type } from 'arktype';
import { millisecondsInHour } from 'date-fns/constants';

import {
  baseRecordSchema,
  formatRecordTime,
  generateId,
  localDateSchema,
  timestampSchema,
  toLocalDate,
  type LocalDate,
} from '../common';
import { findExercise } from '../exercises';

/** The `exerciseId` of Panic help sessions. Panic help is a screen, not a catalogue exercise. */
export const PANIC_HELP_ID = 'panic-help';
export const MAX_RATING = 10;

const MOOD_BEFORE_TIMEOUT_MS = 2 * millisecondsInHour;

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
  // Set when a lesson opens the session, so that finishing it completes that programme day.
  'isProgrammeStep?': 'boolean',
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

/**
 * A session that was idle for over `MOOD_BEFORE_TIMEOUT_MS` loses `moodBefore`, because Progress
 * would otherwise credit the exercise with whatever changed in the meantime.
 */
export function updatePracticeSession(
  session: PracticeSession,
  changes: Partial<PracticeSession>,
  now: Date,
): PracticeSession {
  const updatedSession = { ...session, updatedAt: now.toISOString() };
  const idleMs = now.getTime() - Date.parse(session.updatedAt);
  if (idleMs > MOOD_BEFORE_TIMEOUT_MS) delete updatedSession.moodBefore;
  return { ...updatedSession, ...changes };
}

export function finishPracticeSession(session: PracticeSession, now: Date): PracticeSession {
  const changes = { finishedAt: now.toISOString(), localDate: toLocalDate(now) };
  return updatePracticeSession(session, changes, now);
}

/** The exercise is missing from the catalogue if the session came from a newer version's backup. */
export function getSessionTitle({ exerciseId }: PracticeSession): string {
  if (exerciseId === PANIC_HELP_ID) return 'Panic help';
  return findExercise(exerciseId)?.title ?? 'Exercise';
}

/** Formats when the session finished or, until then, started. */
export function formatSessionTime(session: PracticeSession, today: LocalDate): string {
  return formatRecordTime(session.finishedAt ?? session.startedAt, today, session.localDate);
}
