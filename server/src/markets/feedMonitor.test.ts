import { expect, test } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';
import { startTestServer } from '../../test/testServer';

const SILENCE_MS = 3 * 60_000;

async function fetchStalledMarkets(server) {
  return (await server.sendRequest('GET', '/markets')).body.stalled_markets;
}

async function startStalledServer() {
  const server = await startQuoteServer();
  await server.postTicks({ symbol: '2330', last: 101 });
  server.clock.advanceTime(SILENCE_MS);
  return server;
}

test('every server reports the market whose feed stopped', async () => {
  const feedServer = await startQuoteServer();
  const server = await startTestServer({ databaseUrl: feedServer.databaseUrl });
  await feedServer.postTicks({ symbol: '2330', last: 101 });
  await server.listener.waitForPendingMessages();

  server.clock.advanceTime(SILENCE_MS);

  expect(await fetchStalledMarkets(server)).toEqual(['TWSE']);
});

test('a server that starts during a stall reports it', async () => {
  const { databaseUrl, clock } = await startStalledServer();

  const server = await startTestServer({ databaseUrl, clock });

  expect(await fetchStalledMarkets(server)).toEqual(['TWSE']);
});

test('the next tick ends a stall', async () => {
  const server = await startStalledServer();

  await server.postTicks({ symbol: '2317', last: 51 });

  expect(await fetchStalledMarkets(server)).toEqual([]);
});

test.each(['report', 'sample'])('a server with only %s data is not stalled', async (source) => {
  const server = await startQuoteServer({ source });

  server.clock.advanceTime(SILENCE_MS);

  expect(await fetchStalledMarkets(server)).toEqual([]);
});

test('a paused sample feed is not stalled', async () => {
  let sendTicks;
  const feed = { origin: 'sample', start: (sink) => void (sendTicks = sink) };
  const server = await startQuoteServer({ source: 'sample', marketFeeds: [feed] });
  await sendTicks([{ symbol: '2330', last: 101, ts: '2026-09-11T10:00:00+08:00' }]);

  server.clock.advanceTime(SILENCE_MS);

  expect(await fetchStalledMarkets(server)).toEqual([]);
});

test('the end of a replayed day is no stall', async () => {
  const server = await startQuoteServer({ time: '2026-09-14T10:00:00+08:00' });
  await server.postTicks({ symbol: '2330', last: 101, ts: '2026-09-11T10:00:00+08:00' });

  server.clock.advanceTime(SILENCE_MS);

  expect(await fetchStalledMarkets(server)).toEqual([]);
});
