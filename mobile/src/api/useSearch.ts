import { instrumentListSchema } from '@hongpan/core/instruments/instrumentSchemas';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

export function useSearch(searchText: string) {
  return useApiQuery(
    { path: '/search', query: { q: searchText }, replySchema: instrumentListSchema },
    { placeholderData: keepPreviousData },
  );
}
