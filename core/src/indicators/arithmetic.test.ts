import { expect, test } from 'vitest';
import { calculateProduct, calculateRatio, roundValue } from './arithmetic';

test.each([0, -2, null, undefined])('a ratio with a denominator of %s is null', (denominator) => {
  expect(calculateRatio(10, denominator)).toBeNull();
});

test('a product with a missing factor is null', () => {
  expect(calculateProduct(10, null)).toBeNull();
});

test.each([NaN, Infinity])('%d rounds to null', (value) => {
  expect(roundValue(value)).toBeNull();
});
