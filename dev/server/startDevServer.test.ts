import { writeMarketRecords } from '@hongpan/server/marketData/writeMarketRecords';
import { createDailyBar, createInstrument } from '@hongpan/server/test/seedMarketData';
import { createTestDatabase } from '@hongpan/server/test/testDatabase';
import { createManualClock } from '@hongpan/server/test/testServer';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startDevServer } from './startDevServer';

/** A Thursday evening in Taipei, so the dev clock starts on Friday. */
const SYSTEM_TIMESTAMP = '2026-09-10T13:00:00.000Z';

const RECORDS = {
  instruments: [createInstrument('2330')],
  daily_bars: [createDailyBar('2330', '2026-09-10', 2400)],
};

beforeEach(() => {
  vi.setSystemTime(SYSTEM_TIMESTAMP);
  vi.stubEnv('FEED_TOKEN', 'test-feed-token');
  vi.spyOn(console, 'log').mockReturnValue();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

/** One stock stands in for the sample data, which takes seconds to load. */
async function createSeededDatabase(source = 'sample') {
  const { databaseUrl, pool } = await createTestDatabase();
  await writeMarketRecords({ pool, clock: createManualClock(SYSTEM_TIMESTAMP) }, RECORDS, source);
  return databaseUrl;
}

async function startServer({ databaseUrl, isFeedPaused = true } = {}) {
  const server = await startDevServer({
    databaseUrl: databaseUrl ?? (await createSeededDatabase()),
    host: '127.0.0.1',
    port: 0,
    isFeedPaused,
  });
  onTestFinished(server.stop);

  const getJson = async (path, options) => (await fetch(server.url + path, options)).json();
  const headers = { 'content-type': 'application/json', authorization: 'Bearer test-feed-token' };
  return {
    ...server,
    getJson,
    postJson: (path, body) =>
      getJson(path, { method: 'POST', headers, body: JSON.stringify(body) }),
    getQuote: async () => (await getJson('/quotes?symbols=2330')).items[0],
  };
}

test('has a quote of the current session when it starts listening', async () => {
  const server = await startServer({ isFeedPaused: false });

  expect(await server.getQuote()).toMatchObject({
    ts: '2026-09-11T03:15:00.000Z',
    reference_price: 2400,
  });
});

test('keeps ticking after the feed resumes', async () => {
  const server = await startServer();

  await server.postJson('/dev/feed', { paused: false });

  const { volume } = await server.getQuote();
  await expect.poll(async () => (await server.getQuote()).volume).toBeGreaterThan(volume);
});

test('sends no tick while the feed is paused', async () => {
  const server = await startServer({ isFeedPaused: false });
  await server.postJson('/dev/feed', { paused: true });
  const pausedQuote = await server.getQuote();

  await server.postJson('/dev/clock', { minutes: 30 });

  expect(await server.getQuote()).toEqual(pausedQuote);
});

test('serves a set price as soon as it answers', async () => {
  const server = await startServer();

  await server.postJson('/dev/price', { symbol: '2330', last: 2450 });

  expect(await server.getQuote()).toMatchObject({ last: 2450, change: 50 });
});

test('rejects a price for an unknown symbol', async () => {
  const server = await startServer();

  const { error } = await server.postJson('/dev/price', { symbol: '9999', last: 10 });

  expect(error.code).toBe('not_found');
});

test('moves the quotes to the next trading day with the clock', async () => {
  const server = await startServer({ isFeedPaused: false });

  await server.postJson('/dev/clock', { next_trading_day: true });

  expect((await server.getQuote()).trading_date).toBe('2026-09-14');
});

test('resumes an advanced clock after a restart', async () => {
  const databaseUrl = await createSeededDatabase();
  const firstServer = await startServer({ databaseUrl });
  await firstServer.postJson('/dev/clock', { next_trading_day: true });
  await firstServer.stop();

  const secondServer = await startServer({ databaseUrl });

  expect((await secondServer.getJson('/dev/status')).time).toBe('2026-09-14T03:15:10.000Z');
});

test('allows the browser preview to send an authorized DELETE', async () => {
  const server = await startServer();

  const { headers } = await fetch(`${server.url}/me`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'authorization',
  });
});

describe.each([
  [
    'started on real data',
    async () =>
      startServer({ databaseUrl: await createSeededDatabase('report'), isFeedPaused: false }),
  ],
  [
    'after a real tick',
    async () => {
      const server = await startServer({ isFeedPaused: false });
      const tick = { symbol: '2330', last: 2410, ts: '2026-09-10T13:30:00+08:00' };
      await server.postJson('/feed/quotes', { ticks: [tick] });
      return server;
    },
  ],
])('%s', (_label, startServerWithRealData) => {
  test('runs on system time without the fake feed', async () => {
    const server = await startServerWithRealData();

    expect(await server.getJson('/dev/status')).toEqual({
      time: SYSTEM_TIMESTAMP,
      is_sample: false,
      paused: true,
    });
  });

  test('prints the feed token', async () => {
    await startServerWithRealData();

    expect(console.log).toHaveBeenCalledExactlyOnceWith(
      expect.stringContaining('FEED_TOKEN=test-feed-token'),
    );
  });

  test('refuses to set a price', async () => {
    const server = await startServerWithRealData();

    const { error } = await server.postJson('/dev/price', { symbol: '2330', last: 2450 });

    expect(error.code).toBe('real_data');
  });
});
