import { globalPageSchema, type GlobalCategory } from '@hongpan/core/globalMarkets/globalSchemas';
import { usePagedQuery } from './usePagedQuery';

export function useGlobalList(category: GlobalCategory) {
  return usePagedQuery(
    { path: `/global/${category}`, replySchema: globalPageSchema },
    { isPersisted: true },
  );
}
