import { addToDate } from '@hongpan/core/dates/calendarDates';
import { describe, expect, test } from 'vitest';
import { openSocket } from '../../test/openSocket';
import { fetchBars, fetchQuote } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';
import { loadQuoteRows } from './crossQuotes';

function createPair(symbol, overrides = {}) {
  return createInstrument(symbol, {
    kind: 'fx',
    market: 'FX',
    currency: symbol.slice(3),
    ...overrides,
  });
}

/** TWDGBP closed at 0.024 on 2026-09-09, and at 0.025 on 2026-09-10. */
async function startFxServer() {
  const server = await startTestServer();
  await seedMarketData(server, {
    instruments: [createPair('USDTWD'), createPair('USDGBP', { aliases: 'Sterling' })],
    daily_bars: [
      createDailyBar('USDTWD', '2026-09-09', 31.25),
      createDailyBar('USDTWD', '2026-09-10', 32),
      createDailyBar('USDGBP', '2026-09-09', 0.75),
      createDailyBar('USDGBP', '2026-09-10', 0.8),
    ],
  });
  return server;
}

async function searchSymbols(server, text) {
  const { body } = await server.sendRequest('GET', `/search?q=${encodeURIComponent(text)}`);
  return body.items.map((instrument) => instrument.symbol);
}

/** Returns an array that collects the ticks of `symbol` as an observer receives them. */
function observeTicks(server, symbol) {
  const observedTicks = [];
  server.tickObservers.push(async (_client, ticks) => {
    observedTicks.push(...ticks.filter((tick) => tick.symbol === symbol));
  });
  return observedTicks;
}

describe('search', () => {
  test.each(['TWDGBP', 'twd/gbp'])('finds the cross for "%s"', async (text) => {
    const server = await startFxServer();

    expect(await searchSymbols(server, text)).toEqual(['TWDGBP']);
  });

  test("lists a currency's TWD rate before its USD pair", async () => {
    const server = await startFxServer();

    expect(await searchSymbols(server, 'sterling')).toEqual(['GBPTWD', 'USDGBP']);
  });

  test.each(['usd', '美元'])('lists USDTWD first for "%s"', async (text) => {
    const server = await startFxServer();

    expect((await searchSymbols(server, text))[0]).toBe('USDTWD');
  });

  test('lists a TWD rate once', async () => {
    const server = await startFxServer();

    expect(await searchSymbols(server, 'gbptwd')).toEqual(['GBPTWD']);
  });
});

describe('instruments', () => {
  test('include the crosses of known currencies only', async () => {
    const server = await startFxServer();

    const { body } = await server.sendRequest('GET', '/instruments?symbols=TWDGBP,TWDTWD,TWDXYZ');

    expect(body.items).toEqual([
      {
        symbol: 'TWDGBP',
        name: '新台幣/英鎊',
        name_en: 'Taiwan Dollar / British Pound',
        kind: 'fx',
        market: 'FX',
        currency: 'GBP',
        sector: null,
      },
    ]);
  });

  test('give a cross its 52-week range', async () => {
    const server = await startFxServer();
    const earlierDates = Array.from({ length: 363 }, (_, days) =>
      addToDate('2025-09-11', { days }),
    );
    await seedMarketData(server, {
      daily_bars: earlierDates.flatMap((date) => [
        createDailyBar('USDTWD', date, 32),
        createDailyBar('USDGBP', date, 0.78),
      ]),
    });

    const { body } = await server.sendRequest('GET', '/instruments/TWDGBP');

    expect(body).toMatchObject({ high_52w: 0.025, low_52w: 0.024 });
  });

  test('decide the list of currencies, which starts with TWD', async () => {
    const server = await startFxServer();

    const { body } = await server.sendRequest('GET', '/currencies');

    expect(body.items.map((currency) => currency.code)).toEqual(['TWD', 'USD', 'GBP']);
  });
});

describe('the quote of a cross', () => {
  test('is pounds per 1 TWD for TWDGBP', async () => {
    const server = await startFxServer();

    const quote = await fetchQuote(server, 'TWDGBP');

    expect(quote).toMatchObject({ last: 0.025, change: 0.001, change_pct: 4.17, volume: null });
  });

  test('can be read from the database', async () => {
    const server = await startFxServer();

    const quotes = await loadQuoteRows(server.pool, ['TWDGBP']);

    expect([...quotes.values()]).toMatchObject([{ symbol: 'TWDGBP', last: 0.025 }]);
  });

  test('reaches a subscribed socket when a leg ticks', async () => {
    const server = await startFxServer();
    const socket = openSocket(server, { transports: ['websocket'] });
    const rates = [];
    socket.on('quote', (quote) => rates.push(quote.last)).emit('subscribe', ['TWDGBP']);
    await expect.poll(() => rates).toContain(0.025);

    await server.postTicks({ symbol: 'USDGBP', last: 0.96 });

    await expect.poll(() => rates.at(-1)).toBe(0.03);
  });
});

describe('the bars of a cross', () => {
  test('follow the daily closes of its legs', async () => {
    const server = await startFxServer();

    const { items } = await fetchBars(server, 'TWDGBP', '1M');

    expect(items.map((bar) => bar.c)).toEqual([0.024, 0.025]);
  });

  test('follow the ticks of its legs during the day', async () => {
    const server = await startFxServer();
    await server.postTicks(
      { symbol: 'USDTWD', last: 32, ts: '2026-09-11T09:00:00+08:00' },
      { symbol: 'USDGBP', last: 0.64, ts: '2026-09-11T09:00:00+08:00' },
      { symbol: 'USDGBP', last: 0.96, ts: '2026-09-11T09:30:00+08:00' },
    );

    const bars = await fetchBars(server, 'TWDGBP', '1D');

    expect(bars).toMatchObject({ items: [{ c: 0.02 }, { c: 0.03 }], reference_price: 0.025 });
  });
});

describe('tick observers', () => {
  test("receive a leg's spike as a spike of the cross", async () => {
    const server = await startFxServer();
    const ticks = observeTicks(server, 'TWDGBP');

    await server.postTicks({ symbol: 'USDGBP', last: 0.96 }, { symbol: 'USDGBP', last: 0.64 });

    expect(ticks).toMatchObject([
      { last: 0.03, previous_last: 0.025, reference_price: 0.025, trading_date: '2026-09-11' },
      { last: 0.02, previous_last: 0.03, reference_price: 0.025, trading_date: '2026-09-11' },
    ]);
  });

  test('receive each rate with the price that the other leg had at that time', async () => {
    const server = await startFxServer();
    const ticks = observeTicks(server, 'TWDGBP');

    await server.postTicks(
      { symbol: 'USDTWD', last: 24, ts: '2026-09-11T01:00:02Z' },
      { symbol: 'USDGBP', last: 0.96, ts: '2026-09-11T01:00:01Z' },
    );

    expect(ticks).toMatchObject([
      { last: 0.03, ts: '2026-09-11T01:00:01.000Z' },
      { last: 0.04, ts: '2026-09-11T01:00:02.000Z' },
    ]);
  });

  test('receive one tick when both legs move at the same time', async () => {
    const server = await startFxServer();
    const ticks = observeTicks(server, 'TWDGBP');

    await server.postTicks({ symbol: 'USDTWD', last: 40 }, { symbol: 'USDGBP', last: 1 });

    expect(ticks).toMatchObject([{ last: 0.025, previous_last: 0.025 }]);
  });

  test('receive the tick of a leg itself once', async () => {
    const server = await startFxServer();
    const ticks = observeTicks(server, 'USDTWD');

    await server.postTicks({ symbol: 'USDTWD', last: 33 });

    expect(ticks).toMatchObject([{ last: 33 }]);
  });
});
