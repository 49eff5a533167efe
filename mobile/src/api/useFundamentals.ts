import { fundamentalsSchema } from '@hongpan/core/research/fundamentalsSchemas';
import { useApiQuery } from './useApiQuery';

export function useFundamentals(symbol: string) {
  return useApiQuery({
    path: `/fundamentals/${encodeURIComponent(symbol)}`,
    replySchema: fundamentalsSchema,
  });
}
