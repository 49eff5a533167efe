import { marketSchema, marketsReplySchema } from '@hongpan/core/markets/marketSchemas';
import type { ServerContext } from '../serverContext';

export function registerMarketRoutes({ http, clock, marketStatus }: ServerContext): void {
  http.get('/markets', { schema: { response: { 200: marketsReplySchema } } }, () => {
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
    };
  });
}
