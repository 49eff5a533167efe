import { expect, test } from 'vitest';
import { createBars } from '../../test/stockFixtures';
import { calculateYearRange } from './yearRange';

const YEAR_BARS = createBars([80, ...Array(362).fill(100), 120, 110]);

test.each([
  ['a year', YEAR_BARS, null, { high_52w: 120, low_52w: 80 }],
  ['its listing day', YEAR_BARS.slice(-1), '2026-12-31', { high_52w: 110, low_52w: 110 }],
  ['two days', YEAR_BARS.slice(-2), null, { high_52w: null, low_52w: null }],
  [
    'two days a year apart',
    [YEAR_BARS[0], YEAR_BARS.at(-1)],
    null,
    { high_52w: null, low_52w: null },
  ],
  [
    'the two days since its listing',
    YEAR_BARS.slice(-2),
    '2026-12-30',
    { high_52w: 120, low_52w: 110 },
  ],
])(
  'gives the 52-week range of a stock with the bars of %s',
  (_description, bars, listedOn, expectedRange) => {
    expect(calculateYearRange(bars, listedOn)).toEqual(expectedRange);
  },
);
