import { healthCheckSchema } from '@hongpan/core/research/healthCheckSchemas';
import { useApiQuery } from './useApiQuery';

export function useHealthCheck(symbol: string) {
  return useApiQuery({
    path: `/health-check/${encodeURIComponent(symbol)}`,
    replySchema: healthCheckSchema,
  });
}
