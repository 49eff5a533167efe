import { createLimitSchema } from '@hongpan/core/api/commonSchemas';
import { strictSymbolListSchema, symbolSchema } from '@hongpan/core/instruments/symbols';
import {
  MAX_NEWS_ITEM_COUNT,
  newsItemSchema,
  newsListSchema,
  newsPageSchema,
} from '@hongpan/core/news/newsSchemas';
import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import { z } from 'zod';
import type { ServerContext } from '../serverContext';
import { cursorSchema, formatCursor } from './newsCursor';
import { requireNewsItem, selectNewsItems } from './newsTables';

const MAX_WATCHED_SYMBOL_COUNT = TIER_LIMITS.vip.maxGroupCount * TIER_LIMITS.vip.maxItemsPerGroup;

export const newsParamsSchema = z.object({ id: z.string().regex(/^\w+$/, 'must be a news ID') });

export function registerNewsRoutes({ http, pool }: ServerContext): void {
  http.get(
    '/news',
    {
      schema: {
        querystring: z.object({
          symbols: strictSymbolListSchema.optional(),
          cursor: cursorSchema.optional(),
          limit: createLimitSchema({
            defaultLimit: MAX_NEWS_ITEM_COUNT,
            maxLimit: MAX_NEWS_ITEM_COUNT,
          }),
        }),
        response: { 200: newsPageSchema },
      },
      compress: {},
    },
    async ({ query: { limit, ...filter } }) => {
      // The extra item tells whether another page follows.
      const items = await selectNewsItems(pool, { ...filter, limit: limit + 1 });
      const cursorItem = items.length > limit ? items[limit - 1] : undefined;
      return {
        items: items.slice(0, limit),
        next_cursor: cursorItem ? formatCursor(cursorItem) : null,
      };
    },
  );

  http.get(
    '/news/:id',
    { schema: { params: newsParamsSchema, response: { 200: newsItemSchema } } },
    ({ params }) => requireNewsItem(pool, params.id),
  );

  // The client sends the symbols, because a guest's are only on the device. A VIP's exceed a URL.
  http.post(
    '/news/watchlist',
    {
      schema: {
        body: z.object({ symbols: z.array(symbolSchema).max(MAX_WATCHED_SYMBOL_COUNT) }),
        response: { 200: newsListSchema },
      },
      compress: {},
    },
    async ({ body: { symbols } }) => ({
      items: await selectNewsItems(pool, { symbols, limit: MAX_NEWS_ITEM_COUNT }),
    }),
  );
}
