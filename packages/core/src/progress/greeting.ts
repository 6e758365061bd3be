import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../common';

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Whether at least a whole week without any record lies between `lastUseDate` and `today`. */
export function isReturningUser(lastUseDate: LocalDate | undefined, today: LocalDate): boolean {
  return lastUseDate !== undefined && countDaysBetween(lastUseDate, today) > DAYS_PER_WEEK;
}
