import { addToDate } from '@hongpan/core/dates/calendarDates';
import type { ChartRange } from '@hongpan/core/quotes/barSchemas';
import { canCombinePrices } from '@hongpan/core/quotes/priceDates';
import { adjustBars, type DatedBar } from '@hongpan/core/quotes/splitAdjustment';
import type { Queryable } from '../database/pool';
import { loadBars } from '../fx/crossBars';
import { selectDailyBars, selectShareActions } from './barTables';

const MAX_DAYS_PER_MONTH = 31;

const RANGE_LENGTHS: Record<ChartRange, { barCount: number } | { monthCount: number }> = {
  '1D': { barCount: 1 },
  '5D': { barCount: 5 },
  '1M': { monthCount: 1 },
  '6M': { monthCount: 6 },
  '1Y': { monthCount: 12 },
  '5Y': { monthCount: 60 },
};

export interface DailyRange {
  bars: DatedBar[];
  /** The close before `bars`. Null if the stored history starts, or has a gap, there. */
  previousClose: number | null;
}

/** Returns the split-adjusted daily bars of `range`, counted back from the latest bar. */
export async function loadDailyRange(
  database: Queryable,
  symbol: string,
  range: ChartRange,
): Promise<DailyRange> {
  const length = RANGE_LENGTHS[range];
  const maxBarCount =
    'barCount' in length ? length.barCount : length.monthCount * MAX_DAYS_PER_MONTH;
  const storedBars = await loadBars(database, symbol, (storedSymbol) =>
    selectDailyBars(database, storedSymbol, maxBarCount + 1),
  );
  const latestDate = storedBars.at(-1)?.date;
  if (!latestDate) return { bars: [], previousClose: null };

  const history = adjustBars(storedBars, await selectShareActions(database, symbol), latestDate);
  const startDate =
    'monthCount' in length ? addToDate(latestDate, { months: -length.monthCount }) : null;
  const bars = history.slice(-maxBarCount).filter((bar) => !startDate || bar.date > startDate);
  const previousBar = history.at(-bars.length - 1);
  const isAdjacent =
    previousBar && canCombinePrices([previousBar.date, startDate ?? bars[0]?.date ?? latestDate]);
  return { bars, previousClose: isAdjacent ? previousBar.close : null };
}
