import Big from 'big.js';
import { addToDate, getYear } from '../dates/calendarDates';
import type { DividendAction } from '../indicators/dividends';
import { calculateTotalReturn, type DatedClose } from '../indicators/totalReturn';
import { canCombinePrices } from '../quotes/priceDates';
import type { ReturnPeriod } from './etfSchemas';

const PERIOD_MONTH_COUNTS = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12, '3Y': 36, '5Y': 60 };

/** Returns the date whose close a period that ends on `endDate` starts from. */
export function getPeriodStartDate(period: ReturnPeriod, endDate: string): string {
  if (period === 'YTD') return `${getYear(endDate) - 1}-12-31`;
  return addToDate(endDate, { months: -PERIOD_MONTH_COUNTS[period] });
}

/**
 * Returns the total return of the `period` that ends on the last of `closes`, in percent rounded to
 * 2 decimals. Returns null if there is no close near the start of the period.
 */
export function calculatePeriodReturn(
  closes: readonly DatedClose[],
  actions: readonly DividendAction[],
  period: ReturnPeriod,
): number | null {
  const endDate = closes.at(-1)?.date;
  if (!endDate) return null;

  const startDate = getPeriodStartDate(period, endDate);
  const hasStartClose = closes.some(
    ({ date }) => date <= startDate && canCombinePrices([date, startDate]),
  );
  const totalReturn = hasStartClose ? calculateTotalReturn(closes, actions, startDate) : null;
  return totalReturn === null ? null : new Big(totalReturn).round(2).toNumber();
}
