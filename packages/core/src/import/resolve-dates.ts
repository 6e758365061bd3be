import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, isBlank, toLocalDate, type LocalDate } from '../common';
import type { JournalEntry } from '../journal';
import { parseDateText, type DateOrder } from './parse-date-text';
import { ImportFormatError, quoteValue, type RowValues, type SourceRow } from './source-row';
import { visitInSteps, type Steps } from './steps';

interface ResolvedDate {
  /** The calendar date as the file spells it, whatever the phone's time zone. */
  writtenDate: LocalDate;
  instant: Date;
}

type EntryDates = Pick<JournalEntry, 'localDate' | 'createdAt' | 'updatedAt'> &
  Pick<ResolvedDate, 'writtenDate'>;

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const STARTS_WITH_YEAR = /^\s*\d{4}/;

function getOnlyOrder(orders: Iterable<DateOrder | undefined>): DateOrder | undefined {
  const knownOrders = [...orders].filter((order) => order !== undefined);
  return knownOrders.length === 1 ? knownOrders[0] : undefined;
}

/** A value such as 25/12/2026 is a date in one order only. */
function findOrderByValidity(value: string): DateOrder | undefined {
  const dateText = parseDateText(value);
  return getOnlyOrder(DATE_ORDERS.filter((order) => dateText[order]));
}

/** Spreadsheets respell the Date column but leave the ISO timestamp beside it as text. */
function findOrderByTimestamp({
  localDate = '',
  createdAt = '',
}: RowValues): DateOrder | undefined {
  const entryDates = parseDateText(localDate);
  const creationDates = parseDateText(createdAt);
  const matchingOrders = DATE_ORDERS.filter((order) => {
    const [entryDate, creationDate] = [entryDates[order], creationDates[order]];
    return entryDate && creationDate && Math.abs(countDaysBetween(entryDate, creationDate)) <= 1;
  });
  return getOnlyOrder(matchingOrders);
}

/** Returns `undefined` if the file gives no evidence of its order, or conflicting evidence. */
export function* detectDateOrder(rows: SourceRow[]): Steps<DateOrder | undefined> {
  const ordersByValidity = new Set<DateOrder | undefined>();
  const ordersByTimestamp = new Set<DateOrder | undefined>();
  yield* visitInSteps(rows, ({ values }) => {
    const { localDate = '', createdAt = '', updatedAt = '' } = values;
    const respelledValues = [localDate, createdAt, updatedAt].filter(
      (value) => value !== '' && !STARTS_WITH_YEAR.test(value),
    );
    respelledValues.forEach((value) => ordersByValidity.add(findOrderByValidity(value)));
    if (respelledValues.length > 0) ordersByTimestamp.add(findOrderByTimestamp(values));
  });
  ordersByValidity.delete(undefined);
  return getOnlyOrder(ordersByValidity.size > 0 ? ordersByValidity : ordersByTimestamp);
}

/** `defaultZone` applies to a time without a zone: `Z`, or an empty string for local time. */
function resolveDate(
  value: string | undefined,
  order: DateOrder | undefined,
  defaultZone: 'Z' | '',
): ResolvedDate | undefined {
  if (value === undefined || isBlank(value)) return undefined;
  const dateText = parseDateText(value);
  const { dayFirst, monthFirst, time, zone = defaultZone } = dateText;
  if (!order && dayFirst && monthFirst && dayFirst !== monthFirst) {
    throw new ImportFormatError(
      `The date ${quoteValue(value)} could have the day or the month first. Write it as ${dayFirst} or ${monthFirst}.`,
    );
  }
  const writtenDate = order ? dateText[order] : (dayFirst ?? monthFirst);
  const instant = parseISO(`${writtenDate}T${time ? time + zone : '00:00'}`);
  if (!writtenDate || !isValid(instant)) {
    throw new ImportFormatError(
      `${quoteValue(value)} isn’t a date that this app can read. Write it like 2027-01-31.`,
    );
  }
  return { writtenDate, instant };
}

export function resolveEntryDates(values: RowValues, order: DateOrder | undefined): EntryDates {
  const entryDate = resolveDate(values.localDate, order, '');
  // Both apps write timestamps in UTC, and a spreadsheet that drops the zone keeps the digits.
  const creation = resolveDate(values.createdAt, order, 'Z') ?? entryDate;
  if (!creation) throw new ImportFormatError('It has no date.');
  const update = resolveDate(values.updatedAt, order, 'Z') ?? creation;
  return {
    writtenDate: (entryDate ?? creation).writtenDate,
    localDate: entryDate?.writtenDate ?? toLocalDate(creation.instant),
    createdAt: creation.instant.toISOString(),
    updatedAt: update.instant.toISOString(),
  };
}
