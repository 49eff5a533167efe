import { addToDate } from '../dates/calendarDates';
import { calculateMean, calculatePercent, calculateRatio } from '../indicators/arithmetic';
import { calculateTrailingDividend } from '../indicators/dividends';
import { getFilingDeadline } from '../indicators/filingDates';
import { FiscalQuarter } from '../indicators/fiscalQuarter';
import { listSplits, restateStatements } from '../indicators/restateStatements';
import type { StockHistory } from '../indicators/stockHistory';
import { adjustBars } from '../quotes/splitAdjustment';
import type { RatioRange } from './valuationSchemas';

export const VALUATION_PERIOD_COUNT = 5;
const MIN_PERIOD_COUNT = 3;

interface RatioPoint {
  date: string;
  value: number | null;
}

/**
 * Averages the lows, means and highs of the five 12-month periods that end on the last point.
 * Returns null unless three of the periods have a positive value.
 */
function calculateRatioRange(points: readonly RatioPoint[]): RatioRange | null {
  const lastDate = points.at(-1)?.date;
  if (!lastDate) return null;

  const periods = Array.from({ length: VALUATION_PERIOD_COUNT }, (_, yearCount) => {
    const startDate = addToDate(lastDate, { years: -yearCount - 1 });
    const endDate = addToDate(lastDate, { years: -yearCount });
    return points
      .filter(({ date }) => startDate < date && date <= endDate)
      .map(({ value }) => value ?? 0)
      .filter((value) => value > 0);
  }).filter((values) => values.length > 0);

  const low = calculateMean(periods.map((values) => Math.min(...values)));
  const mean = calculateMean(periods.map(calculateMean));
  const high = calculateMean(periods.map((values) => Math.max(...values)));
  if (periods.length < MIN_PERIOD_COUNT || !low || !mean || !high) return null;
  return { low, mean, high, period_count: periods.length };
}

/** Divides each close by the EPS or book value of the last statement that was due by then. */
function calculatePriceRatios(history: StockHistory, field: 'pe' | 'pb'): RatioPoint[] {
  const statements = restateStatements(history);
  const filingsNewestFirst = statements
    .map((statement) => ({
      date: getFilingDeadline(statement),
      pe: FiscalQuarter.fromStatements(statements, statement).getTrailingFlow('eps'),
      pb: statement.book_value_per_share,
    }))
    .reverse();
  // Closes are restated by the same actions as the statements are.
  const bars = adjustBars(history.bars, listSplits(history.actions), history.date);
  return bars.map(({ date, close }) => {
    const denominators = filingsNewestFirst.find((filing) => filing.date <= date);
    return { date, value: calculateRatio(close, denominators?.[field]) };
  });
}

/** Uses the exchange's published ratios, or computed ones where those cover too few periods. */
export function calculatePriceRatioRange(history: StockHistory, field: 'pe' | 'pb') {
  const publishedPoints = history.ratios.map((row) => ({ date: row.date, value: row[field] }));
  return (
    calculateRatioRange(publishedPoints) ??
    calculateRatioRange(calculatePriceRatios(history, field))
  );
}

/** Uses cash dividends, since the published yield can include stock dividends. */
export function calculateYieldRange(history: StockHistory): RatioRange | null {
  const points = history.bars.map(({ date, close }) => ({
    date,
    value: calculatePercent(calculateTrailingDividend(history, date), close),
  }));
  return calculateRatioRange(points);
}
