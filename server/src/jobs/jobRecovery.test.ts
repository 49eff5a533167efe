import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { drainJobQueue, startAlertServer } from '../../test/alertFixtures';
import { createDailyBar } from '../../test/seedMarketData';
import { startServerProcess } from '../../test/serverProcess';
import { startTcpServer } from '../../test/tcpProxy';
import { countBlockedQueries, createTestDatabase } from '../../test/testDatabase';
import { startTestServer } from '../../test/testServer';
import { writeMarketRecords } from '../marketData/writeMarketRecords';
import { unlockOrphanedJobs } from './jobRecovery';

/** Returns a database that holds a fired alert whose delivery has not started. */
async function createDatabaseWithFiredAlert() {
  const database = await createTestDatabase();
  const { server, device } = await startAlertServer({ databaseUrl: database.databaseUrl });
  await device.createAlert('above', 101);
  await server.http.close();
  const records = { daily_bars: [createDailyBar('2330', '2026-09-11', 102)] };
  await writeMarketRecords({ ...server, pool: database.pool }, records, 'report');
  return database;
}

/** Starts a production server, and returns once it waits for an SMTP server that never answers. */
async function startStalledServer({ databaseUrl }) {
  const smtpServer = await startTcpServer();
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.address().port}`;
  const [serverProcess] = await Promise.all([
    startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl }),
    once(smtpServer, 'connection'),
  ]);
  return serverProcess;
}

test('a server that is killed during a delivery completes it after its restart', async () => {
  const database = await createDatabaseWithFiredAlert();
  const serverProcess = await startStalledServer(database);
  await serverProcess.stopProcess('SIGKILL');

  const server = await startTestServer({ databaseUrl: database.databaseUrl });
  await drainJobQueue(server);

  expect(server.mailServer.messages).toMatchObject([{ subject: '2330 (2330) is at or above 101' }]);
});

test('the job of a running server stays locked', async () => {
  const { server, device } = await startAlertServer();
  const lockedJobCounts = [];
  server.mailer.sendMail = async () => {
    await unlockOrphanedJobs(server.pool);
    const lockedJobs = await server.pool.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'email_notifications' AND locked_by IS NOT NULL",
    );
    lockedJobCounts.push(lockedJobs.rowCount);
  };
  await device.createAlert('above', 101);

  await server.postTicks({ symbol: '2330', last: 102 });
  await drainJobQueue(server);

  expect(lockedJobCounts).toEqual([1]);
});

test('an email job that is unlocked while it runs sends one email', async () => {
  const { server, device } = await startAlertServer();
  const sentMessages = [];
  server.mailer.sendMail = async (message) => {
    sentMessages.push(message);
    await server.pool.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
       FROM graphile_worker.jobs WHERE task_identifier = 'email_notifications'`,
    );
    await vi.waitUntil(() => countBlockedQueries(server.pool), { timeout: 20_000 });
  };
  await device.createAlert('above', 101);

  await server.postTicks({ symbol: '2330', last: 102 });
  await drainJobQueue(server);
  await server.http.close();

  expect(sentMessages).toHaveLength(1);
});
