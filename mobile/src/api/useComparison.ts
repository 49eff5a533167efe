import { comparisonSchema } from '@hongpan/core/research/indicatorSchemas';
import { useApiQuery } from './useApiQuery';

export function useComparison(symbols: readonly string[]) {
  return useApiQuery(
    { path: '/compare', query: { symbols: symbols.join(',') }, replySchema: comparisonSchema },
    { refetchInterval: 15_000 },
  );
}
