import type pg from 'pg';
import type { Guards } from './auth/guards';
import type { Clock } from './clock';
import type { ChannelListener } from './database/channelListener';
import type { HttpServer } from './http/createHttpServer';
import type { InstrumentCatalog } from './instruments/instrumentCatalog';
import type { Mailer } from './mail/createMailer';
import type { CacheReloader } from './marketData/cacheReloader';
import type { FeedMonitor } from './markets/feedMonitor';
import type { MarketStatusCache } from './markets/marketStatusCache';
import type { QuoteCache } from './quotes/quoteCache';
import type { TickObserver } from './quotes/tickObserver';
import type { SocketServer } from './socket/createSocketServer';

/** The infrastructure and shared caches that every domain module receives. */
export interface ServerContext {
  http: HttpServer;
  io: SocketServer;
  pool: pg.Pool;
  clock: Clock;
  mailer: Mailer;
  authSecret: string;
  guards: Guards;
  listener: ChannelListener;
  cacheReloader: CacheReloader;
  marketStatus: MarketStatusCache;
  feedMonitor: FeedMonitor;
  instruments: InstrumentCatalog;
  quotes: QuoteCache;
  /** A module adds its observer here to see every tick that this server accepts. */
  tickObservers: TickObserver[];
}
