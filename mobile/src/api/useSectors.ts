import type { Board } from '@hongpan/core/markets/marketSchemas';
import { sectorListSchema } from '@hongpan/core/quotes/rankingSchemas';
import { useApiQuery } from './useApiQuery';

export function useSectors(board: Board) {
  return useApiQuery(
    { path: '/sectors', query: { market: board }, replySchema: sectorListSchema },
    { refetchInterval: 15_000, isPersisted: true },
  );
}
