import { expect, test } from 'vitest';
import { createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';
import { inferInstrument } from '../importer/inferInstrument';

async function startServerWith(instruments) {
  const server = await startTestServer();
  await seedMarketData(server, { instruments });
  return server;
}

async function fetchGroupedSymbols(server, category) {
  const { body } = await server.sendRequest('GET', `/global/${category}`);
  return body.items.map(({ group, symbol }) => `${group} ${symbol}`);
}

/** Returns the US stocks S100 to S159. */
function createUsStocks() {
  return Array.from({ length: 60 }, (_, index) => inferInstrument(`S${100 + index}`));
}

test('leads the FX list with the TWD rates', async () => {
  const server = await startServerWith(['EURUSD', 'USDJPY', 'USDTWD'].map(inferInstrument));

  expect(await fetchGroupedSymbols(server, 'fx')).toEqual([
    'in_twd USDTWD',
    'in_twd JPYTWD',
    'in_twd EURTWD',
    'per_usd USDJPY',
    'per_usd USDEUR',
    'other EURUSD',
  ]);
});

test("groups foreign indices by market, each market's main index first", async () => {
  const server = await startServerWith([
    createInstrument('^HSCE', { kind: 'index', market: 'HK' }),
    createInstrument('^HSI', { kind: 'index', market: 'HK' }),
    createInstrument('^RUT', { kind: 'index', market: 'US' }),
    createInstrument('^TWII', { kind: 'index' }),
  ]);

  expect(await fetchGroupedSymbols(server, 'indices')).toEqual([
    'us ^RUT',
    'hong_kong ^HSI',
    'hong_kong ^HSCE',
  ]);
});

test('lists a commodity of no known group last', async () => {
  const server = await startServerWith(['KC=F', 'ZW=F', 'GC=F'].map(inferInstrument));

  expect(await fetchGroupedSymbols(server, 'commodities')).toEqual([
    'metals GC=F',
    'grains ZW=F',
    'other KC=F',
  ]);
});

test('continues a long list from its cursor', async () => {
  const server = await startServerWith(createUsStocks());
  const { body: firstPage } = await server.sendRequest('GET', '/global/us');

  const { body } = await server.sendRequest('GET', `/global/us?cursor=${firstPage.next_cursor}`);

  expect(body.items).toHaveLength(10);
  expect(body.items[0].symbol).toBe('S150');
  expect(body.next_cursor).toBeNull();
});

test('moves a stock ahead of the unquoted ones at its first tick', async () => {
  const server = await startServerWith(createUsStocks());
  await server.postTicks({ symbol: 'S159', last: 12 });

  const { body } = await server.sendRequest('GET', '/global/us');

  expect(body.items.slice(0, 2)).toMatchObject([
    { symbol: 'S159', quote: { last: 12 } },
    { symbol: 'S100', quote: null },
  ]);
});
