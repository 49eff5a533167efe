import { TradingCalendar, type MarketClosure } from '@hongpan/core/markets/tradingCalendar';
import type { Queryable } from '../database/pool';
import type { ReloadableCache } from '../marketData/cacheReloader';
import { selectMarketDataState, type MarketDataState } from '../marketData/marketDataState';

export async function selectTradingCalendar(database: Queryable): Promise<TradingCalendar> {
  const { rows } = await database.query<MarketClosure>('SELECT market, date FROM market_closures');
  return new TradingCalendar(rows);
}

/** The trading calendar and the origin of the market data, in memory. */
export class MarketStatusCache implements ReloadableCache {
  calendar = new TradingCalendar([]);
  dataState: MarketDataState = { origin: 'empty', version: 0 };

  constructor(private readonly database: Queryable) {}

  async reload(): Promise<void> {
    this.calendar = await selectTradingCalendar(this.database);
    this.dataState = await selectMarketDataState(this.database);
  }
}
