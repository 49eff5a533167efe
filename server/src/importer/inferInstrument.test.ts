import { expect, test } from 'vitest';
import { inferInstrument } from './inferInstrument';

test.each([
  ['2330', 'stock', 'TWSE', 'TWD'],
  ['00679B', 'etf', 'TWSE', 'TWD'],
  ['^TWOII', 'index', 'TPEX', 'TWD'],
  ['INTC', 'stock', 'US', 'USD'],
  ['900901.SS', 'stock', 'SSE', 'USD'],
  ['200002.SZ', 'stock', 'SZSE', 'HKD'],
  ['BTC-USD', 'crypto', 'CRYPTO', 'USD'],
])('%s has kind %s, market %s and currency %s', (symbol, kind, market, currency) => {
  expect(inferInstrument(symbol)).toEqual({ symbol, name: symbol, kind, market, currency });
});

test('a currency pair is named after its currencies', () => {
  expect(inferInstrument('USDTWD')).toMatchObject({
    name: '美元/新台幣',
    kind: 'fx',
    market: 'FX',
    currency: 'TWD',
  });
});
