import { addToDate, getYear } from '../../dates/calendarDates';
import { getAdjustmentFactor } from '../../quotes/splitAdjustment';
import { calculateMean, calculatePercent, calculateProduct } from '../arithmetic';
import { calculateTrailingDividend } from '../dividends';
import type { StockHistory } from '../stockHistory';

const AVERAGE_YIELD_YEARS = 5;

/** Counts calendar years back from this one, or from the last if this one has no dividend yet. */
function countDividendYears({ actions, date }: StockHistory): number {
  const payments = actions.filter((action) => action.cash_dividend && action.ex_date <= date);
  const paymentYears = new Set(payments.map((payment) => getYear(payment.ex_date)));
  const endYear = paymentYears.has(getYear(date)) ? getYear(date) : getYear(date) - 1;
  let yearCount = 0;
  while (paymentYears.has(endYear - yearCount)) yearCount++;
  return yearCount;
}

function calculateAverageDividend({ actions, date }: StockHistory): number | null {
  const yearlyDividends = Array.from({ length: AVERAGE_YIELD_YEARS }, (_, yearCount) => {
    const endDate = addToDate(date, { years: -yearCount });
    const dividend = calculateTrailingDividend(actions, endDate);
    return calculateProduct(dividend, getAdjustmentFactor(actions, endDate, date));
  });
  return calculateMean(yearlyDividends);
}

export function calculateDividendValues(history: StockHistory, eps: number | null) {
  const close = history.bars.at(-1)?.close;
  const dividend = calculateTrailingDividend(history.actions, history.date);
  const averageDividend = dividend === null ? null : calculateAverageDividend(history);
  return {
    cash_dividend: dividend,
    dividend_yield_pct: calculatePercent(dividend, close),
    dividend_yield_5y_pct: calculatePercent(averageDividend, close),
    payout_ratio_pct: calculatePercent(dividend, eps),
    consecutive_dividend_years: dividend === null ? null : countDividendYears(history),
  };
}
