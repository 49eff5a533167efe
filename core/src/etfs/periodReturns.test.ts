import { expect, test } from 'vitest';
import { calculatePeriodReturn, getPeriodStartDate } from './periodReturns';

test.each([
  ['1M', '2026-08-11'],
  ['3M', '2026-06-11'],
  ['6M', '2026-03-11'],
  ['1Y', '2025-09-11'],
  ['3Y', '2023-09-11'],
  ['5Y', '2021-09-11'],
])('the %s period to 2026-09-11 starts from %s', (period, expectedDate) => {
  expect(getPeriodStartDate(period, '2026-09-11')).toBe(expectedDate);
});

test.each([
  ['2026-08-11', 66.67],
  ['2026-06-01', null],
])('a last close before the month on %s gives a return of %s', (date, expectedReturn) => {
  const closes = [
    { date, close: 30 },
    { date: '2026-08-12', close: 40 },
    { date: '2026-09-11', close: 50 },
  ];

  expect(calculatePeriodReturn(closes, [], '1M')).toBe(expectedReturn);
});
