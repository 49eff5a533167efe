import { expect, test } from 'vitest';
import { adjustBars, getAdjustmentFactor } from './splitAdjustment';

const BAR = { date: '2025-06-10', open: 188, high: 190, low: 186, close: 188.65, volume: 1000 };
const SPLIT = { ex_date: '2025-06-18', shares_before: 1, shares_after: 4 };

test('restates the prices and volume of a bar from before a split', () => {
  expect(adjustBars([BAR], [SPLIT], '2025-06-18')).toEqual([
    { date: '2025-06-10', open: 47, high: 47.5, low: 46.5, close: 47.1625, volume: 4000 },
  ]);
});

test('doubles a price from before a reverse split of 2 into 1', () => {
  const reverseSplit = { ...SPLIT, shares_before: 2, shares_after: 1 };

  expect(adjustBars([BAR], [reverseSplit], '2025-06-18')[0].close).toBe(377.3);
});

test('leaves the ex-date itself unadjusted', () => {
  expect(getAdjustmentFactor([SPLIT], '2025-06-18', '2025-12-31')).toBe(1);
});

test('ignores a split that is announced for a later date', () => {
  expect(getAdjustmentFactor([SPLIT], '2025-06-10', '2025-06-17')).toBe(1);
});

test('multiplies the factors of successive splits', () => {
  const laterSplit = { ex_date: '2025-09-01', shares_before: 1, shares_after: 2 };

  expect(getAdjustmentFactor([SPLIT, laterSplit], '2025-06-10', '2025-12-31')).toBe(0.125);
});

test('does not adjust for a cash dividend', () => {
  const dividend = { ...SPLIT, shares_after: 1, previous_close: 100, reference_price: 95 };

  expect(getAdjustmentFactor([dividend], '2025-06-10', '2025-12-31')).toBe(1);
});

test('uses reference price ÷ previous close when the share ratio is unknown', () => {
  const reduction = { ex_date: '2025-06-18', previous_close: 40, reference_price: 50 };

  expect(getAdjustmentFactor([reduction], '2025-06-10', '2025-12-31')).toBe(1.25);
});

test('keeps the precision of a very small price', () => {
  const [bar] = adjustBars([{ ...BAR, close: 0.00001234 }], [SPLIT], '2025-06-18');

  expect(bar.close).toBe(0.000003085);
});

test.each([{ previous_close: 40 }, { reference_price: 50 }])(
  'does not adjust for an action with only %j',
  (terms) => {
    const action = { ex_date: '2025-06-18', ...terms };

    expect(getAdjustmentFactor([action], '2025-06-10', '2025-12-31')).toBe(1);
  },
);

test('rounds a restated volume to the nearest share', () => {
  const reverseSplit = { ...SPLIT, shares_before: 3, shares_after: 2 };

  expect(adjustBars([BAR], [reverseSplit], '2025-06-18')[0].volume).toBe(667);
});
