import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { TaskList } from 'graphile-worker';
import { DateTime, type DurationLike } from 'luxon';
import { IDLE_TIMEOUT_MS } from '../auth/sessions';
import { FAILURE_WINDOW } from '../auth/signInLimits';
import type { Queryable } from '../database/pool';
import type { ServerContext } from '../serverContext';

const RETENTION_TASK = 'delete_expired_rows';
const SCHEDULING_INTERVAL_MS = 10 * MINUTE_MS;
/** In Taipei: after the US close, and before Tokyo's open. */
const RUN_HOUR = 6;

/** Five trading days, the longest intraday chart, span up to 19 days at the Lunar New Year. */
const INTRADAY_BAR_RETENTION = '21 days';
const NEWS_RETENTION = '90 days';

const USER_TABLES: { table: string; column: string; retention: DurationLike }[] = [
  { table: 'sign_in_codes', column: 'requested_at', retention: FAILURE_WINDOW },
  { table: 'sessions', column: 'last_used_at', retention: IDLE_TIMEOUT_MS },
  { table: 'notifications', column: 'fired_at', retention: { years: 1 } },
  // A device that retries an edit after its result is deleted applies it again.
  { table: 'mutation_results', column: 'stored_at', retention: { years: 1 } },
];

/** Counts from each symbol's latest bar, so that a suspended stock keeps its last chart. */
async function deleteIntradayBars(database: Queryable): Promise<void> {
  const { rows } = await database.query<{ symbol: string }>('SELECT symbol FROM quotes');
  for (const { symbol } of rows) {
    await database.query(
      `DELETE FROM intraday_bars WHERE symbol = $1
         AND ts < (SELECT max(ts) FROM intraday_bars WHERE symbol = $1) - $2::interval`,
      [symbol, INTRADAY_BAR_RETENTION],
    );
  }
}

/** Counts from the latest item, so that a server without a news feed keeps its headlines. */
async function deleteNews(database: Queryable): Promise<void> {
  await database.query(
    `WITH deleted_items AS (
       DELETE FROM news_items
       WHERE published_at < (SELECT max(published_at) FROM news_items) - $1::interval
       RETURNING id
     )
     DELETE FROM news_symbols WHERE news_id IN (SELECT id FROM deleted_items)`,
    [NEWS_RETENTION],
  );
}

async function deleteExpiredRows({ pool, clock }: ServerContext): Promise<void> {
  const now = DateTime.fromMillis(clock.getTime(), { zone: 'utc' });
  for (const { table, column, retention } of USER_TABLES) {
    await pool.query(`DELETE FROM ${table} WHERE ${column} < $1`, [now.minus(retention).toISO()]);
  }
  await deleteIntradayBars(pool);
  await deleteNews(pool);
}

/** Queues the first daily run after `time`. Its key is the same on every server, so it runs once. */
export async function scheduleRetention(database: Queryable, time: number): Promise<void> {
  const runTime = DateTime.fromMillis(time, { zone: 'Asia/Taipei' })
    .plus({ hours: 24 - RUN_HOUR })
    .startOf('day')
    .set({ hour: RUN_HOUR });
  await database.query('SELECT graphile_worker.add_job($1, run_at => $2, job_key => $3)', [
    RETENTION_TASK,
    runTime.toISO(),
    `${RETENTION_TASK}:${runTime.toISODate()}`,
  ]);
}

/** Keeps the next run queued until the server closes, and returns the task that performs it. */
export function registerRetention(context: ServerContext): TaskList {
  const { http, pool } = context;
  const timer = setInterval(() => {
    scheduleRetention(pool, Date.now()).catch((error) =>
      http.log.warn(error, 'Scheduling retention failed'),
    );
  }, SCHEDULING_INTERVAL_MS);
  http.addHook('onClose', (_http, done) => {
    clearInterval(timer);
    done();
  });
  return { [RETENTION_TASK]: () => deleteExpiredRows(context) };
}
