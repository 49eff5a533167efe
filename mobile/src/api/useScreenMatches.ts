import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import {
  screenReplySchema,
  type ScreenRequest,
  type ScreenRule,
} from '@hongpan/core/research/screenerSchemas';
import { useApiQuery } from './useApiQuery';
import { usePagedQuery } from './usePagedQuery';

const SCREEN_REQUEST = { method: 'POST', path: '/screen', replySchema: screenReplySchema } as const;

/** Returns undefined until the count has loaded. */
export function useMatchCount(rules: ScreenRule[]): number | undefined {
  return useApiQuery({ ...SCREEN_REQUEST, body: { rules, limit: 1 } }).data?.total;
}

export function useScreenMatches(request: Pick<ScreenRequest, 'rules' | 'sort_by' | 'order'>) {
  const query = usePagedQuery({ ...SCREEN_REQUEST, body: request });
  // A stock whose live figure moved between two requests can be on both pages.
  return { ...query, data: query.data && [...indexBySymbol(query.data).values()] };
}
