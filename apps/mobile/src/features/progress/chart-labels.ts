import { formatCount, parseLocalDate, type LocalDate } from '@cbt/core';
import { format } from 'date-fns/format';

/** Stands in for a figure that has too few records. */
export const NO_VALUE = '–';

export function formatChartDate(localDate: LocalDate): string {
  return format(parseLocalDate(localDate), 'd MMM');
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}
