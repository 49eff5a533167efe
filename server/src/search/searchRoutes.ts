import {
  instrumentListSchema,
  MAX_SEARCH_QUERY_LENGTH,
} from '@hongpan/core/instruments/instrumentSchemas';
import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import { z } from 'zod';
import { addTwdRates } from '../fx/searchableRates';
import { selectInstrumentsBySize } from '../instruments/instrumentTable';
import type { ServerContext } from '../serverContext';
import { SearchIndex } from './searchIndex';

export function registerSearchRoutes({
  http,
  pool,
  cacheReloader,
  instruments,
}: ServerContext): void {
  let searchIndex = new SearchIndex([]);
  cacheReloader.addCache({
    async reload() {
      searchIndex = new SearchIndex(addTwdRates(await selectInstrumentsBySize(pool)));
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
    ({ query }) => {
      const matches = searchIndex.findInstruments(query.q);
      // The index leaves out most currency crosses, which would crowd out every other match.
      const instrument = instruments.findInstrument(normalizeSymbol(query.q));
      const isUnindexed = instrument && instrument.symbol !== matches[0]?.symbol;
      return { items: isUnindexed ? [instrument, ...matches] : matches };
    },
  );
}
