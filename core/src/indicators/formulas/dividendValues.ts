import { addToDate, getYear } from '../../dates/calendarDates';
import { getAdjustmentFactor } from '../../quotes/splitAdjustment';
import { calculateMean, calculatePercent, calculateProduct } from '../arithmetic';
import { calculateTrailingDividend, isCashUnknown, isYearReported } from '../dividends';
import type { StockHistory } from '../stockHistory';
import { countStreak } from '../streaks';

const AVERAGE_YIELD_YEARS = 5;

/** Counts calendar years back from this one, or from the last if this one has no dividend yet. */
function countDividendYears(history: StockHistory): number | null {
  const { actions, date } = history;
  const paymentYears = actions
    .filter((action) => (action.cash_dividend || isCashUnknown(action)) && action.ex_date <= date)
    .map((payment) => getYear(payment.ex_date));
  const endYear = paymentYears.includes(getYear(date)) ? getYear(date) : getYear(date) - 1;
  const startYear = (paymentYears[0] ?? endYear) - 1;
  return countStreak(
    Array.from({ length: endYear - startYear + 1 }, (_, offset) => {
      if (paymentYears.includes(startYear + offset)) return true;
      return isYearReported(history, `${startYear + offset}-12-31`) ? false : null;
    }),
  );
}

function calculateAverageDividend(history: StockHistory): number | null {
  const { actions, date } = history;
  const yearlyDividends = Array.from({ length: AVERAGE_YIELD_YEARS }, (_, yearCount) => {
    const endDate = addToDate(date, { years: -yearCount });
    const dividend = calculateTrailingDividend(history, endDate);
    return calculateProduct(dividend, getAdjustmentFactor(actions, endDate, date));
  });
  return calculateMean(yearlyDividends);
}

export function calculateDividendValues(history: StockHistory, eps: number | null) {
  const close = history.bars.at(-1)?.close;
  const dividend = calculateTrailingDividend(history, history.date);
  const averageDividend = dividend === null ? null : calculateAverageDividend(history);
  return {
    cash_dividend: dividend,
    dividend_yield_pct: calculatePercent(dividend, close),
    dividend_yield_5y_pct: calculatePercent(averageDividend, close),
    payout_ratio_pct: calculatePercent(dividend, eps),
    consecutive_dividend_years: dividend === null ? null : countDividendYears(history),
  };
}
