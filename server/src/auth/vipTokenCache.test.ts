import { describe, expect, test, vi } from 'vitest';
import { createManualClock, startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';
import { hashSecret } from './hashes';
import { VipTokenCache } from './vipTokenCache';

const VIP = { vip_expires_at: '2026-09-11T02:00:30.000Z' };

function createCache() {
  const clock = createManualClock('2026-09-11T02:00:00.000Z');
  const listener = { isListening: true, addSubscriber: vi.fn() };
  const cache = new VipTokenCache({ clock, listener });
  const [, subscriber] = listener.addSubscriber.mock.lastCall;
  const loadVip = vi.fn(async () => VIP);
  const verifyToken = () => cache.verifyToken('token', loadVip);
  return { clock, listener, subscriber, loadVip, verifyToken };
}

test('loads a token once', async () => {
  const { loadVip, verifyToken } = createCache();
  await verifyToken();

  await verifyToken();

  expect(loadVip).toHaveBeenCalledTimes(1);
});

test.each([
  ['from the instant that VIP expires', ({ clock }) => clock.setTime(VIP.vip_expires_at)],
  ['while the LISTEN connection is down', ({ listener }) => (listener.isListening = false)],
  ['after the LISTEN connection returns', ({ subscriber }) => subscriber.onReconnect()],
])('loads a token again %s', async (_condition, applyCondition) => {
  const fixture = createCache();
  await fixture.verifyToken();
  applyCondition(fixture);

  await fixture.verifyToken();

  expect(fixture.loadVip).toHaveBeenCalledTimes(2);
});

test('does not cache a token that was revoked while it loaded', async () => {
  const { subscriber, loadVip, verifyToken } = createCache();
  const verification = verifyToken();
  subscriber.onMessage(hashSecret('token'));
  await verification;

  await verifyToken();

  expect(loadVip).toHaveBeenCalledTimes(2);
});

describe('a server that has cached a token', () => {
  async function startServers() {
    const server = await startTestServer();
    const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
    const { token } = await signInTestUser(server, { subscription: 'vip' });
    async function requestScreenStatus() {
      await server.listener.waitForPendingMessages();
      return (await server.sendRequest('POST', '/screen', { body: { rules: [] }, token })).status;
    }
    expect(await requestScreenStatus()).toBe(200);
    return { otherServer, token, requestScreenStatus };
  }

  test.each([
    ['POST', '/auth/sign-out'],
    ['DELETE', '/me'],
  ])('refuses it after %s %s on another server', async (method, path) => {
    const { otherServer, token, requestScreenStatus } = await startServers();

    await otherServer.sendRequest(method, path, { token });

    expect(await requestScreenStatus()).toBe(401);
  });

  test('refuses it after an operator ends the subscription', async () => {
    const { otherServer, requestScreenStatus } = await startServers();

    await otherServer.pool.query('UPDATE users SET vip_expires_at = NULL');

    expect(await requestScreenStatus()).toBe(403);
  });
});
