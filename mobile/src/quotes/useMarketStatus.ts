import type { Market, MarketsReply } from '@hongpan/core/markets/marketSchemas';
import { createContext, use } from 'react';

export type MarketStatus = MarketsReply['items'][number];

export const MarketStatusContext = createContext<{
  items: MarketStatus[];
  clockOffsetMs: number;
  dataVersion: number;
}>({
  items: [],
  clockOffsetMs: 0,
  dataVersion: 0,
});

/** Returns undefined until the first reply has loaded. */
export function useMarketStatus(market: Market): MarketStatus | undefined {
  return use(MarketStatusContext).items.find((status) => status.market === market);
}

/** Returns a clock that follows the server's, which decides what "today" is for market data. */
export function useServerClock(): { getTime(): number } {
  const { clockOffsetMs } = use(MarketStatusContext);
  return { getTime: () => Date.now() + clockOffsetMs };
}
