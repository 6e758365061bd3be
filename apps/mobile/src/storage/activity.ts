import { countDaysBetween, getWeekStart, type LocalDate } from '@cbt/core';

import type { Storage } from './storage';

export interface Activity {
  streakDayCount: number;
  /** The days from Monday to today that have a finished session or a saved entry. */
  activeWeekDates: LocalDate[];
  /** The date of the newest record of any kind that shows the app in use. */
  lastUseDate: LocalDate | undefined;
}

const LAST_ACTIVE_DATES_SQL = `
  SELECT max(local_date) AS local_date FROM entries WHERE status = 'saved' AND local_date <= ?1
  UNION ALL
  SELECT max(local_date) FROM sessions WHERE status = 'finished' AND local_date <= ?1`;

/** Equals `calculateStreak` over every active date, at a cost independent of the streak's length. */
async function loadStreak(storage: Storage, today: LocalDate): Promise<number> {
  const [row] = await storage.query<{ startDate: LocalDate | null; endDate: LocalDate | null }>(
    `SELECT
       (SELECT max(local_date) FROM streak_starts WHERE local_date <= ?1) AS startDate,
       (SELECT max(local_date) FROM (${LAST_ACTIVE_DATES_SQL})) AS endDate`,
    [today],
  );
  if (!row?.startDate || !row.endDate) return 0;
  const isCurrent = countDaysBetween(row.endDate, today) <= 1;
  return isCurrent ? countDaysBetween(row.startDate, row.endDate) + 1 : 0;
}

async function loadActiveWeekDates(storage: Storage, today: LocalDate): Promise<LocalDate[]> {
  const rows = await storage.query<{ local_date: LocalDate }>(
    `SELECT local_date FROM entries WHERE status = 'saved' AND local_date BETWEEN ?1 AND ?2
     UNION
     SELECT local_date FROM sessions WHERE status = 'finished' AND local_date BETWEEN ?1 AND ?2`,
    [getWeekStart(today), today],
  );
  return rows.map((row) => row.local_date);
}

async function loadLastUseDate(storage: Storage, today: LocalDate): Promise<LocalDate | undefined> {
  // Conversations and programmes have no local date. Their UTC date is within a day of it.
  const [row] = await storage.query<{ lastUseDate: LocalDate | null }>(
    `SELECT max(local_date) AS lastUseDate FROM (
       ${LAST_ACTIVE_DATES_SQL}
       UNION ALL SELECT max(local_date) FROM check_ins
       UNION ALL SELECT date(max(sort_key)) FROM conversations
       UNION ALL SELECT date(max(sort_key)) FROM programme_progress
     )`,
    [today],
  );
  return row?.lastUseDate ?? undefined;
}

export async function loadActivity(storage: Storage, today: LocalDate): Promise<Activity> {
  const [streakDayCount, activeWeekDates, lastUseDate] = await Promise.all([
    loadStreak(storage, today),
    loadActiveWeekDates(storage, today),
    loadLastUseDate(storage, today),
  ]);
  return { streakDayCount, activeWeekDates, lastUseDate };
}
