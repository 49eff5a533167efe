import { expect, test } from 'vitest';
import { postPrices, startAlertServer } from '../../test/alertFixtures';
import { createInstrument, seedMarketData } from '../../test/seedMarketData';

test('an alert that is turned off after it fired stays off on the next trading day', async () => {
  const { server, device } = await startAlertServer();
  const alert = await device.createAlert('above', 101);
  await postPrices(server, 101);
  await device.updateAlert(alert, { state: 'off' });
  server.clock.setTime('2026-09-14T09:00:05+08:00');

  await postPrices(server, 99);

  expect(await device.listAlerts()).toMatchObject([{ state: 'off' }]);
});

test("a tick of Taiwan's next trading day leaves a US alert triggered", async () => {
  const { server, device } = await startAlertServer();
  const instruments = [createInstrument('INTC', { market: 'US', currency: 'USD' })];
  await seedMarketData(server, { instruments }, 'report');
  await device.createAlert('above', 20, 'INTC');
  await server.postTicks({ symbol: 'INTC', last: 21, ts: '2026-09-10T15:00:00-04:00' });

  await server.postTicks({ symbol: '2330', last: 101, ts: '2026-09-11T09:00:00+08:00' });

  expect(await device.listAlerts()).toMatchObject([{ state: 'triggered' }]);
});
