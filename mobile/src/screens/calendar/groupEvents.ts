import { groupBy } from '@hongpan/core/collections/groupBy';
import { eventTypeSchema, type MarketEvent } from '@hongpan/core/events/eventSchemas';

export const TYPE_FILTERS = ['all', ...eventTypeSchema.options] as const;
export type TypeFilter = (typeof TYPE_FILTERS)[number];

/** Groups the events of `type` by date. Without `symbols`, those of every symbol are included. */
export function groupEventsByDate(
  events: readonly MarketEvent[],
  type: TypeFilter,
  symbols?: ReadonlySet<string>,
): Map<string, MarketEvent[]> {
  const matchingEvents = events
    .filter((event) => type === 'all' || event.type === type)
    .filter((event) => !symbols || symbols.has(event.symbol));
  return groupBy(matchingEvents, (event) => event.date);
}
