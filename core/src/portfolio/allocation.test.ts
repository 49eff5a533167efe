import Big from 'big.js';
import { expect, test } from 'vitest';
import { createInstrument, serializeDecimals } from '../../test/portfolioFixtures';
import { allocateBySector, calculateExposures, calculateUntracedValue } from './allocation';

function createHolding(symbol, marketValue, overrides) {
  return { instrument: createInstrument(symbol, overrides), marketValue: new Big(marketValue) };
}

const HOLDINGS = [
  createHolding('2330', 200_000, { sector: '24' }),
  createHolding('2303', 50_000, { sector: '24' }),
  createHolding('0050', 300_000),
  createHolding('0052', 100_000),
  createHolding('INTC', 10_000),
];

const CONSTITUENTS = [
  { etf_symbol: '0050', symbol: '2330', weight: 57.5 },
  { etf_symbol: '0050', symbol: '2317', weight: 5 },
  { etf_symbol: '0052', symbol: '2330', weight: 70 },
];

test('sums holdings by sector or asset class, largest first', () => {
  expect(serializeDecimals(allocateBySector(HOLDINGS))).toEqual([
    { category: { assetClass: 'etf' }, value: '400000' },
    { category: { sector: '24' }, value: '250000' },
    { category: { assetClass: 'foreignStock' }, value: '10000' },
  ]);
});

test("adds a company's weight in each ETF to what is held directly", () => {
  expect(serializeDecimals(calculateExposures(HOLDINGS, CONSTITUENTS))).toMatchObject([
    { symbol: '2330', directValue: '200000', etfValue: '242500', value: '442500' },
    { symbol: '2303', directValue: '50000', etfValue: '0' },
    { symbol: '2317', directValue: '0', etfValue: '15000' },
    { symbol: 'INTC', directValue: '10000', etfValue: '0' },
  ]);
});

test('counts an ADR as its Taiwan company', () => {
  const holdings = [createHolding('TSM', 30_000, { kind: 'adr' }), createHolding('2330', 20_000)];

  expect(serializeDecimals(calculateExposures(holdings, []))).toMatchObject([
    { symbol: '2330', value: '50000' },
  ]);
});

test('reports the part of the ETFs whose holdings are not known', () => {
  const exposures = calculateExposures(HOLDINGS, CONSTITUENTS);

  expect(calculateUntracedValue(HOLDINGS, exposures).toFixed()).toBe('142500');
});

test('a cryptocurrency is no foreign stock', () => {
  const holdings = [createHolding('BTC-USD', 30_000, { kind: 'crypto', market: 'CRYPTO' })];

  expect(allocateBySector(holdings)).toMatchObject([{ category: { assetClass: 'other' } }]);
});

test('leaves out only a category without any value', () => {
  const holdings = [createHolding('0050', 0), createHolding('INTC', 0.5)];

  expect(allocateBySector(holdings)).toMatchObject([{ category: { assetClass: 'foreignStock' } }]);
});

test('leaves out the companies of an ETF that has no value', () => {
  expect(calculateExposures([], CONSTITUENTS)).toEqual([]);
});

test('an ADR that is held alone keeps its own symbol', () => {
  const holdings = [createHolding('TSM', 30_000, { kind: 'adr' })];

  expect(calculateExposures(holdings, [])).toMatchObject([{ symbol: 'TSM' }]);
});
