import { createChartCandles } from '@hongpan/core/test/candleFixtures';
import { expect, test } from 'vitest';
import { createChartLayout } from './chartLayout';

const LAST_TWO_CANDLES = { slotCount: 2, endOffset: 0 };

test('the price scale leaves out the candles beyond the viewport', () => {
  const { priceScale } = createChartLayout(
    createChartCandles([900, 100, 110]),
    LAST_TWO_CANDLES,
    300,
  );

  expect(priceScale.max).toBeCloseTo(110, 0);
});

test('the price scale includes the visible moving averages', () => {
  const candles = createChartCandles([600, 100, 100, 100, 100]);

  expect(createChartLayout(candles, LAST_TWO_CANDLES, 300).priceScale.max).toBeCloseTo(200, 0);
});
