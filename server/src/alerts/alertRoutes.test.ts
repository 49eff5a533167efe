import { describe, expect, test } from 'vitest';
import { postPrices, signInAlertDevice, startAlertServer } from '../../test/alertFixtures';

const RULE = { symbol: '2330', type: 'above', value: 200 };

test('creates an active alert with a canonical symbol', async () => {
  const { device } = await startAlertServer();

  const alert = await device.createAlert('below', 0.00001234, ' 2330.tw ');

  expect(alert).toEqual({
    id: expect.any(String),
    user_id: device.user.id,
    symbol: '2330',
    type: 'below',
    value: 0.00001234,
    state: 'active',
    last_fired_at: null,
  });
});

test("lists only the user's alerts, newest first", async () => {
  const { server, device } = await startAlertServer();
  await device.createAlert('above', 101);
  await (await signInAlertDevice(server)).createAlert('above', 102);
  await device.createAlert('above', 103);

  expect(await device.listAlerts()).toMatchObject([{ value: 103 }, { value: 101 }]);
});

test('deleting an alert keeps its notifications', async () => {
  const { server, device } = await startAlertServer();
  const alert = await device.createAlert('above', 101);
  await postPrices(server, 101);

  await device.sendRequest('DELETE', `/alerts/${alert.id}`);

  expect(await device.listAlerts()).toEqual([]);
  expect(await device.listNotifications()).toMatchObject([{ alert_id: alert.id }]);
});

test('deleting an account deletes its alerts and notifications', async () => {
  const { server, device } = await startAlertServer();
  await device.createAlert('above', 101);
  await postPrices(server, 101);

  await device.sendRequest('DELETE', '/me');

  const rows = await server.pool.query('SELECT FROM alerts UNION ALL SELECT FROM notifications');
  expect(rows.rowCount).toBe(0);
});

describe('an alert whose condition holds', () => {
  test('fires when it is created while the market is open', async () => {
    const { server, device } = await startAlertServer();
    await postPrices(server, 101);

    const alert = await device.createAlert('above', 100);

    expect(alert.state).toBe('triggered');
    expect(await device.listFiredPrices()).toEqual([101]);
  });

  test('fires again when it is edited', async () => {
    const { server, device } = await startAlertServer();
    const alert = await device.createAlert('above', 101);
    await postPrices(server, 101, 103);

    await device.updateAlert(alert, { value: 102 });

    expect(await device.listFiredPrices()).toEqual([101, 103]);
  });

  test('does not fire when it is turned off', async () => {
    const { server, device } = await startAlertServer();
    const alert = await device.createAlert('above', 101);
    await postPrices(server, 101, 103);

    await device.updateAlert(alert, { state: 'off' });

    expect(await device.listFiredPrices()).toEqual([101]);
  });

  test('fires when it is turned on again', async () => {
    const { server, device } = await startAlertServer();
    const alert = await device.createAlert('above', 101);
    await device.updateAlert(alert, { state: 'off' });
    await postPrices(server, 102, 103);

    await device.updateAlert(alert, { state: 'active' });

    expect(await device.listFiredPrices()).toEqual([103]);
  });

  test.each([
    ['after the close', '2026-09-11T14:00:00+08:00'],
    ["before the day's first trade", '2026-09-14T09:00:00+08:00'],
  ])('fires on the next tick when it is created %s', async (_description, time) => {
    const { server, device } = await startAlertServer();
    await postPrices(server, 101);
    server.clock.setTime(time);
    await device.createAlert('above', 100);
    server.clock.setTime('2026-09-14T09:00:05+08:00');

    await postPrices(server, 102);

    expect(await device.listFiredPrices()).toEqual([102]);
  });
});

test('editing a triggered alert makes it active', async () => {
  const { server, device } = await startAlertServer();
  const alert = await device.createAlert('above', 101);
  await postPrices(server, 101);
  const rule = { symbol: '2317', type: 'pct_down', value: 5 };

  expect(await device.updateAlert(alert, rule)).toMatchObject({ ...rule, state: 'active' });
});

test('an alert that is edited after it fired fires on a later tick of the same day', async () => {
  const { server, device } = await startAlertServer();
  const alert = await device.createAlert('above', 101);
  await postPrices(server, 101);
  await device.updateAlert(alert, { value: 105 });

  await postPrices(server, 105);

  expect(await device.listFiredPrices()).toEqual([101, 105]);
});

test('accepts exactly 200 of 201 concurrent alerts', async () => {
  const { device } = await startAlertServer();

  const replies = await Promise.all(
    Array.from({ length: 201 }, () => device.sendRequest('POST', '/alerts', RULE)),
  );

  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 400, body: { error: { code: 'alert_limit' } } },
  ]);
});

test('answers 404 for an unknown symbol', async () => {
  const { device } = await startAlertServer();

  const { status } = await device.sendRequest('POST', '/alerts', { ...RULE, symbol: '9999' });

  expect(status).toBe(404);
});

test('rejects a type that the stored value is not valid for', async () => {
  const { device } = await startAlertServer();
  const alert = await device.createAlert('above', 200);

  expect(await device.updateAlert(alert, { type: 'pct_down' })).toEqual({
    error: { code: 'invalid_request', message: 'value must be less than 100 for pct_down' },
  });
});

test.each(['PATCH', 'DELETE'])("%s answers 404 for another user's alert", async (method) => {
  const { server, device } = await startAlertServer();
  const alert = await (await signInAlertDevice(server)).createAlert('above', 200);

  const { status } = await device.sendRequest(method, `/alerts/${alert.id}`, { state: 'off' });

  expect(status).toBe(404);
});

test('answers 401 to a guest', async () => {
  const { server } = await startAlertServer();

  const { status } = await server.sendRequest('POST', '/alerts', { body: RULE });

  expect(status).toBe(401);
});
