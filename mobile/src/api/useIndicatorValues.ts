import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import { indicatorValuesListSchema } from '@hongpan/core/research/indicatorSchemas';
import { keepPreviousData } from '@tanstack/react-query';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './useApiQuery';

export function useIndicatorValues(symbols: readonly string[], keys: readonly IndicatorKey[]) {
  return useApiQuery(
    {
      path: '/indicators/values',
      query: { symbols: [...symbols].sort().join(','), keys: keys.join(',') },
      replySchema: indicatorValuesListSchema,
    },
    {
      enabled: keys.length > 0,
      refetchInterval: LIVE_REFETCH_INTERVAL_MS,
      placeholderData: keepPreviousData,
    },
  );
}
