import { expect, test } from 'vitest';
import { parseTypedNumber } from './parseTypedNumber';

test.each([
  ['1,000', 1000],
  ['$1,234.56', 1234.56],
  ['NT$ 580', 580],
  [' 2.44149 ', 2.44149],
  ['１，０００．５', 1000.5],
  ['.5', 0.5],
  ['12.', 12],
  ['-3.5', -3.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['41,39', '0,123', '1,0000', '1.2.3', '1e3', '0x10', '12abc', '.', '-', ''])(
  'rejects "%s"',
  (text) => {
    expect(parseTypedNumber(text)).toBeNull();
  },
);

test('rejects a number that overflows', () => {
  expect(parseTypedNumber('9'.repeat(400))).toBeNull();
});
