import { symbolListSchema } from '@hongpan/core/instruments/symbols';
import { quoteListSchema } from '@hongpan/core/quotes/quoteSchemas';
import { z } from 'zod';
import { sendJson } from '../marketData/sendJson';
import type { ServerContext } from '../serverContext';
import { encodeQuoteList } from './serializeQuotes';

export function registerQuoteRoutes({ http, quotes }: ServerContext): void {
  http.get(
    '/quotes',
    {
      schema: {
        querystring: z.object({ symbols: symbolListSchema }),
        response: { 200: quoteListSchema },
      },
    },
    ({ query }, reply) => {
      const items = query.symbols
        .map((symbol) => quotes.findQuote(symbol))
        .filter((quote) => quote !== undefined);
      sendJson(reply, encodeQuoteList(items));
    },
  );
}
