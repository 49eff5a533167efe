import { dateSchema } from '@hongpan/core/api/commonSchemas';
import { eventListSchema, eventTypeSchema } from '@hongpan/core/events/eventSchemas';
import { strictSymbolListSchema } from '@hongpan/core/instruments/symbols';
import { z } from 'zod';
import type { ServerContext } from '../serverContext';
import { loadEvents } from './loadEvents';

// PostgreSQL has no year 0.
const boundSchema = dateSchema.refine((date) => date >= '0001', 'must be after the year 0');

const eventQuerySchema = z
  .object({
    from: boundSchema.optional(),
    to: boundSchema.optional(),
    type: eventTypeSchema.optional(),
    symbols: strictSymbolListSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, 'from must not be after to');

export function registerEventRoutes(context: ServerContext): void {
  context.http.get(
    '/events',
    { schema: { querystring: eventQuerySchema, response: { 200: eventListSchema } }, compress: {} },
    async ({ query: { type, ...filter } }) => {
      const events = await loadEvents(context, filter);
      return { items: type ? events.filter((event) => event.type === type) : events };
    },
  );
}
