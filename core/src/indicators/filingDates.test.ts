import { expect, test } from 'vitest';
import { getFilingDeadline } from './filingDates';

test.each([
  [1, '2026-05-15'],
  [2, '2026-08-14'],
  [3, '2026-11-14'],
  [4, '2027-03-31'],
])('the statement of quarter %d of 2026 is due on %s', (quarter, expectedDate) => {
  expect(getFilingDeadline({ year: 2026, quarter })).toBe(expectedDate);
});
