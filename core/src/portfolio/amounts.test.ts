import Big from 'big.js';
import { expect, test } from 'vitest';
import { calculatePercentage } from './amounts';

test.each([
  [2, 3, 66.67],
  [-50, 200, -25],
  [5, 0, null],
])('%d as a percentage of %d is %s', (part, whole, expected) => {
  expect(calculatePercentage(new Big(part), new Big(whole))).toBe(expected);
});
