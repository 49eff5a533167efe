import { expect, test } from 'vitest';
import {
  drainJobQueue,
  postPrices,
  signInAlertDevice,
  startAlertServer,
} from '../../test/alertFixtures';
import { countBlockedQueries } from '../../test/testDatabase';
import { startTestServer } from '../../test/testServer';
import { runInTransaction } from '../database/pool';
import { ingestTicks } from '../quotes/ingestTicks';

/** Evaluates a tick of 2330, as another server would, and calls `beforeCommit` in its transaction. */
function ingestPrice({ pool, clock, tickObservers }, last, beforeCommit) {
  const tick = { symbol: '2330', last, ts: new Date(clock.getTime()).toISOString() };
  return runInTransaction(pool, async (client) => {
    await ingestTicks(client, [tick], { origin: 'real', clock, observers: tickObservers });
    await beforeCommit();
  });
}

test('two servers that are given the same ticks send one email', async () => {
  const { server, device } = await startAlertServer();
  const servers = [server, await startTestServer({ databaseUrl: server.databaseUrl })];
  await device.createAlert('above', 101);

  await Promise.all(servers.map((eachServer) => postPrices(eachServer, 101, 99, 102)));
  await drainJobQueue(server);

  expect(await device.listFiredPrices()).toEqual([101]);
  expect(servers.flatMap(({ mailServer }) => mailServer.messages)).toHaveLength(1);
});

test("an alert created on one server fires on another server's next tick", async () => {
  const { server } = await startAlertServer();
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const device = await signInAlertDevice(otherServer);
  await device.createAlert('above', 101);

  await postPrices(server, 101);

  expect(await device.listFiredPrices()).toEqual([101]);
});

test("an alert edited on one server fires at its new value on another server's ticks", async () => {
  const { server, device } = await startAlertServer();
  const feedServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const alert = await device.createAlert('above', 101);
  await postPrices(feedServer, 100);
  await device.updateAlert(alert, { value: 103 });

  await postPrices(feedServer, 102, 104);

  expect(await device.listFiredPrices()).toEqual([104]);
});

test('an alert created between the evaluation and the commit of a tick fires on it', async () => {
  const { server, device } = await startAlertServer();

  let creation;
  await ingestPrice(server, 102, async () => {
    creation = device.createAlert('above', 101);
    await expect.poll(() => countBlockedQueries(server.pool)).toBe(1);
  });

  expect(await creation).toMatchObject({ state: 'triggered' });
});

test('a tick that is rolled back leaves no state change, notification or email', async () => {
  const { server, device } = await startAlertServer();
  await device.createAlert('above', 101);

  const ingestion = ingestPrice(server, 102, () => Promise.reject(new Error('rollback')));
  await expect(ingestion).rejects.toThrow('rollback');
  await drainJobQueue(server);

  expect(await device.listAlerts()).toMatchObject([{ state: 'active' }]);
  expect(await device.listNotifications()).toEqual([]);
  expect(server.mailServer.messages).toEqual([]);
});
