import { countDaysBetween, type LocalDate } from '@cbt/core';
import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';

import { ApiError } from '../http/api-error';

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;

export function toUtcDate(instant: Date): LocalDate {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

// date-fns's `startOfHour` depends on the time zone, which can differ between instances.
export function getUtcHourStart(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / millisecondsInHour) * millisecondsInHour);
}

/**
 * Returns the date that a request counts against: `localDate`, clamped to the dates that are
 * current in some time zone. Each date has one counter, so a false date gains nothing that
 * travel would not.
 */
export function resolveQuotaDate(localDate: LocalDate, now: Date): LocalDate {
  const utcDate = toUtcDate(now);
  if (Math.abs(countDaysBetween(utcDate, localDate)) > 1) {
    throw new ApiError('invalid_input', `localDate must be within one day of ${utcDate}`);
  }
  const earliestDate = toUtcDate(addHours(now, MIN_UTC_OFFSET_HOURS));
  const latestDate = toUtcDate(addHours(now, MAX_UTC_OFFSET_HOURS));
  if (localDate < earliestDate) return earliestDate;
  if (localDate > latestDate) return latestDate;
  return localDate;
}
