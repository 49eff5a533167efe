import { readStoredValue, writeStoredValue } from '../storage/storedValue';
import { quoteCacheSchema, type QuoteCache, type QuoteStore } from './quoteStore';

const QUOTE_CACHE_FORMAT = { key: 'hongpan.quoteCache', schema: quoteCacheSchema, migrations: [] };

const WRITE_INTERVAL_MS = 5_000;

// Above a VIP's 1,000 watched symbols, and well under Android's 2 MB limit on one stored value.
const MAX_CACHED_SYMBOLS = 1_500;

export function readQuoteCache(): Promise<QuoteCache | null> {
  return readStoredValue(QUOTE_CACHE_FORMAT);
}

function selectRecentEntries({ quotes, instruments, updateTimes, isSample }: QuoteCache) {
  const recentTimes = Object.entries(updateTimes)
    .sort(([, firstTime], [, secondTime]) => secondTime - firstTime)
    .slice(0, MAX_CACHED_SYMBOLS);
  const cache: QuoteCache = { quotes: {}, instruments: {}, updateTimes: {}, isSample };
  for (const [symbol, updateTime] of recentTimes) {
    cache.updateTimes[symbol] = updateTime;
    if (quotes[symbol]) cache.quotes[symbol] = quotes[symbol];
    if (instruments[symbol]) cache.instruments[symbol] = instruments[symbol];
  }
  return cache;
}

/** Writes the store to the device every 5 s if it changed. Returns a function that stops this. */
export function startQuoteCacheWrites(store: QuoteStore): () => void {
  let writtenState = store.getState();
  const timer = setInterval(() => {
    const state = store.getState();
    if (state === writtenState) return;
    writeStoredValue(QUOTE_CACHE_FORMAT, selectRecentEntries(state)).then(
      () => (writtenState = state),
      // The cache holds nothing of the user's, and the next interval tries again.
      () => undefined,
    );
  }, WRITE_INTERVAL_MS);
  return () => clearInterval(timer);
}
