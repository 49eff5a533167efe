import type { FastifyBaseLogger } from 'fastify';
import { runTaskList, type TaskList, type WorkerEvents, type WorkerPool } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import { connectPool, SERVER_TIMEOUTS } from '../database/pool';
import type { HttpServer } from '../http/createHttpServer';
import { createJobLogger } from './jobLogger';
import { markWorkerPoolAlive, unlockOrphanedJobs } from './jobRecovery';

const CONCURRENCY_PER_TASK = 4;
const POLL_INTERVAL_MS = 500;
const RECOVERY_INTERVAL_MS = 10_000;

function createWorkerPool(pool: pg.Pool, tasks: TaskList, logger: FastifyBaseLogger): WorkerPool {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // The pool keeps this connection for its lifetime. 'drain' follows its LISTEN query.
    client.once('drain', () => {
      markWorkerPoolAlive(client, workerPool.id).catch((error) =>
        logger.warn(error, 'Marking a worker pool as alive failed'),
      );
    });
  });
  const worker = {
    concurrentJobs: CONCURRENCY_PER_TASK,
    pollInterval: POLL_INTERVAL_MS,
    localQueue: { size: CONCURRENCY_PER_TASK },
    // Only batched results are retried while the database is unreachable.
    completeJobBatchDelay: 0,
    failJobBatchDelay: 0,
    logger: createJobLogger(logger),
    events,
  };
  return runTaskList({ preset: { worker }, noHandleSignals: true }, tasks, pool);
}

/** A worker pool exits after a long database outage, so it is replaced until `signal` aborts. */
async function superviseWorkerPool(
  createPool: () => WorkerPool,
  signal: AbortSignal,
  logger: FastifyBaseLogger,
): Promise<void> {
  const logError = (error: unknown) => logger.error(error, 'A worker pool failed');
  while (!signal.aborted) {
    const workerPool = createPool();
    const stopPool = () => void Promise.resolve(workerPool.gracefulShutdown()).catch(logError);
    signal.addEventListener('abort', stopPool);
    await workerPool.promise.catch(logError);
    signal.removeEventListener('abort', stopPool);
  }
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
  const supervisors = Object.entries(tasks).map(([name, task]) => {
    const createPool = () => createWorkerPool(pool, { [name]: task }, http.log);
    return superviseWorkerPool(createPool, shutdown.signal, http.log);
  });

  http.addHook('onClose', async () => {
    clearInterval(recoveryTimer);
    shutdown.abort();
    await Promise.all(supervisors);
    await pool.end();
  });
}
