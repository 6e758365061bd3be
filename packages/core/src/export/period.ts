import { format } from 'date-fns/format';

import { parseLocalDate, type LocalDate } from '../common';
import type { Period } from '../progress';

export function formatFullDate(localDate: LocalDate): string {
  return format(parseLocalDate(localDate), 'd MMMM yyyy');
}

/** Returns "8 January 2027", "2 January to 8 January 2027" or both dates in full. */
export function formatPeriod({ startDate, endDate }: Period): string {
  if (startDate === endDate) return formatFullDate(endDate);
  const start = parseLocalDate(startDate);
  const isSameYear = start.getFullYear() === parseLocalDate(endDate).getFullYear();
  const startText = isSameYear ? format(start, 'd MMMM') : formatFullDate(startDate);
  return `${startText} to ${formatFullDate(endDate)}`;
}
