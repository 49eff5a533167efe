import { describe, expect, test } from 'vitest';
import {
  createPosition,
  createPurchase,
  createSale,
  createSplit,
  serializeDecimals,
  TODAY,
} from '../../test/portfolioFixtures';
import { calculatePosition, countSellableShares, needsReview } from './position';

describe('sales', () => {
  test('take the oldest shares first, in whatever order the purchases were typed', () => {
    const position = createPosition('2330', [
      createPurchase('2025-03-03', 1000, 120),
      createPurchase('2025-01-02', 1000, 100),
      createSale('2025-06-02', 1500, 130),
    ]);

    expect(serializeDecimals(position)).toMatchObject({
      shares: '500',
      averageCost: '120',
      sales: [{ cost: '160000', profit: '35000' }],
    });
  });

  test('can sell shares that were bought on the same day', () => {
    const { sales } = createPosition('2330', [
      createSale('2025-01-02', 1000, 101),
      createPurchase('2025-01-02', 1000, 100),
    ]);

    expect(serializeDecimals(sales)).toMatchObject([{ profit: '1000', excessShares: '0' }]);
  });

  test('count only the shares that were held on their date, and report the excess', () => {
    const position = createPosition('2330', [
      createPurchase('2025-01-02', 600, 100),
      createSale('2025-02-03', 1000, 110),
      createPurchase('2025-03-03', 500, 105),
    ]);

    expect(serializeDecimals(position)).toMatchObject({
      shares: '500',
      sales: [{ profit: '6000', excessShares: '400' }],
    });
  });

  test.each([
    [1000, false],
    [1001, true],
  ])('of %d shares out of 1,000 flag the position: %s', (shares, expected) => {
    const position = createPosition('2330', [
      createPurchase('2025-01-02', 1000, 100),
      createSale('2025-02-03', shares, 110),
    ]);

    expect(needsReview(position)).toBe(expected);
  });

  test('list only the purchases that they take shares from', () => {
    const { sales } = createPosition('2330', [
      ...[100, 110, 120].map((price) => createPurchase('2025-01-02', 1000, price)),
      createSale('2025-02-03', 1000, 130),
      createSale('2025-03-03', 1000, 130),
    ]);

    expect(sales[1].parts).toMatchObject([{ purchase: { price: 110 } }]);
  });

  test('match a purchase that cost less than a dollar', () => {
    const position = createPosition('INTC', [
      createPurchase('2025-01-02', 0.01, 20),
      createSale('2025-02-03', 0.01, 30),
    ]);

    expect(position.realizedProfit.toFixed()).toBe('0.1');
  });

  test('realize the cost of a purchase that a reverse split left without shares', () => {
    const position = createPosition('2409', [
      createPurchase('2025-01-02', 1000, 10),
      createPurchase('2025-01-03', 5, 10),
      createSplit('2025-02-03', 10, 1),
      createSale('2025-03-03', 100, 100),
    ]);

    expect(position.realizedProfit.toFixed()).toBe('-50');
  });

  test("do not take another group's shares", () => {
    const items = [
      { holdings: [createPurchase('2025-01-02', 1000, 100)], sales: [] },
      { holdings: [], sales: [createSale('2025-02-03', 1000, 110)] },
    ];

    const position = calculatePosition(items, { symbol: '2330', actions: [] }, TODAY);

    expect(serializeDecimals(position)).toMatchObject({
      shares: '1000',
      sales: [{ excessShares: '1000' }],
    });
  });

  test('can be edited up to the shares that the other trades leave on their date', () => {
    const sales = [createSale('2025-07-01', 500, 48), createSale('2025-07-01', 3000, 48)];
    const holdings = [createPurchase('2025-01-02', 1000, 194), createPurchase('2025-07-02', 9, 48)];
    const history = { symbol: '0050', actions: [createSplit('2025-06-18', 1, 4)] };

    const shares = countSellableShares({ holdings, sales }, history, {
      id: sales[1].id,
      date: '2025-07-01',
    });

    expect(shares.toFixed()).toBe('3500');
  });

  test("can be entered for that day's purchase, whatever is sold later", () => {
    const item = {
      holdings: [createPurchase('2025-01-02', 1000, 100)],
      sales: [createSale('2025-02-03', 400, 110)],
    };
    const history = { symbol: '2330', actions: [] };

    const shares = countSellableShares(item, history, { id: 'new-sale', date: '2025-01-02' });

    expect(shares.toFixed()).toBe('1000');
  });

  test('leave no cost behind once split shares are sold in thirds', () => {
    const position = createPosition('2330', [
      createPurchase('2025-01-02', 1, 100),
      createSplit('2025-02-03', 1, 3),
      ...['03', '04', '05'].map((month) => createSale(`2025-${month}-05`, 1, 40)),
    ]);

    expect(serializeDecimals(position)).toMatchObject({
      shares: '0',
      cost: '0',
      averageCost: null,
    });
  });
});
