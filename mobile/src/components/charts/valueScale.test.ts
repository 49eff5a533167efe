import { expect, test } from 'vitest';
import { createValueScale, listGridValues } from './valueScale';

test('the highest known value is at the top and the lowest at the bottom', () => {
  const scale = createValueScale([50, null, 150], 10, 110);

  expect([150, 125, 50].map(scale.getY)).toEqual([10, 35, 110]);
});

test('a constant value is centered', () => {
  expect(createValueScale([7, 7], 10, 110).getY(7)).toBe(60);
});

test.each([
  [2310, 2490, [2350, 2400, 2450]],
  [13.9, 15.6, [14, 14.5, 15, 15.5]],
  [100, 100, [100]],
])('the grid from %s to %s has round values', (min, max, expectedValues) => {
  expect(listGridValues({ min, max })).toEqual(expectedValues);
});
