import { instrumentProfileSchema } from '@hongpan/core/instruments/instrumentSchemas';
import { useApiQuery } from './useApiQuery';

export function useInstrumentProfile(symbol: string) {
  return useApiQuery({
    path: `/instruments/${encodeURIComponent(symbol)}`,
    replySchema: instrumentProfileSchema,
  });
}
