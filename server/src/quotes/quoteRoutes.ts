import { createSymbolListSchema } from '@hongpan/core/instruments/symbols';
import { quoteListSchema, type Quote } from '@hongpan/core/quotes/quoteSchemas';
import { z } from 'zod';
import type { ServerContext } from '../serverContext';
import { serializeQuotes } from './serializeQuotes';

function serializeQuoteList({ items }: { items: Quote[] }): string {
  return `{"items":[${serializeQuotes(items)}]}`;
}

export function registerQuoteRoutes({ http, quotes }: ServerContext): void {
  http.get(
    '/quotes',
    {
      schema: {
        querystring: z.object({ symbols: createSymbolListSchema() }),
        response: { 200: quoteListSchema },
      },
      serializerCompiler: () => serializeQuoteList,
    },
    ({ query }) => ({
      items: query.symbols
        .map((symbol) => quotes.findQuote(symbol))
        .filter((quote) => quote !== undefined),
    }),
  );
}
