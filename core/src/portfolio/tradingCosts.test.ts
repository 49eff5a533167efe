import Big from 'big.js';
import { expect, test } from 'vitest';
import { estimateSaleCharges, parseBrokerDiscount } from './tradingCosts';

test.each([
  ['a stock', '2317', '2026-12-31', 1000, 100_000, 142 + 300],
  ['a stock whose fee and tax round down', '2317', '2026-12-31', 1000, 100_300, 142 + 300],
  ['an ETF', '0050', '2026-12-31', 1000, 100_000, 142 + 100],
  ['a preferred stock', '2881A', '2026-12-31', 1000, 100_000, 142 + 300],
  ['an ETN', '020000', '2026-12-31', 1000, 100_000, 142 + 100],
  ['a TDR', '9105', '2026-12-31', 1000, 100_000, 142 + 100],
  ['a REIT', '01001T', '2026-12-31', 1000, 100_000, 142],
  ['a bond ETF on the last day of its exemption', '00679B', '2026-12-31', 1000, 100_000, 142],
  ['a bond ETF after its exemption', '00679B', '2027-01-01', 1000, 100_000, 142 + 100],
  ['a lot at the minimum fee', '2409', '2026-12-31', 1000, 10_000, 20 + 30],
  ['an odd lot at the minimum fee', '2409', '2026-12-31', 1, 10, 1],
  ['no shares', '2409', '2026-12-31', 0, 0, 0],
  ['a foreign stock', 'INTC', '2026-12-31', 1000, 100_000, 0],
  ['an ETF that trades in a foreign currency', '00636K', '2026-12-31', 1000, 100_000, 0],
])('estimates the fee and tax of selling %s', (_name, symbol, date, shares, amount, expected) => {
  const order = { symbol, date, shares: new Big(shares), amount: new Big(amount) };

  expect(estimateSaleCharges(order, 1).toNumber()).toBe(expected);
});

test.each([
  ['6折', 0.6],
  ['2.8 折', 0.28],
  ['２．８', 0.28],
  ['28折', 0.28],
  ['65', 0.65],
  ['168折', 0.168],
  ['1折', 0.1],
  ['11折', 0.11],
  ['10', 1],
  ['100', 1],
  ['101', 0.101],
  ['', 1],
])('reads the discount "%s" as %d of the fee', (text, expectedFraction) => {
  expect(parseBrokerDiscount(text)).toBe(expectedFraction);
});

test.each(['0.6', '0', '-6', '28.5', '1000', '折', '60%'])('rejects the discount "%s"', (text) => {
  expect(parseBrokerDiscount(text)).toBeNull();
});
