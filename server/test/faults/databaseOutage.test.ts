import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { drainJobQueue, signInAlertDevice } from '../alertFixtures';
import { openSocket } from '../openSocket';
import { fetchQuote, startQuoteServer } from '../quoteServer';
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
  async function startServerWithFakeTimers() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const fixture = await startServerWithVip();
    // The server can wait for a timer as it closes.
    onTestFinished(() => vi.setTimerTickMode('interval'));
    return fixture;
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

  test('a price that changed meanwhile is loaded', async () => {
    const { pool, proxy, server } = await startServerWithFakeTimers();
    proxy.freezeConnections();
    await pool.query('UPDATE quotes SET last = 103');

    await vi.advanceTimersByTimeAsync(8_000);
    vi.setTimerTickMode('interval');

    await expect.poll(() => fetchQuote(server, '2330')).toMatchObject({ last: 103 });
  });

  test('alerts are delivered again', async () => {
    const { pool, proxy, server } = await startServerWithFakeTimers();
    await (await signInAlertDevice(server)).createAlert('above', 101);
    proxy.freezeConnections();
    await vi.advanceTimersByTimeAsync(8_000);
    vi.setTimerTickMode('interval');
    await expect.poll(() => server.listener.isListening).toBe(true);

    await server.postTicks({ symbol: '2330', last: 102 });
    await drainJobQueue({ pool });

    expect(server.mailServer.messages).toHaveLength(1);
  });
});
