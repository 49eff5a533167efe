import { comparisonSchema } from '@hongpan/core/research/indicatorSchemas';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './useApiQuery';

export function useComparison(symbols: readonly string[]) {
  return useApiQuery(
    { path: '/compare', query: { symbols: symbols.join(',') }, replySchema: comparisonSchema },
    { refetchInterval: LIVE_REFETCH_INTERVAL_MS },
  );
}
