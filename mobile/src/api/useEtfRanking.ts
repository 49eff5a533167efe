import { rankedEtfListSchema, type EtfRanking } from '@hongpan/core/etfs/etfSchemas';
import { useApiQuery } from './useApiQuery';

export function useEtfRanking(ranking: EtfRanking) {
  return useApiQuery(
    { path: '/etfs', query: ranking, replySchema: rankedEtfListSchema },
    { refetchInterval: 15_000 },
  );
}
