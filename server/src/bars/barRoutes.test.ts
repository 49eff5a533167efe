import { describe, expect, test } from 'vitest';
import { fetchBars, startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

async function startServerWithCloses(closesByDate, otherRecords = {}) {
  const server = await startTestServer();
  await seedMarketData(server, {
    instruments: [createInstrument('2330')],
    daily_bars: Object.entries(closesByDate).map(([date, close]) =>
      createDailyBar('2330', date, close),
    ),
    ...otherRecords,
  });
  return server;
}

describe('intraday bars', () => {
  test("are built from ticks, each with its own minute's volume", async () => {
    const server = await startQuoteServer();
    await server.postTicks(
      { symbol: '2330', last: 101, volume: 1000, ts: '2026-09-11T09:00:05+08:00' },
      { symbol: '2330', last: 103, volume: 3000, ts: '2026-09-11T09:00:59+08:00' },
      { symbol: '2330', last: 102, volume: 3500, ts: '2026-09-11T09:02:00+08:00' },
    );

    expect(await fetchBars(server, '2330', '1D')).toEqual({
      reference_price: 100,
      interval_minutes: 1,
      items: [
        { symbol: '2330', t: '2026-09-11T01:00:00.000Z', o: 101, h: 103, l: 101, c: 103, v: 3000 },
        { symbol: '2330', t: '2026-09-11T01:02:00.000Z', o: 102, h: 102, l: 102, c: 102, v: 500 },
      ],
    });
  });

  test.each([
    ['1D', { interval_minutes: 1, items: [{ c: 102, v: 500 }] }],
    [
      '5D',
      {
        interval_minutes: 2,
        items: [
          { c: 101, v: 9000 },
          { c: 102, v: 500 },
        ],
      },
    ],
  ])('of two sessions give the %s chart', async (range, expectedChart) => {
    const server = await startServerWithCloses({});
    await server.postTicks(
      { symbol: '2330', last: 101, volume: 9000, ts: '2026-09-10T13:30:00+08:00' },
      { symbol: '2330', last: 102, volume: 500 },
    );

    expect(await fetchBars(server, '2330', range)).toMatchObject(expectedChart);
  });

  test('of a currency pair start a new day at 17:00 in New York', async () => {
    const server = await startTestServer();
    await seedMarketData(server, { instruments: [createInstrument('USDTWD', { market: 'FX' })] });
    await server.postTicks(
      { symbol: 'USDTWD', last: 32.1, ts: '2026-09-10T16:59:59-04:00' },
      { symbol: 'USDTWD', last: 32.2, ts: '2026-09-10T17:00:00-04:00' },
    );

    const chart = await fetchBars(server, 'USDTWD', '1D');

    expect(chart).toMatchObject({ reference_price: 32.1, items: [{ c: 32.2, v: null }] });
  });
});

describe('daily bars', () => {
  test('answer 1D when only closing reports were imported', async () => {
    const server = await startServerWithCloses({ '2026-09-09': 50, '2026-09-10': 52 });

    expect(await fetchBars(server, '2330', '1D')).toMatchObject({
      reference_price: 50,
      interval_minutes: null,
      items: [{ t: '2026-09-10T05:30:00.000Z', c: 52 }],
    });
  });

  test('answer 5D when ticks cover only some of its days', async () => {
    const server = await startQuoteServer();
    await server.postTicks({ symbol: '2330', last: 102 });

    const chart = await fetchBars(server, '2330', '5D');

    expect(chart).toMatchObject({ interval_minutes: null, items: [{ c: 100 }, { c: 102 }] });
  });

  test('leave a gap for a day without trades', async () => {
    const server = await startServerWithCloses({ '2026-09-08': 50, '2026-09-10': 52 });

    expect((await fetchBars(server, '2330', '1M')).items).toMatchObject([{ c: 50 }, { c: 52 }]);
  });

  test('count back from the latest bar, with the close before the range as reference', async () => {
    const server = await startServerWithCloses({
      '2025-02-14': 48,
      '2025-02-17': 50,
      '2025-03-14': 52,
    });

    const chart = await fetchBars(server, '2330', '1M');

    expect(chart).toMatchObject({ reference_price: 48, items: [{ c: 50 }, { c: 52 }] });
  });

  test('take no change from a close that is months before the range', async () => {
    const server = await startServerWithCloses({
      '2026-03-02': 30,
      '2026-09-09': 50,
      '2026-09-10': 52,
    });

    expect((await fetchBars(server, '2330', '1M')).reference_price).toBeNull();
  });

  test('show no drop at a split', async () => {
    const split = { symbol: '2330', ex_date: '2026-09-10', shares_before: 1, shares_after: 4 };
    const closes = { '2026-08-03': 180, '2026-09-09': 200, '2026-09-10': 51 };
    const server = await startServerWithCloses(closes, { corporate_actions: [split] });

    const chart = await fetchBars(server, '2330', '1M');

    expect(chart).toMatchObject({ reference_price: 45, items: [{ c: 50 }, { c: 51 }] });
  });

  test('gain no day from a tick on a Saturday', async () => {
    const server = await startQuoteServer({ time: '2026-09-12T10:00:00+08:00' });
    await server.postTicks({ symbol: '2330', last: 102 });

    expect((await fetchBars(server, '2330', '1M')).items).toMatchObject([{ c: 100 }]);
  });
});

test('returns no bars for an instrument that has never traded', async () => {
  const server = await startServerWithCloses({});

  expect((await fetchBars(server, '2330', '5Y')).items).toEqual([]);
});

test.each([
  ['symbol=9999&range=1D', 404],
  ['symbol=2330&range=2W', 400],
])('answers %s with %i', async (query, expectedStatus) => {
  const server = await startQuoteServer();

  expect((await server.sendRequest('GET', `/bars?${query}`)).status).toBe(expectedStatus);
});
