import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { RatioRecord } from '../../src/marketData/marketRecords';
import { requireItem } from '../collections';
import { getStockPayoutsPerYear } from '../prices/actionSchedule';
import type { DailyHistory, SampleBar } from '../prices/dailyBars';
import type { PriceHistory } from '../prices/priceHistories';
import type { QuarterlyResult } from './quarterlyResults';
import { calculateShareFactor } from './shareHistory';

const SESSIONS_PER_ROW = 5;

/** Returns the latest year's cash dividends per share of the latest day, or null before those. */
function calculateAnnualDividend(history: DailyHistory, { symbol, date }: SampleBar) {
  const payoutCount = getStockPayoutsPerYear(symbol);
  const amounts = history.actions
    .filter((action) => action.cash_dividend > 0 && action.ex_date <= date)
    .slice(-payoutCount)
    .map(({ ex_date, cash_dividend, shares_before, shares_after }) => {
      const amountPerNewShare = (cash_dividend * shares_before) / shares_after;
      return amountPerNewShare / calculateShareFactor(history, ex_date);
    });
  return amounts.length === payoutCount ? sumValues(amounts) : null;
}

/** Returns weekly ratios that end on the latest close, from the statements then public. */
export function generateRatios(history: PriceHistory, results: QuarterlyResult[]): RatioRecord[] {
  const { closedBars } = history;
  return closedBars
    .filter((_, index) => (closedBars.length - 1 - index) % SESSIONS_PER_ROW === 0)
    .map((bar) => {
      const { symbol, date } = bar;
      const price = bar.close / calculateShareFactor(history, date);
      const trailingResults = results.filter(({ publishedOn }) => publishedOn <= date).slice(-4);
      const eps = roundToDecimals(sumValues(trailingResults.map((result) => result.eps)), 2);
      const dividend = calculateAnnualDividend(history, bar);
      return {
        symbol,
        date,
        pe: eps > 0 ? roundToDecimals(price / eps, 2) : null,
        pb: roundToDecimals(price / requireItem(trailingResults, -1).bookValuePerShare, 2),
        published_yield_pct:
          dividend === null ? null : roundToDecimals((100 * dividend) / price, 2),
      };
    });
}
