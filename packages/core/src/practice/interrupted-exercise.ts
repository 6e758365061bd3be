import { countDaysBetween, toLocalDate, type LocalDate } from '../common';
import { findExercise, type Exercise } from '../exercises';
import type { PracticeSession } from './practice-session';

/**
 * Finds the exercise that was most recently left part-way, today or yesterday. Older ones are
 * ignored, so that Home does not present them as a backlog.
 */
export function findInterruptedExercise(
  unfinishedSessions: readonly PracticeSession[],
  today: LocalDate,
): Exercise | undefined {
  const [session] = unfinishedSessions
    .filter(({ stepIndex, answers }) => stepIndex > 0 || answers.length > 0)
    .filter(({ updatedAt }) => countDaysBetween(toLocalDate(new Date(updatedAt)), today) <= 1)
    .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt));
  return session && findExercise(session.exerciseId);
}
