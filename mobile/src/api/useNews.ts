import { newsItemSchema, newsListSchema, newsPageSchema } from '@hongpan/core/news/newsSchemas';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 50;

/** Nothing refetches a paused list, so that new headlines do not move the rows being read. */
function getPollOptions(isPaused: boolean) {
  return isPaused ? { staleTime: 'static' as const } : { refetchInterval: 60_000 };
}

/** Loads the headlines about `symbol`, or all headlines. */
export function useNews(symbol: string | undefined, { isPaused = false } = {}) {
  return usePagedQuery(
    { path: '/news', query: { symbols: symbol, limit: PAGE_SIZE }, replySchema: newsPageSchema },
    { isPersisted: symbol === undefined, ...getPollOptions(isPaused) },
  );
}

export function useWatchlistNews(symbols: string[], { isPaused }: { isPaused: boolean }) {
  return useApiQuery(
    { method: 'POST', path: '/news/watchlist', body: { symbols }, replySchema: newsListSchema },
    getPollOptions(isPaused),
  );
}

export function useNewsItem(id: string) {
  return useApiQuery({ path: `/news/${encodeURIComponent(id)}`, replySchema: newsItemSchema });
}
