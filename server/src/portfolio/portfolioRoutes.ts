import { strictSymbolListSchema } from '@hongpan/core/instruments/symbols';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import {
  actionHistoriesSchema,
  constituentListSchema,
} from '@hongpan/core/portfolio/portfolioSchemas';
import { z } from 'zod';
import { selectMarketDataState } from '../marketData/marketDataState';
import type { ServerContext } from '../serverContext';
import { selectActionHistories, selectConstituents } from './portfolioTables';

const symbolsQuerySchema = z.object({
  symbols: strictSymbolListSchema,
});

/** Serves the public data from which a phone calculates its portfolio, for guests too. */
export function registerPortfolioRoutes({ http, pool, clock }: ServerContext): void {
  http.get(
    '/corporate-actions',
    {
      schema: { querystring: symbolsQuerySchema, response: { 200: actionHistoriesSchema } },
      compress: {},
    },
    async ({ query }) => {
      // The version is read first, so that it is never newer than the actions.
      const { version } = await selectMarketDataState(pool);
      return {
        as_of: getTradingDate('TWSE', clock.getTime()),
        data_version: version,
        items: await selectActionHistories(pool, query.symbols),
      };
    },
  );

  http.get(
    '/etfs/constituents',
    {
      schema: { querystring: symbolsQuerySchema, response: { 200: constituentListSchema } },
      compress: {},
    },
    async ({ query }) => ({ items: await selectConstituents(pool, query.symbols) }),
  );
}
