import { describe, expect, test } from 'vitest';
import { createDividend, createSplit } from '../../test/portfolioFixtures';
import { calculateLiveReturn, calculateNavFigures, calculatePayoutFigures } from './etfFigures';

const QUOTE = { last: 50, trading_date: '2026-09-11' };
const SPLIT = createSplit('2026-06-18', 1, 4);

function createHistory(overrides) {
  return {
    symbol: '00999',
    as_of: '2026-09-11',
    actions: [],
    reported_months: [],
    closes: [],
    latest_nav: null,
    ...overrides,
  };
}

describe('payout', () => {
  test('is the split-adjusted cash per unit of 12 months', () => {
    const actions = [
      createDividend('2025-07-21', 9),
      createDividend('2026-01-22', 2.8),
      SPLIT,
      createDividend('2026-07-21', 0.3),
      createDividend('2026-09-18', 9),
    ];

    expect(calculatePayoutFigures(createHistory({ actions }), QUOTE).payout).toBe(1);
  });

  test('gives the yield when divided by the price', () => {
    const actions = [createDividend('2025-07-21', 2), createDividend('2026-07-21', 3.333)];

    expect(calculatePayoutFigures(createHistory({ actions }), QUOTE).yield_pct).toBe(6.67);
  });

  test('gives no yield without a quote', () => {
    const actions = [createDividend('2025-07-21', 2), createDividend('2026-07-21', 3)];

    expect(calculatePayoutFigures(createHistory({ actions }), undefined).yield_pct).toBeNull();
  });

  test('is unknown without dividend records', () => {
    const figures = calculatePayoutFigures(createHistory({}), QUOTE);

    expect(figures).toEqual({ payout: null, yield_pct: null, payout_frequency: null });
  });
});

describe('performance', () => {
  test('reinvests a dividend at the close of its ex-date', () => {
    const history = createHistory({
      actions: [createDividend('2026-01-22', 4)],
      closes: [
        { date: '2025-09-11', close: 44 },
        { date: '2026-01-22', close: 40 },
      ],
    });

    expect(calculateLiveReturn(history, QUOTE, '1Y')).toBe(25);
  });

  test('does not count a split as a loss', () => {
    const history = createHistory({
      actions: [SPLIT],
      closes: [{ date: '2025-09-11', close: 160 }],
    });

    expect(calculateLiveReturn(history, QUOTE, '1Y')).toBe(25);
  });

  test("measures the year to date from last year's final close", () => {
    const closes = [
      { date: '2025-12-31', close: 40 },
      { date: '2026-01-02', close: 45 },
    ];

    expect(calculateLiveReturn(createHistory({ closes }), QUOTE, 'YTD')).toBe(25);
  });

  test('is unknown without a quote', () => {
    const history = createHistory({ closes: [{ date: '2025-09-11', close: 40 }] });

    expect(calculateLiveReturn(history, undefined, '1Y')).toBeNull();
  });

  test.each([
    ['the fund is younger than the period', '2026-01-05'],
    ['the history has a gap at the start of the period', '2025-06-02'],
  ])('is unknown if %s', (_description, date) => {
    const history = createHistory({ closes: [{ date, close: 40 }] });

    expect(calculateLiveReturn(history, QUOTE, '1Y')).toBeNull();
  });
});

describe('premium', () => {
  function calculatePremium(navOverrides) {
    const latest_nav = { nav: 40, unit_count: null, price: null, close: null, ...navOverrides };
    return calculateNavFigures(createHistory({ latest_nav }), QUOTE).premium_pct;
  }

  test("is the live price ÷ today's NAV − 1", () => {
    expect(calculatePremium({ date: '2026-09-11' })).toBe(25);
  });

  test('is unknown without a NAV', () => {
    expect(calculateNavFigures(createHistory({}), QUOTE).premium_pct).toBeNull();
  });

  test('prefers the price that was published with the NAV', () => {
    expect(calculatePremium({ date: '2026-09-11', price: 40.2 })).toBe(0.5);
  });

  test('compares an earlier NAV with the close of its own day', () => {
    expect(calculatePremium({ date: '2026-09-10', close: 39.6 })).toBe(-1);
  });

  test("is unknown without a price from the NAV's day", () => {
    expect(calculatePremium({ date: '2026-09-10' })).toBeNull();
  });
});

test("a fund's assets are its NAV × its units, in whole dollars", () => {
  const latest_nav = { date: '2026-09-11', nav: 40.25, unit_count: 1003 };

  expect(calculateNavFigures(createHistory({ latest_nav }), QUOTE).aum).toBe(40_371);
});
