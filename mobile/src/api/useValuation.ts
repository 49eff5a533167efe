import { valuationSchema } from '@hongpan/core/research/valuationSchemas';
import { useApiQuery } from './useApiQuery';

export function useValuation(symbol: string) {
  return useApiQuery({
    path: `/valuation/${encodeURIComponent(symbol)}`,
    replySchema: valuationSchema,
  });
}
