import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import {
  isNewListing,
  type DailyLimits,
  type ExDateTerms,
  type TradingDayFacts,
} from '@hongpan/core/markets/dayPrices';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { IS_IMPORTED_BAR } from '../bars/barTables';
import type { Queryable } from '../database/pool';
import { normalizeLimits } from '../importer/reports/publishedPrices';
import { selectTradingCalendar } from '../markets/marketStatusCache';
import { memoizeByMarket } from '../markets/memoizeByMarket';

export interface Listing {
  symbol: string;
  market: Market;
  listed_on: string | null;
}

export interface ListingDay extends Listing {
  date: string;
}

interface FactsRow extends ListingDay {
  previous_close: number | null;
  announced_limits: DailyLimits;
  limit_pct: number | null;
  action: ExDateTerms | null;
  bar: TradingDayFacts['bar'];
  is_imported: boolean;
}

/** Leaves out unknown symbols. */
export async function selectListings(
  database: Queryable,
  symbols: readonly string[],
): Promise<Map<string, Listing>> {
  const { rows } = await database.query<Listing>(
    'SELECT symbol, market, listed_on FROM instruments WHERE symbol = ANY($1)',
    [[...new Set(symbols)]],
  );
  return indexBySymbol(rows);
}

/** Returns the input of `calculateDayPrices` by symbol. `days` holds one date for each symbol. */
export async function selectTradingDayFacts(
  database: Queryable,
  days: readonly ListingDay[],
): Promise<Map<string, TradingDayFacts>> {
  if (days.length === 0) return new Map();

  const calendar = await selectTradingCalendar(database);
  const getPreviousDate = memoizeByMarket(calendar.getPreviousTradingDate.bind(calendar));
  const requestedDays = days.map((day) => ({
    ...day,
    previous_date: getPreviousDate(day.market, day.date),
  }));
  const { rows } = await database.query<FactsRow>(
    `SELECT day.symbol, day.market, day.listed_on, day.date,
       to_json(daily_bars) AS bar, ${IS_IMPORTED_BAR} AS is_imported,
       previous_close, json_build_object(
         'upper_limit', previous_bar.next_upper_limit, 'lower_limit', previous_bar.next_lower_limit
       ) AS announced_limits,
       (SELECT limit_pct FROM etf_facts WHERE symbol = day.symbol),
       (SELECT to_json(corporate_actions) FROM corporate_actions
        WHERE symbol = day.symbol AND ex_date > day.previous_date AND ex_date <= day.date
        ORDER BY ex_date DESC LIMIT 1) AS action
     FROM json_to_recordset($1)
       AS day (symbol text, market text, listed_on date, date date, previous_date date)
     LEFT JOIN daily_bars USING (symbol, date)
     LEFT JOIN LATERAL (
       SELECT close AS previous_close, next_upper_limit, next_lower_limit FROM daily_bars
       WHERE symbol = day.symbol AND date = day.previous_date LIMIT 1
     ) AS previous_bar ON true`,
    [JSON.stringify(requestedDays)],
  );

  return new Map(
    rows.map((row) => [
      row.symbol,
      {
        previousClose: row.previous_close,
        action: row.action,
        bar: row.is_imported ? row.bar : null,
        feedReference: row.is_imported ? null : row.bar?.reference_price,
        announcedLimits: row.announced_limits.upper_limit
          ? normalizeLimits(row.announced_limits)
          : null,
        fundLimitPct: row.limit_pct,
        isNewListing: isNewListing(calendar, row, row.date),
      },
    ]),
  );
}
