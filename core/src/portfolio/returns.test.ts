import { expect, test } from 'vitest';
import {
  createDividend,
  createPosition,
  createPurchase,
  createSale,
  serializeDecimals,
  valuePortfolio,
} from '../../test/portfolioFixtures';
import { calculateAnnualizedReturn, calculateTotalProfit } from './returns';

// The figures are those of Ghostfolio's portfolio calculator tests.
test.each([
  {
    name: 'one purchase',
    events: [createPurchase('2021-11-30', 2, 136.6)],
    last: 148.9,
    expected: { shares: '2', cost: '273.2', profit: '24.6' },
  },
  {
    name: 'two purchases',
    events: [createPurchase('2021-11-22', 2, 142.9), createPurchase('2021-11-30', 2, 136.6)],
    last: 148.9,
    expected: { shares: '4', cost: '559', profit: '36.6' },
  },
  {
    name: 'a full sale at a loss',
    events: [createPurchase('2021-11-22', 2, 142.9), createSale('2021-11-30', 2, 136.6)],
    last: 148.9,
    expected: { shares: '0', cost: '0', profit: '-12.6' },
  },
  {
    name: 'a partial sale',
    events: [createPurchase('2022-03-07', 2, 75.8), createSale('2022-04-08', 1, 85.73)],
    last: 87.8,
    expected: { shares: '1', cost: '75.8', profit: '21.93' },
  },
  {
    name: 'a purchase with a dividend',
    events: [createPurchase('2021-09-16', 1, 298.58), createDividend('2021-11-16', 0.62)],
    last: 331.83,
    expected: { shares: '1', cost: '298.58', profit: '33.87' },
  },
])('totals the profit of $name', ({ events, last, expected }) => {
  const position = createPosition('ACME', events);

  const profit = calculateTotalProfit(valuePortfolio([position], { ACME: last, USDTWD: 1 }).totals);

  expect(serializeDecimals({ ...position, profit })).toMatchObject(expected);
});

test('the annualized return counts purchases, dividends, sales and the current value', () => {
  // 2,000 grows by 10% to 2,200, pays out 1,100, and grows by 10% again to 1,210.
  const position = createPosition('2317', [
    createPurchase('2024-12-31', 20, 100),
    createDividend('2025-12-31', 5),
    createSale('2025-12-31', 10, 100),
  ]);

  const { positionValues } = valuePortfolio([position], { 2317: 121 });

  expect(calculateAnnualizedReturn(positionValues)).toBeCloseTo(10, 6);
});

test('the annualized return converts every cash flow at the current rate', () => {
  const position = createPosition('INTC', [createPurchase('2025-12-31', 10, 20)]);

  const { positionValues } = valuePortfolio([position], { INTC: 25, USDTWD: 32 });

  expect(calculateAnnualizedReturn(positionValues)).toBeCloseTo(25, 6);
});

test('a return of fewer than 30 days is not annualized', () => {
  const position = createPosition('2317', [createPurchase('2026-12-02', 1000, 100)]);

  const { positionValues } = valuePortfolio([position], { 2317: 110 });

  expect(calculateAnnualizedReturn(positionValues)).toBeNull();
});

test('a return of 30 days is annualized', () => {
  const position = createPosition('2317', [createPurchase('2026-12-01', 1, 100)]);

  const { positionValues } = valuePortfolio([position], { 2317: 101 });

  // 1.01 ** (365 / 30) = 1.1287
  expect(calculateAnnualizedReturn(positionValues)).toBeCloseTo(12.87, 2);
});

test("a sold-out position's period ends at its sale", () => {
  const position = createPosition('2317', [
    createPurchase('2026-01-05', 1000, 100),
    createSale('2026-01-30', 1000, 101),
  ]);

  const { positionValues } = valuePortfolio([position], { 2317: 110 });

  expect(calculateAnnualizedReturn(positionValues)).toBeNull();
});
