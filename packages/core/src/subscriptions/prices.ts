import { monthsInYear } from 'date-fns/constants';

/** Rounds down, so that the saving is never overstated. Returns 0 if there is none. */
export function calculateSavingPercent(yearlyPrice: number, monthlyPrice: number): number {
  const monthlyTotal = monthlyPrice * monthsInYear;
  if (yearlyPrice <= 0 || yearlyPrice >= monthlyTotal) return 0;
  return Math.floor((100 * (monthlyTotal - yearlyPrice)) / monthlyTotal);
}

/** `currency` is an ISO 4217 code. The format follows the phone's locale. */
export function formatMonthlyEquivalent(yearlyPrice: number, currency: string): string {
  return (yearlyPrice / monthsInYear).toLocaleString(undefined, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
}
