import { describe, expect, test } from 'vitest';
import { fetchBars, fetchQuote, startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';
import { runInTransaction } from '../database/pool';
import { refreshClosingQuotes } from './refreshClosingQuotes';

const AFTER_CLOSE = '2026-09-11T15:00:00+08:00';
const CLOSING_BAR = createDailyBar('2330', '2026-09-11', 104, { open: 101, low: 99, volume: 9000 });
const DIVIDEND = { cash_dividend: 0.5, shares_before: 1, shares_after: 1 };

test('builds the quote of a closing bar, timed at the close', async () => {
  const server = await startQuoteServer({ time: AFTER_CLOSE });

  await seedMarketData(server, { daily_bars: [CLOSING_BAR] });

  expect(await fetchQuote(server, '2330')).toMatchObject({
    last: 104,
    change: 4,
    volume: 9000,
    ts: '2026-09-11T05:30:00.000Z',
    upper_limit: 110,
  });
});

test('takes no change from a bar before the previous trading day', async () => {
  const server = await startQuoteServer();

  await seedMarketData(server, { daily_bars: [createDailyBar('2330', '2026-09-08', 90)] });

  expect(await fetchQuote(server, '2330')).toMatchObject({ last: 100, change: null });
});

test.each([[[0, 1, 2, 3]], [[3, 2, 1, 0]], [[2, 0, 3, 1]]])(
  "gives an ex-date's change when files arrive in the order %j",
  async (fileIndexes) => {
    const server = await startTestServer({ time: '2026-09-29T15:00:00+08:00' });
    const files = [
      { instruments: [createInstrument('2109')] },
      { daily_bars: [createDailyBar('2109', '2026-09-24', 15)] },
      { daily_bars: [createDailyBar('2109', '2026-09-29', 14.35, { reference_price: 14.35 })] },
      { corporate_actions: [{ symbol: '2109', ex_date: '2026-09-29', ...DIVIDEND }] },
    ];

    for (const index of fileIndexes) await seedMarketData(server, files[index]);

    expect(await fetchQuote(server, '2109')).toMatchObject({ change: -0.15, change_pct: -1.03 });
  },
);

test('finds the previous close once a closure is added', async () => {
  const server = await startQuoteServer({ time: '2026-09-14T10:00:00+08:00' });
  await server.postTicks({ symbol: '2330', last: 102 });

  await seedMarketData(server, { market_closures: [{ market: 'TWSE', date: '2026-09-11' }] });

  expect(await fetchQuote(server, '2330')).toMatchObject({ change: 2 });
});

test('an ex-date on a typhoon day adjusts the next trading day', async () => {
  const server = await startQuoteServer({ time: '2026-09-14T15:00:00+08:00' });

  await seedMarketData(server, {
    market_closures: [{ market: 'TWSE', date: '2026-09-11' }],
    corporate_actions: [{ symbol: '2330', ex_date: '2026-09-11', ...DIVIDEND }],
    daily_bars: [createDailyBar('2330', '2026-09-14', 100)],
  });

  expect(await fetchQuote(server, '2330')).toMatchObject({ reference_price: 99.5, change: 0.5 });
});

test("takes the limits that the previous day's report announced", async () => {
  const server = await startQuoteServer();
  await server.postTicks({ symbol: '2330', last: 90 });
  const nextLimits = { next_upper_limit: 99, next_lower_limit: 81 };

  await seedMarketData(server, {
    daily_bars: [createDailyBar('2330', '2026-09-10', 100, nextLimits)],
  });

  expect(await fetchQuote(server, '2330')).toMatchObject({ upper_limit: 99, change: null });
});

test("gives an ETF's quote limits once a report reveals their size", async () => {
  const server = await startTestServer();
  await seedMarketData(server, {
    instruments: [createInstrument('0050', { kind: 'etf' })],
    daily_bars: [createDailyBar('0050', '2026-09-10', 101, { reference_price: 100 })],
  });

  await seedMarketData(server, { etf_facts: [{ symbol: '0050', limit_pct: 10 }] });

  expect(await fetchQuote(server, '0050')).toMatchObject({ upper_limit: 110, lower_limit: 90 });
});

describe('a live quote', () => {
  test("keeps its price and the feed's day prices when an older day is imported", async () => {
    const server = await startQuoteServer();
    const prices = { last: 102, reference_price: 98, upper_limit: null };
    await server.postTicks({ symbol: '2330', ...prices });

    await seedMarketData(server, { daily_bars: [createDailyBar('2330', '2026-09-10', 100)] });

    expect(await fetchQuote(server, '2330')).toMatchObject(prices);
  });

  test("takes a new reference price when the day's dividend is imported", async () => {
    const server = await startQuoteServer();
    await server.postTicks({ symbol: '2330', last: 102 });

    await seedMarketData(server, {
      corporate_actions: [{ symbol: '2330', ex_date: '2026-09-11', ...DIVIDEND }],
    });

    expect(await fetchQuote(server, '2330')).toMatchObject({ last: 102, reference_price: 99.5 });
  });

  test("is replaced by its day's closing report", async () => {
    const server = await startQuoteServer();
    await server.postTicks({ symbol: '2330', last: 109 });
    server.clock.setTime(AFTER_CLOSE);

    await seedMarketData(server, { daily_bars: [CLOSING_BAR] });

    expect(await fetchQuote(server, '2330')).toMatchObject({ last: 104, high: 104 });
  });

  test('keeps an after-hours price, and takes the rest from the closing report', async () => {
    const server = await startQuoteServer({ time: AFTER_CLOSE });
    await server.postTicks({ symbol: '2330', last: 103 });

    await seedMarketData(server, { daily_bars: [CLOSING_BAR] });

    expect(await fetchQuote(server, '2330')).toMatchObject({ last: 103, open: 101, volume: 9000 });
  });
});

describe('an imported bar', () => {
  test('is not changed by a tick after the close', async () => {
    const server = await startQuoteServer({ time: AFTER_CLOSE });
    await seedMarketData(server, { daily_bars: [CLOSING_BAR] });

    await server.postTicks({ symbol: '2330', last: 108 });

    expect((await fetchBars(server, '2330', '1M')).items.at(-1)).toMatchObject({ h: 104, c: 104 });
  });

  test('of an unfinished session is continued by ticks', async () => {
    const server = await startQuoteServer();
    await seedMarketData(server, { daily_bars: [CLOSING_BAR] });

    await server.postTicks({ symbol: '2330', last: 108 });

    expect((await fetchBars(server, '2330', '1M')).items.at(-1)).toMatchObject({ o: 101, c: 108 });
  });

  test("reaches the observers only if it is from the clock's latest trading day", async () => {
    const { pool, clock } = await startQuoteServer({ time: '2026-09-14T15:00:00+08:00' });
    await pool.query(`INSERT INTO daily_bars (symbol, date, close, precedence)
      VALUES ('2330', '2026-09-14', 104, 1), ('2317', '2026-09-11', 51, 1)`);
    const observedTicks = [];
    const observers = [async (_client, ticks) => observedTicks.push(...ticks)];

    await runInTransaction(pool, (client) =>
      refreshClosingQuotes(client, ['2330', '2317'], { origin: 'real', clock, observers }),
    );

    expect(observedTicks).toMatchObject([{ symbol: '2330', last: 104, previous_last: 100 }]);
  });
});
