import {
  instrumentListSchema,
  MAX_SEARCH_QUERY_LENGTH,
} from '@hongpan/core/instruments/instrumentSchemas';
import { z } from 'zod';
import type { Queryable } from '../database/pool';
import type { ServerContext } from '../serverContext';
import { SearchIndex, type SearchableInstrument } from './searchIndex';

/** Sorts by market value. Without a share count, 250 days of traded value stand in for it. */
async function selectInstrumentsBySize(database: Queryable): Promise<SearchableInstrument[]> {
  const { rows } = await database.query<SearchableInstrument>(
    `SELECT symbol, name, name_en, kind, market, currency, sector, full_name, aliases
     FROM instruments LEFT JOIN quotes USING (symbol)
     ORDER BY last * coalesce(issued_shares, volume * 250) DESC NULLS LAST, symbol`,
  );
  return rows;
}

export function registerSearchRoutes({ http, pool, cacheReloader }: ServerContext): void {
  let searchIndex = new SearchIndex([]);
  cacheReloader.addCache({
    async reload() {
      searchIndex = new SearchIndex(await selectInstrumentsBySize(pool));
    },
  });

  http.get(
    '/search',
    {
      schema: {
        querystring: z.object({ q: z.string().max(MAX_SEARCH_QUERY_LENGTH) }),
        response: { 200: instrumentListSchema },
      },
    },
    ({ query }) => ({ items: searchIndex.findInstruments(query.q) }),
  );
}
