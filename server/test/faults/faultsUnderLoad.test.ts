import {
  createAddHoldingMutation,
  createGroupMutations,
} from '@hongpan/core/test/watchlistFixtures';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startTcpProxy } from '../tcpProxy';
import { createAboveAlert, createFaultEnvironment, postPrice } from './faultEnvironment';

/** 101 to 130. Each is the price of one tick, the value of one alert and the cost of one holding. */
const PRICES = Array.from({ length: 30 }, (_, index) => 101 + index);
const FAULT_PRICE = 110;

/**
 * Runs a device that adds holdings beside a feed that fires alerts, and calls `injectFault` midway.
 * Like the app, both repeat a failed request, on the next server, until it is acknowledged.
 */
async function runLoad(servers, token, injectFault) {
  const groupId = randomUUID();
  function sendWithRetry(sendRequest) {
    let attemptCount = 0;
    const sendToNextServer = () => sendRequest(servers[attemptCount++ % servers.length]);
    return vi.waitFor(sendToNextServer, { timeout: 30_000 });
  }
  const syncMutations = (mutations) =>
    sendWithRetry((server) =>
      server.sendRequest('POST', '/watchlists/sync', { token, body: { mutations } }),
    );

  let fault;
  async function runDevice() {
    for (const cost_price of PRICES) {
      await syncMutations([createAddHoldingMutation(groupId, '2330', { cost_price })]);
      if (cost_price === FAULT_PRICE) fault = injectFault();
    }
  }
  async function runFeed() {
    for (const last of PRICES) await sendWithRetry((server) => postPrice(server, last));
  }

  await syncMutations(createGroupMutations(groupId, 'Tech', ['2330']));
  for (const value of PRICES) await createAboveAlert(servers[0], token, value);
  await Promise.all([runDevice(), runFeed()]);
  await fault;

  const { groups } = await syncMutations([]);
  const notifications = await sendWithRetry((server) =>
    server.sendRequest('GET', '/notifications', { token }),
  );
  return {
    costPrices: groups[0].items[0].holdings.map((holding) => holding.cost_price),
    firedValues: notifications.items.map((notification) => notification.value).reverse(),
  };
}

async function countUndeliveredNotifications(pool) {
  return (await pool.query('SELECT FROM notifications WHERE emailed_at IS NULL')).rowCount;
}

test('kill -9 of one of two servers loses and doubles no edit or alert', async () => {
  const { pool, token, startServer } = await createFaultEnvironment();
  const servers = await Promise.all([startServer(), startServer()]);

  const result = await runLoad(servers, token, () => servers[0].stopProcess('SIGKILL'));

  expect(result).toEqual({ costPrices: PRICES, firedValues: PRICES });
  await expect.poll(() => countUndeliveredNotifications(pool)).toBe(0);
});

test('a database outage loses and doubles no edit or alert', async () => {
  const { databaseUrl, pool, token, startServer } = await createFaultEnvironment();
  const proxy = await startTcpProxy(databaseUrl);
  const server = await startServer({ DATABASE_URL: proxy.url });

  const result = await runLoad([server], token, async () => {
    proxy.cutConnections();
    await expect(server.sendRequest('GET', '/readyz')).rejects.toThrow('not_ready');
    proxy.restoreConnections();
  });

  expect(result).toEqual({ costPrices: PRICES, firedValues: PRICES });
  await expect.poll(() => countUndeliveredNotifications(pool)).toBe(0);
});
