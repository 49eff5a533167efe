import { dataDatesSchema, type DataDates } from '@hongpan/core/research/indicatorSchemas';
import type { ServerContext } from '../serverContext';
import type { IndicatorCache } from './indicatorCache';

/** Returns each field's maximum. Dates, months and quarters all sort as text. */
function findLatestDates(stockDates: DataDates[]): DataDates {
  const entries = dataDatesSchema.keyof().options.map((field) => {
    const knownDates = stockDates.flatMap((dates) => dates[field] ?? []);
    return [field, knownDates.sort().at(-1) ?? null];
  });
  return dataDatesSchema.parse(Object.fromEntries(entries));
}

export function registerDataDateRoutes(
  { http, guards }: ServerContext,
  indicators: IndicatorCache,
): void {
  http.get(
    '/indicators/dates',
    { onRequest: guards.requireCachedVip, schema: { response: { 200: dataDatesSchema } } },
    async () => {
      const { taiwanStocks } = await indicators.getTable();
      return findLatestDates(taiwanStocks.map(({ figures }) => figures.dates));
    },
  );
}
