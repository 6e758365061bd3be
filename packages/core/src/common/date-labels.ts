import { format } from 'date-fns/format';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from './local-date';

/** Returns "Today", "Yesterday", "Wednesday", "3 January" or "3 January 2025". */
export function formatRelativeDay(localDate: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(localDate, today);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  const date = parseLocalDate(localDate);
  if (daysAgo > 0 && daysAgo < DAYS_PER_WEEK) return format(date, 'EEEE');
  const isThisYear = date.getFullYear() === parseLocalDate(today).getFullYear();
  return format(date, isThisYear ? 'd MMMM' : 'd MMMM yyyy');
}

/**
 * `false` if `instant` falls on another day than `localDate`, as it does for a backdated record or
 * after travel, or exactly at the start of that day, as it does for an entry imported without a time.
 */
export function hasTimeOfDay(instant: Date, localDate: LocalDate): boolean {
  return toLocalDate(instant) === localDate && instant > parseLocalDate(localDate);
}

/** Returns "Today, 8:12", or only the day for a record that has no time of day. */
export function formatRecordTime(
  timestamp: string,
  today: LocalDate,
  localDate: LocalDate = toLocalDate(new Date(timestamp)),
): string {
  const instant = new Date(timestamp);
  const dayLabel = formatRelativeDay(localDate, today);
  return hasTimeOfDay(instant, localDate) ? `${dayLabel}, ${format(instant, 'H:mm')}` : dayLabel;
}
