import { expect, test } from 'vitest';
import { findBetterIndex } from './findBetterIndex';

test.each([
  ['roe_pct', [10, 20], 1],
  ['pe', [10, 20], 0],
  ['pe', [null, 20], null],
  ['pe', [20, 20], null],
  ['last', [10, 20], null],
])('the better %s of %j has index %s', (key, values, expectedIndex) => {
  expect(findBetterIndex({ key, values })).toBe(expectedIndex);
});
