import {
  instrumentListSchema,
  instrumentProfileSchema,
  type InstrumentProfile,
} from '@hongpan/core/instruments/instrumentSchemas';
import { symbolListSchema, symbolParamsSchema } from '@hongpan/core/instruments/symbols';
import { calculateYearRange } from '@hongpan/core/quotes/yearRange';
import { z } from 'zod';
import { loadDailyRange } from '../bars/dailyRange';
import type { ServerContext } from '../serverContext';

type CompanyFacts = Pick<InstrumentProfile, 'full_name' | 'listed_on' | 'issued_shares'>;

export function registerInstrumentRoutes({ http, pool, instruments }: ServerContext): void {
  http.get(
    '/instruments',
    {
      schema: {
        querystring: z.object({ symbols: symbolListSchema }),
        response: { 200: instrumentListSchema },
      },
    },
    ({ query }) => ({
      items: query.symbols.flatMap((symbol) => instruments.findInstrument(symbol) ?? []),
    }),
  );

  http.get(
    '/instruments/:symbol',
    {
      schema: {
        params: symbolParamsSchema,
        response: { 200: instrumentProfileSchema },
      },
    },
    async ({ params: { symbol } }) => {
      const instrument = instruments.requireInstrument(symbol);
      const { rows } = await pool.query<CompanyFacts>(
        'SELECT full_name, listed_on, issued_shares FROM instruments WHERE symbol = $1',
        [symbol],
      );
      const { bars } = await loadDailyRange(pool, symbol, '1Y');
      return {
        ...instrument,
        full_name: rows[0]?.full_name ?? null,
        listed_on: rows[0]?.listed_on ?? null,
        issued_shares: rows[0]?.issued_shares ?? null,
        ...calculateYearRange(bars, rows[0]?.listed_on ?? null),
      };
    },
  );
}
