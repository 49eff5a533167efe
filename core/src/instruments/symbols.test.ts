import { expect, test } from 'vitest';
import { createSymbols } from '../../test/watchlistFixtures';
import { normalizeSymbol, symbolListSchema, symbolSchema } from './symbols';

test.each([
  [' 2330.tw ', '2330'],
  ['6488.TWO', '6488'],
  ['２３３０', '2330'],
  ['700.hk', '0700.HK'],
  ['00700.HK', '0700.HK'],
  ['600600.ss', '600600.SS'],
  ['twd/gbp', 'TWDGBP'],
  ['0050', '0050'],
])('normalizes "%s" to %s', (input, expectedSymbol) => {
  expect(normalizeSymbol(input)).toBe(expectedSymbol);
});

test('symbolSchema rejects text that is not a symbol', () => {
  expect(symbolSchema.safeParse('2330; DROP').success).toBe(false);
});

test('a symbol list holds each symbol once', () => {
  expect(symbolListSchema.parse('2330,intc,2330.TW')).toEqual(['2330', 'INTC']);
});

test.each([
  [200, true],
  [201, false],
])('a list of %d symbols is valid: %s', (symbolCount, expected) => {
  expect(symbolListSchema.safeParse(createSymbols(symbolCount).join()).success).toBe(expected);
});
