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
 * A live pool also loses its lock until it reconnects after an outage, so a job that it is running
 * can be started again. With this, the second run waits for the first, and can see its result.
 */
export function preventConcurrentRuns(task: Task): Task {
  return (payload, helpers) =>
    helpers.withPgClient(async (client) => {
      const lockName = `job:${helpers.job.id}`;
      await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
      try {
        await task(payload, helpers);
      } finally {
        await client.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', [lockName]);
      }
    });
}
