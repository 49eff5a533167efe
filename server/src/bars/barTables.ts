import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import type { Bar } from '@hongpan/core/quotes/barSchemas';
import type { DatedBar, ShareAction } from '@hongpan/core/quotes/splitAdjustment';
import type { Queryable } from '../database/pool';

/** An SQL condition that is false for a row of `daily_bars` that ticks alone have built. */
export const IS_IMPORTED_BAR =
  '(daily_bars.precedence IS NOT NULL OR daily_bars.column_precedences IS NOT NULL)';

/** The columns of a `DatedBar`. The close stands in for a missing price. */
export const DAILY_BAR_COLUMNS = `date, coalesce(open, close) AS open,
  coalesce(high, greatest(open, close)) AS high, coalesce(low, least(open, close)) AS low,
  close, volume`;

export interface LatestBar {
  symbol: string;
  date: string;
  open: number | null;
  high: number | null;
  low: number | null;
  close: number;
  volume: number | null;
  is_imported: boolean;
  last_intraday_ts: string | null;
}

export type MinuteBar = Bar & DatedBar;

/** The instants that belong to a trading date: from `start_ts` up to, but excluding, `end_ts`. */
export interface TradingDayBounds {
  date: string;
  start_ts: string;
  end_ts: string;
}

export async function selectLatestBars(
  database: Queryable,
  symbols: readonly string[],
): Promise<Map<string, LatestBar>> {
  const { rows } = await database.query<LatestBar>(
    `SELECT bar.*, (SELECT max(ts) FROM intraday_bars WHERE symbol = bar.symbol) AS last_intraday_ts
     FROM unnest($1::text[]) AS requested_symbol, LATERAL (
       SELECT symbol, date, open, high, low, close, volume, ${IS_IMPORTED_BAR} AS is_imported
       FROM daily_bars WHERE symbol = requested_symbol ORDER BY date DESC LIMIT 1
     ) AS bar`,
    [symbols],
  );
  return indexBySymbol(rows);
}

/** Returns the latest `barCount` bars, oldest first. */
export async function selectDailyBars(
  database: Queryable,
  symbol: string,
  barCount: number,
): Promise<DatedBar[]> {
  const { rows } = await database.query<DatedBar>(
    `SELECT ${DAILY_BAR_COLUMNS} FROM daily_bars WHERE symbol = $1 ORDER BY date DESC LIMIT $2`,
    [symbol, barCount],
  );
  return rows.reverse();
}

/** Returns the bars of `days`, oldest first, each with the volume traded since the bar before it. */
export async function selectMinuteBars(
  database: Queryable,
  symbol: string,
  days: TradingDayBounds[],
): Promise<MinuteBar[]> {
  const { rows } = await database.query<MinuteBar>(
    `SELECT date, ts, open, high, low, close,
       cumulative_volume
         - least(cumulative_volume, coalesce(max(cumulative_volume) OVER earlier_bars, 0)) AS volume
     FROM json_to_recordset($2) AS day (date date, start_ts timestamptz, end_ts timestamptz)
     JOIN intraday_bars ON ts >= start_ts AND ts < end_ts
     WHERE symbol = $1 AND ts >= $3
     WINDOW earlier_bars AS (
       PARTITION BY date ORDER BY ts ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
     )
     ORDER BY ts`,
    [symbol, JSON.stringify(days), days[0]?.start_ts],
  );
  return rows;
}

export async function selectShareActions(
  database: Queryable,
  symbol: string,
): Promise<ShareAction[]> {
  const { rows } = await database.query<ShareAction>(
    `SELECT ex_date, shares_before, shares_after, previous_close, reference_price
     FROM corporate_actions WHERE symbol = $1`,
    [symbol],
  );
  return rows;
}
