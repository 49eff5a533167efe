import { describe, expect, test } from 'vitest';
import {
  calculateKd,
  calculateMacd,
  calculateMovingAverage,
  calculateRsi,
} from './technicalSeries';

function createFlatBars(closes) {
  return closes.map((close) => ({ high: close, low: close, close }));
}

test('the moving average starts once it has a full period', () => {
  expect(calculateMovingAverage([10, 20, 30, 70], 3)).toEqual([null, null, 20, 40]);
});

test('fewer prices than the period have no moving average', () => {
  expect(calculateMovingAverage([10, 20], 3)).toEqual([null, null]);
});

describe('RSI', () => {
  test("matches StockCharts' 14-day example", () => {
    const closes = [
      44.3389, 44.0902, 44.1497, 43.6124, 44.3278, 44.8264, 45.0955, 45.4245, 45.8433, 46.0826,
      45.8931, 46.0328, 45.614, 46.282, 46.282, 46.0028, 46.0328, 46.4116, 46.2222, 45.6439,
      46.2122, 46.2521, 45.7137, 46.4515, 45.7835, 45.3548, 44.0288, 44.1783, 44.2181, 44.5672,
      43.4205, 42.6628, 43.1314,
    ];
    const expected = [
      70.53, 66.32, 66.55, 69.41, 66.36, 57.97, 62.93, 63.26, 56.06, 62.38, 54.71, 50.42, 39.99,
      41.46, 41.87, 45.46, 37.3, 33.08, 37.77,
    ];

    expect(calculateRsi(closes).slice(14)).toEqual(
      expected.map((value) => expect.closeTo(value, 2)),
    );
  });

  test("matches the 5-day example of Achelis's Technical Analysis from A to Z", () => {
    const closes = [
      37.875, 39.5, 38.75, 39.8125, 40.0, 39.875, 40.1875, 41.25, 41.125, 41.625, 41.25, 40.1875,
      39.9375, 39.9375, 40.5, 41.9375, 42.25, 42.25, 41.875, 41.875,
    ];
    const expected = [
      76.6667, 78.8679, 84.9158, 81.4863, 84.5968, 73.0851, 49.3173, 45.0119, 45.0119, 57.9252,
      75.9596, 78.4676, 78.4676, 65.6299, 65.6299,
    ];

    expect(calculateRsi(closes, 5).slice(5)).toEqual(
      expected.map((value) => expect.closeTo(value, 3)),
    );
  });

  test('is 50 for a price that has not moved', () => {
    expect(calculateRsi([10, 10, 10, 11], 2)).toEqual([null, null, 50, 100]);
  });
});

describe('KD', () => {
  test('moves a third of the way from 50 on each bar', () => {
    const series = calculateKd(createFlatBars([10, 11, 12, 13, 14, 15, 16, 20, 19.5]));

    expect(series.slice(7)).toEqual([null, { k: 65, d: 55 }]);
  });

  test('does not read a later bar', () => {
    expect(calculateKd(createFlatBars([...Array(9).fill(10), 20]))[8]).toEqual({ k: 50, d: 50 });
  });

  test('stays at 50 while the range is zero', () => {
    expect(calculateKd(createFlatBars(Array(9).fill(10))).at(-1)).toEqual({ k: 50, d: 50 });
  });
});

describe('MACD', () => {
  test("matches StockCharts' example", () => {
    const closes = [
      30.2, 30.28, 30.45, 29.35, 29.35, 29.29, 28.83, 28.73, 28.67, 28.85, 28.64, 27.68, 27.21,
      26.87, 27.41, 26.94, 26.52, 26.52, 27.09, 27.69, 28.45, 28.53, 28.67, 29.01, 29.87, 29.8,
      29.75, 30.65, 30.6, 30.76, 31.17, 30.89, 30.04, 30.66, 30.6, 31.97, 32.1, 32.03, 31.63, 31.85,
      32.71, 32.76, 32.58, 32.13, 33.12, 33.19, 32.52, 32.44, 33.22, 32.83, 33.62, 33.75, 33.6,
      34.08, 34.58, 34.22, 34.77, 34.74, 35.01, 34.94, 34.42, 34.4, 34.16, 33.34, 33.39, 33.51,
      33.96, 34.42, 34.72, 33.94, 33.66, 34.51, 34.87, 34.75, 35.17, 36.16, 36.45, 36.03, 36.45,
      36.74, 36.61, 36.83, 36.84, 36.89, 36.38, 35.99, 35.86, 35.88, 35.73, 36.07, 35.6,
    ];

    expect(calculateMacd(createFlatBars(closes)).at(-1)).toEqual({
      macd: expect.closeTo(0.428896587, 6),
      signal: expect.closeTo(0.6113662036, 6),
      histogram: expect.closeTo(-0.1824696166, 6),
    });
  });

  test('starts at the 26th bar', () => {
    expect(calculateMacd(createFlatBars(Array(26).fill(100))).findIndex(Boolean)).toBe(25);
  });

  test('weights the close twice against the high and the low', () => {
    const bars = [...createFlatBars(Array(25).fill(100)), { high: 140, low: 100, close: 100 }];

    // The input rises by 10, of which the averages take 2/13 and 2/27.
    expect(calculateMacd(bars).at(-1).macd).toBeCloseTo(0.7977, 4);
  });
});
