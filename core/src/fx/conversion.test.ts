import { expect, test } from 'vitest';
import { convertAmount, parseAmount } from './conversion';

test.each([
  ['1,000', 1000],
  ['$1,234.56', 1234.56],
  ['０', 0],
  ['41,39', null],
  ['-5', null],
  ['100,000,000,000', 1e11],
  ['100,000,000,001', null],
])('parses the amount "%s" as %s', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

test('converts in decimal', () => {
  expect(convertAmount(3, 32.135)).toBe(96.405);
});
