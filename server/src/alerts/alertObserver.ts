import { findFiringTick } from '@hongpan/core/alerts/alertConditions';
import type pg from 'pg';
import type { Clock } from '../clock';
import type { TickObserver } from '../quotes/tickObserver';
import { lockAlertsForEvaluation } from './alertLocks';
import { selectSeriesToSearch, upsertThresholds } from './alertThresholds';
import { fireAlerts, type FiringTick } from './fireAlerts';
import { reactivateAlerts } from './reactivateAlerts';
import { selectCandidates } from './selectCandidates';
import { groupIntoSeries, type TickSeries } from './tickSeries';

/** Returns the first tick that fires each alert, by alert id. */
async function findFiringTicks(
  client: pg.PoolClient,
  allSeries: readonly TickSeries[],
): Promise<Map<string, FiringTick>> {
  const firingTicks = new Map<string, FiringTick>();
  for (const candidate of await selectCandidates(client, allSeries)) {
    const series = allSeries[candidate.series_index] as TickSeries;
    const tick = findFiringTick(candidate, series.ticks, series.reference_price);
    if (tick && !firingTicks.has(candidate.id)) firingTicks.set(candidate.id, tick);
  }
  return firingTicks;
}

/** The observer keeps no state, so every server and the import command can run one. */
export function createAlertObserver(clock: Clock): TickObserver {
  return async (client, ticks, origin) => {
    await lockAlertsForEvaluation(client);
    await reactivateAlerts(client, ticks);
    const seriesToSearch = await selectSeriesToSearch(client, groupIntoSeries(ticks));
    if (seriesToSearch.length === 0) return;

    const firingTicks = await findFiringTicks(client, seriesToSearch);
    await fireAlerts(client, firingTicks, { time: clock.getTime(), origin });
    await upsertThresholds(client, seriesToSearch);
  };
}
