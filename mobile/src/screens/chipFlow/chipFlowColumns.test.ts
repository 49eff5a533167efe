import { expect, test } from 'vitest';
import { convertToLots, createChangeColumn } from './chipFlowColumns';

test.each([
  [1_234_500, '+1,235', 'priceUp'],
  [-1_234_500, '−1,235', 'priceDown'],
  [-300, '0', 'textPrimary'],
  [null, '—', 'textPrimary'],
])('%s net shares show as %s lots in %s', (netShares, expectedText, expectedColor) => {
  const { getText, getColor } = createChangeColumn('Foreign', convertToLots);

  expect([getText(netShares), getColor(netShares)]).toEqual([expectedText, expectedColor]);
});
