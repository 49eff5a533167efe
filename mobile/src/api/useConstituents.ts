import { constituentListSchema } from '@hongpan/core/portfolio/portfolioSchemas';
import { useApiQuery } from './useApiQuery';

export function useConstituents(etfSymbols: readonly string[]) {
  return useApiQuery(
    {
      path: '/etfs/constituents',
      query: { symbols: [...etfSymbols].sort().join(',') },
      replySchema: constituentListSchema,
    },
    { isPersisted: true },
  );
}
