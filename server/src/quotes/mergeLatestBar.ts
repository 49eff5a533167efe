import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type { LatestBar } from '../bars/barTables';
import { getCachedSession } from '../markets/memoizeByMarket';

/**
 * Returns `quote` itself if `bar` adds nothing to it. Otherwise returns a new quote, whose reference
 * price and limits the caller calculates.
 */
export function mergeLatestBar(
  quote: QuoteRow | undefined,
  bar: LatestBar,
  market: Market,
  currentTime: number,
): QuoteRow {
  const barQuote: QuoteRow = {
    symbol: bar.symbol,
    last: bar.close,
    volume: bar.volume,
    ts: new Date(getBarTime(bar, market, currentTime)).toISOString(),
    delayed: false,
    trading_date: bar.date,
    open: bar.open,
    high: bar.high,
    low: bar.low,
    reference_price: null,
    upper_limit: null,
    lower_limit: null,
  };
  if (!quote || quote.trading_date < bar.date) return barQuote;
  if (quote.trading_date > bar.date || !bar.is_imported) return quote;
  if (quote.ts <= barQuote.ts) return barQuote;

  // A later tick of the same day keeps its price, and the bar supplies the rest of the day.
  return {
    ...barQuote,
    last: quote.last,
    ts: quote.ts,
    delayed: quote.delayed,
    volume: quote.volume === null ? bar.volume : Math.max(bar.volume ?? 0, quote.volume),
    high: Math.max(bar.high ?? quote.last, quote.last),
    low: Math.min(bar.low ?? quote.last, quote.last),
  };
}

/** The bar of an unfinished session is as recent as its last intraday bar, or else as the open. */
function getBarTime(bar: LatestBar, market: Market, currentTime: number): number {
  const { openTime, closeTime } = getCachedSession(market, bar.date);
  if (closeTime <= currentTime) return closeTime;
  return bar.last_intraday_ts ? Math.max(openTime, Date.parse(bar.last_intraday_ts)) : openTime;
}
