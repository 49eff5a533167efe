import { calculateDayPrices, type TradingDayFacts } from '@hongpan/core/markets/dayPrices';
import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type { ValidTick } from './validateTicks';

/** True if `tick` starts a trading day, or brings another reference price than `quote` has. */
export function changesDayPrices(quote: QuoteRow | undefined, tick: ValidTick): boolean {
  if (quote?.trading_date !== tick.trading_date) return true;
  return (tick.reference_price ?? quote.reference_price) !== quote.reference_price;
}

/** Returns the quote after `tick`. `facts` are read only if `changesDayPrices` is true. */
export function applyTick(
  quote: QuoteRow | undefined,
  tick: ValidTick,
  facts: TradingDayFacts | undefined,
): QuoteRow {
  const { last } = tick;
  const sameDayQuote = quote?.trading_date === tick.trading_date ? quote : undefined;
  const dayPrices =
    quote && !changesDayPrices(quote, tick)
      ? quote
      : calculateDayPrices(tick.listing, { ...facts, feedReference: tick.reference_price });

  return {
    symbol: tick.symbol,
    last,
    volume: tick.volume ?? sameDayQuote?.volume ?? null,
    ts: new Date(tick.time).toISOString(),
    delayed: tick.delayed ?? false,
    trading_date: tick.trading_date,
    open: tick.open ?? (sameDayQuote ? sameDayQuote.open : last),
    high: Math.max(tick.high ?? sameDayQuote?.high ?? last, last),
    low: Math.min(tick.low ?? sameDayQuote?.low ?? last, last),
    reference_price: dayPrices.reference_price,
    upper_limit: tick.upper_limit === undefined ? dayPrices.upper_limit : tick.upper_limit,
    lower_limit: tick.lower_limit === undefined ? dayPrices.lower_limit : tick.lower_limit,
  };
}
