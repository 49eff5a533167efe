import type { FastifyBaseLogger } from 'fastify';
import { runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import type pg from 'pg';
import { createJobLogger } from './jobLogger';
import { markWorkerPoolAlive } from './jobRecovery';

const CONCURRENT_JOB_COUNT = 4;
const POLL_INTERVAL_MS = 1_000;

export interface RunningWorkerPool {
  /** Resolves when a query of the worker pool fails, or the worker pool stops itself. */
  failure: Promise<unknown>;
  /** Resolves once the running jobs have finished. After a failure, it may never resolve. */
  stopWorkers(): Promise<void>;
}

export async function startWorkerPool(
  pool: pg.Pool,
  tasks: TaskList,
  logger: FastifyBaseLogger,
): Promise<RunningWorkerPool> {
  const events: WorkerEvents = new EventEmitter();
  const worker = {
    concurrentJobs: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    // Without batching, a result that cannot be stored is an unhandled rejection.
    completeJobBatchDelay: 0,
    failJobBatchDelay: 0,
    logger: createJobLogger(logger),
    events,
  };
  const workerPool = runTaskList({ preset: { worker }, noHandleSignals: true }, tasks, pool);
  const logError = (error: unknown) => logger.error(error, 'A worker pool failed');

  const listenFailure = once(events, 'pool:listen:error');
  const fetchFailure = once(events, 'worker:getJob:error');
  const shutdown = once(events, 'pool:gracefulShutdown');
  // The worker pool keeps this connection for its lifetime.
  const aliveMark = once(events, 'pool:listen:success')
    .then(([event]) =>
      markWorkerPoolAlive((event as { client: pg.PoolClient }).client, workerPool.id),
    )
    .catch(logError);
  // Both follow the LISTEN query. A pool that is stopped during it can release its client twice.
  await Promise.race([aliveMark, listenFailure]);

  return {
    failure: Promise.race([listenFailure, fetchFailure, shutdown]),
    stopWorkers: () => Promise.resolve(workerPool.gracefulShutdown()).catch(logError),
  };
}
