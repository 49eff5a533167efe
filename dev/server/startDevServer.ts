import cors from '@fastify/cors';
import { systemClock } from '@hongpan/server/clock';
import { createServer } from '@hongpan/server/createServer';
import { runOnMigratedDatabase } from '@hongpan/server/database/migrateDatabase';
import { startListening } from '@hongpan/server/http/startListening';
import { selectTradingCalendar } from '@hongpan/server/markets/marketStatusCache';
import { selectMarketDataState } from '@hongpan/server/marketData/marketDataState';
import { createHttpFeed } from '@hongpan/server/quotes/httpFeed';
import { loadSampleData } from '@hongpan/server/sample-data/loadSampleData';
import type { ServerContext } from '@hongpan/server/serverContext';
import { randomBytes } from 'node:crypto';
import { createAccountDependencies } from './accounts/accountDependencies';
import { startLocalMailServer } from './accounts/localMailServer';
import { registerTestLoginRoutes } from './accounts/testLoginRoutes';
import { createLoggingNotifier } from './alerts/loggingNotifier';
import { loadClockTime, saveClockTimePeriodically } from './clock/clockStorage';
import { DevClock } from './clock/devClock';
import { registerControlRoutes } from './controlRoutes';
import { createDatabaseIfMissing } from './devDatabase';
import { FakeFeed } from './feed/fakeFeed';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  isFeedPaused?: boolean;
}

export interface DevServer {
  url: string;
  stop: () => Promise<void>;
}

async function prepareDatabase(databaseUrl: string) {
  await createDatabaseIfMissing(databaseUrl);
  return runOnMigratedDatabase(databaseUrl, async (pool) => {
    const calendar = await selectTradingCalendar(pool);
    const clock = new DevClock(calendar, systemClock, await loadClockTime(pool));
    await loadSampleData(pool, clock);
    const { origin } = await selectMarketDataState(pool);
    return { clock, hasRealData: origin === 'real' };
  });
}

/** Calls `listener` once: now if the database holds real data, otherwise when it first does. */
function subscribeToRealData(context: ServerContext, listener: () => void): void {
  let hasNotified = false;
  function checkOrigin(): void {
    if (hasNotified || context.marketStatus.dataState.origin !== 'real') return;
    hasNotified = true;
    listener();
  }
  context.cacheReloader.addCache({ reload: () => Promise.resolve(checkOrigin()) });
  checkOrigin();
}

/** Starts the API with the stand-ins. Real data turns the fake feed and the dev clock off. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host, port, isFeedPaused = false } = options;
  const feedToken = process.env.FEED_TOKEN || randomBytes(16).toString('hex');
  const { clock, hasRealData } = await prepareDatabase(databaseUrl);
  const httpFeed = createHttpFeed(feedToken);
  const fakeFeed = new FakeFeed(isFeedPaused);
  const mailServer = await startLocalMailServer(({ to, subject }) =>
    console.log(`Email to ${to}: ${subject}`),
  );

  const context = await createServer({
    ...createAccountDependencies(mailServer),
    databaseUrl,
    clock: hasRealData ? systemClock : clock,
    logLevel: 'warn',
    createNotifier: createLoggingNotifier,
    marketFeeds: hasRealData ? [httpFeed] : [httpFeed, fakeFeed],
  });
  const { http } = context;

  saveClockTimePeriodically(context);
  subscribeToRealData(context, () => {
    fakeFeed.stop();
    clock.resetToSystemTime();
    console.log(`The database holds real data. POST /feed/quotes takes FEED_TOKEN=${feedToken}`);
  });

  // The browser preview has another origin than the API.
  await http.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  registerControlRoutes(context, clock, fakeFeed);
  registerTestLoginRoutes(context, mailServer);

  const url = await startListening(http, host, port);
  return {
    url,
    async stop() {
      await http.close();
      await mailServer.close();
    },
  };
}
