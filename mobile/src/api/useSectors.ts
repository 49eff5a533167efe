import type { Board } from '@hongpan/core/markets/marketSchemas';
import { sectorListSchema } from '@hongpan/core/quotes/rankingSchemas';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './useApiQuery';

export function useSectors(board: Board) {
  return useApiQuery(
    { path: '/sectors', query: { market: board }, replySchema: sectorListSchema },
    { refetchInterval: LIVE_REFETCH_INTERVAL_MS, isPersisted: true },
  );
}
