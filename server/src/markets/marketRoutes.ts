import {
  marketSchema,
  marketsReplySchema,
  type MarketsReply,
} from '@hongpan/core/markets/marketSchemas';
import type { ServerContext } from '../serverContext';

function createMarketsReply({ clock, marketStatus, feedMonitor }: ServerContext): MarketsReply {
  const time = clock.getTime();
  const { calendar, dataState } = marketStatus;
  return {
    server_time: new Date(time).toISOString(),
    is_sample: dataState.origin === 'sample',
    data_version: dataState.version,
    items: marketSchema.options.map((market) => ({
      market,
      state: calendar.getMarketState(market, time),
      latest_trading_date: calendar.getLatestTradingDate(market, time),
    })),
    stalled_markets: feedMonitor.listStalledMarkets(),
  };
}

export function registerMarketRoutes(context: ServerContext): void {
  const { http, clock, marketStatus } = context;
  // Every phone polls this route, and its time zone arithmetic is slow, so a reply serves a second.
  let cache: { key: string; reply: MarketsReply } | undefined;

  http.get('/markets', { schema: { response: { 200: marketsReplySchema } } }, () => {
    const key = `${Math.floor(clock.getTime() / 1000)} ${marketStatus.dataState.version}`;
    if (cache?.key !== key) cache = { key, reply: createMarketsReply(context) };
    return cache.reply;
  });
}
