import { expect, test } from 'vitest';
import { calculatePrecedence } from './sourcePrecedence';

test.each([
  ['report', 'open_data'],
  ['open_data', 'profile'],
  ['profile', 'notice'],
  ['notice', 'csv_table'],
  ['csv_table', 'bundled'],
  ['bundled', 'symbol_directory'],
  ['symbol_directory', 'snapshot'],
])('%s takes precedence over %s of the same date', (source, otherSource) => {
  expect(calculatePrecedence(source, '2026-09-10')).toBeGreaterThan(
    calculatePrecedence(otherSource, '2026-09-10'),
  );
});

test("a notice takes precedence over the previous day's report", () => {
  expect(calculatePrecedence('notice', '2026-09-11')).toBeGreaterThan(
    calculatePrecedence('report', '2026-09-10'),
  );
});

test("a report takes precedence over the next day's snapshot", () => {
  expect(calculatePrecedence('report', '2026-09-10')).toBeGreaterThan(
    calculatePrecedence('snapshot', '2026-09-11'),
  );
});
