import { format } from 'date-fns/format';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  parseLocalDate,
  type LocalDate,
} from '../common';

/** Returns the list heading for `localDate`: "This week", "Last week" or "December 2026". */
export function formatPeriodTitle(localDate: LocalDate, today: LocalDate): string {
  const weekStart = getWeekStart(localDate);
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) return 'This week';
  if (weekStart === addLocalDays(currentWeekStart, -DAYS_PER_WEEK)) return 'Last week';
  return format(parseLocalDate(localDate), 'MMMM yyyy');
}
