import type { Board } from '@hongpan/core/markets/marketSchemas';
import { namedQuoteListSchema } from '@hongpan/core/quotes/quoteSchemas';
import { useApiQuery } from './useApiQuery';

export function useSectorQuotes(board: Board, sector: string) {
  return useApiQuery({
    path: `/sectors/${encodeURIComponent(sector)}`,
    query: { market: board },
    replySchema: namedQuoteListSchema,
  });
}
