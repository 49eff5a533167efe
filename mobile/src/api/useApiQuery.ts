import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ApiClient, ApiRequest } from './apiClient';

/** For a reply that is calculated from live quotes. */
export const LIVE_REFETCH_INTERVAL_MS = 15_000;

export interface ApiQueryOptions<Reply> extends Pick<
  UseQueryOptions<Reply>,
  'enabled' | 'refetchInterval' | 'staleTime' | 'placeholderData'
> {
  /** Keeps the reply on the device for an offline launch. Only for small, public replies. */
  isPersisted?: boolean;
}

/** The query key starts with the path, so `invalidateQueries({ queryKey: [path] })` matches it. */
export function createQueryOptions<Reply>(
  apiClient: ApiClient,
  request: ApiRequest<Reply>,
  { isPersisted = false, ...options }: ApiQueryOptions<Reply> = {},
) {
  return queryOptions<Reply>({
    queryKey: [request.path, request.query, request.body],
    queryFn: () => apiClient.sendRequest(request),
    meta: { isPersisted },
    // A reply that was restored from the device has not passed through the client's validation.
    select: isPersisted ? (reply) => request.replySchema.parse(reply) : undefined,
    ...options,
  });
}

/** Loads a server resource for a screen. A hidden screen neither polls nor re-renders. */
export function useApiQuery<Reply>(request: ApiRequest<Reply>, options?: ApiQueryOptions<Reply>) {
  const { apiClient } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({ ...createQueryOptions(apiClient, request, options), subscribed: isFocused });
}
