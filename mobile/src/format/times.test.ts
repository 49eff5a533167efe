import { expect, test } from 'vitest';
import { formatTimestamp } from './times';

const CLOSE_TIME = Date.parse('2026-09-11T13:30:00+08:00');

test('a timestamp from today shows only the time', () => {
  const currentTime = Date.parse('2026-09-11T23:59:00+08:00');

  expect(formatTimestamp(CLOSE_TIME, currentTime, 'Asia/Taipei')).toBe('13:30');
});

test('a timestamp from another day shows its date', () => {
  const currentTime = Date.parse('2026-09-12T00:01:00+08:00');

  expect(formatTimestamp(CLOSE_TIME, currentTime, 'Asia/Taipei')).toBe('09/11 13:30');
});

test('a timestamp from over half a year ago shows its year', () => {
  const currentTime = Date.parse('2027-09-12T10:00:00+08:00');

  expect(formatTimestamp(CLOSE_TIME, currentTime, 'Asia/Taipei')).toBe('2026/09/11');
});
