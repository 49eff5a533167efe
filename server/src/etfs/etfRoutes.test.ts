import { describe, expect, test } from 'vitest';
import {
  createDailyBar,
  createDividend,
  createInstrument,
  seedMarketData,
} from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

/** 00631L has only prices, and 01001T is a REIT. */
async function startEtfServer() {
  const server = await startTestServer();
  const fundSymbols = ['0050', '0056', '00631L', '00999', '01001T'];
  await seedMarketData(server, {
    instruments: [
      ...fundSymbols.map((symbol) => createInstrument(symbol, { kind: 'etf' })),
      createInstrument('2330', { name: '台積電', name_en: 'TSMC' }),
    ],
    daily_bars: [
      createDailyBar('0050', '2025-09-10', 88),
      createDailyBar('0050', '2026-01-22', 80),
      createDailyBar('0050', '2026-09-09', 101),
      createDailyBar('0050', '2026-09-10', 100),
      createDailyBar('0056', '2025-09-10', 40),
      createDailyBar('0056', '2026-08-10', 32),
      createDailyBar('0056', '2026-09-09', 39),
      createDailyBar('0056', '2026-09-10', 40),
      createDailyBar('00631L', '2026-09-08', 30),
      createDailyBar('00631L', '2026-09-09', 33),
      createDailyBar('01001T', '2026-09-09', 10),
      createDailyBar('01001T', '2026-09-10', 11),
    ],
    corporate_actions: [
      createDividend('0050', '2025-01-22', 7),
      createDividend('0050', '2026-01-22', 8),
      createDividend('0056', '2025-07-21', 3),
      createDividend('0056', '2026-07-21', 4),
      createDividend('0056', '2026-09-11', 5),
    ],
    etf_facts: [{ symbol: '0050', issuer: '元大投信', expense_ratio: 0.2 }],
    etf_navs: [
      { symbol: '0050', date: '2026-09-08', nav: 90 },
      { symbol: '0050', date: '2026-09-09', nav: 100, unit_count: 2_000 },
      { symbol: '0056', date: '2026-09-10', nav: 50 },
    ],
    etf_holdings: [
      { etf_symbol: '0050', symbol: 'TX', name: '台股期貨', weight: 1.5 },
      { etf_symbol: '0050', symbol: '2330', weight: 57.5 },
    ],
  });
  return server;
}

async function fetchRanking(server, query) {
  const { body } = await server.sendRequest('GET', `/etfs?sort_by=${query}`);
  return body.items.map(({ symbol, value }) => `${symbol} ${value}`);
}

describe('GET /etfs', () => {
  test.each([
    ['performance', ['0050 25', '0056 12.5']],
    ['performance&period=1M', ['0056 25']],
    ['payout', ['0050 8', '0056 4']],
    ['yield', ['0056 10', '0050 8']],
    ['change', ['0056 2.56', '0050 -0.99']],
    ['premium&order=asc', ['0056 -20', '0050 1']],
  ])('ranks by %s', async (query, expectedRanking) => {
    const server = await startEtfServer();

    expect(await fetchRanking(server, query)).toEqual(expectedRanking);
  });

  test('counts a dividend from the first tick of its ex-date', async () => {
    const server = await startEtfServer();
    await fetchRanking(server, 'payout');

    await server.postTicks({ symbol: '0056', last: 35 });

    expect(await fetchRanking(server, 'payout')).toEqual(['0056 9', '0050 8']);
  });

  test('shows an imported NAV', async () => {
    const server = await startEtfServer();
    await fetchRanking(server, 'premium');

    await seedMarketData(server, { etf_navs: [{ symbol: '0050', date: '2026-09-10', nav: 80 }] });

    expect(await fetchRanking(server, 'premium&limit=1')).toEqual(['0050 25']);
  });
});

describe('GET /etf/:symbol', () => {
  test("returns a fund's facts, dividends and holdings", async () => {
    const server = await startEtfServer();

    const { body } = await server.sendRequest('GET', '/etf/0050');

    expect(body).toMatchObject({
      symbol: '0050',
      expense_ratio: 0.2,
      aum: 200_000,
      premium_pct: 1,
      returns: expect.arrayContaining([{ period: '1Y', return_pct: 25 }]),
      dividends: [
        { date: '2026-01-22', amount: 8 },
        { date: '2025-01-22', amount: 7 },
      ],
      holdings: [
        { symbol: '2330', name: '台積電', weight: 57.5, is_instrument: true },
        { symbol: 'TX', name: '台股期貨', weight: 1.5, is_instrument: false },
      ],
    });
  });

  test('returns nulls and empty lists for a fund without records', async () => {
    const server = await startEtfServer();

    const { body } = await server.sendRequest('GET', '/etf/00999');

    expect(body).toMatchObject({ aum: null, payout: null, dividends: [], holdings: [] });
  });

  test('returns 404 for a stock', async () => {
    const server = await startEtfServer();

    const { status } = await server.sendRequest('GET', '/etf/2330');

    expect(status).toBe(404);
  });
});
