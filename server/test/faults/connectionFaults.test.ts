import { describe, expect, test } from 'vitest';
import { openSocket } from '../openSocket';
import { startTcpProxy } from '../tcpProxy';
import { createAboveAlert, createFaultEnvironment, postPrice } from './faultEnvironment';

/** Starts a server behind a database proxy. `prices` collects what a subscriber of 2330 receives. */
async function startProxiedServer() {
  const { databaseUrl, pool, startServer } = await createFaultEnvironment();
  const proxy = await startTcpProxy(databaseUrl);
  const server = await startServer({ DATABASE_URL: proxy.url });

  const prices = [];
  const socket = openSocket(server, { transports: ['websocket'] });
  socket.on('quote', (quote) => prices.push(quote.last)).emit('subscribe', ['2330']);
  await expect.poll(() => prices).toEqual([100]);
  return { pool, proxy, server, prices };
}

describe('PostgreSQL', () => {
  test('quotes are served during an outage', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy.cutConnections();

    const { items } = await server.sendRequest('GET', '/quotes?symbols=2330');

    expect(items).toMatchObject([{ last: 100 }]);
  });

  test('a price that changed during an outage is sent after it', async () => {
    const { pool, proxy, prices } = await startProxiedServer();
    proxy.cutConnections();
    await pool.query('UPDATE quotes SET last = 103');

    proxy.restoreConnections();

    await expect.poll(() => prices).toEqual([100, 103]);
  });
});

describe('SMTP', () => {
  test('an alert that fired during an outage is emailed once after it', async () => {
    const { pool, mailServer, token, startServer } = await createFaultEnvironment();
    const proxy = await startTcpProxy(mailServer.smtpUrl);
    const server = await startServer({ SMTP_URL: proxy.url });
    const listJobs = async () =>
      (await pool.query('SELECT last_error FROM graphile_worker.jobs')).rows;
    await createAboveAlert(server, token, 101);
    proxy.cutConnections();
    await postPrice(server, 102);
    await expect.poll(listJobs).toEqual([{ last_error: expect.any(String) }]);

    proxy.restoreConnections();
    await expect.poll(listJobs).toEqual([]);

    expect(mailServer.messages).toMatchObject([{ subject: '2330 (2330) is at or above 101' }]);
  });
});
