import { type } from 'arktype';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, so it does not change with travel. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

export const localDateSchema = type('string').narrow(
  (value, context) =>
    (/^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value))) ||
    context.mustBe('a calendar date as YYYY-MM-DD'),
);

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `localDate` in the current time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(localDate)));
}
