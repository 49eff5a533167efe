import { once } from 'node:events';
import { describe, expect, test, vi } from 'vitest';
import {
  drainJobQueue,
  postPrices,
  signInAlertDevice,
  startAlertServer,
} from '../../../test/alertFixtures';
import { openSocket } from '../../../test/openSocket';
import { createDailyBar, seedMarketData } from '../../../test/seedMarketData';
import { countBlockedQueries } from '../../../test/testDatabase';
import { startTestServer } from '../../../test/testServer';

/** Starts a server with a mock `notify`, and a device whose alert is set above 101. */
async function startServerWithAlert(options) {
  const notify = vi.fn().mockResolvedValue();
  const createNotifier = () => ({ notify });
  const { server, device } = await startAlertServer({ createNotifier, ...options });
  const pushToken = await device.registerPushToken();
  await device.createAlert('above', 101);
  return { server, device, notify, pushToken };
}

async function fireAndDeliver(server) {
  await postPrices(server, 102);
  await drainJobQueue(server);
}

function listNotifiedTokens(notify) {
  return notify.mock.calls.map(([token]) => token);
}

describe('a push', () => {
  test('reaches a device that is connected to another server', async () => {
    const { server, device } = await startAlertServer();
    const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
    const socket = openSocket(otherServer, { auth: { token: device.token } });
    await once(socket, 'connect');
    await device.registerPushToken();
    await device.createAlert('above', 101);

    const [[payload]] = await Promise.all([once(socket, 'push'), postPrices(server, 102)]);

    expect(payload).toEqual({
      notification_id: 1,
      symbol: '2330',
      title: '2330 (2330) is at or above 101',
      body: 'Last price 102 (+2.00%)',
    });
  });

  test("goes to each of the user's devices and to no other", async () => {
    const { server, device, notify, pushToken } = await startServerWithAlert();
    const secondDevice = await signInAlertDevice(server, { email: device.user.email });
    const secondToken = await secondDevice.registerPushToken();
    await (await signInAlertDevice(server)).registerPushToken();

    await fireAndDeliver(server);

    expect(listNotifiedTokens(notify).sort()).toEqual([pushToken, secondToken].sort());
  });

  test('does not go to a device that signed out', async () => {
    const { server, device, notify } = await startServerWithAlert();
    await device.sendRequest('POST', '/auth/sign-out');

    await fireAndDeliver(server);

    expect(notify).not.toHaveBeenCalled();
  });

  test('does not go to a device on which another user has signed in', async () => {
    const { server, notify, pushToken } = await startServerWithAlert();
    await (await signInAlertDevice(server)).registerPushToken(pushToken);

    await fireAndDeliver(server);

    expect(notify).not.toHaveBeenCalled();
  });

  test('is retried after notify fails', async () => {
    const { server, device, notify, pushToken } = await startServerWithAlert({
      logLevel: 'silent',
    });
    // An email that is sent before the retry would cancel it.
    await device.sendRequest('PUT', '/notifications/settings', { is_email_enabled: false });
    notify.mockRejectedValueOnce(new Error('connection reset'));

    await fireAndDeliver(server);

    expect(listNotifiedTokens(notify)).toEqual([pushToken, pushToken]);
  });
});

describe('an email', () => {
  test("is sent in the user's language when no device acknowledges", async () => {
    const { server, device } = await startServerWithAlert({ language: 'zh-TW' });

    await fireAndDeliver(server);

    expect(server.mailServer.messages).toMatchObject([
      { to: device.user.email, subject: '2330 (2330) 漲到 101' },
    ]);
  });

  test('is not sent when a device acknowledges', async () => {
    const { server, device, notify } = await startServerWithAlert();
    await postPrices(server, 102);
    await expect.poll(() => notify).toHaveBeenCalled();

    await device.sendRequest('POST', '/notifications/acknowledge', { ids: [1] });
    await drainJobQueue(server);

    expect(server.mailServer.messages).toEqual([]);
  });

  test('is not sent when the user turned emails off', async () => {
    const { server, device } = await startServerWithAlert();
    await device.sendRequest('PUT', '/notifications/settings', { is_email_enabled: false });

    await fireAndDeliver(server);

    expect(server.mailServer.messages).toEqual([]);
  });

  test('is not sent for a sample price', async () => {
    const { server, notify } = await startServerWithAlert({ source: 'sample' });
    const records = { daily_bars: [createDailyBar('2330', '2026-09-11', 102)] };

    await seedMarketData(server, records, 'sample');
    await drainJobQueue(server);

    expect(notify).toHaveBeenCalledOnce();
    expect(server.mailServer.messages).toEqual([]);
  });

  test('is sent once when its push fails', async () => {
    const { server, notify } = await startServerWithAlert({ logLevel: 'silent' });
    notify.mockRejectedValueOnce(new Error('connection reset'));

    await fireAndDeliver(server);

    expect(server.mailServer.messages).toHaveLength(1);
  });

  test('is sent once when its push is retried while it is being sent', async () => {
    const { server, notify } = await startServerWithAlert({ logLevel: 'silent' });
    const sendMail = vi.spyOn(server.mailer, 'sendMail');
    const hasSecondRunStarted = async () =>
      sendMail.mock.calls.length > 1 || (await countBlockedQueries(server.pool)) > 0;
    sendMail.mockImplementationOnce(async () => await expect.poll(hasSecondRunStarted).toBe(true));
    notify.mockImplementationOnce(async () => {
      await expect.poll(() => sendMail).toHaveBeenCalled();
      throw new Error('connection reset');
    });

    await fireAndDeliver(server);

    expect(sendMail).toHaveBeenCalledOnce();
  });

  test('is retried after the SMTP server refuses it', async () => {
    const { server } = await startServerWithAlert({ logLevel: 'silent' });
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('421 Try again later'));

    await fireAndDeliver(server);

    expect(server.mailServer.messages).toHaveLength(1);
  });
});
