import Big from 'big.js';
import { expect, test } from 'vitest';
import { getTickSize, roundToTick } from './tickSizes';

test.each([
  ['2330', 9.99, 0.01],
  ['2330', 10, 0.05],
  ['2330', 50, 0.1],
  ['2330', 100, 0.5],
  ['2330', 500, 1],
  ['2330', 1000, 5],
  ['0050', 49.99, 0.01],
  ['0050', 50, 0.05],
  ['0050', 150, 0.05],
  ['01001T', 15, 0.01],
  ['020000', 15, 0.01],
])('the tick size of %s at %d is %d', (code, price, expectedTickSize) => {
  expect(getTickSize(code, price)).toBe(expectedTickSize);
});

test('roundToTick rounds half up by default', () => {
  expect(roundToTick('2330', 14.525)).toBe(14.55);
});

test('roundToTick applies the given rounding mode', () => {
  expect(roundToTick('2330', 1004.3, Big.roundDown)).toBe(1000);
});
