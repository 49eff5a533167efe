import { describe, expect, test } from 'vitest';
import {
  createDividend,
  createPosition,
  createPurchase,
  createSale,
  createSplit,
  serializeDecimals,
  TODAY,
} from '../../test/portfolioFixtures';
import { calculateProfit, needsReview } from './position';

test('the average cost is weighted by shares', () => {
  const position = createPosition('2317', [
    createPurchase('2025-01-02', 3000, 100),
    createPurchase('2025-02-03', 1000, 120),
  ]);

  expect(position.averageCost.toFixed()).toBe('105');
});

test('the cost keeps every decimal of the price', () => {
  expect(createPosition('2317', [createPurchase('2025-01-02', 1000, 2.44149)]).cost.toFixed()).toBe(
    '2441.49',
  );
});

test('a loss has no binary rounding error', () => {
  const position = createPosition('2317', [createPurchase('2025-01-02', 3, 0.3)]);

  expect(calculateProfit(position, 0.1).toFixed()).toBe('-0.6');
});

describe('share changes', () => {
  test('a split of 1 into 10 multiplies the shares and keeps the cost', () => {
    const position = createPosition('NVDA', [
      createPurchase('2024-02-01', 1, 631.6),
      createSplit('2024-06-10', 1, 10),
    ]);

    expect(position.shares.toFixed()).toBe('10');
    expect(calculateProfit(position, 102.83).toFixed()).toBe('396.7');
  });

  test.each(['2330', 'INTC'])(
    'a split of %s and its reverse restore the exact shares',
    (symbol) => {
      const position = createPosition(symbol, [
        createPurchase('2024-01-02', 119, 30),
        createSplit('2024-03-01', 1, 3),
        createSplit('2024-09-02', 3, 1),
      ]);

      expect(position.shares.toFixed()).toBe('119');
    },
  );

  // The figures are those of Ghostfolio's stock split tests.
  test.each([
    ['a split', [createSplit('2021-01-01', 1, 2)], ['20', '50', '1000']],
    ['a reverse split', [createSplit('2021-01-01', 10, 1)], ['1', '1000', '1000']],
    [
      'a sale on the day of a split',
      [createSplit('2021-01-01', 1, 2), createSale('2021-01-01', 5, 60)],
      ['15', '50', '750'],
    ],
  ])('restates the average cost after %s', (_name, events, [shares, averageCost, cost]) => {
    const position = createPosition('ACME', [createPurchase('2020-01-01', 10, 100), ...events]);

    expect(serializeDecimals(position)).toMatchObject({ shares, averageCost, cost });
  });

  test('a purchase stays as typed and is marked as adjusted', () => {
    const { balances } = createPosition('0050', [
      createPurchase('2025-01-02', 1000, 194.05),
      createSplit('2025-06-18', 1, 4),
    ]);

    expect(serializeDecimals(balances)).toMatchObject([
      { purchase: { shares: 1000, price: 194.05 }, shares: '4000', isAdjusted: true },
    ]);
  });

  test.each([
    ['on the day of the purchase', '2025-06-18'],
    ['in the future', '2027-01-04'],
  ])('a split %s changes nothing', (_name, exDate) => {
    const position = createPosition('0050', [
      createPurchase('2025-06-18', 1000, 47),
      createSplit(exDate, 1, 4),
    ]);

    expect(position.shares.toFixed()).toBe('1000');
  });

  test('a Taiwan stock dividend is rounded down to whole shares of all purchases together', () => {
    const position = createPosition('2884', [
      createPurchase('2025-01-02', 180, 27),
      createPurchase('2025-02-03', 190, 28),
      createSplit('2025-07-25', 1, 1.01),
    ]);

    expect(position.shares.toFixed()).toBe('373');
  });

  test('a foreign split keeps six decimals of a share', () => {
    const position = createPosition('INTC', [
      createPurchase('2025-01-02', 2, 30),
      createSplit('2025-07-25', 3, 1),
    ]);

    expect(position.shares.toFixed()).toBe('0.666666');
  });

  test('a capital reduction lowers the shares and keeps the cost', () => {
    const position = createPosition('2409', [
      createPurchase('2025-01-02', 1000, 16),
      createSplit('2025-10-01', 1, 0.8),
    ]);

    expect(serializeDecimals(position)).toMatchObject({ shares: '800', averageCost: '20' });
  });

  test('an action without a ratio flags the position and keeps its shares', () => {
    const position = createPosition('2884', [
      createPurchase('2025-01-02', 1000, 27),
      createSplit('2026-07-23', null, null),
    ]);

    expect(needsReview(position)).toBe(true);
    expect(position.shares.toFixed()).toBe('1000');
  });

  test('an action without a ratio does not flag shares that were bought after it', () => {
    const position = createPosition('2884', [
      createSplit('2026-07-23', null, null),
      createPurchase('2026-08-03', 1000, 27),
    ]);

    expect(needsReview(position)).toBe(false);
  });
});

describe('dividends', () => {
  const listAmounts = ({ dividends }) => serializeDecimals(dividends.map(({ amount }) => amount));

  test.each([
    ['bought the day before the ex-date', '2025-07-20', null, ['2000']],
    ['bought on the ex-date', '2025-07-21', null, []],
    ['sold the day before the ex-date', '2025-01-02', '2025-07-20', []],
    ['sold on the ex-date', '2025-01-02', '2025-07-21', ['2000']],
  ])('of shares %s', (_name, boughtOn, soldOn, expectedAmounts) => {
    const position = createPosition('2330', [
      createPurchase(boughtOn, 1000, 100),
      ...(soldOn ? [createSale(soldOn, 1000, 100)] : []),
      createDividend('2025-07-21', 2),
    ]);

    expect(listAmounts(position)).toEqual(expectedAmounts);
  });

  test('in cash are paid on the shares from before a stock dividend of the same day', () => {
    const position = createPosition('2884', [
      createPurchase('2025-01-02', 1000, 27),
      createDividend('2025-07-25', 1.2, { shares_after: 1.1 }),
    ]);

    expect(listAmounts(position)).toEqual(['1200']);
  });

  test('in Taiwan are rounded down to whole dollars', () => {
    const position = createPosition('2884', [
      createPurchase('2025-01-02', 15, 27),
      createDividend('2025-07-25', 1.25),
    ]);

    expect(listAmounts(position)).toEqual(['18']);
  });

  test('outside Taiwan are rounded down to cents', () => {
    const position = createPosition('INTC', [
      createPurchase('2025-01-02', 15, 27),
      createDividend('2025-07-25', 0.125),
    ]);

    expect(listAmounts(position)).toEqual(['1.87']);
  });

  test.each([
    [TODAY, '2000'],
    ['2027-01-01', '0'],
  ])('with an ex-date of %s add %s to the income', (exDate, expectedIncome) => {
    const position = createPosition('2330', [
      createPurchase('2025-01-02', 1000, 100),
      createDividend(exDate, 2),
    ]);

    expect(position.dividendIncome.toFixed()).toBe(expectedIncome);
  });

  test('that follow an announced split are paid on the split shares', () => {
    const position = createPosition('0050', [
      createPurchase('2026-12-01', 1000, 90),
      createSplit('2027-01-11', 1, 4),
      createDividend('2027-01-21', 0.25),
    ]);

    expect(listAmounts(position)).toEqual(['1000']);
  });

  test('without an announced amount are unknown, not 0', () => {
    const position = createPosition('0056', [
      createPurchase('2026-12-01', 1000, 45),
      createDividend('2027-01-21', null),
    ]);

    expect(listAmounts(position)).toEqual([null]);
  });
});
