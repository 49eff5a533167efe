import type { Board } from '@hongpan/core/markets/marketSchemas';
import { boardBreadthSchema } from '@hongpan/core/quotes/rankingSchemas';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './useApiQuery';

export function useBreadth(board: Board) {
  return useApiQuery(
    { path: '/breadth', query: { market: board }, replySchema: boardBreadthSchema },
    { refetchInterval: LIVE_REFETCH_INTERVAL_MS, isPersisted: true },
  );
}
