import { expect, test } from 'vitest';
import { truncateToMinute } from './durations';

test.each([
  [undefined, '2026-09-11T01:07:00Z'],
  [5, '2026-09-11T01:05:00Z'],
])('with intervalMinutes %s, 01:07:59 truncates to %s', (intervalMinutes, expectedTimestamp) => {
  const time = Date.parse('2026-09-11T01:07:59Z');

  expect(truncateToMinute(time, intervalMinutes)).toBe(Date.parse(expectedTimestamp));
});
