import type { Task } from 'graphile-worker';
import type pg from 'pg';

// graphile-worker keeps the jobs of a killed process locked for four hours. To recover them sooner,
// each worker pool holds an advisory lock, which PostgreSQL releases when the connection ends.

/** Longer than any job runs. It covers a host that fails without closing its connections. */
const JOB_TIMEOUT = '5 minutes';

export async function markWorkerPoolAlive(client: pg.PoolClient, poolId: string): Promise<void> {
  await client.query('SELECT pg_advisory_lock_shared(hashtextextended($1, 0))', [poolId]);
}

/** Makes the jobs of every terminated worker pool available again. */
export async function unlockOrphanedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval
       OR pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))`,
    [JOB_TIMEOUT],
  );
}

/**
 * Makes a second run with the same payload wait for the first, so that it can see its result. One
 * starts when a running job is added again, or is unlocked because its worker pool was replaced.
 */
export function preventConcurrentRuns(task: Task): Task {
  return (payload, helpers) =>
    helpers.withPgClient(async (client) => {
      const lockName = `${helpers.job.task_identifier}:${JSON.stringify(payload)}`;
      // PostgreSQL ends an idle transaction, so the lock does not outlast a host that fails.
      await client.query('BEGIN');
      try {
        await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
        await task(payload, helpers);
      } finally {
        await client.query('ROLLBACK');
      }
    });
}
