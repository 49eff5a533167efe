import type { Queryable } from '../database/pool';
import type { DailyBarRecord, MarketRecords } from './marketRecords';

/**
 * Separates the bars that a tick could also write. A tick that is older than its symbol's quote is
 * dropped, so none writes a daily bar from before that quote's day.
 */
export async function separateLiveBars(
  database: Queryable,
  { daily_bars = [], intraday_bars, ...otherRecords }: MarketRecords,
): Promise<{ liveBars: MarketRecords; otherRecords: MarketRecords }> {
  const { rows } = await database.query<{ symbol: string; trading_date: string }>(
    'SELECT symbol, trading_date FROM quotes',
  );
  const quoteDates = new Map(rows.map((quote) => [quote.symbol, quote.trading_date]));

  const pastBars: DailyBarRecord[] = [];
  const liveBars: DailyBarRecord[] = [];
  for (const bar of daily_bars) {
    if (bar.date < (quoteDates.get(bar.symbol) ?? '')) pastBars.push(bar);
    else liveBars.push(bar);
  }
  return {
    liveBars: { daily_bars: liveBars, intraday_bars },
    otherRecords: { ...otherRecords, daily_bars: pastBars },
  };
}
