import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../common';

export const PROGRESS_WEEK_COUNT = 8;

/** Both dates are inclusive. */
export interface Period {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Runs from Monday to Sunday, and ends with the week that contains `today`. */
export function getProgressPeriod(today: LocalDate): Period {
  const weekStart = getWeekStart(today);
  return {
    startDate: addLocalDays(weekStart, -(PROGRESS_WEEK_COUNT - 1) * DAYS_PER_WEEK),
    endDate: addLocalDays(weekStart, DAYS_PER_WEEK - 1),
  };
}

/** Lists the weeks of `getProgressPeriod(today)`, oldest first. */
export function listProgressWeeks(today: LocalDate): Period[] {
  const { startDate } = getProgressPeriod(today);
  return Array.from({ length: PROGRESS_WEEK_COUNT }, (_, weekIndex) => ({
    startDate: addLocalDays(startDate, weekIndex * DAYS_PER_WEEK),
    endDate: addLocalDays(startDate, (weekIndex + 1) * DAYS_PER_WEEK - 1),
  }));
}

export function filterByPeriod<Item extends { localDate: LocalDate }>(
  records: readonly Item[],
  { startDate, endDate }: Period,
): Item[] {
  return records.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
}
