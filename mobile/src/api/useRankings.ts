import type { Board } from '@hongpan/core/markets/marketSchemas';
import { namedQuoteListSchema } from '@hongpan/core/quotes/quoteSchemas';
import type { RankingOrder } from '@hongpan/core/quotes/rankingSchemas';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './useApiQuery';

export function useRankings(board: Board, order: RankingOrder, limit: number) {
  return useApiQuery(
    {
      path: '/rankings',
      query: { market: board, sort_by: order, limit },
      replySchema: namedQuoteListSchema,
    },
    { refetchInterval: LIVE_REFETCH_INTERVAL_MS, isPersisted: true },
  );
}
