import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { barsReplySchema, chartRangeSchema } from '@hongpan/core/quotes/barSchemas';
import { z } from 'zod';
import type { ServerContext } from '../serverContext';
import { loadChart } from './loadChart';

export function registerBarRoutes({ http, pool, instruments, quotes }: ServerContext): void {
  http.get(
    '/bars',
    {
      schema: {
        querystring: z.object({ symbol: symbolSchema, range: chartRangeSchema }),
        response: { 200: barsReplySchema },
      },
    },
    async ({ query: { symbol, range } }) => {
      const instrument = instruments.requireInstrument(symbol);
      const quote = quotes.findQuote(symbol);
      if (!quote) return { items: [], reference_price: null, interval_minutes: null };

      const { bars, ...chart } = await loadChart(pool, instrument, quote, range);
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
    },
  );
}
