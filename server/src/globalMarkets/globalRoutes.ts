import {
  GLOBAL_PAGE_SIZE,
  globalCategorySchema,
  globalPageSchema,
  type GlobalCategory,
} from '@hongpan/core/globalMarkets/globalSchemas';
import { z } from 'zod';
import { selectInstrumentsBySize } from '../instruments/instrumentTable';
import type { QuoteCache } from '../quotes/quoteCache';
import type { ServerContext } from '../serverContext';
import { createGlobalLists, type ListEntry } from './globalLists';

/** A feed can start to quote a stock at any time, so this order is not cached. Groups stay whole. */
function moveUnquotedToEnd(entries: ListEntry[], quotes: QuoteCache): ListEntry[] {
  const leadingEntries: ListEntry[] = [];
  const unquotedEntries: ListEntry[] = [];
  for (const entry of entries) {
    if (entry.group || quotes.findQuote(entry.instrument.symbol)) leadingEntries.push(entry);
    else unquotedEntries.push(entry);
  }
  return leadingEntries.concat(unquotedEntries);
}

export function registerGlobalRoutes(context: ServerContext): void {
  const { http, pool, cacheReloader, instruments, quotes } = context;
  let lists = new Map<GlobalCategory, ListEntry[]>();
  cacheReloader.addCache({
    async reload() {
      const symbols = (await selectInstrumentsBySize(pool)).map(({ symbol }) => symbol);
      lists = createGlobalLists(symbols, instruments);
    },
  });

  http.get(
    '/global/:category',
    {
      schema: {
        params: z.object({ category: globalCategorySchema }),
        querystring: z.object({ cursor: z.coerce.number().int().min(0).default(0) }),
        response: { 200: globalPageSchema },
      },
    },
    ({ params, query }) => {
      const entries = moveUnquotedToEnd(lists.get(params.category) ?? [], quotes);
      const endIndex = query.cursor + GLOBAL_PAGE_SIZE;
      return {
        items: entries.slice(query.cursor, endIndex).map(({ instrument, group }) => ({
          ...instrument,
          group,
          quote: quotes.findQuote(instrument.symbol) ?? null,
        })),
        next_cursor: endIndex < entries.length ? String(endIndex) : null,
      };
    },
  );
}
