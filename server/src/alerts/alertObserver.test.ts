import { describe, expect, test } from 'vitest';
import { postPrices, signInAlertDevice, startAlertServer } from '../../test/alertFixtures';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

const NEXT_OPEN = '2026-09-14T09:00:00+08:00';

describe('within a trading day', () => {
  test.each([
    ['above', 102, 102],
    ['below', 98, 98],
    ['pct_up', 3, 103],
    ['pct_down', 3, 97],
  ])('%s %d fires at %d', async (type, value, expectedPrice) => {
    const { server, device } = await startAlertServer();
    await device.createAlert(type, value);

    await postPrices(server, 101, 102, 103, 99, 98, 97);

    expect(await device.listFiredPrices()).toEqual([expectedPrice]);
  });

  test('firing marks the alert as triggered and stores its notification', async () => {
    const { server, device } = await startAlertServer();
    const alert = await device.createAlert('above', 101);

    await server.postTicks({ symbol: '2330', last: 101.5, ts: '2026-09-11T01:59:58Z' });

    expect(await device.listAlerts()).toEqual([
      { ...alert, state: 'triggered', last_fired_at: '2026-09-11T02:00:00.000Z' },
    ]);
    expect(await device.listNotifications()).toEqual([
      {
        id: 1,
        alert_id: alert.id,
        symbol: '2330',
        type: 'above',
        value: 101,
        last: 101.5,
        reference_price: 100,
        ts: '2026-09-11T01:59:58.000Z',
        is_sample: false,
        fired_at: '2026-09-11T02:00:00.000Z',
        acknowledged_at: null,
      },
    ]);
  });

  test('an alert stays triggered after a later tick', async () => {
    const { server, device } = await startAlertServer();
    await device.createAlert('above', 101);

    await postPrices(server, 101, 99);

    expect(await device.listAlerts()).toMatchObject([{ state: 'triggered' }]);
  });

  test('an alert fires once across a server restart', async () => {
    const { server, device } = await startAlertServer();
    await device.createAlert('above', 100);
    await postPrices(server, 99, 101, 102);
    await server.http.close();
    const newServer = await startTestServer({ databaseUrl: server.databaseUrl });
    const newDevice = await signInAlertDevice(newServer, { email: device.user.email });

    await postPrices(newServer, 99, 101);

    expect(await newDevice.listFiredPrices()).toEqual([101]);
  });

  test('a spike of one tick inside a batch fires an alert', async () => {
    const { server, device } = await startAlertServer();
    await device.createAlert('above', 105);

    await server.postTicks(...[100, 106, 100].map((last) => ({ symbol: '2330', last })));

    expect(await device.listFiredPrices()).toEqual([106]);
  });

  test('an alert that is off does not fire', async () => {
    const { server, device } = await startAlertServer();
    await device.updateAlert(await device.createAlert('above', 101), { state: 'off' });

    await postPrices(server, 102);

    expect(await device.listFiredPrices()).toEqual([]);
  });

  test("Taipei's midnight does not reactivate a US alert", async () => {
    const { server, device } = await startAlertServer({ time: '2026-09-10T23:59:00+08:00' });
    await seedMarketData(server, { instruments: [createInstrument('INTC', { market: 'US' })] });
    await device.createAlert('above', 30, 'INTC');
    await server.postTicks({ symbol: 'INTC', last: 31 });
    server.clock.setTime('2026-09-11T00:01:00+08:00');

    await server.postTicks({ symbol: 'INTC', last: 29 }, { symbol: 'INTC', last: 32 });

    expect(await device.listFiredPrices()).toEqual([31]);
  });
});

describe('on the next trading day', () => {
  test("an alert is active again from its market's first tick", async () => {
    const { server, device } = await startAlertServer();
    await device.createAlert('above', 101);
    await postPrices(server, 101);
    server.clock.setTime(NEXT_OPEN);

    await server.postTicks({ symbol: '2317', last: 50 });

    expect(await device.listAlerts()).toMatchObject([{ state: 'active' }]);
  });

  test.each([
    ['above', 100, [101], [102], [101]],
    ['above', 100, [101, 99], [102], [101, 102]],
    ['above', 100, [101], [102, 99, 103, 99, 104], [101, 103]],
    ['below', 100, [99], [98], [99]],
    ['below', 100, [99, 101], [98], [99, 98]],
    ['pct_up', 2, [105], [107.5], [105, 107.5]],
    ['pct_up', 2, [105], [107], [105]],
  ])('%s %d after %j, then %j, fires at %j', async (type, value, firstDay, nextDay, expected) => {
    const { server, device } = await startAlertServer();
    await device.createAlert(type, value);
    await postPrices(server, ...firstDay);
    server.clock.setTime(NEXT_OPEN);

    await postPrices(server, ...nextDay);

    expect(await device.listFiredPrices()).toEqual(expected);
  });

  test('replayed ticks take their trading days from ts', async () => {
    const { server, device } = await startAlertServer({ time: '2026-10-03T12:00:00+08:00' });
    await device.createAlert('above', 101);

    await server.postTicks(
      { symbol: '2330', last: 102, ts: '2026-09-11T09:00:00+08:00' },
      { symbol: '2330', last: 99, ts: '2026-09-11T13:30:00+08:00' },
      { symbol: '2330', last: 103, ts: NEXT_OPEN },
    );

    expect(await device.listFiredPrices()).toEqual([102, 103]);
  });

  test('a late tick of the previous day does not repeat an alert', async () => {
    const { server, device } = await startAlertServer();
    await device.createAlert('pct_up', 1);
    await postPrices(server, 101);
    server.clock.setTime(NEXT_OPEN);
    await server.postTicks({ symbol: '2317', last: 50 });

    await server.postTicks({ symbol: '2330', last: 102, ts: '2026-09-11T13:30:00+08:00' });

    expect(await device.listFiredPrices()).toEqual([101]);
  });
});

describe('a percent alert', () => {
  test('fires at exactly 10% above 26.5', async () => {
    const { server, device } = await startAlertServer();
    await device.createAlert('pct_up', 10);

    await server.postTicks({ symbol: '2330', last: 29.15, reference_price: 26.5 });

    expect(await device.listFiredPrices()).toEqual([29.15]);
  });

  test('is measured from the reference price of an ex-date', async () => {
    const { server, device } = await startAlertServer();
    await seedMarketData(server, {
      daily_bars: [createDailyBar('2330', '2026-09-10', 91.9)],
      corporate_actions: [{ symbol: '2330', ex_date: '2026-09-11', reference_price: 91.5 }],
    });
    await device.createAlert('pct_down', 3);

    await postPrices(server, 89.1, 88.7);

    expect(await device.listFiredPrices()).toEqual([88.7]);
  });

  test('waits until a reference price is known', async () => {
    const { server, device } = await startAlertServer({ time: NEXT_OPEN });
    await device.createAlert('pct_up', 1);

    await server.postTicks(
      { symbol: '2330', last: 105 },
      { symbol: '2330', last: 106, reference_price: 100 },
    );

    expect(await device.listFiredPrices()).toEqual([106]);
  });
});

describe('an imported close', () => {
  test.each([
    ['the latest trading day fires an alert', '2026-09-14', [105]],
    ['an earlier day fires nothing', '2026-09-11', []],
  ])('of %s', async (_description, date, expected) => {
    const { server, device } = await startAlertServer({ time: '2026-09-14T15:00:00+08:00' });
    await device.createAlert('above', 101);

    await seedMarketData(server, { daily_bars: [createDailyBar('2330', date, 105)] });

    expect(await device.listFiredPrices()).toEqual(expected);
  });
});

test('an alert that fired on a sample price still fires on a real one', async () => {
  const { server, device } = await startAlertServer({ source: 'sample' });
  await device.createAlert('above', 101);
  const sampleRecords = { daily_bars: [createDailyBar('2330', '2026-09-11', 102)] };
  await seedMarketData(server, sampleRecords, 'sample');

  await postPrices(server, 103);

  expect(await device.listFiredPrices()).toEqual([102, 103]);
});

test('a tick of a USD rate fires an alert on a currency cross', async () => {
  const { server, device } = await startAlertServer();
  const instruments = ['USDTWD', 'USDJPY'].map((symbol) =>
    createInstrument(symbol, { kind: 'fx', market: 'FX' }),
  );
  await seedMarketData(server, { instruments });
  await server.postTicks({ symbol: 'USDTWD', last: 32 }, { symbol: 'USDJPY', last: 150 });
  await device.createAlert('below', 0.2, 'JPYTWD');

  await server.postTicks({ symbol: 'USDJPY', last: 160 });

  expect(await device.listFiredPrices()).toEqual([0.2]);
});
