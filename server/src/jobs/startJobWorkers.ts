import type { TaskList } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import type pg from 'pg';
import type { HttpServer } from '../http/createHttpServer';
import { unlockOrphanedJobs } from './jobRecovery';
import { startWorkerPool } from './startWorkerPool';

const RECOVERY_INTERVAL_MS = 10_000;
const RESTART_DELAY_MS = 500;

/**
 * Runs the jobs of `tasks` until the server closes. A job that fails is retried with backoff.
 * Each task has its own worker pool, so that a slow one does not delay the others.
 *
 * After a failed query, all workers and their connections are replaced. A worker pool may have
 * locked a job whose row never reached it, and graphile-worker caches the failure of a first query.
 */
export function startJobWorkers(
  http: HttpServer,
  openPool: () => Promise<pg.Pool>,
  tasks: TaskList,
): void {
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');

  async function runWorkersUntilFailure(): Promise<void> {
    const pool = await openPool();
    const recoverJobs = () =>
      unlockOrphanedJobs(pool).catch((error) => http.log.warn(error, 'Unlocking jobs failed'));
    await recoverJobs();
    const recoveryTimer = setInterval(() => void recoverJobs(), RECOVERY_INTERVAL_MS);
    const workerPools = await Promise.all(
      Object.entries(tasks).map(([name, task]) =>
        startWorkerPool(pool, { [name]: task }, http.log),
      ),
    );

    const firstFailure = Promise.race(workerPools.map(({ failure }) => failure));
    // The delay also lets the other fetches fail first. Each would otherwise print a stack trace.
    await Promise.race([shutdownRequest, firstFailure.then(() => waitForDelay(RESTART_DELAY_MS))]);

    clearInterval(recoveryTimer);
    const exits = workerPools.map((workerPool) => workerPool.stopWorkers());
    if (shutdown.signal.aborted) await Promise.all(exits);
    await pool.end();
  }

  async function superviseWorkers(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await runWorkersUntilFailure();
      } catch (error) {
        http.log.warn(error, 'Starting the job workers failed');
        await waitForDelay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseWorkers();
  http.addHook('onClose', async () => {
    shutdown.abort();
    await supervision;
  });
}
