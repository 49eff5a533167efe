import { etfInfoSchema } from '@hongpan/core/etfs/etfSchemas';
import { useApiQuery } from './useApiQuery';

export function useEtfInfo(symbol: string) {
  return useApiQuery(
    { path: `/etf/${encodeURIComponent(symbol)}`, replySchema: etfInfoSchema },
    { refetchInterval: 30_000 },
  );
}
