import { runInTransaction } from '../database/pool';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { ingestTicks } from './ingestTicks';
import type { MarketFeed, TickSink } from './marketFeed';

/** Bounds the memory that a feed takes while PostgreSQL is slower than it. */
const MAX_QUEUED_TICK_COUNT = 200_000;

/** Connects `feed` to the database, and stops it when the server closes. */
export async function startMarketFeed(context: ServerContext, feed: MarketFeed): Promise<void> {
  const { http, pool, clock, listener, cacheReloader, marketStatus, feedMonitor } = context;

  const storeTicks: TickSink = async (ticks) => {
    const replacesSampleData = feed.origin === 'real' && marketStatus.dataState.origin !== 'real';
    const observers = [...context.tickObservers, feedMonitor.observeTicks];
    const options = { origin: feed.origin, clock, observers };
    const result = await runInTransaction(pool, (client) => ingestTicks(client, ticks, options));
    await listener.waitForPendingMessages();
    if (replacesSampleData) await cacheReloader.reloadCaches();
    return result;
  };

  // Batches run one at a time, so that they hold one connection while an import has the lock.
  let lastBatch: Promise<unknown> = Promise.resolve();
  let queuedTickCount = 0;
  const queueTicks: TickSink = (ticks) => {
    if (queuedTickCount >= MAX_QUEUED_TICK_COUNT) {
      const message = `${queuedTickCount} ticks are waiting to be stored. Send these again later.`;
      return Promise.reject(new HttpError(429, 'feed_backlog', message));
    }
    queuedTickCount += ticks.length;
    const batch = lastBatch
      .then(() => storeTicks(ticks))
      .finally(() => (queuedTickCount -= ticks.length));
    // The feed receives the rejection; the next batch only waits for this one to settle.
    lastBatch = batch.catch(() => undefined);
    return batch;
  };

  http.addHook('onClose', async () => {
    await feed.stop?.();
    await lastBatch;
  });
  await feed.start(queueTicks, context);
}
