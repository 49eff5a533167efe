import { createLimitSchema } from '@hongpan/core/api/commonSchemas';
import { boardSchema } from '@hongpan/core/markets/marketSchemas';
import { namedQuoteListSchema, type NamedQuote } from '@hongpan/core/quotes/quoteSchemas';
import {
  boardBreadthSchema,
  rankingOrderSchema,
  sectorListSchema,
} from '@hongpan/core/quotes/rankingSchemas';
import { z } from 'zod';
import { ReplyCache } from '../marketData/replyCache';
import type { ServerContext } from '../serverContext';
import { BoardQuotes, type BoardQuote } from './boardQuotes';
import { rankQuotes } from './rankQuotes';
import { calculateBreadth, calculateMarketValue, summarizeSectors } from './summarizeSectors';

const boardQuerySchema = z.object({ market: boardSchema });

const rankingQuerySchema = boardQuerySchema.extend({
  sort_by: rankingOrderSchema,
  limit: createLimitSchema({ defaultLimit: 50, maxLimit: 200 }),
});

function convertToNamedQuote({ instrument, quote }: BoardQuote): NamedQuote {
  return { ...quote, ...instrument };
}

export function registerRankingRoutes(context: ServerContext): void {
  const { http, cacheReloader, quotes } = context;
  const boardQuotes = cacheReloader.addCache(new BoardQuotes(context));
  const replies = cacheReloader.addCache(new ReplyCache());

  http.get(
    '/rankings',
    { schema: { querystring: rankingQuerySchema, response: { 200: namedQuoteListSchema } } },
    ({ query }, reply) =>
      replies.sendReply(reply, quotes.version, () => ({
        items: rankQuotes(boardQuotes.listSecurities(query.market), query.sort_by)
          .slice(0, query.limit)
          .map(convertToNamedQuote),
      })),
  );

  http.get(
    '/breadth',
    { schema: { querystring: boardQuerySchema, response: { 200: boardBreadthSchema } } },
    ({ query }, reply) =>
      replies.sendReply(reply, quotes.version, () => {
        const stocks = boardQuotes.listStocks(query.market);
        const trading_date = stocks.find((stock) => stock.isCurrent)?.quote.trading_date ?? null;
        return { ...calculateBreadth(stocks), trading_date };
      }),
  );

  http.get(
    '/sectors',
    { schema: { querystring: boardQuerySchema, response: { 200: sectorListSchema } } },
    ({ query }, reply) =>
      replies.sendReply(reply, quotes.version, () => ({
        items: summarizeSectors(boardQuotes.listStocks(query.market)),
      })),
  );

  http.get(
    '/sectors/:sector',
    {
      schema: {
        params: z.object({ sector: z.string() }),
        querystring: boardQuerySchema,
        response: { 200: namedQuoteListSchema },
      },
    },
    ({ params, query }) => ({
      items: boardQuotes
        .listStocks(query.market)
        .filter(({ instrument }) => instrument.sector === params.sector)
        .sort((first, second) => calculateMarketValue(second) - calculateMarketValue(first))
        .map(convertToNamedQuote),
    }),
  );
}
