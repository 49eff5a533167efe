import { expect, test } from 'vitest';
import { getMarkerPosition } from './rangeScale';

test.each([
  [10, 0],
  [60, 1 / 6],
  [80, 1 / 2],
  [140, 5 / 6],
  [900, 1],
])('puts a price of %d in a band of 60, 80 and 140 at %f', (price, expectedPosition) => {
  expect(getMarkerPosition(price, { cheap: 60, fair: 80, expensive: 140 })).toBeCloseTo(
    expectedPosition,
  );
});

test('centers the price in a band of zero width', () => {
  expect(getMarkerPosition(50, { cheap: 50, fair: 50, expensive: 50 })).toBe(0.5);
});
