import { expect, test } from 'vitest';
import { INDICATORS, isQuoteIndicatorKey } from './indicatorCatalog';

test.each([
  ['quote', 8],
  ['technical', 11],
  ['chip_flow', 9],
  ['fundamental', 34],
])('the %s category has %d indicators', (category, expectedCount) => {
  expect(INDICATORS.filter((indicator) => indicator.category === category)).toHaveLength(
    expectedCount,
  );
});

test.each([
  ['market_cap', true],
  ['pe', false],
])('%s follows the live quote: %s', (key, expected) => {
  expect(isQuoteIndicatorKey(key)).toBe(expected);
});
