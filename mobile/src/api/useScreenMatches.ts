import {
  screenReplySchema,
  type ScreenRequest,
  type ScreenRule,
} from '@hongpan/core/research/screenerSchemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { useApiQuery } from './useApiQuery';

const SCREEN_REQUEST = { method: 'POST', path: '/screen', replySchema: screenReplySchema } as const;

/** Returns undefined until the count has loaded. */
export function useMatchCount(rules: ScreenRule[]): number | undefined {
  return useApiQuery({ ...SCREEN_REQUEST, body: { rules, limit: 1 } }).data?.total;
}

export function useScreenMatches(request: Pick<ScreenRequest, 'rules' | 'sort_by' | 'order'>) {
  const { apiClient } = useRuntime();
  return useInfiniteQuery({
    queryKey: [SCREEN_REQUEST.path, request],
    queryFn: ({ pageParam: cursor }) =>
      apiClient.sendRequest({ ...SCREEN_REQUEST, body: { ...request, cursor } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => {
      // A stock whose live figure moved between two requests can be on both pages.
      const matches = pages.flatMap((page) => page.items);
      const matchesBySymbol = new Map(matches.map((match) => [match.symbol, match]));
      return { items: [...matchesBySymbol.values()], total: pages[0]?.total ?? 0 };
    },
  });
}
