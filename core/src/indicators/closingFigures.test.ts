import { expect, test } from 'vitest';
import { calculateValues, CLOSE_DATE, createStock } from '../../test/stockFixtures';

test('every value is null for a stock without records', () => {
  expect(new Set(Object.values(calculateValues({ bars: [] })))).toEqual(new Set([null]));
});

test('a stock whose PE the exchange omits is loss-making', () => {
  const { figures } = createStock({ ratios: [{ date: CLOSE_DATE, pe: null, pb: 1, close: 100 }] });

  expect(figures.isLossMaking).toBe(true);
});

test('a stock without EPS or published ratios is not known to be loss-making', () => {
  expect(createStock().figures.isLossMaking).toBe(false);
});

test('gives the date of each kind of record', () => {
  const { figures } = createStock({
    statements: [{ year: 2026, quarter: 3 }],
    revenues: [{ month: '2026-11', revenue: 1 }],
    trades: [{ date: '2026-12-30' }],
    foreign_holdings: [{ date: '2026-12-29' }],
    margin_balances: [{ date: '2026-09-11' }],
  });

  expect(figures.dates).toEqual({
    close_date: '2026-12-31',
    statement_quarter: '2026Q3',
    revenue_month: '2026-11',
    chip_flow_date: '2026-12-30',
    foreign_holding_date: '2026-12-29',
    margin_date: '2026-09-11',
  });
});
