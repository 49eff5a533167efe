import type { Board } from '@hongpan/core/markets/marketSchemas';
import { breadthSchema } from '@hongpan/core/quotes/rankingSchemas';
import { useApiQuery } from './useApiQuery';

export function useBreadth(board: Board) {
  return useApiQuery(
    { path: '/breadth', query: { market: board }, replySchema: breadthSchema },
    { refetchInterval: 15_000, isPersisted: true },
  );
}
