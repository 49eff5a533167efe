import type pg from 'pg';
import type { Clock } from './clock';
import type { ChannelListener } from './database/channelListener';
import type { HttpServer } from './http/createHttpServer';
import type { InstrumentCatalog } from './instruments/instrumentCatalog';
import type { CacheReloader } from './marketData/cacheReloader';
import type { MarketStatusCache } from './markets/marketStatusCache';

/** The infrastructure and shared caches that every domain module receives. */
export interface ServerContext {
  http: HttpServer;
  pool: pg.Pool;
  clock: Clock;
  listener: ChannelListener;
  cacheReloader: CacheReloader;
  marketStatus: MarketStatusCache;
  instruments: InstrumentCatalog;
}
