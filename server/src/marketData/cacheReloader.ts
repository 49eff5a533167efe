import type { FastifyBaseLogger } from 'fastify';
import type { ChannelListener } from '../database/channelListener';
import { MARKET_DATA_CHANNEL } from './marketDataState';

const RETRY_DELAY_MS = 1_000;

export interface ReloadableCache {
  reload(): Promise<void>;
}

/** Reloads the in-memory copies of market data after an import, in the order they were added. */
export class CacheReloader {
  private readonly caches: ReloadableCache[] = [];
  private lastReload: Promise<void> = Promise.resolve();
  private queuedReload: Promise<void> | null = null;
  private retryTimer: NodeJS.Timeout | undefined;

  constructor(
    listener: ChannelListener,
    private readonly logger: FastifyBaseLogger,
  ) {
    listener.addSubscriber(MARKET_DATA_CHANNEL, {
      onMessage: () => this.reloadInBackground(),
      onReconnect: () => this.reloadInBackground(),
    });
  }

  addCache<Cache extends ReloadableCache>(cache: Cache): Cache {
    this.caches.push(cache);
    return cache;
  }

  /** Reloads run one at a time, and calls made during one share the next. */
  reloadCaches(): Promise<void> {
    if (!this.queuedReload) {
      this.queuedReload = this.lastReload.then(async () => {
        this.queuedReload = null;
        for (const cache of this.caches) await cache.reload();
      });
      // The caller receives the rejection; the next reload only waits for this one to settle.
      this.lastReload = this.queuedReload.catch(() => undefined);
    }
    return this.queuedReload;
  }

  async close(): Promise<void> {
    await this.lastReload;
    clearTimeout(this.retryTimer);
  }

  private reloadInBackground(): void {
    this.reloadCaches().catch((error) => {
      this.logger.error(error, 'Reloading market data failed');
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.reloadInBackground(), RETRY_DELAY_MS);
    });
  }
}
