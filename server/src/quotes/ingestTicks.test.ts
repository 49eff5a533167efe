import { describe, expect, test } from 'vitest';
import { fetchQuote, startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { runInTransaction } from '../database/pool';
import { ingestTicks } from './ingestTicks';

function ingestSampleTick({ pool, clock }, last) {
  const ticks = [{ symbol: '2330', last, ts: '2026-09-11T02:00:00Z' }];
  const options = { origin: 'sample', clock, observers: [] };
  return runInTransaction(pool, (client) => ingestTicks(client, ticks, options));
}

test('builds the quote from every tick of a batch, in the order of their timestamps', async () => {
  const server = await startQuoteServer();

  await server.postTicks(
    { symbol: '2330', last: 101.5, volume: 9000, ts: '2026-09-11T09:03:00+08:00' },
    { symbol: '2330', last: 100.5, volume: 1000, ts: '2026-09-11T09:00:00+08:00' },
    { symbol: '2330.TW', last: 99, volume: 5000, ts: '2026-09-11T09:02:00+08:00' },
    { symbol: '2330', last: 104, volume: 3000, ts: '2026-09-11T09:01:00+08:00' },
  );

  expect(await fetchQuote(server, '2330')).toEqual({
    symbol: '2330',
    last: 101.5,
    change: 1.5,
    change_pct: 1.5,
    volume: 9000,
    ts: '2026-09-11T01:03:00.000Z',
    delayed: false,
    trading_date: '2026-09-11',
    open: 100.5,
    high: 104,
    low: 99,
    reference_price: 100,
    upper_limit: 110,
    lower_limit: 90,
  });
});

describe('timestamps', () => {
  test('drops a tick that is older than the quote', async () => {
    const server = await startQuoteServer();
    await server.postTicks({ symbol: '2330', last: 102 });

    const { body } = await server.postTicks({
      symbol: '2330',
      last: 95,
      ts: '2026-09-11T01:59:59Z',
    });

    expect(body).toEqual({ accepted_count: 0, stale_count: 1, rejected: [] });
    expect(await fetchQuote(server, '2330')).toMatchObject({ last: 102, low: 102 });
  });

  test('accepts a tick with the timestamp of the quote', async () => {
    const server = await startQuoteServer();
    await server.postTicks({ symbol: '2330', last: 102 });

    await server.postTicks({ symbol: '2330', last: 103 });

    expect(await fetchQuote(server, '2330')).toMatchObject({ last: 103 });
  });

  test('rejects only a tick that is more than a minute ahead', async () => {
    const server = await startQuoteServer();

    const { body } = await server.postTicks(
      { symbol: '2330', last: 101, ts: '2026-09-11T10:01:00+08:00' },
      { symbol: '2330', last: 102, ts: '2026-09-11T10:01:01+08:00' },
    );

    expect(body.rejected).toEqual([{ index: 1, message: expect.stringMatching(/^ts: /) }]);
  });

  test.each([
    ['after the close', '2026-09-11T22:00:00+08:00'],
    ['on a Saturday', '2026-09-12T10:00:00+08:00'],
  ])('moves the quote with a tick %s', async (_description, time) => {
    const server = await startQuoteServer({ time });

    await server.postTicks({ symbol: '2330', last: 102 });

    expect(await fetchQuote(server, '2330')).toMatchObject({ last: 102 });
  });

  test('keeps the trading date of a US stock across midnight in Taipei', async () => {
    const server = await startQuoteServer({ time: '2026-09-11T01:00:00+08:00' });
    await seedMarketData(server, { instruments: [createInstrument('INTC', { market: 'US' })] });

    await server.postTicks({ symbol: 'INTC', last: 30 });

    expect(await fetchQuote(server, 'INTC')).toMatchObject({ trading_date: '2026-09-10' });
  });
});

describe('reference price', () => {
  test("is null when the previous trading day's close is unknown", async () => {
    const server = await startQuoteServer({ time: '2026-09-14T10:00:00+08:00' });

    await server.postTicks({ symbol: '2330', last: 102 });

    expect(await fetchQuote(server, '2330')).toMatchObject({ reference_price: null, change: null });
  });

  test("is Friday's last tick on Monday, also within one batch", async () => {
    const server = await startQuoteServer({ time: '2026-09-14T10:00:00+08:00' });

    await server.postTicks(
      { symbol: '2330', last: 106 },
      { symbol: '2330', last: 105, ts: '2026-09-11T13:30:00+08:00' },
    );

    expect(await fetchQuote(server, '2330')).toMatchObject({ reference_price: 105, low: 106 });
  });

  test("keeps the feed's own value for the rest of the day", async () => {
    const server = await startQuoteServer();
    await server.postTicks({ symbol: '2330', last: 99, reference_price: 98 });

    await server.postTicks({ symbol: '2330', last: 100 });

    expect(await fetchQuote(server, '2330')).toMatchObject({ reference_price: 98, change: 2 });
  });

  test('is adjusted on an ex-date', async () => {
    const server = await startQuoteServer();
    const terms = { cash_dividend: 0.5, shares_before: 1, shares_after: 1 };
    await seedMarketData(server, {
      daily_bars: [createDailyBar('2317', '2026-09-10', 15)],
      corporate_actions: [{ symbol: '2317', ex_date: '2026-09-11', ...terms }],
    });

    await server.postTicks({ symbol: '2317', last: 14.35 });

    expect(await fetchQuote(server, '2317')).toMatchObject({ change: -0.15, change_pct: -1.03 });
  });
});

describe('sample data', () => {
  test('is deleted by the first posted tick', async () => {
    const server = await startQuoteServer({ source: 'sample' });

    await server.postTicks({ symbol: '2330', last: 168, ts: '2026-09-01T02:00:00Z' });

    const { body } = await server.sendRequest('GET', '/quotes?symbols=2330,2317');
    expect(body.items).toMatchObject([{ symbol: '2330', last: 168, reference_price: null }]);
  });

  test('stays when every posted tick is invalid', async () => {
    const server = await startQuoteServer({ source: 'sample' });

    await server.postTicks({ symbol: '9999', last: 168 });

    expect((await server.sendRequest('GET', '/markets')).body.is_sample).toBe(true);
  });

  test('is moved by a sample tick', async () => {
    const server = await startQuoteServer({ source: 'sample' });

    await ingestSampleTick(server, 101);

    await expect.poll(() => fetchQuote(server, '2330')).toMatchObject({ last: 101, change: 1 });
  });

  test('is never written to a database that holds real data', async () => {
    const server = await startQuoteServer();

    await ingestSampleTick(server, 101);

    const { rows } = await server.pool.query("SELECT last FROM quotes WHERE symbol = '2330'");
    expect(rows).toEqual([{ last: 100 }]);
  });
});

describe('observers', () => {
  test('receive a spike that lasts one tick', async () => {
    const server = await startQuoteServer();
    const observedTicks = [];
    server.tickObservers.push(async (_client, ticks) => observedTicks.push(...ticks));

    await server.postTicks({ symbol: '2330', last: 109 }, { symbol: '2330', last: 101 });

    expect(observedTicks).toMatchObject([
      { last: 109, previous_last: 100, reference_price: 100, trading_date: '2026-09-11' },
      { last: 101, previous_last: 109, reference_price: 100, trading_date: '2026-09-11' },
    ]);
  });

  test('roll the ticks back when they fail', async () => {
    const server = await startQuoteServer({ logLevel: 'silent' });
    server.tickObservers.push(() => Promise.reject(new Error('observer failed')));

    const { status } = await server.postTicks({ symbol: '2330', last: 109 });

    const { rows } = await server.pool.query("SELECT last FROM quotes WHERE symbol = '2330'");
    expect(status).toBe(500);
    expect(rows).toEqual([{ last: 100 }]);
  });
});
