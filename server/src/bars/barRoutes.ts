import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { barsReplySchema, chartRangeSchema, type BarsReply } from '@hongpan/core/quotes/barSchemas';
import { z } from 'zod';
import { ReplyCache } from '../marketData/replyCache';
import type { ServerContext } from '../serverContext';
import { loadChart, type Chart } from './loadChart';

function convertToReply(symbol: string, { bars, ...chart }: Chart): BarsReply {
  const items = bars.map((bar) => ({
    symbol,
    t: bar.ts,
    o: bar.open,
    h: bar.high,
    l: bar.low,
    c: bar.close,
    v: bar.volume,
  }));
  return { items, ...chart };
}

export function registerBarRoutes(context: ServerContext): void {
  const { http, pool, cacheReloader, instruments, quotes } = context;
  const replies = cacheReloader.addCache(new ReplyCache());

  http.get(
    '/bars',
    {
      schema: {
        querystring: z.object({ symbol: symbolSchema, range: chartRangeSchema }),
        response: { 200: barsReplySchema },
      },
    },
    ({ query: { symbol, range } }, reply) => {
      const instrument = instruments.requireInstrument(symbol);
      const quote = quotes.findQuote(symbol);
      if (!quote) return { items: [], reference_price: null, interval_minutes: null };

      // A tick that changes a symbol's bars also replaces its quote.
      return replies.sendReply(reply, quote, async () =>
        convertToReply(symbol, await loadChart(pool, instrument, quote, range)),
      );
    },
  );
}
