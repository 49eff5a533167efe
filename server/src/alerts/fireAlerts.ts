import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type pg from 'pg';
import type { DataOrigin } from '../marketData/marketDataState';
import { addPushJobs } from './delivery/deliveryJobs';

export type FiringTick = Pick<QuoteRow, 'last' | 'reference_price' | 'ts' | 'trading_date'>;

/**
 * Marks the alerts as triggered, and stores a notification and its delivery job for each, so that
 * all three commit together. `firingTicks` is keyed by alert id.
 */
export async function fireAlerts(
  client: pg.PoolClient,
  firingTicks: ReadonlyMap<string, FiringTick>,
  { time, origin }: { time: number; origin: DataOrigin },
): Promise<void> {
  if (firingTicks.size === 0) return;

  const firings = [...firingTicks].map(([id, { last, reference_price, ts, trading_date }]) => ({
    id,
    last,
    reference_price,
    ts,
    trading_date,
  }));
  const { rows } = await client.query<{ id: number }>({
    name: 'fire-alerts',
    text: `WITH fired_alerts AS (
       UPDATE alerts SET state = 'triggered', fired_on = trading_date, last_fired_at = $2
       FROM json_to_recordset($1) AS firing (
         id uuid, last numeric, reference_price numeric, ts timestamptz, trading_date date
       )
       WHERE alerts.id = firing.id
       RETURNING user_id, alerts.id, symbol, type, value, last, reference_price, ts
     )
     INSERT INTO notifications
       (user_id, alert_id, symbol, type, value, last, reference_price, ts, fired_at, is_sample)
     SELECT *, $2, $3 FROM fired_alerts ORDER BY ts
     RETURNING id`,
    values: [JSON.stringify(firings), new Date(time), origin === 'sample'],
  });
  await addPushJobs(
    client,
    rows.map((notification) => notification.id),
  );
}
