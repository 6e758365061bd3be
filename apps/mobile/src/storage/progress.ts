import {
  getProgressPeriod,
  summariseProgress,
  type LocalDate,
  type PracticeSession,
  type ProgressSummary,
} from '@cbt/core';

import type { Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

function selectRecentRecords(status: 'saved' | 'finished', today: LocalDate): Selection {
  const { startDate, endDate } = getProgressPeriod(today);
  return {
    where: 'status = ? AND local_date BETWEEN ? AND ?',
    parameters: [status, startDate, endDate],
    orderBy: 'local_date, sort_key',
  };
}

/** Reads the finished sessions of the progress period, oldest first. */
export function loadRecentSessions(storage: Storage, today: LocalDate): Promise<PracticeSession[]> {
  return storage.readRecords(tables.sessions, selectRecentRecords('finished', today));
}

export async function loadProgressSummary(
  storage: Storage,
  today: LocalDate,
): Promise<ProgressSummary> {
  const { startDate, endDate } = getProgressPeriod(today);
  const [sessions, entries, checkIns] = await Promise.all([
    loadRecentSessions(storage, today),
    storage.readRecords(tables.entries, selectRecentRecords('saved', today)),
    storage.readRecords(tables.checkIns, {
      where: 'local_date BETWEEN ? AND ?',
      parameters: [startDate, endDate],
      orderBy: 'local_date',
    }),
  ]);
  return summariseProgress({ sessions, entries, checkIns }, today);
}
