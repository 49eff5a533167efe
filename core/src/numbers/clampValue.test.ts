import { expect, test } from 'vitest';
import { clampValue } from './clampValue';

test.each([
  [-1, 0],
  [5, 5],
  [11, 10],
])('%d clamped between 0 and 10 is %d', (value, expected) => {
  expect(clampValue(value, 0, 10)).toBe(expected);
});
