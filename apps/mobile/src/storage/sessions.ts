import { MIN_SAMPLE_SIZE, type MoodChange, type PracticeSession } from '@cbt/core';

import { selectById, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

export type SessionStatus = 'started' | 'finished';

export interface ExerciseActivity {
  finishedCount: number;
  /** `undefined` until `MIN_SAMPLE_SIZE` sessions have both ratings. */
  moodChange: MoodChange | undefined;
  /** The latest finished sessions, which are in the store. */
  recentSessionIds: string[];
  unfinishedSession: PracticeSession | undefined;
}

const RECENT_SESSION_COUNT = 3;

// The change is NULL unless a session has both ratings, and AVG and COUNT skip NULL.
const EXERCISE_TOTALS_SQL = `
  SELECT COUNT(*) AS finishedCount, COUNT(change) AS pairCount, AVG(change) AS average
  FROM (
    SELECT CASE WHEN json_valid(json)
      THEN json_extract(json, '$.moodAfter') - json_extract(json, '$.moodBefore') END AS change
    FROM sessions WHERE parent_id = ? AND status = 'finished'
  )`;

export function savePracticeSession(storage: Storage, session: PracticeSession): Promise<void> {
  return storage.write(({ putRecord }) => putRecord(tables.sessions, session));
}

export function deletePracticeSession(storage: Storage, sessionId: string): Promise<void> {
  return storage.write(({ deleteRecords }) =>
    deleteRecords(tables.sessions, selectById(sessionId)),
  );
}

/** Selects the sessions of every exercise and of Panic help, newest first. */
export function selectSessions(status: SessionStatus): Selection {
  return { where: 'status = ?', parameters: [status], orderBy: 'local_date DESC, sort_key DESC' };
}

/** Selects the sessions of one exercise, newest first. */
export function selectExerciseSessions(exerciseId: string, status: SessionStatus): Selection {
  return {
    where: 'parent_id = ? AND status = ?',
    parameters: [exerciseId, status],
    orderBy: 'sort_key DESC',
  };
}

export async function readUnfinishedSession(
  storage: Storage,
  exerciseId: string,
): Promise<PracticeSession | undefined> {
  const selection = { ...selectExerciseSessions(exerciseId, 'started'), limit: 1 };
  const [session] = await storage.readRecords(tables.sessions, selection);
  return session;
}

export async function loadExerciseActivity(
  storage: Storage,
  exerciseId: string,
): Promise<ExerciseActivity> {
  const [[totals], recentSessions, unfinishedSession] = await Promise.all([
    storage.query<MoodChange & { finishedCount: number }>(EXERCISE_TOTALS_SQL, [exerciseId]),
    storage.loadRecords(tables.sessions, {
      ...selectExerciseSessions(exerciseId, 'finished'),
      limit: RECENT_SESSION_COUNT,
    }),
    readUnfinishedSession(storage, exerciseId),
  ]);
  const { finishedCount = 0, pairCount = 0, average = 0 } = totals ?? {};
  return {
    finishedCount,
    moodChange: pairCount >= MIN_SAMPLE_SIZE ? { average, pairCount } : undefined,
    recentSessionIds: recentSessions.ids,
    unfinishedSession,
  };
}
