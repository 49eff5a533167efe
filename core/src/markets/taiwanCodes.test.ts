import { expect, test } from 'vitest';
import { getSecurityType } from './taiwanCodes';

test.each([
  ['2330', 'stock'],
  ['2881A', 'preferred'],
  ['0050', 'etf'],
  ['006208', 'etf'],
  ['00679B', 'etf'],
  ['01001T', 'reit'],
  ['020000', 'etn'],
  ['911608', 'tdr'],
  ['700123', null],
])('the security type of %s is %s', (code, expectedType) => {
  expect(getSecurityType(code)).toBe(expectedType);
});
