import { getCurrency } from '@hongpan/core/fx/currencies';
import { expect, test } from 'vitest';
import { formatConvertedAmount } from './formatConvertedAmount';

test.each([
  [39_506.005, 'TWD', '39,506.01'],
  [4843.75, 'JPY', '4,844'],
  [4.84375, 'JPY', '4.844'],
  [0.0000384615, 'USD', '0.00003846'],
  [0, 'USD', '0.00'],
  [null, 'USD', '—'],
])('formats %s %s as %s', (amount, code, expectedText) => {
  expect(formatConvertedAmount(amount, getCurrency(code))).toBe(expectedText);
});
