import { expect, test } from 'vitest';
import { formatLargeAmount, formatNumber, formatSignedPercent } from './numbers';

test('formatNumber groups thousands and pads the decimals', () => {
  expect(formatNumber(1234567.5, 2)).toBe('1,234,567.50');
});

test('formatNumber rounds half up in decimal', () => {
  expect(formatNumber(1.005, 2)).toBe('1.01');
});

test('formatNumber shows a dash for an unknown value', () => {
  expect(formatNumber(null)).toBe('—');
});

test.each([
  [1.5, '+1.50%'],
  [-1.03, '−1.03%'],
  [0, '0.00%'],
  [0.001, '0.00%'],
  [-0.001, '0.00%'],
  [null, '—'],
])('formatSignedPercent formats %s as %s', (percent, expectedText) => {
  expect(formatSignedPercent(percent)).toBe(expectedText);
});

test.each([
  [9_999, 'zh-TW', '9,999'],
  [12_345, 'zh-TW', '1.23萬'],
  [123_456_789, 'zh-TW', '1.23億'],
  [-123_456_789_000, 'zh-TW', '−1,235億'],
  [123_456_789, 'en', '123.5M'],
])('formatLargeAmount formats %d in %s as %s', (amount, language, expectedText) => {
  expect(formatLargeAmount(amount, language)).toBe(expectedText);
});
