import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, test } from 'vitest';
import { openSocket } from '../../test/openSocket';
import { startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';
import { emitToRoom } from './roomEvents';

function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, (...values) => resolve(values)));
}

async function subscribeClient(server, symbols, options = {}) {
  const socket = openSocket(server, options);
  socket.emit('subscribe', symbols);
  return { socket, initialQuotes: await waitForEvent(socket, 'quote') };
}

test('sends the current quote to a client with default options', async () => {
  const server = await startQuoteServer();

  const { initialQuotes } = await subscribeClient(server, ['2330', '2317']);

  expect(initialQuotes).toMatchObject([{ symbol: '2330', last: 100 }]);
});

test('splits 150 quotes into events that a batching client accepts', async () => {
  const server = await startTestServer();
  const symbols = Array.from({ length: 150 }, (_, index) => String(1000 + index));
  await seedMarketData(server, {
    instruments: symbols.map((symbol) => createInstrument(symbol)),
    daily_bars: symbols.map((symbol) => createDailyBar(symbol, '2026-09-10', 100)),
  });
  const socket = openSocket(server, { auth: { batch: true } });
  const receivedSymbols = new Set();
  socket.on('quote', (...quotes) => quotes.forEach((quote) => receivedSymbols.add(quote.symbol)));

  socket.emit('subscribe', symbols);

  await expect.poll(() => receivedSymbols.size).toBe(150);
});

test("sends another server's ticks to a batching client in one event", async () => {
  const feedServer = await startQuoteServer();
  const server = await startTestServer({ databaseUrl: feedServer.databaseUrl });
  const options = { transports: ['websocket'], auth: { batch: true } };
  const { socket } = await subscribeClient(server, ['2330', '2317'], options);
  const quotes = waitForEvent(socket, 'quote');

  await feedServer.postTicks({ symbol: '2330', last: 101 }, { symbol: '2317', last: 51 });

  expect(await quotes).toMatchObject([{ last: 101 }, { last: 51 }]);
});

test("delivers an event for a room to another server's socket", async () => {
  const server = await startQuoteServer();
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const { socket } = await subscribeClient(server, ['2330']);
  const push = waitForEvent(socket, 'push');

  await emitToRoom(otherServer.pool, socket.id, 'push', { title: '台積電' });

  expect(await push).toEqual([{ title: '台積電' }]);
});

test('sends a price that changed while the LISTEN connection was cut', async () => {
  const server = await startQuoteServer();
  const { socket } = await subscribeClient(server, ['2330']);
  await server.pool.query('UPDATE quotes SET last = 103');
  const quotes = waitForEvent(socket, 'quote');

  await server.pool.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'hongpan_listener'`);

  expect(await quotes).toMatchObject([{ last: 103 }]);
});

test('leaves a client reconnecting when the server closes', async () => {
  const server = await startQuoteServer();
  const { socket } = await subscribeClient(server, ['2330'], { transports: ['websocket'] });

  await Promise.all([waitForEvent(socket, 'disconnect'), server.http.close()]);

  expect(socket.active).toBe(true);
});

test('refuses the 10,001st event of a minute', async () => {
  const server = await startQuoteServer();
  const { socket } = await subscribeClient(server, ['2330'], { transports: ['websocket'] });
  const error = waitForEvent(socket, 'subscription_error');

  for (let index = 0; index < 10_000; index++) socket.emit('unsubscribe', []);

  expect(await error).toMatchObject([{ code: 'rate_limited' }]);
});

test('closes a socket that sends a message of more than 100,000 bytes', async () => {
  const server = await startQuoteServer();
  const { socket } = await subscribeClient(server, ['2330'], { transports: ['websocket'] });

  socket.emit('subscribe', ['x'.repeat(100_000)]);

  expect(await waitForEvent(socket, 'disconnect')).toContain('transport close');
});

test.each([
  [3_100, 1],
  [3_101, 0],
])(
  'with %i events queued for its client, %i sockets stay open',
  async (queuedCount, expectedCount) => {
    const server = await startQuoteServer();
    await subscribeClient(server, ['2330'], { transports: ['websocket'] });

    // The first event is written at once, and the others wait until that write completes.
    for (let index = 0; index <= queuedCount; index++) server.io.emit('account_changed');

    expect(server.io.engine.clientsCount).toBe(expectedCount);
  },
);

test('keeps running after a client resets its connection during the handshake', async () => {
  const server = await startQuoteServer();
  const connection = connect(server.http.server.address().port, '127.0.0.1');
  await Promise.all([once(connection, 'connect'), once(server.http.server, 'connection')]);

  connection.write('GET /socket.io/?EIO=4&transport=polling HTTP/1.1\r\nHost: test\r\n\r\n');
  connection.resetAndDestroy();

  expect((await subscribeClient(server, ['2330'])).initialQuotes).toHaveLength(1);
});

describe('with a limit of one new socket a minute', () => {
  /** Opens a socket for each of `addresses` as a proxy would, and returns the last response. */
  async function sendHandshakes(addresses, trustedProxies) {
    const server = await startTestServer({ requestsPerMinute: 10, trustedProxies });
    let response;
    for (const address of addresses) {
      const headers = { 'x-forwarded-for': address };
      response = await fetch(`${server.url}/socket.io/?EIO=4&transport=polling`, { headers });
    }
    return response;
  }

  test('refuses the second, whatever its X-Forwarded-For', async () => {
    const response = await sendHandshakes(['192.0.2.1', '192.0.2.2']);

    expect(response.status).toBe(403);
    expect(await response.text()).toContain('An IP address can open 1 sockets a minute.');
  });

  test("counts each of a trusted proxy's clients separately", async () => {
    const response = await sendHandshakes(['192.0.2.1', '192.0.2.2'], ['127.0.0.1']);

    expect(response.status).toBe(200);
  });

  test('leaves a refused client reconnecting', async () => {
    const server = await startQuoteServer({ requestsPerMinute: 10 });
    await subscribeClient(server, ['2330']);

    const socket = openSocket(server, { transports: ['websocket'] });
    await waitForEvent(socket, 'connect_error');

    expect(socket.active).toBe(true);
  });
});
