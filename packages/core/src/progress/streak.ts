import { addLocalDays, type LocalDate } from '../common';

/**
 * Counts the consecutive days in `activeDates` that end today or yesterday. The dates may repeat
 * and be in any order. Those after `today` are ignored.
 */
export function calculateStreak(activeDates: Iterable<LocalDate>, today: LocalDate): number {
  const activeDateSet = new Set(activeDates);
  const endDate = activeDateSet.has(today) ? today : addLocalDays(today, -1);
  let dayCount = 0;
  while (activeDateSet.has(addLocalDays(endDate, -dayCount))) dayCount += 1;
  return dayCount;
}
