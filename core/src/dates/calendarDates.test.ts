import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { addToDate, formatIsoDate, isWeekend } from './calendarDates';

test.each([
  ['2026-12-31', { days: 1 }, '2027-01-01'],
  ['2026-01-31', { months: 1 }, '2026-02-28'],
  ['2026-03-31', { months: -4 }, '2025-11-30'],
  ['2024-02-29', { years: -1 }, '2023-02-28'],
  ['2026-01-31', { months: 1, days: 1 }, '2026-03-01'],
])('%s plus %j is %s', (date, duration, expectedDate) => {
  expect(addToDate(date, duration)).toBe(expectedDate);
});

test('the weekend is Saturday and Sunday', () => {
  const fridayToMonday = ['2026-09-11', '2026-09-12', '2026-09-13', '2026-09-14'];

  expect(fridayToMonday.map(isWeekend)).toEqual([false, true, true, false]);
});

test('formatIsoDate rejects an invalid date', () => {
  expect(() => formatIsoDate(DateTime.utc(2026, 2, 30))).toThrow('dateTime is invalid');
});
