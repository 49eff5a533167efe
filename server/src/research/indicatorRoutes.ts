import { createListSchema } from '@hongpan/core/api/commonSchemas';
import { indicatorSchema } from '@hongpan/core/indicators/catalog/defineIndicators';
import { indicatorKeySchema, INDICATORS } from '@hongpan/core/indicators/indicatorCatalog';
import { symbolListSchema } from '@hongpan/core/instruments/symbols';
import {
  comparisonSchema,
  FREE_COMPARISON_KEYS,
  indicatorValuesListSchema,
} from '@hongpan/core/research/indicatorSchemas';
import { screenReplySchema, screenRequestSchema } from '@hongpan/core/research/screenerSchemas';
import { z } from 'zod';
import { findSession } from '../auth/guards';
import { sendJson } from '../marketData/sendJson';
import type { ServerContext } from '../serverContext';
import type { IndicatorCache } from './indicatorCache';

const comparisonQuerySchema = z.object({
  symbols: symbolListSchema.refine(
    (symbols) => symbols.length === 2,
    'must list 2 different symbols',
  ),
});

const valuesQuerySchema = z.object({
  symbols: symbolListSchema,
  keys: z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(indicatorKeySchema)),
});

/** The routes that read the catalog across instruments. */
export function registerIndicatorRoutes(context: ServerContext, indicators: IndicatorCache): void {
  const { http, guards, instruments } = context;

  http.get(
    '/indicators',
    { schema: { response: { 200: createListSchema(indicatorSchema) } }, compress: {} },
    () => ({ items: INDICATORS }),
  );

  http.post(
    '/screen',
    {
      onRequest: guards.requireCachedVip,
      schema: { body: screenRequestSchema, response: { 200: screenReplySchema } },
    },
    async ({ body }, reply) => {
      const { screener } = await indicators.getTable();
      return sendJson(reply, screener.screenStocks(body));
    },
  );

  http.get(
    '/indicators/values',
    {
      onRequest: guards.requireCachedVip,
      schema: { querystring: valuesQuerySchema, response: { 200: indicatorValuesListSchema } },
    },
    async ({ query: { symbols, keys } }) => {
      const table = await indicators.getTable();
      const items = symbols
        .filter((symbol) => instruments.findInstrument(symbol))
        .map((symbol) => {
          const values = table.getValues(symbol);
          return { symbol, values: Object.fromEntries(keys.map((key) => [key, values[key]])) };
        });
      return { items };
    },
  );

  http.get(
    '/compare',
    {
      onRequest: guards.allowGuest,
      schema: { querystring: comparisonQuerySchema, response: { 200: comparisonSchema } },
    },
    async (request) => {
      const { symbols } = request.query;
      const isVip = findSession(request)?.user.tier === 'vip';
      const table = await indicators.getTable();
      const columns = symbols.map((symbol) => table.getValues(symbol));
      return {
        instruments: symbols.map((symbol) => ({
          ...instruments.requireInstrument(symbol),
          as_of: table.getFigures(symbol).dates,
        })),
        items: INDICATORS.map(({ key }) => {
          const isUnlocked = isVip || FREE_COMPARISON_KEYS.includes(key);
          return { key, values: isUnlocked ? columns.map((values) => values[key]) : null };
        }),
      };
    },
  );
}
