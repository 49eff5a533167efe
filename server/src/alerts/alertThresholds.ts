// Most ticks reach no alert. Each symbol's nearest targets show that without a search of its alerts.
import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import type pg from 'pg';
import { PERCENT_TOLERANCE } from './selectCandidates';
import type { TickSeries } from './tickSeries';

interface Thresholds extends Pick<TickSeries, 'symbol' | 'reference_price'> {
  lower_price: number;
  upper_price: number;
}

const ACTIVE_ALERTS = "alerts WHERE state = 'active' AND symbol = quote.symbol";
const LEVEL_ALERTS = `${ACTIVE_ALERTS} AND NOT needs_crossing`;
const CROSSING_ALERTS = `${ACTIVE_ALERTS} AND needs_crossing`;

// Each subquery is one index lookup. An alert that needs a crossing is a threshold on whichever
// side it lies, because the price can pass it and return.
const UPSERT_THRESHOLDS = `
  INSERT INTO alert_thresholds (symbol, reference_price, lower_price, upper_price)
  SELECT symbol, reference_price,
    greatest(
      (SELECT max(value) FROM ${LEVEL_ALERTS} AND type = 'below'),
      (SELECT 1 - min(value) / 100 FROM ${LEVEL_ALERTS} AND type = 'pct_down')
        * reference_price * ${PERCENT_TOLERANCE},
      (SELECT max(value) FROM ${CROSSING_ALERTS} AND type = 'below' AND value <= last),
      (SELECT max(value) FROM ${CROSSING_ALERTS} AND type = 'above' AND value <= last),
      0
    ),
    least(
      (SELECT min(value) FROM ${LEVEL_ALERTS} AND type = 'above'),
      (SELECT 1 + min(value) / 100 FROM ${LEVEL_ALERTS} AND type = 'pct_up')
        * reference_price / ${PERCENT_TOLERANCE},
      (SELECT min(value) FROM ${CROSSING_ALERTS} AND type = 'above' AND value >= last),
      (SELECT min(value) FROM ${CROSSING_ALERTS} AND type = 'below' AND value >= last),
      'Infinity'
    )
  FROM unnest($1::text[], $2::float8[], $3::float8[]) AS quote (symbol, reference_price, last)
  ON CONFLICT (symbol) DO UPDATE SET reference_price = excluded.reference_price,
    lower_price = excluded.lower_price, upper_price = excluded.upper_price`;

function isBetweenThresholds(series: TickSeries, thresholds: Thresholds | undefined): boolean {
  if (thresholds?.reference_price !== series.reference_price) return false;

  const prices = [series.previous_last ?? series.min_last, series.min_last, series.max_last];
  return prices.every((price) => thresholds.lower_price < price && price < thresholds.upper_price);
}

/** Returns, in their order, the series that reach a threshold or whose symbol has none stored. */
export async function selectSeriesToSearch(
  client: pg.PoolClient,
  allSeries: readonly TickSeries[],
): Promise<TickSeries[]> {
  // Not a prepared statement, whose generic plan can compare every row with every symbol.
  const { rows } = await client.query<Thresholds>(
    'SELECT * FROM alert_thresholds WHERE symbol = ANY($1)',
    [allSeries.map((series) => series.symbol)],
  );
  const thresholdsBySymbol = indexBySymbol(rows);
  return allSeries.filter(
    (series) => !isBetweenThresholds(series, thresholdsBySymbol.get(series.symbol)),
  );
}

/** Stores, for each symbol of `allSeries`, the targets that are nearest to its latest price. */
export async function upsertThresholds(
  client: pg.PoolClient,
  allSeries: readonly TickSeries[],
): Promise<void> {
  const latestSeries = [...indexBySymbol(allSeries).values()];
  await client.query({
    name: 'upsert-alert-thresholds',
    text: UPSERT_THRESHOLDS,
    values: [
      latestSeries.map((series) => series.symbol),
      latestSeries.map((series) => series.reference_price),
      latestSeries.map((series) => series.ticks.at(-1)?.last),
    ],
  });
}
