import { expect, test } from 'vitest';
import { canCombinePrices, getRankingDate, selectDailyRun } from './priceDates';

/** Returns a bar for each of `days` in July 2026. */
function createJulyBars(days) {
  return days.map((day) => ({ date: `2026-07-${String(day).padStart(2, '0')}` }));
}

test.each([
  ['2026-07-15', true],
  ['2026-07-16', false],
])('prices of 2026-07-01 and %s can go into one figure: %s', (date, expected) => {
  expect(canCombinePrices(['2026-07-01', date])).toBe(expected);
});

test.each([
  ['spans a gap of 14 days', [2, 16, 17, 18], [2, 16, 17, 18]],
  ['starts after a gap of 15 days', [1, 16, 17, 18], [16, 17, 18]],
  ['has three bars within 18 days', [2, 11, 20], [2, 11, 20]],
  ['drops the first of three bars over 19 days', [1, 11, 20], [11, 20]],
])('a daily run %s', (_description, days, expectedDays) => {
  expect(selectDailyRun(createJulyBars(days))).toEqual(createJulyBars(expectedDays));
});

test('a ranking describes the median date of its quotes', () => {
  const dates = ['2026-09-11', '2026-09-07', '2026-09-10', '2026-09-08', '2026-09-09'];

  expect(getRankingDate(dates.map((trading_date) => ({ trading_date })))).toBe('2026-09-09');
});
