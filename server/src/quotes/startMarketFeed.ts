import { runInTransaction } from '../database/pool';
import type { ServerContext } from '../serverContext';
import { ingestTicks } from './ingestTicks';
import type { MarketFeed, TickSink } from './marketFeed';

/** Connects `feed` to the database, and stops it when the server closes. */
export async function startMarketFeed(context: ServerContext, feed: MarketFeed): Promise<void> {
  const { http, pool, clock, listener, cacheReloader, marketStatus, tickObservers } = context;
  const options = { origin: feed.origin, clock, observers: tickObservers };

  const storeTicks: TickSink = async (ticks) => {
    const replacesSampleData = feed.origin === 'real' && marketStatus.dataState.origin !== 'real';
    const result = await runInTransaction(pool, (client) => ingestTicks(client, ticks, options));
    await listener.waitForPendingMessages();
    if (replacesSampleData) await cacheReloader.reloadCaches();
    return result;
  };

  // Batches run one at a time, so that they hold one connection while an import has the lock.
  let lastBatch: Promise<unknown> = Promise.resolve();
  const queueTicks: TickSink = (ticks) => {
    const batch = lastBatch.then(() => storeTicks(ticks));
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
