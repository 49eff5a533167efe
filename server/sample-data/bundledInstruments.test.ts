import { ADR_TERMS } from '@hongpan/core/instruments/adrs';
import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { SECTOR_CODES } from '@hongpan/core/markets/sectors';
import { expect, test } from 'vitest';
import { readBundledInstruments } from './bundledInstruments';

const instruments = readBundledInstruments();
const symbols = instruments.map(({ symbol }) => symbol);
const taiwanStocks = instruments.filter(
  ({ kind, currency }) => kind === 'stock' && currency === 'TWD',
);
const sectors = [...new Set(taiwanStocks.map(({ sector }) => sector))];

test.each([
  [250, 'Taiwan stocks', taiwanStocks],
  [50, 'OTC stocks', taiwanStocks.filter(({ market }) => market === 'TPEX')],
  [15, 'sectors', sectors],
  [30, 'ETFs', instruments.filter(({ kind }) => kind === 'etf')],
  [16, 'currencies', instruments.filter(({ kind }) => kind === 'fx')],
])('lists at least %i %s', (minCount, _label, items) => {
  expect(items.length).toBeGreaterThanOrEqual(minCount);
});

test('lists each symbol once', () => {
  expect([...new Set(symbols)]).toEqual(symbols);
});

test('uses canonical symbols', () => {
  expect(symbols.map((symbol) => symbolSchema.parse(symbol))).toEqual(symbols);
});

test('uses only known sector codes', () => {
  expect(SECTOR_CODES).toEqual(expect.arrayContaining(sectors));
});

test('lists every ADR and its home stock', () => {
  const expectedSymbols = [...ADR_TERMS].flatMap(([symbol, { homeSymbol }]) => [
    symbol,
    homeSymbol,
  ]);

  expect(symbols).toEqual(expect.arrayContaining(expectedSymbols));
});

test('returns the facts of an instrument and no generated figure', () => {
  expect(instruments.find(({ symbol }) => symbol === '2317')).toEqual({
    symbol: '2317',
    name: '鴻海',
    name_en: 'Hon Hai',
    kind: 'stock',
    market: 'TWSE',
    currency: 'TWD',
    sector: '31',
    aliases: 'Foxconn|富士康|鴻海精密',
  });
});
