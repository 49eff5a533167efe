import { rankedEtfListSchema, type EtfRanking } from '@hongpan/core/etfs/etfSchemas';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './useApiQuery';

export function useEtfRanking(ranking: EtfRanking) {
  return useApiQuery(
    { path: '/etfs', query: ranking, replySchema: rankedEtfListSchema },
    { refetchInterval: LIVE_REFETCH_INTERVAL_MS },
  );
}
