import { expect, test } from 'vitest';
import { calculateTableFontScale } from './tableFontScale';

test.each([
  [20, 1.3],
  [40, 1.25],
  [60, 1],
])('limits a 300-point row of %i characters to a scale of %d', (characterCount, expectedScale) => {
  const scale = calculateTableFontScale({ rowWidth: 300, characterCount, fontSize: 10 }, 1.3);

  expect(scale).toBe(expectedScale);
});
