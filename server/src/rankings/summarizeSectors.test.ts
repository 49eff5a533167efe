import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { expect, test } from 'vitest';
import { calculateBreadth, summarizeSectors } from './summarizeSectors';

function createStock({
  last,
  reference = 100,
  sector = '24',
  issuedShares = null,
  isCurrent = true,
}) {
  const quote = { last, reference_price: reference, ...calculateChange(last, reference) };
  return { instrument: { sector }, quote, issuedShares, isCurrent };
}

test("weights a sector's change by market value", () => {
  const stocks = [
    createStock({ last: 110, issuedShares: 3 }),
    createStock({ last: 90, issuedShares: 1 }),
  ];

  expect(summarizeSectors(stocks)).toMatchObject([{ name: '半導體業', change_pct: 5 }]);
});

test('weights stocks equally when none has a share count', () => {
  const stocks = [createStock({ last: 104 }), createStock({ last: 9.8, reference: 10 })];

  expect(summarizeSectors(stocks)).toMatchObject([{ change_pct: 1 }]);
});

test('gives a sector that has not traded on the latest day a null change', () => {
  const stocks = [createStock({ last: 110, isCurrent: false })];

  expect(summarizeSectors(stocks)).toMatchObject([{ change_pct: null, advancer_count: 0 }]);
});

test('does not count an unknown change as unchanged', () => {
  const stocks = [createStock({ last: 100 }), createStock({ last: 100, reference: null })];

  expect(calculateBreadth(stocks).unchanged_count).toBe(1);
});
