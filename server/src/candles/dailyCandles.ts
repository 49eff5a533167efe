import type { Candle, PricedAction } from '@hongpan/core/candles/candleSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { calculateReferencePrice } from '@hongpan/core/markets/dayPrices';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import {
  adjustBars,
  adjustPrice,
  getAdjustmentFactor,
  type DatedBar,
} from '@hongpan/core/quotes/splitAdjustment';
import type { Queryable } from '../database/pool';

/** What a report or the feed published about a day's reference price. */
interface PublishedReference {
  date: string;
  close: number;
  reference_price: number | null;
  is_ex_date: boolean | null;
}

/** The stored records of one instrument, unadjusted. */
interface DailyHistory {
  /** Oldest first. */
  bars: DatedBar[];
  actions: PricedAction[];
  publishedReferences: PublishedReference[];
}

export async function selectPublishedReferences(
  database: Queryable,
  symbol: string,
  maxRowCount: number,
): Promise<PublishedReference[]> {
  const { rows } = await database.query<PublishedReference>(
    `SELECT date, close, reference_price, is_ex_date FROM daily_bars
     WHERE symbol = $1 AND (reference_price IS NOT NULL OR is_ex_date)
     ORDER BY date DESC LIMIT $2`,
    [symbol, maxRowCount],
  );
  return rows;
}

/** Gives each bar its reference price, by a quote's rules, and restates both in the latest shares. */
export function createDailyCandles(
  instrument: Instrument,
  calendar: TradingCalendar,
  { bars, actions, publishedReferences }: DailyHistory,
): Candle[] {
  const latestDate = bars.at(-1)?.date;
  if (!latestDate) return [];

  const { market } = instrument;
  // The exchange keeps an ex-date that falls on a typhoon day, and applies it to the next session.
  const getEffectiveDate = ({ ex_date }: PricedAction) =>
    calendar.isTradingDay(market, ex_date) ? ex_date : calendar.getNextTradingDate(market, ex_date);
  const actionsByDate = new Map(actions.map((action) => [getEffectiveDate(action), action]));
  const referencesByDate = new Map(publishedReferences.map((row) => [row.date, row]));

  return adjustBars(bars, actions, latestDate).map((bar, index) => {
    const previousBar = bars[index - 1];
    const isConsecutive =
      previousBar && calendar.areConsecutiveSessions(market, previousBar.date, bar.date);
    const reference = calculateReferencePrice(instrument, {
      previousClose: isConsecutive ? previousBar.close : null,
      action: actionsByDate.get(bar.date),
      bar: referencesByDate.get(bar.date),
    });
    const factor = getAdjustmentFactor(actions, bar.date, latestDate);
    return { reference_price: reference && adjustPrice(reference, factor), ...bar };
  });
}
