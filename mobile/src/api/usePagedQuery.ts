import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ApiRequest } from './apiClient';
import { useApiQuery, type ApiQueryOptions } from './useApiQuery';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
  total?: number;
}

export interface NextPage {
  /** Set if the last attempt to load the page failed. */
  error: Error | null;
  loadPage: () => void;
}

function addCursor<Reply>(request: ApiRequest<Reply>, cursor?: string): ApiRequest<Reply> {
  if (request.body) return { ...request, body: { ...request.body, cursor } };
  return { ...request, query: { ...request.query, cursor } };
}

/**
 * Loads a list that is paged by cursor. `options` apply to the first page. The later pages belong to
 * its cursor, so a refresh requests one page, and a changed first page leaves no gap before them.
 */
export function usePagedQuery<Item>(
  request: ApiRequest<Page<Item>>,
  options?: ApiQueryOptions<Page<Item>>,
) {
  const { apiClient } = useRuntime();
  const { data: firstPage, error, refetch } = useApiQuery(request, options);
  const firstCursor = firstPage?.next_cursor ?? undefined;
  const laterPagesQuery = useInfiniteQuery({
    queryKey: [request.path, request.query, request.body, { firstCursor }],
    queryFn: ({ pageParam: cursor }) => apiClient.sendRequest(addCursor(request, cursor)),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.next_cursor,
    enabled: false,
  });

  const laterPages = laterPagesQuery.data?.pages;
  const items = useMemo(
    () => firstPage && [firstPage, ...(laterPages ?? [])].flatMap((page) => page.items),
    [firstPage, laterPages],
  );
  const hasNextPage = laterPages ? laterPagesQuery.hasNextPage : firstCursor !== undefined;
  const nextPage: NextPage = {
    error: laterPagesQuery.isFetching ? null : laterPagesQuery.error,
    loadPage: () => void laterPagesQuery.fetchNextPage({ cancelRefetch: false }),
  };

  return {
    data: items,
    total: firstPage?.total,
    error,
    refetch,
    nextPage: hasNextPage ? nextPage : null,
  };
}
