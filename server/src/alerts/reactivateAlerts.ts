import type { Market } from '@hongpan/core/markets/marketSchemas';
import type pg from 'pg';
import type { AcceptedTick } from '../quotes/tickObserver';
import { lockAlertsForEvaluation } from './alertLocks';

/** Activates the alerts that fired before the trading day that `ticks` show for their market. */
export async function reactivateAlerts(
  client: pg.PoolClient,
  ticks: readonly AcceptedTick[],
): Promise<void> {
  const latestDates = new Map<Market, string>();
  for (const { market, trading_date } of ticks) {
    if (trading_date > (latestDates.get(market) ?? '')) latestDates.set(market, trading_date);
  }
  for (const [market, date] of latestDates) {
    await client.query({
      name: 'reactivate-alerts',
      text: "UPDATE alerts SET state = 'active' WHERE state = 'triggered' AND market = $1 AND fired_on < $2",
      values: [market, date],
    });
  }
}

/** Discards the effect of every firing, so that a sample price cannot suppress a real alert. */
export async function resetFiredAlerts(client: pg.PoolClient): Promise<void> {
  await lockAlertsForEvaluation(client);
  await client.query(
    "UPDATE alerts SET state = 'active', fired_on = NULL WHERE fired_on IS NOT NULL",
  );
}
