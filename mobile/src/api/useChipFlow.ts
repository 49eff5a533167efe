import { chipFlowSchema } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { useApiQuery } from './useApiQuery';

export function useChipFlow(symbol: string) {
  return useApiQuery({
    path: `/chip-flow/${encodeURIComponent(symbol)}`,
    replySchema: chipFlowSchema,
  });
}
