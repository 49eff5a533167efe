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
  let exit: Promise<void> | undefined;
  const stopWorkers = () =>
    (exit ??= Promise.resolve(workerPool.gracefulShutdown()).catch(logError));

  const listenFailure = once(events, 'pool:listen:error');
  const fetchFailure = once(events, 'worker:getJob:error');
  const shutdown = once(events, 'pool:gracefulShutdown');
  // The worker pool keeps this connection for its lifetime.
  const lockAcquisition = once(events, 'pool:listen:success')
    .then(([event]) =>
      markWorkerPoolAlive((event as { client: pg.PoolClient }).client, workerPool.id),
    )
    .catch(logError);

  // A worker pool that is stopped during a LISTEN query can release its client twice. So the first
  // such query is awaited, and a failure stops the worker pool before it starts another.
  void listenFailure.then(stopWorkers);
  await Promise.race([lockAcquisition, listenFailure]);

  return { failure: Promise.race([listenFailure, fetchFailure, shutdown]), stopWorkers };
}
