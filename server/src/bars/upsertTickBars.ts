import { truncateToMinute } from '@hongpan/core/dates/durations';
import type { Queryable } from '../database/pool';
import type { IntradayBarRecord } from '../marketData/marketRecords';
import { selectTradingCalendar } from '../markets/marketStatusCache';
import { getCachedSession, memoizeByMarket } from '../markets/memoizeByMarket';
import type { ValidTick } from '../quotes/validateTicks';
import { IS_IMPORTED_BAR } from './barTables';

interface DailyBarUpdate {
  symbol: string;
  reference_price: number | null;
  is_before_close: boolean;
}

/** Adds `ticks`, which share one trading date, to the bars. Their quotes must be stored first. */
export async function upsertTickBars(database: Queryable, ticks: ValidTick[]): Promise<void> {
  await upsertMinuteBars(database, ticks);

  // A tick on a closed day moves the quote, but adds no day to the history that indicators read.
  const calendar = await selectTradingCalendar(database);
  const isTradingDay = memoizeByMarket(calendar.isTradingDay.bind(calendar));
  await upsertDailyBars(
    database,
    ticks.filter((tick) => isTradingDay(tick.listing.market, tick.trading_date)),
  );
}

async function upsertMinuteBars(database: Queryable, ticks: ValidTick[]): Promise<void> {
  const bars = new Map<string, IntradayBarRecord>();
  for (const { symbol, last, volume, time } of ticks) {
    const startTime = truncateToMinute(time);
    const key = `${symbol} ${startTime}`;
    const bar = bars.get(key);
    bars.set(key, {
      symbol,
      ts: bar?.ts ?? new Date(startTime).toISOString(),
      open: bar?.open ?? last,
      high: Math.max(bar?.high ?? last, last),
      low: Math.min(bar?.low ?? last, last),
      close: last,
      cumulative_volume: volume ?? bar?.cumulative_volume ?? null,
    });
  }

  await database.query(
    `INSERT INTO intraday_bars AS stored
     SELECT * FROM json_populate_recordset(NULL::intraday_bars, $1)
     ON CONFLICT (symbol, ts) DO UPDATE SET
       high = greatest(stored.high, excluded.high), low = least(stored.low, excluded.low),
       close = excluded.close,
       cumulative_volume = coalesce(excluded.cumulative_volume, stored.cumulative_volume)`,
    [JSON.stringify([...bars.values()])],
  );
}

/**
 * Copies each quote to its daily bar. An imported bar is final and stays, unless the quote is from
 * before the close: that bar was imported during the session, so the feed takes it over.
 */
async function upsertDailyBars(database: Queryable, ticks: ValidTick[]): Promise<void> {
  const updates = new Map<string, DailyBarUpdate>();
  for (const { symbol, reference_price, listing, trading_date, time } of ticks) {
    updates.set(symbol, {
      symbol,
      reference_price: reference_price ?? updates.get(symbol)?.reference_price ?? null,
      is_before_close: time < getCachedSession(listing.market, trading_date).closeTime,
    });
  }

  await database.query(
    `INSERT INTO daily_bars AS stored (symbol, date, open, high, low, close, volume, reference_price)
     SELECT symbol, trading_date, open, high, low, last, volume, tick.reference_price
     FROM json_to_recordset($1) AS tick (symbol text, reference_price numeric, is_before_close boolean)
     JOIN quotes USING (symbol)
     WHERE is_before_close OR NOT EXISTS (
       SELECT FROM daily_bars
       WHERE symbol = quotes.symbol AND date = quotes.trading_date AND ${IS_IMPORTED_BAR}
     )
     ON CONFLICT (symbol, date) DO UPDATE SET
       open = excluded.open, high = excluded.high, low = excluded.low, close = excluded.close,
       volume = excluded.volume,
       reference_price = coalesce(excluded.reference_price, stored.reference_price),
       precedence = NULL, column_precedences = NULL`,
    [JSON.stringify([...updates.values()])],
  );
}
