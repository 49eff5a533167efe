import { expect, test } from 'vitest';
import {
  calculateValues,
  CLOSE_DATE,
  createBar,
  createBars,
  createStock,
} from '../../test/stockFixtures';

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

test.each([
  [0, true],
  [0.01, false],
])('a stock with an EPS of %d and no close is loss-making: %s', (eps, expected) => {
  const { figures } = createStock({ bars: [], statements: [{ year: 2025, quarter: 4, eps }] });

  expect(figures.isLossMaking).toBe(expected);
});

test('a published PE overrides the loss in an earlier statement', () => {
  const { figures } = createStock({
    statements: [{ year: 2025, quarter: 4, eps: -1 }],
    ratios: [{ date: CLOSE_DATE, pe: 50, pb: 1, close: 100 }],
  });

  expect(figures.isLossMaking).toBe(false);
});

test.each([
  ['2026-04-01', 20],
  ['2026-04-02', null],
])(
  'a statement that was due on 2025-03-31 gives the close of %s a PE of %s',
  (date, expectedPe) => {
    const statements = [{ year: 2024, quarter: 4, eps: 5 }];

    expect(calculateValues({ date, bars: [createBar(date, 100)], statements }).pe).toBe(expectedPe);
  },
);

test.each([
  [137, 20, '2026-08-16'],
  [138, null, '2026-08-15'],
])('a PE from %d days before the close is repriced to %s', (_ageDays, expectedPe, date) => {
  expect(calculateValues({ ratios: [{ date, pe: 10, pb: 2, close: 50 }] }).pe).toBe(expectedPe);
});

test('a stock without bars keeps its published ratios, with their own date', () => {
  const { figures } = createStock({ bars: [], ratios: [{ date: '2025-01-02', pe: 10, pb: 2 }] });

  expect(figures).toMatchObject({ values: { pe: 10, pb: 2 }, dates: { close_date: '2025-01-02' } });
});

test('keeps the last bar for the quote indicators', () => {
  expect(createStock({ bars: createBars([90, 100]) }).figures.lastBar.date).toBe('2026-12-31');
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
