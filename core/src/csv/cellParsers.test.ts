import { expect, test } from 'vitest';
import { cleanCell, findDate, parseDate, parseMonth, parseNumber } from './cellParsers';

test.each([
  ['1,234,567.5', 1234567.5],
  ['+0.15', 0.15],
  ['−0.15', -0.15],
  ['(1,200)', -1200],
  ['12.15%', 12.15],
  ['１４６', 146],
  ['1.2E+03', 1200],
  ['9007199254740991', 9007199254740991],
])('parseNumber reads %s as %d', (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

test.each(['', '41,39', '0,123', '1.234,5', '0x10', '1e400', 'about 5'])(
  'parseNumber rejects "%s"',
  (text) => {
    expect(parseNumber(text)).toBeUndefined();
  },
);

test.each([
  '1150929',
  '115/09/29',
  '115年09月29日',
  '20260929',
  '2026.09.29',
  '2026/9/29',
  '2026-09-29 00:00:00-04:00',
])('parseDate reads %s as 2026-09-29', (text) => {
  expect(parseDate(text)).toBe('2026-09-29');
});

test.each(['01/02/2026', '26/01/02', '2026-02-30', '46024', '1899-12-31', '2200-01-01'])(
  'parseDate rejects %s',
  (text) => {
    expect(parseDate(text)).toBeUndefined();
  },
);

test.each(['1900-01-01', '2199-12-31'])('parseDate accepts %s, at an end of its range', (text) => {
  expect(parseDate(text)).toBe(text);
});

test.each(['11508', '115/8', '202608', '2026-08', '2026/8/1'])(
  'parseMonth reads %s as 2026-08',
  (text) => {
    expect(parseMonth(text)).toBe('2026-08');
  },
);

test('parseMonth rejects a 13th month', () => {
  expect(parseMonth('2026-13')).toBeUndefined();
});

test("findDate reads the date in a report's title", () => {
  expect(findDate('115年09月11日 三大法人買賣超日報')).toBe('2026-09-11');
});

test.each(['12"', '="0050', 'size="12"'])('cleanCell keeps %s, which is not wrapped', (cell) => {
  expect(cleanCell(cell)).toBe(cell);
});
