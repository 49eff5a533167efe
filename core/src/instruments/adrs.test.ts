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

test('returns null without an exchange rate', () => {
  expect(compareAdrPrice({ ...QUOTES, usdTwd: undefined }, ADR_TERMS.get('TSM'))).toBeNull();
});

test('returns null for an outdated ADR price', () => {
  const adr = { last: 81.4, trading_date: '2022-11-25' };

  expect(compareAdrPrice({ ...QUOTES, adr }, ADR_TERMS.get('TSM'))).toBeNull();
});
