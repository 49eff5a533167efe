import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { LRUCache } from 'lru-cache';
import type { QuoteCache } from './quoteCache';

// An evicted tracker keeps working for the sockets that hold it.
const MAX_SHARED_TRACKER_COUNT = 50_000;

/** Follows one symbol for all of its sockets, which saves each of them a lookup in every flush. */
export class QuoteTracker {
  quote: Quote | undefined;
  /** Increases whenever `quote` changes. It is 0 until the symbol has a quote. */
  revision = 0;
  private cacheVersion = -1;

  constructor(
    private readonly symbol: string,
    private readonly quotes: QuoteCache,
  ) {}

  refreshQuote(): void {
    if (this.cacheVersion === this.quotes.version) return;
    this.cacheVersion = this.quotes.version;

    const quote = this.quotes.findQuote(this.symbol);
    if (quote === this.quote) return;
    this.quote = quote;
    this.revision++;
  }
}

export type TrackerGetter = (symbol: string) => QuoteTracker;

export function createTrackerGetter(quotes: QuoteCache): TrackerGetter {
  const trackers = new LRUCache<string, QuoteTracker>({
    max: MAX_SHARED_TRACKER_COUNT,
    memoMethod: (symbol) => new QuoteTracker(symbol, quotes),
  });
  return (symbol) => trackers.memo(symbol);
}
