import type { MarketState } from '@hongpan/core/markets/marketSchemas';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { MarketStatus } from './useMarketStatus';

/** A quote from an earlier session is a closing price, even while its market is open. */
export function getQuoteState(quote: Quote, marketStatus: MarketStatus): MarketState {
  const isFromEarlierSession = quote.trading_date < marketStatus.latest_trading_date;
  return isFromEarlierSession || marketStatus.state === 'pre_open' ? 'closed' : marketStatus.state;
}

export function isAtDailyLimit(quote: Quote): boolean {
  return quote.last === quote.upper_limit || quote.last === quote.lower_limit;
}
