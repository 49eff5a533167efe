import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openSocket } from '../openSocket';
import { startQuoteServer } from '../quoteServer';
import { startTcpProxy } from '../tcpProxy';
import { createTestDatabase } from '../testDatabase';
import { signInTestUser } from '../testUsers';

/** Starts a server behind a database proxy, with a signed-in VIP. `pool` bypasses the proxy. */
async function startServerWithVip() {
  const { databaseUrl, pool } = await createTestDatabase();
  const proxy = await startTcpProxy(databaseUrl);
  const server = await startQuoteServer({ databaseUrl: proxy.url, logLevel: 'silent' });
  const { token } = await signInTestUser(server, { subscription: 'vip' });
  return { pool, proxy, server, token };
}

describe('while PostgreSQL is down', () => {
  test('a signed-in request gets 503 and a time to retry', async () => {
    const { proxy, server, token } = await startServerWithVip();
    proxy.cutConnections();

    const headers = { authorization: `Bearer ${token}` };
    const response = await server.http.inject({ url: '/me', headers });

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
    expect(response.json().error.code).toBe('database_unavailable');
  });

  test('the feed gets 503', async () => {
    const { proxy, server } = await startServerWithVip();
    proxy.cutConnections();

    const { status } = await server.postTicks({ symbol: '2330', last: 101 });

    expect(status).toBe(503);
  });

  test('a signed-in socket keeps reconnecting, and is admitted afterwards', async () => {
    const { proxy, server, token } = await startServerWithVip();
    proxy.cutConnections();
    const options = { auth: { token }, transports: ['websocket'], reconnectionDelay: 10 };
    const socket = openSocket(server, options);
    await once(socket.io, 'reconnect_attempt');

    proxy.restoreConnections();

    await expect.poll(() => socket.connected).toBe(true);
  });
});

describe('8 s after the connections to PostgreSQL go silent', () => {
  function startServerWithFakeTimers() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    return startServerWithVip();
  }

  test('a request that waits for its query gets 503', async () => {
    const { proxy, server, token } = await startServerWithFakeTimers();
    proxy.freezeConnections();
    const reply = server.sendRequest('GET', '/me', { token });
    await once(server.pool, 'acquire');

    await vi.advanceTimersByTimeAsync(8_000);

    expect(await reply).toMatchObject({ status: 503 });
  });

  test('a cached VIP token that was revoked meanwhile is refused', async () => {
    const { pool, proxy, server, token } = await startServerWithFakeTimers();
    const requestScreen = () =>
      server.sendRequest('POST', '/screen', { body: { rules: [] }, token });
    await requestScreen();
    proxy.freezeConnections();
    await pool.query('DELETE FROM sessions');

    await vi.advanceTimersByTimeAsync(8_000);

    expect((await requestScreen()).status).toBeOneOf([401, 503]);
  });
});
