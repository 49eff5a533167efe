import type { ActiveAlert } from '@hongpan/core/alerts/alertConditions';
import type pg from 'pg';
import type { TickSeries } from './tickSeries';

export interface Candidate extends ActiveAlert {
  id: string;
  series_index: number;
}

/** Widens a bound that comes from a percentage by more than its floating-point error. */
export const PERCENT_TOLERANCE = 1 + 1e-12;

// OFFSET 0 keeps the subquery from being flattened into a join, which would read every alert of a
// symbol instead of one range of the index.
const SELECT_CANDIDATES = `
  SELECT series.position - 1 AS series_index, alert.*
  FROM unnest($1::text[], $2::date[], $3::float8[], $4::float8[], $5::float8[], $6::float8[])
    WITH ORDINALITY
    AS series (symbol, trading_date, reference_price, previous_last, min_last, max_last, position)
  CROSS JOIN LATERAL (VALUES
    ('above'::alert_type, false, 0, max_last),
    ('below', false, min_last, 'Infinity'),
    ('above', true, least(previous_last, min_last), max_last),
    ('below', true, min_last, greatest(previous_last, max_last)),
    ('pct_up', false, 0, 100 * (max_last * ${PERCENT_TOLERANCE} / nullif(reference_price, 0) - 1)),
    ('pct_down', false, 0, 100 * (1 - min_last / ${PERCENT_TOLERANCE} / nullif(reference_price, 0)))
  ) AS bounds (type, needs_crossing, min_value, max_value)
  CROSS JOIN LATERAL (
    SELECT id, type, value, needs_crossing FROM alerts
    WHERE state = 'active' AND symbol = series.symbol
      AND type = bounds.type AND needs_crossing = bounds.needs_crossing
      AND value BETWEEN min_value AND max_value
      AND (fired_on IS NULL OR fired_on < trading_date)
    OFFSET 0
  ) AS alert
  WHERE min_value < max_value
  ORDER BY series.position`;

/**
 * Returns the active alerts whose targets lie within the prices of a series, in the order of
 * `allSeries`. Each series costs at most six index lookups, however many alerts there are.
 */
export async function selectCandidates(
  client: pg.PoolClient,
  allSeries: readonly TickSeries[],
): Promise<Candidate[]> {
  const { rows } = await client.query<Candidate>({
    name: 'select-alert-candidates',
    text: SELECT_CANDIDATES,
    values: [
      allSeries.map((series) => series.symbol),
      allSeries.map((series) => series.trading_date),
      allSeries.map((series) => series.reference_price),
      allSeries.map((series) => series.previous_last),
      allSeries.map((series) => series.min_last),
      allSeries.map((series) => series.max_last),
    ],
  });
  return rows;
}
