import { expect, onTestFinished, test, vi } from 'vitest';
import { formatMonth, getMonth } from './monthDates';

test.each(['Asia/Taipei', 'America/Los_Angeles'])('starts a week on Sunday in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => vi.unstubAllEnvs());

  const { weeks } = getMonth('2026-09-01', 0);

  expect(weeks[0].slice(0, 4)).toEqual([null, null, '2026-09-01', '2026-09-02']);
});

test.each([
  ['2026-02-10', 4],
  ['2026-09-10', 5],
  ['2026-08-10', 6],
])('gives the month of %s %i weeks', (date, expectedCount) => {
  expect(getMonth(date, 0).weeks).toHaveLength(expectedCount);
});

test('moves from the 31st to a shorter month of the next year', () => {
  expect(getMonth('2027-12-31', 2)).toMatchObject({
    firstDate: '2028-02-01',
    lastDate: '2028-02-29',
  });
});

test.each([
  ['en', 'Sep 2026'],
  ['zh-TW', '2026年9月'],
])('formats a month in %s', (language, expectedText) => {
  expect(formatMonth('2026-09-01', language)).toBe(expectedText);
});
