import { expect, test } from 'vitest';
import { calculateTargetPrice, findFiringTick, isConditionMet } from './alertConditions';

/** Returns the price that fires `alert`. The first of `prices` precedes the ticks. */
function findFiringPrice(alert, prices, referencePrice = 100) {
  const ticks = prices.slice(1).map((last, index) => ({ previous_last: prices[index], last }));
  return findFiringTick({ needs_crossing: false, ...alert }, ticks, referencePrice)?.last;
}

test.each([
  ['above', 105, 26.5, 105],
  ['below', 20, null, 20],
  ['pct_up', 10, 26.5, 29.15],
  ['pct_down', 3, 91.5, 88.755],
  ['pct_up', 0.5, 0.00001234, 0.0000124017],
  ['pct_up', 10, null, null],
])('the target of %s %d from reference %s is %s', (type, value, referencePrice, expected) => {
  expect(calculateTargetPrice({ type, value }, referencePrice)).toBe(expected);
});

test.each([
  ['above', 101, [100, 100.5, 101, 102], 101],
  ['below', 99, [100, 99.5, 99, 98], 99],
  ['pct_up', 2, [100, 101.5, 102, 103], 102],
  ['pct_down', 2, [100, 98.5, 98, 97], 98],
])('%s %d fires on the first tick that equals its target', (type, value, prices, expected) => {
  expect(findFiringPrice({ type, value }, prices)).toBe(expected);
});

test('a new alert fires although the price was already past its target', () => {
  expect(findFiringPrice({ type: 'above', value: 100 }, [101, 102])).toBe(102);
});

test('compares percentages in decimal', () => {
  expect(findFiringPrice({ type: 'pct_up', value: 10 }, [29.1, 29.15], 26.5)).toBe(29.15);
});

test('a change that only rounds to the percentage does not fire', () => {
  expect(findFiringPrice({ type: 'pct_up', value: 3 }, [100, 102.996])).toBeUndefined();
});

test.each([
  ['above', [101, 102], undefined],
  ['above', [100, 102], undefined],
  ['above', [null, 102], undefined],
  ['above', [99, 102], 102],
  ['above', [101, 102, 99, 100], 100],
  ['below', [99, 98], undefined],
  ['below', [99, 101, 97], 97],
])('%s 100 that needs a crossing, with prices %j, fires at %s', (type, prices, expected) => {
  expect(findFiringPrice({ type, value: 100, needs_crossing: true }, prices)).toBe(expected);
});

test('a percent alert waits while the reference price is unknown', () => {
  expect(findFiringPrice({ type: 'pct_up', value: 3 }, [100, 110], null)).toBeUndefined();
});

test.each([
  [103, 100, true],
  [102.5, 100, false],
  [103, null, false],
])('a quote of %d from reference %s meets pct_up 3: %s', (last, reference_price, expected) => {
  expect(isConditionMet({ type: 'pct_up', value: 3 }, { last, reference_price })).toBe(expected);
});
