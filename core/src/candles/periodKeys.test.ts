import { expect, test } from 'vitest';
import { getPeriodKey } from './periodKeys';

test.each([
  ['day', '2026-09-10', '2026-09-11', false],
  ['week', '2026-09-07', '2026-09-13', true],
  ['week', '2026-09-13', '2026-09-14', false],
  ['week', '2026-12-31', '2027-01-01', true],
  ['month', '2026-09-01', '2026-09-30', true],
  ['month', '2025-09-30', '2026-09-30', false],
])('one %s holds both %s and %s: %s', (period, firstDate, secondDate, expected) => {
  expect(getPeriodKey(firstDate, period) === getPeriodKey(secondDate, period)).toBe(expected);
});
