import { expect, test } from 'vitest';
import { calculateCrossBars } from './crossBars';

function createBars(closesByDate) {
  return Object.entries(closesByDate).map(([date, close]) => ({
    date,
    open: close,
    high: close,
    low: close,
    close,
    volume: 1,
  }));
}

function calculateTwdGbpCloses(usdTwdCloses, usdGbpCloses) {
  const bars = calculateCrossBars([
    { source: createBars(usdTwdCloses), isInverted: true },
    { source: createBars(usdGbpCloses), isInverted: false },
  ]);
  return bars.map(({ date, close }) => [date, close]);
}

test('keeps the last close of a leg on a day when only the other trades', () => {
  const closes = calculateTwdGbpCloses(
    { '2026-09-09': 32, '2026-09-11': 40 },
    { '2026-09-09': 0.8, '2026-09-10': 0.96 },
  );

  expect(closes).toEqual([
    ['2026-09-09', 0.025],
    ['2026-09-10', 0.03],
    ['2026-09-11', 0.024],
  ]);
});

test('starts once both legs have a price', () => {
  const closes = calculateTwdGbpCloses(
    { '2026-09-09': 30, '2026-09-10': 32 },
    { '2026-09-10': 0.8 },
  );

  expect(closes).toEqual([['2026-09-10', 0.025]]);
});

test('leaves a gap where the history of a leg has one', () => {
  const closes = calculateTwdGbpCloses(
    { '2026-01-05': 32 },
    { '2026-01-05': 0.8, '2026-09-10': 1 },
  );

  expect(closes).toEqual([['2026-01-05', 0.025]]);
});

test('swaps the high and the low of a reciprocal', () => {
  const bar = { date: '2026-09-10', open: 31.25, high: 40, low: 25, close: 32, volume: 1 };

  const bars = calculateCrossBars([{ source: [bar], isInverted: true }]);

  expect(bars).toEqual([
    { date: '2026-09-10', open: 0.032, high: 0.04, low: 0.025, close: 0.03125, volume: null },
  ]);
});

test('the range of a cross of two legs runs from its open to its close', () => {
  const usdTwdBar = { date: '2026-09-10', open: 40, high: 50, low: 25, close: 32, volume: 1 };

  const bars = calculateCrossBars([
    { source: [usdTwdBar], isInverted: true },
    { source: createBars({ '2026-09-10': 0.8 }), isInverted: false },
  ]);

  expect(bars).toMatchObject([{ open: 0.02, high: 0.025, low: 0.02, close: 0.025 }]);
});
