import { expect, test } from 'vitest';
import { countStreak } from './streaks';

test.each([
  [[true, false], 0],
  [[false, true, true], 2],
  [[true], null],
  [[false, null, true], null],
  [[null, true, true, true, true, true], 5],
])('the streak of %j is %s', (outcomes, expectedLength) => {
  expect(countStreak(outcomes)).toBe(expectedLength);
});
