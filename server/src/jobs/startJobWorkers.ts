import type { FastifyBaseLogger } from 'fastify';
import { runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import type pg from 'pg';
import { connectPool, SERVER_TIMEOUTS } from '../database/pool';
import type { HttpServer } from '../http/createHttpServer';
import { createJobLogger } from './jobLogger';
import { markWorkerPoolAlive, unlockOrphanedJobs } from './jobRecovery';

const CONCURRENCY_PER_TASK = 4;
const POLL_INTERVAL_MS = 1_000;
const RECOVERY_INTERVAL_MS = 10_000;
const FIRST_FETCH_TIMEOUT_MS = 5_000;
const RESTART_DELAY_MS = 500;

/**
 * Runs a worker pool until `signal` aborts or the pool loses the database. A pool is not reused
 * after that: it may have locked jobs whose rows never reached it, and only its end releases them.
 */
async function runWorkerPool(
  pool: pg.Pool,
  tasks: TaskList,
  signal: AbortSignal,
  logger: FastifyBaseLogger,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const worker = {
    concurrentJobs: CONCURRENCY_PER_TASK,
    pollInterval: POLL_INTERVAL_MS,
    // A batched result that cannot be stored stops the pool, and its job is unlocked later.
    completeJobBatchDelay: 0,
    failJobBatchDelay: 0,
    logger: createJobLogger(logger),
    events,
  };
  const workerPool = runTaskList({ preset: { worker }, noHandleSignals: true }, tasks, pool);
  const logError = (error: unknown) => logger.error(error, 'A worker pool failed');
  const stopPool = () => void Promise.resolve(workerPool.gracefulShutdown()).catch(logError);

  events.on('pool:listen:success', ({ client }) => {
    // The pool keeps this connection for its lifetime. 'drain' follows its LISTEN query.
    client.once('drain', () => void markWorkerPoolAlive(client, workerPool.id).catch(logError));
  });
  // graphile-worker schedules its reconnection after this event, and stopping must cancel that.
  events.once('pool:listen:error', () => setImmediate(stopPool));
  // graphile-worker caches the failure of a pool's first query, after which no fetch succeeds.
  const firstFetchTimer = setTimeout(stopPool, FIRST_FETCH_TIMEOUT_MS);
  events.once('worker:getJob:empty', () => clearTimeout(firstFetchTimer));
  events.once('job:start', () => clearTimeout(firstFetchTimer));
  signal.addEventListener('abort', stopPool);

  const exit = workerPool.promise.catch(logError);
  await new Promise((resolve) => events.once('pool:gracefulShutdown', resolve));
  signal.removeEventListener('abort', stopPool);
  clearTimeout(firstFetchTimer);
  // A pool that stops during an outage may never exit, so its replacement does not wait for it.
  if (signal.aborted) await exit;
}

/**
 * Runs the jobs of `tasks` until the server closes. A job that fails is retried with backoff.
 * Each task has its own workers, so that a slow one does not delay the others.
 */
export async function startJobWorkers(
  http: HttpServer,
  databaseUrl: string,
  tasks: TaskList,
): Promise<void> {
  const pool = await connectPool(databaseUrl, SERVER_TIMEOUTS);
  await unlockOrphanedJobs(pool);
  const recoveryTimer = setInterval(() => {
    unlockOrphanedJobs(pool).catch((error) => http.log.warn(error, 'Unlocking jobs failed'));
  }, RECOVERY_INTERVAL_MS);

  const shutdown = new AbortController();
  const { signal } = shutdown;
  const supervisors = Object.entries(tasks).map(async ([name, task]) => {
    while (!signal.aborted) {
      await runWorkerPool(pool, { [name]: task }, signal, http.log);
      if (!signal.aborted) await waitForDelay(RESTART_DELAY_MS);
    }
  });

  http.addHook('onClose', async () => {
    clearInterval(recoveryTimer);
    shutdown.abort();
    await Promise.all(supervisors);
    await pool.end();
  });
}
