import { expect, test } from 'vitest';
import { calculateCrossRate, findCrossLegs } from './crossLegs';

const STORED_RATES = new Map([
  ['USDTWD', 32],
  ['USDGBP', 0.8],
  ['USDJPY', 155],
  ['EURUSD', 1.25],
]);

test.each([
  ['TWDGBP', 0.025],
  ['GBPTWD', 40],
  ['TWDUSD', 0.03125],
  ['JPYTWD', 0.206451613],
  ['EURTWD', 40],
  ['USDEUR', 0.8],
  ['JPYEUR', 0.00516129032],
])('crosses %s through USD to %d', (symbol, expectedRate) => {
  const legs = findCrossLegs(symbol, STORED_RATES);

  expect(calculateCrossRate(legs, (rate) => rate)).toBe(expectedRate);
});

test.each([
  ['a stored pair', 'USDTWD'],
  ['an unknown currency', 'TWDXYZ'],
  ['a currency with itself', 'TWDTWD'],
  ['a stock', 'GOOGL'],
])('finds no legs for %s', (_description, symbol) => {
  expect(findCrossLegs(symbol, STORED_RATES)).toBeNull();
});
