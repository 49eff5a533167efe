import { expect, test } from 'vitest';
import { createSeriesScale } from './seriesScale';

test('draws a loss downwards from the zero line', () => {
  const values = [1, -1];

  expect(createSeriesScale(values, 10).getBarPath(values)).toBe('M5 60V8M15 60V112');
});

test('breaks a line at an unknown value', () => {
  const values = [1, null, 2];

  expect(createSeriesScale(values, 10).getLinePath(values)).toBe('M5 60L5 60M25 8L25 8');
});
