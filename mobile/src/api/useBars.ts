import { barsReplySchema, type ChartRange } from '@hongpan/core/quotes/barSchemas';
import { useApiQuery } from './useApiQuery';

export function useBars(symbol: string, range: ChartRange) {
  return useApiQuery(
    { path: '/bars', query: { symbol, range }, replySchema: barsReplySchema },
    { refetchInterval: range === '1D' ? 30_000 : 300_000 },
  );
}
