import { addToDate } from '@hongpan/core/dates/calendarDates';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { getTradingDayStart } from '@hongpan/core/markets/tradingHours';
import type { ChartRange } from '@hongpan/core/quotes/barSchemas';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { adjustBars } from '@hongpan/core/quotes/splitAdjustment';
import type { Queryable } from '../database/pool';
import { loadBars } from '../fx/crossBars';
import { selectMinuteBars, selectShareActions, type MinuteBar } from './barTables';
import { createDailySeries, createIntradaySeries, type ChartSeries } from './chartIntervals';
import { loadDailyRange } from './dailyRange';

export interface Chart extends ChartSeries {
  reference_price: number | null;
}

/** 1D and 5D are intraday if each of their days has intraday bars. Otherwise they are daily. */
export async function loadChart(
  database: Queryable,
  instrument: Instrument,
  quote: Quote,
  range: ChartRange,
): Promise<Chart> {
  const { bars, previousClose } = await loadDailyRange(database, instrument.symbol, range);
  const dates = range === '1D' ? [quote.trading_date] : bars.map((bar) => bar.date);
  const reference_price = dates[0] === quote.trading_date ? quote.reference_price : previousClose;

  if (range === '1D' || range === '5D') {
    const minuteBars = await loadMinuteBars(database, instrument, dates);
    if (minuteBars)
      return { ...createIntradaySeries(minuteBars, instrument.market), reference_price };
  }
  return { ...createDailySeries(bars, instrument.market, range), reference_price };
}

/** Returns split-adjusted bars, or null if one of `dates` has none. */
async function loadMinuteBars(
  database: Queryable,
  { symbol, market }: Instrument,
  dates: string[],
): Promise<MinuteBar[] | null> {
  const latestDate = dates.at(-1);
  if (!latestDate) return null;

  const formatDayStart = (date: string) => new Date(getTradingDayStart(market, date)).toISOString();
  const days = dates.map((date) => ({
    date,
    start_ts: formatDayStart(date),
    end_ts: formatDayStart(addToDate(date, { days: 1 })),
  }));
  const bars = await loadBars(database, symbol, (storedSymbol) =>
    selectMinuteBars(database, storedSymbol, days),
  );
  if (new Set(bars.map((bar) => bar.date)).size < dates.length) return null;
  return adjustBars(bars, await selectShareActions(database, symbol), latestDate);
}
