import { createAlertObserver } from './alerts/alertObserver';
import { registerAlertRoutes } from './alerts/alertRoutes';
import { createDeliveryTasks } from './alerts/delivery/deliveryTasks';
import type { NotifierFactory } from './alerts/delivery/notifier';
import { registerNotificationRoutes } from './alerts/notificationRoutes';
import { registerPushTokenRoutes } from './alerts/pushTokenRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { createGuards } from './auth/guards';
import { registerSocketSessions } from './auth/socketSessions';
import { registerBillingRoutes } from './billing/billingRoutes';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import { registerBarRoutes } from './bars/barRoutes';
import { registerCandleRoutes } from './candles/candleRoutes';
import { registerChipFlowRoutes } from './chipFlow/chipFlowRoutes';
import type { Clock } from './clock';
import { ChannelListener } from './database/channelListener';
import { trackDatabaseSockets } from './database/databaseSockets';
import { connectPool, SERVER_TIMEOUTS } from './database/pool';
import { registerEventRoutes } from './events/eventRoutes';
import { registerEtfRoutes } from './etfs/etfRoutes';
import { registerFxRoutes } from './fx/fxRoutes';
import { registerGlobalRoutes } from './globalMarkets/globalRoutes';
import { createHttpServer, type HttpOptions } from './http/createHttpServer';
import { InstrumentCatalog } from './instruments/instrumentCatalog';
import { startJobWorkers } from './jobs/startJobWorkers';
import { createMailer } from './mail/createMailer';
import { registerInstrumentRoutes } from './instruments/instrumentRoutes';
import { CacheReloader } from './marketData/cacheReloader';
import { FeedMonitor } from './markets/feedMonitor';
import { registerMarketRoutes } from './markets/marketRoutes';
import { MarketStatusCache } from './markets/marketStatusCache';
import { registerNewsRoutes } from './news/newsRoutes';
import { registerSamplePageRoutes } from './news/samplePageRoutes';
import { registerReadinessRoutes } from './operations/readinessRoutes';
import { registerRetention } from './operations/retention';
import { registerPortfolioRoutes } from './portfolio/portfolioRoutes';
import type { MarketFeed } from './quotes/marketFeed';
import { QuoteCache } from './quotes/quoteCache';
import { registerQuoteRoutes } from './quotes/quoteRoutes';
import { startMarketFeed } from './quotes/startMarketFeed';
import { registerRankingRoutes } from './rankings/rankingRoutes';
import { registerResearchRoutes } from './research/researchRoutes';
import { registerSearchRoutes } from './search/searchRoutes';
import type { ServerContext } from './serverContext';
import { createSocketServer } from './socket/createSocketServer';
import { registerQuoteEvents } from './socket/quoteEvents';
import { registerRoomEvents } from './socket/roomEvents';
import { registerWatchlistRoutes } from './watchlists/watchlistRoutes';

/** What differs between the production entry point, the dev entry point and a test. */
export interface ServerDependencies extends HttpOptions {
  /** The address of a migrated database. */
  databaseUrl: string;
  clock: Clock;
  marketFeeds: MarketFeed[];
  smtpUrl: string;
  mailFrom: string;
  /** The HMAC key of sign-in codes. Servers that share a database share it too. */
  authSecret: string;
  receiptVerifier: ReceiptVerifier;
  /** Where the operator sells activation codes. */
  purchaseUrl?: string;
  createNotifier: NotifierFactory;
}

/** Assembles the server and loads its caches. `http.listen` starts it and `http.close` stops it. */
export async function createServer(dependencies: ServerDependencies): Promise<ServerContext> {
  const { databaseUrl, clock, marketFeeds } = dependencies;

  const { http } = await createHttpServer(dependencies);
  const { createSocket, destroySockets } = trackDatabaseSockets();
  const openPool = () => connectPool(databaseUrl, { ...SERVER_TIMEOUTS, stream: createSocket });
  const pool = await openPool();
  const listener = new ChannelListener(databaseUrl, http.log, destroySockets);
  const cacheReloader = new CacheReloader(listener, http.log);
  // onClose hooks run in reverse order, so the modules below stop before the pool ends.
  http.addHook('onClose', async () => {
    await listener.close();
    await cacheReloader.close();
    await pool.end();
  });

  const marketStatus = cacheReloader.addCache(new MarketStatusCache(pool));
  const context: ServerContext = {
    http,
    io: createSocketServer(http, dependencies),
    pool,
    clock,
    mailer: createMailer(dependencies.smtpUrl, dependencies.mailFrom),
    authSecret: dependencies.authSecret,
    guards: createGuards({ pool, clock, listener }),
    listener,
    cacheReloader,
    marketStatus,
    feedMonitor: cacheReloader.addCache(new FeedMonitor({ pool, clock, listener, marketStatus })),
    instruments: cacheReloader.addCache(new InstrumentCatalog(pool)),
    quotes: cacheReloader.addCache(new QuoteCache(pool, listener)),
    tickObservers: [createAlertObserver(clock)],
  };

  registerReadinessRoutes(context);
  registerMarketRoutes(context);
  registerQuoteRoutes(context);
  registerQuoteEvents(context);
  registerRoomEvents(context);
  registerBarRoutes(context);
  registerCandleRoutes(context);
  registerChipFlowRoutes(context);
  registerInstrumentRoutes(context);
  registerSearchRoutes(context);
  registerRankingRoutes(context);
  registerEventRoutes(context);
  registerNewsRoutes(context);
  await registerSamplePageRoutes(context);
  registerGlobalRoutes(context);
  registerFxRoutes(context);
  registerEtfRoutes(context);
  registerPortfolioRoutes(context);
  registerAuthRoutes(context);
  registerSocketSessions(context);
  registerBillingRoutes(context, dependencies.receiptVerifier, dependencies.purchaseUrl);
  registerWatchlistRoutes(context);
  registerAlertRoutes(context);
  registerNotificationRoutes(context);
  registerPushTokenRoutes(context);
  // Last, because its cache takes the longest to reload and no other cache should wait for it.
  registerResearchRoutes(context);

  // Listening starts first, so that a change made while the caches load is not missed.
  await listener.connect();
  await cacheReloader.reloadCaches();
  const notifier = dependencies.createNotifier(context);
  const tasks = { ...createDeliveryTasks(context, notifier), ...registerRetention(context) };
  startJobWorkers(http, openPool, tasks);
  for (const feed of marketFeeds) await startMarketFeed(context, feed);
  return context;
}
