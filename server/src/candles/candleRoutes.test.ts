import { addIndicators } from '@hongpan/core/candles/candleIndicators';
import { addToDate } from '@hongpan/core/dates/calendarDates';
import { describe, expect, test } from 'vitest';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';

const DIVIDEND = { symbol: '2330', cash_dividend: 5, shares_before: 1, shares_after: 1 };

/** Each of `bars` is `[date, close, overrides]`. */
async function startServerWithBars(bars, corporate_actions = []) {
  const server = await startTestServer();
  await seedMarketData(server, {
    instruments: [createInstrument('2330')],
    daily_bars: bars.map((bar) => createDailyBar('2330', ...bar)),
    corporate_actions,
  });
  return server;
}

async function fetchCandles(server, period, symbol = '2330') {
  const { body } = await server.sendRequest('GET', `/candles?symbol=${symbol}&period=${period}`);
  return body;
}

describe('periods', () => {
  const BARS = [
    ['2026-08-28', 100],
    ['2026-08-31', 102, { open: 101, low: 99 }],
    ['2026-09-01', 108, { high: 110 }],
    ['2026-09-02', 105, { volume: 500 }],
  ];

  test("a week's candle merges its sessions from Monday", async () => {
    const server = await startServerWithBars(BARS);

    const { items } = await fetchCandles(server, 'week');

    expect(items.slice(1)).toEqual([
      {
        date: '2026-09-02',
        open: 101,
        high: 110,
        low: 99,
        close: 105,
        volume: 2500,
        reference_price: 100,
      },
    ]);
  });

  test("a month's candle merges its sessions from the first", async () => {
    const server = await startServerWithBars(BARS);

    const { items } = await fetchCandles(server, 'month');

    expect(items).toMatchObject([
      { date: '2026-08-31', open: 100, close: 102, reference_price: null },
      { date: '2026-09-02', open: 108, close: 105, reference_price: 102 },
    ]);
  });

  test("today's ticks are the last session of the last candle", async () => {
    const server = await startServerWithBars([['2026-09-10', 100]]);
    await server.postTicks({ symbol: '2330', last: 103, volume: 700 });

    expect(await fetchCandles(server, 'week')).toMatchObject({
      items: [{ date: '2026-09-11', close: 103, volume: 1700 }],
      last_session_volume: 700,
    });
  });
});

describe('the reference price', () => {
  test.each([
    ["is Friday's close on Monday", ['2026-09-07', 103], 100],
    ['is unknown after a missing session', ['2026-09-08', 103], null],
    ['is the published one', ['2026-09-08', 103, { reference_price: 101 }], 101],
    ['is unknown on an ex-date without terms', ['2026-09-07', 96, { is_ex_date: true }], null],
  ])('%s', async (_name, bar, expectedPrice) => {
    const server = await startServerWithBars([['2026-09-04', 100], bar]);

    const { items } = await fetchCandles(server, 'day');

    expect(items[1].reference_price).toBe(expectedPrice);
  });

  test('excludes the dividend on its ex-date', async () => {
    const bars = [
      ['2026-09-09', 100],
      ['2026-09-10', 96],
    ];
    const server = await startServerWithBars(bars, [{ ...DIVIDEND, ex_date: '2026-09-10' }]);

    const { items } = await fetchCandles(server, 'day');

    expect(items).toMatchObject([{ close: 100 }, { close: 96, reference_price: 95 }]);
  });
});

test('candles before a split are restated in the new shares', async () => {
  const bars = [
    ['2026-09-08', 196],
    ['2026-09-09', 200],
    ['2026-09-10', 51],
  ];
  const split = { ...DIVIDEND, ex_date: '2026-09-10', cash_dividend: 0, shares_after: 4 };
  const server = await startServerWithBars(bars, [split]);

  const { items } = await fetchCandles(server, 'day');

  expect(items.slice(1)).toMatchObject([
    { close: 50, volume: 4000, reference_price: 49 },
    { close: 51, volume: 1000, reference_price: 50 },
  ]);
});

test('lists the actions up to the last candle, oldest first', async () => {
  const exDates = ['2026-12-10', '2026-09-10', '2020-03-19'];
  const actions = exDates.map((ex_date) => ({ ...DIVIDEND, ex_date }));
  const server = await startServerWithBars([['2026-09-10', 100]], actions);

  const reply = await fetchCandles(server, 'day');

  expect(reply.actions).toMatchObject([{ ex_date: '2020-03-19' }, { ex_date: '2026-09-10' }]);
});

test("the last daily candle's KD, RSI and MACD equal the screener's", async () => {
  const bars = Array.from({ length: 600 }, (_, age) => [
    addToDate('2026-09-10', { days: -age }),
    Math.round(500 + 50 * Math.sin(age / 7)) * (age > 9 ? 2 : 1),
  ]);
  const split = { ...DIVIDEND, ex_date: '2026-09-01', cash_dividend: 0, shares_after: 2 };
  const server = await startServerWithBars(bars, [split]);
  const { token } = await signInTestUser(server, { subscription: 'vip' });
  const path =
    '/indicators/values?symbols=2330&keys=stochastic_k,stochastic_d,rsi_14d,macd_histogram';
  const { body } = await server.sendRequest('GET', path, { token });

  const candle = addIndicators((await fetchCandles(server, 'day')).items, 'day').at(-1);

  expect(body.items[0].values).toEqual({
    stochastic_k: expect.closeTo(candle.k),
    stochastic_d: expect.closeTo(candle.d),
    rsi_14d: expect.closeTo(candle.rsi),
    macd_histogram: expect.closeTo(candle.histogram),
  });
});

test('an instrument without bars has no candles', async () => {
  const server = await startServerWithBars([]);

  expect(await fetchCandles(server, 'day')).toEqual({
    items: [],
    last_session_volume: null,
    actions: [],
  });
});

test.each([
  ['NOSUCH', 'day', 'not_found'],
  ['2330', 'year', 'invalid_request'],
])('symbol %s with period %s is rejected as %s', async (symbol, period, expectedCode) => {
  const server = await startServerWithBars([]);

  expect((await fetchCandles(server, period, symbol)).error.code).toBe(expectedCode);
});

test("an ex-date on the typhoon day 2026-07-10 adjusts the next candle's reference price", async () => {
  const server = await startServerWithBars(
    [
      ['2026-07-09', 100],
      ['2026-07-13', 96],
    ],
    [{ ...DIVIDEND, ex_date: '2026-07-10' }],
  );

  const { items } = await fetchCandles(server, 'day');

  expect(items[1].reference_price).toBe(95);
});
