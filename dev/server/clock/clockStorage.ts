import type { Queryable } from '@hongpan/server/database/pool';
import type { ServerContext } from '@hongpan/server/serverContext';

const SAVE_INTERVAL_MS = 2_000;

// The saved time leads the clock, so it is not behind when the process ends between two saves.
const SAVED_TIME_LEAD_MS = 10_000;

/** Returns the time that the previous run saved, or undefined on the first run. */
export async function loadClockTime(database: Queryable): Promise<number | undefined> {
  await database.query('CREATE TABLE IF NOT EXISTS dev_clock AS SELECT NULL::bigint AS saved_time');
  const { rows } = await database.query<{ saved_time: number | null }>(
    'SELECT saved_time FROM dev_clock',
  );
  return rows[0]?.saved_time ?? undefined;
}

export async function saveClockTime({ pool, clock }: ServerContext): Promise<void> {
  await pool.query('UPDATE dev_clock SET saved_time = greatest(saved_time, $1)', [
    clock.getTime() + SAVED_TIME_LEAD_MS,
  ]);
}

export function saveClockTimePeriodically(context: ServerContext): void {
  const { http } = context;
  const timer = setInterval(() => {
    saveClockTime(context).catch((error) => http.log.error(error, 'Saving the dev clock failed'));
  }, SAVE_INTERVAL_MS);
  http.addHook('onClose', async () => {
    clearInterval(timer);
    await saveClockTime(context);
  });
}
