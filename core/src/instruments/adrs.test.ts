import { expect, test } from 'vitest';
import { ADR_TERMS, compareAdrPrice } from './adrs';

const QUOTES = {
  adr: { last: 412.5, trading_date: '2026-09-10' },
  homeStock: { last: 2400, trading_date: '2026-09-11' },
  usdTwd: { last: 32, trading_date: '2026-09-11' },
};

test('measures the premium of an ADR per Taiwan share', () => {
  const comparison = compareAdrPrice(QUOTES, ADR_TERMS.get('TSM'));

  expect(comparison).toEqual({ convertedPrice: 2640, premiumPercent: 10 });
});

test.each([
  ['UMC', '2303', 5],
  ['ASX', '3711', 2],
  ['CHT', '2412', 10],
  ['IMOS', '8150', 20],
])('%s represents %s at %d shares each', (symbol, homeSymbol, sharesPerAdr) => {
  expect(ADR_TERMS.get(symbol)).toEqual({ homeSymbol, sharesPerAdr });
});

test.each(['adr', 'homeStock', 'usdTwd'])('returns null without the %s quote', (key) => {
  expect(compareAdrPrice({ ...QUOTES, [key]: undefined }, ADR_TERMS.get('TSM'))).toBeNull();
});

test('returns null for an outdated ADR price', () => {
  const adr = { last: 81.4, trading_date: '2022-11-25' };

  expect(compareAdrPrice({ ...QUOTES, adr }, ADR_TERMS.get('TSM'))).toBeNull();
});
