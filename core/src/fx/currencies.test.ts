import { expect, test } from 'vitest';
import { getCurrency } from './currencies';

test.each([
  ['TWD', 2],
  ['USD', 2],
  ['JPY', 0],
  ['KRW', 0],
  ['NOK', 2],
])('an amount in %s has %d decimals', (code, expectedDecimals) => {
  expect(getCurrency(code).decimals).toBe(expectedDecimals);
});
