// The first price of each test stores thresholds, which must not hide the alert from a later price.
import { expect, test } from 'vitest';
import { postPrices, startAlertServer } from '../../test/alertFixtures';

const NEXT_OPEN = '2026-09-14T09:00:00+08:00';

test('a new alert fires between the stored thresholds', async () => {
  const { server, device } = await startAlertServer();
  await device.createAlert('above', 110);
  await postPrices(server, 100);
  await device.createAlert('above', 102);

  await postPrices(server, 102);

  expect(await device.listFiredPrices()).toEqual([102]);
});

test('an edited alert fires between the stored thresholds', async () => {
  const { server, device } = await startAlertServer();
  const alert = await device.createAlert('below', 90);
  await postPrices(server, 100);
  await device.updateAlert(alert, { value: 98 });

  await postPrices(server, 98);

  expect(await device.listFiredPrices()).toEqual([98]);
});

test('a reactivated alert fires at an unchanged reference price', async () => {
  const { server, device } = await startAlertServer();
  await device.createAlert('pct_up', 2);
  await postPrices(server, 102, 100);
  server.clock.setTime(NEXT_OPEN);

  await postPrices(server, 103);

  expect(await device.listFiredPrices()).toEqual([102, 103]);
});

test.each([
  ['above', [101, 103], [101, 103]],
  ['below', [99, 97], [99, 97]],
  ['pct_up', [1, 3], [101, 103]],
  ['pct_down', [1, 3], [99, 97]],
])('%s alerts at %j fire one after the other, at %j', async (type, values, expectedPrices) => {
  const { server, device } = await startAlertServer();
  for (const value of values) await device.createAlert(type, value);

  await postPrices(server, 100, ...expectedPrices);

  expect(await device.listFiredPrices()).toEqual(expectedPrices);
});

test.each([
  ['pct_up', 26.5, 29.15],
  ['pct_down', 18.9, 17.01],
])('%s 10 from %d fires at exactly %d', async (type, reference_price, last) => {
  const { server, device } = await startAlertServer();
  await device.createAlert(type, 10);
  await server.postTicks({ symbol: '2330', last: reference_price, reference_price });

  await postPrices(server, last);

  expect(await device.listFiredPrices()).toEqual([last]);
});

test('a percent alert follows a reference price that changes during the day', async () => {
  const { server, device } = await startAlertServer();
  await device.createAlert('pct_up', 5);
  await postPrices(server, 100);

  await server.postTicks({ symbol: '2330', last: 100, reference_price: 95 });

  expect(await device.listFiredPrices()).toEqual([100]);
});

test.each([
  ['above', [101, 98], [99, 102]],
  ['above', [101], [103, 99, 102]],
  ['below', [99, 102], [101, 98]],
  ['below', [99], [97, 101, 98]],
])('%s 100, after %j, fires on the next day at the last of %j', async (type, firstDay, nextDay) => {
  const { server, device } = await startAlertServer();
  await device.createAlert(type, 100);
  await postPrices(server, ...firstDay);
  server.clock.setTime(NEXT_OPEN);

  await postPrices(server, ...nextDay);

  expect(await device.listFiredPrices()).toEqual([firstDay[0], nextDay.at(-1)]);
});
