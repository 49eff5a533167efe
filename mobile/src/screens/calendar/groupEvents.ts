import { eventTypeSchema, type MarketEvent } from '@hongpan/core/events/eventSchemas';

export const TYPE_FILTERS = ['all', ...eventTypeSchema.options] as const;
export type TypeFilter = (typeof TYPE_FILTERS)[number];

/** Groups the events of `type` by date. Without `symbols`, those of every symbol are included. */
export function groupEventsByDate(
  events: readonly MarketEvent[],
  type: TypeFilter,
  symbols?: ReadonlySet<string>,
): Map<string, MarketEvent[]> {
  const eventsByDate = new Map<string, MarketEvent[]>();
  for (const event of events) {
    if (type !== 'all' && event.type !== type) continue;
    if (symbols && !symbols.has(event.symbol)) continue;

    const dayEvents = eventsByDate.get(event.date) ?? [];
    dayEvents.push(event);
    eventsByDate.set(event.date, dayEvents);
  }
  return eventsByDate;
}
