import { expect, test } from 'vitest';
import { postPrices, signInAlertDevice, startAlertServer } from '../../test/alertFixtures';

/** Starts a server whose user has notifications with the ids from 1 to `notificationCount`. */
async function startServerWithNotifications(notificationCount) {
  const { server, device } = await startAlertServer();
  await device.sendRequest('PUT', '/notifications/settings', { is_email_enabled: false });
  await postPrices(server, 101);
  const alert = await device.createAlert('above', 100);
  for (let count = 1; count < notificationCount; count++) {
    await device.updateAlert(alert, { value: 100 });
  }
  return { server, device };
}

async function listUnacknowledgedIds(device) {
  const { body } = await device.sendRequest('GET', '/notifications?unacknowledged_only=true');
  return body.items.map((notification) => notification.id);
}

test('continues the history from next_cursor', async () => {
  const { device } = await startServerWithNotifications(202);
  const { body: firstPage } = await device.sendRequest('GET', '/notifications');

  const { body } = await device.sendRequest(
    'GET',
    `/notifications?cursor=${firstPage.next_cursor}`,
  );

  expect(body).toEqual({
    items: [expect.objectContaining({ id: 2 }), expect.objectContaining({ id: 1 })],
    next_cursor: null,
  });
});

test('lists the notifications that no device acknowledged', async () => {
  const { device } = await startServerWithNotifications(3);

  await device.sendRequest('POST', '/notifications/acknowledge', { ids: [2] });

  expect(await listUnacknowledgedIds(device)).toEqual([3, 1]);
});

test('ignores an acknowledgement from another user', async () => {
  const { server, device } = await startServerWithNotifications(1);
  const otherDevice = await signInAlertDevice(server);

  await otherDevice.sendRequest('POST', '/notifications/acknowledge', { ids: [1] });

  expect(await listUnacknowledgedIds(device)).toEqual([1]);
});

test("does not list another user's notifications", async () => {
  const { server } = await startServerWithNotifications(1);
  const otherDevice = await signInAlertDevice(server);

  expect(await otherDevice.listNotifications()).toEqual([]);
});

test('emails are on by default', async () => {
  const { device } = await startAlertServer();

  const { body } = await device.sendRequest('GET', '/notifications/settings');

  expect(body).toEqual({ is_email_enabled: true });
});
