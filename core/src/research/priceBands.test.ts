import { expect, test } from 'vitest';
import { calculateMultipleBand, calculateYieldBand, getPriceZone } from './priceBands';

test('rounds the prices of a multiple to cents', () => {
  const inputs = { per_share: 1.11, range: { low: 10.1, mean: 12.5, high: 15.9 }, reason: null };

  expect(calculateMultipleBand(inputs)).toEqual({ cheap: 11.21, fair: 13.88, expensive: 17.65 });
});

test('rounds the prices of a yield to cents', () => {
  const inputs = { per_share: 2, range: { low: 3, mean: 6, high: 7 }, reason: null };

  expect(calculateYieldBand(inputs)).toEqual({ cheap: 28.57, fair: 33.33, expensive: 66.67 });
});

test.each([
  [60, 'cheap'],
  [85, 'below_fair'],
  [86, 'above_fair'],
  [110, 'expensive'],
])('a price of %d in a band of 60, 85 and 110 is %s', (price, expectedZone) => {
  expect(getPriceZone(price, { cheap: 60, fair: 85, expensive: 110 })).toBe(expectedZone);
});
