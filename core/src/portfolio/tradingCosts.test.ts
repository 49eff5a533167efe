import Big from 'big.js';
import { expect, test } from 'vitest';
import { estimateSaleCharges, parseBrokerDiscount } from './tradingCosts';

test.each([
  ['a stock', '2317', '2026-12-31', 1000, 100_000, 142 + 300],
  ['a stock whose fee and tax round down', '2317', '2026-12-31', 1000, 100_300, 142 + 300],
  ['an ETF', '0050', '2026-12-31', 1000, 100_000, 142 + 100],
  ['a bond ETF on the last day of its exemption', '00679B', '2026-12-31', 1000, 100_000, 142],
  ['a bond ETF after its exemption', '00679B', '2027-01-01', 1000, 100_000, 142 + 100],
  ['a lot at the minimum fee', '2409', '2026-12-31', 1000, 10_000, 20 + 30],
  ['an odd lot at the minimum fee', '2409', '2026-12-31', 10, 100, 1],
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
  ['10', 1],
  ['', 1],
])('reads the discount "%s" as %d of the fee', (text, expectedFraction) => {
  expect(parseBrokerDiscount(text)).toBe(expectedFraction);
});

test.each(['0.6', '0', '-6', '28.5', '1000', '折', '60%'])('rejects the discount "%s"', (text) => {
  expect(parseBrokerDiscount(text)).toBeNull();
});
