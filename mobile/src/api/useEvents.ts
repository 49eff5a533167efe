import { eventListSchema } from '@hongpan/core/events/eventSchemas';
import { useApiQuery } from './useApiQuery';

/** Loads the events from `from` through `to`: those of `symbol`, or else of the whole market. */
export function useEvents(from: string, to: string, symbol?: string) {
  return useApiQuery(
    { path: '/events', query: { from, to, symbols: symbol }, replySchema: eventListSchema },
    // Events change only with an import, which invalidates every query.
    { staleTime: Infinity },
  );
}
