import { expect, test } from 'vitest';
import { createBarPaths, createLinePath, getCandleColor } from './chartPaths';

test.each([
  ['closes above its open', { open: 90, close: 95 }, 'priceUp'],
  ['closes below its open', { open: 110, close: 105 }, 'priceDown'],
  ['is locked at its upper limit', { open: 110, close: 110 }, 'priceUp'],
  ['stays at its reference price', { open: 100, close: 100 }, 'textPrimary'],
])('colors a candle that %s', (_name, prices, expectedColor) => {
  expect(getCandleColor({ ...prices, reference_price: 100 })).toBe(expectedColor);
});

test('bars of one color share a path', () => {
  const paths = createBarPaths([
    { x: 5, startY: 40, endY: 10, color: 'priceUp' },
    { x: 10, startY: 10, endY: 20, color: 'priceDown' },
    { x: 15, startY: 20, endY: 15, color: 'priceUp' },
  ]);

  expect(paths).toEqual([
    ['priceUp', 'M5 10v30M15 15v5'],
    ['priceDown', 'M10 10v10'],
  ]);
});

test('a bar of no height is one point high', () => {
  const paths = createBarPaths([{ x: 5, startY: 10, endY: 10, color: 'priceUp' }]);

  expect(paths).toEqual([['priceUp', 'M5 9.5v1']]);
});

test('a line has a gap where a value is missing', () => {
  const points = [{ x: 1, y: 10 }, { x: 2, y: 20 }, null, { x: 4, y: 40 }, { x: 5, y: 50 }];

  expect(createLinePath(points)).toBe('M1 10L2 20M4 40L5 50');
});
