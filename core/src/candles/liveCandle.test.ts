import { expect, test } from 'vitest';
import { createChartCandles } from '../../test/candleFixtures';
import { addIndicators } from './candleIndicators';
import { updateLastCandle } from './liveCandle';

const QUOTE = { trading_date: '2026-09-11', last: 105, high: 107, low: 99, volume: 1500 };

test("a quote sets the last candle's close and widens its range", () => {
  const candles = updateLastCandle(createChartCandles([100]), 'day', 1000, QUOTE);

  expect(candles).toMatchObject([{ open: 100, high: 107, low: 99, close: 105, volume: 1500 }]);
});

test("a week's candle keeps the range and volume of its earlier sessions", () => {
  const weekCandles = createChartCandles([100], { high: 120, low: 90, volume: 9000 });

  const candles = updateLastCandle(weekCandles, 'week', 1000, QUOTE);

  expect(candles).toMatchObject([{ high: 120, low: 90, volume: 9500 }]);
});

test('a quote moves the last moving average', () => {
  const candles = updateLastCandle(createChartCandles(Array(6).fill(100)), 'day', 1000, QUOTE);

  expect(candles.map((candle) => candle.ma5)).toEqual([null, null, null, null, 100, 101]);
});

test.each(['ma60', 'k', 'd', 'rsi', 'histogram'])(
  'the live %s equals that of the whole history',
  (key) => {
    const closes = Array.from({ length: 600 }, (_, index) => 100 + 10 * Math.sin(index / 7));

    const candles = updateLastCandle(createChartCandles(closes), 'day', 1000, QUOTE);

    expect(candles.at(-1)[key]).toBeCloseTo(addIndicators(candles, 'day').at(-1)[key], 3);
  },
);

test('a quote without a volume leaves the volume unknown', () => {
  const rateCandles = createChartCandles([100], { volume: null });

  const candles = updateLastCandle(rateCandles, 'day', null, { ...QUOTE, volume: null });

  expect(candles).toMatchObject([{ volume: null }]);
});

test("a candle without a volume takes the quote's", () => {
  const candles = updateLastCandle(createChartCandles([100], { volume: null }), 'day', null, QUOTE);

  expect(candles).toMatchObject([{ volume: 1500 }]);
});

test.each(['2026-09-10', '2026-09-14'])('a quote of %s changes nothing', (trading_date) => {
  const candles = createChartCandles([100]);

  expect(updateLastCandle(candles, 'day', 1000, { ...QUOTE, trading_date })).toBe(candles);
});
