import { createChartCandles } from '@hongpan/core/test/candleFixtures';
import { expect, test } from 'vitest';
import { createChartLayout } from './chartLayout';

/** Lays out the last 15 of `closes`. */
function createPriceScale(closes, overrides) {
  const viewport = { slotCount: 15, endOffset: 0 };
  return createChartLayout(createChartCandles(closes, overrides), viewport, 300).priceScale;
}

test('the price scale leaves out an earlier candle, but fits its visible moving average', () => {
  expect(createPriceScale([600, 100, 100, 100, ...Array(15).fill(100)]).max).toBeCloseTo(200, 0);
});

test.each([
  [1000, 190],
  [null, 270],
])('with a volume of %s, the prices end at y = %s', (volume, expectedY) => {
  const { min, getY } = createPriceScale([100, 110], { volume });

  expect(getY(min)).toBe(expectedY);
});
