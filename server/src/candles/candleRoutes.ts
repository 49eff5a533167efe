import { candlePeriodSchema, candlesReplySchema } from '@hongpan/core/candles/candleSchemas';
import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { z } from 'zod';
import type { ServerContext } from '../serverContext';
import { loadCandles } from './loadCandles';

export function registerCandleRoutes(context: ServerContext): void {
  const { http, pool, instruments, marketStatus } = context;

  http.get(
    '/candles',
    {
      schema: {
        querystring: z.object({ symbol: symbolSchema, period: candlePeriodSchema }),
        response: { 200: candlesReplySchema },
      },
      compress: {},
    },
    ({ query: { symbol, period } }) =>
      loadCandles(pool, marketStatus.calendar, instruments.requireInstrument(symbol), period),
  );
}
