import { expect, test } from 'vitest';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

// Every reference price is 100.
const SECURITIES = [
  { symbol: '2330', close: 102, volume: 3000, facts: { sector: '24', issued_shares: 900 } },
  { symbol: '2303', close: 105, volume: 1000, facts: { sector: '24', issued_shares: 200 } },
  { symbol: '2302', close: 109, date: '2026-09-10', facts: { sector: '24' } },
  { symbol: '1101', close: 97, volume: 2000, facts: { sector: '01', issued_shares: 100 } },
  { symbol: '0050', close: 99, volume: 4000, facts: { kind: 'etf' } },
  { symbol: '^TWII', close: 108, facts: { kind: 'index' } },
  { symbol: '6488', close: 107, facts: { market: 'TPEX', sector: '24' } },
];

async function startMarketServer() {
  const server = await startTestServer();
  await seedMarketData(server, {
    instruments: SECURITIES.map(({ symbol, facts }) => createInstrument(symbol, facts)),
    daily_bars: SECURITIES.map(({ symbol, close, volume = 9000, date = '2026-09-11' }) =>
      createDailyBar(symbol, date, close, { volume, reference_price: 100 }),
    ),
  });
  return server;
}

async function fetchSymbols(server, path) {
  const { body } = await server.sendRequest('GET', path);
  return body.items.map((item) => item.symbol);
}

test.each([
  ['market=listed&sort_by=volume', ['0050', '2330', '1101', '2303']],
  ['market=listed&sort_by=volume&limit=1', ['0050']],
  ['market=listed&sort_by=gainers', ['2303', '2330']],
  ['market=listed&sort_by=losers', ['1101', '0050']],
  ['market=otc&sort_by=gainers', ['6488']],
])("ranks the latest day's stocks and ETFs for %s", async (query, expectedSymbols) => {
  const server = await startMarketServer();

  expect(await fetchSymbols(server, `/rankings?${query}`)).toEqual(expectedSymbols);
});

test('reorders a ranking after a tick', async () => {
  const server = await startMarketServer();

  await server.postTicks({ symbol: '1101', last: 110 });

  expect(await fetchSymbols(server, '/rankings?market=listed&sort_by=gainers&limit=1')).toEqual([
    '1101',
  ]);
});

test('does not rank one tick of a later day with the rest of the board', async () => {
  const server = await startMarketServer();
  server.clock.setTime('2026-09-14T09:00:05+08:00');

  await server.postTicks({ symbol: '1101', last: 97, volume: 500 });

  expect(await fetchSymbols(server, '/rankings?market=listed&sort_by=volume')).toEqual([
    '0050',
    '2330',
    '2303',
  ]);
});

test('counts only stocks in the breadth', async () => {
  const server = await startMarketServer();

  const { body } = await server.sendRequest('GET', '/breadth?market=listed');

  expect(body).toEqual({
    advancer_count: 2,
    unchanged_count: 0,
    decliner_count: 1,
    trading_date: '2026-09-11',
  });
});

test('lists the largest sector first', async () => {
  const server = await startMarketServer();

  const { body } = await server.sendRequest('GET', '/sectors?market=listed');

  expect(body.items).toMatchObject([{ sector: '24' }, { sector: '01' }]);
});

test("lists all of a sector's stocks on one board, largest first", async () => {
  const server = await startMarketServer();

  expect(await fetchSymbols(server, '/sectors/24?market=listed')).toEqual(['2330', '2303', '2302']);
});
