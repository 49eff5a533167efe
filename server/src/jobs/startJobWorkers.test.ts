import { expect, onTestFinished, test, vi } from 'vitest';
import { startTcpProxy } from '../../test/tcpProxy';
import { createTestDatabase } from '../../test/testDatabase';
import { connectPool } from '../database/pool';
import { createHttpServer } from '../http/createHttpServer';
import { startJobWorkers } from './startJobWorkers';

/** Queues one job. `startWorkers` starts workers for it, behind a database proxy. */
async function createQueueWithJob() {
  const { databaseUrl, pool } = await createTestDatabase();
  const proxy = await startTcpProxy(databaseUrl);
  const { http } = await createHttpServer({ logLevel: 'silent' });
  onTestFinished(() => http.close());
  await pool.query(`SELECT graphile_worker.add_job('test_task', '{"text": "test payload"}')`);

  const task = vi.fn();
  return {
    proxy,
    task,
    startWorkers: () => startJobWorkers(http, () => connectPool(proxy.url), { test_task: task }),
    countJobs: async () => (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount,
  };
}

test("runs a job after the workers' first query, which registers the task, fails", async () => {
  const { proxy, task, startWorkers, countJobs } = await createQueueWithJob();

  await Promise.all([proxy.cutConnectionAtText('test_task'), startWorkers()]);
  await expect.poll(countJobs).toBe(0);

  expect(task).toHaveBeenCalledOnce();
});

test('runs a job that was locked by a fetch whose reply was lost', async () => {
  const { proxy, task, startWorkers, countJobs } = await createQueueWithJob();

  await Promise.all([proxy.cutConnectionAtText('test payload'), startWorkers()]);
  await expect.poll(countJobs).toBe(0);

  expect(task).toHaveBeenCalledOnce();
});

test('retries a job whose failure could not be stored', async () => {
  const { proxy, task, startWorkers, countJobs } = await createQueueWithJob();
  task.mockRejectedValueOnce(new Error('test failure'));

  await Promise.all([proxy.cutConnectionAtText('test failure'), startWorkers()]);
  await expect.poll(countJobs).toBe(0);

  expect(task).toHaveBeenCalledTimes(2);
});
