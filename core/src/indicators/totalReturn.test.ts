import { expect, test } from 'vitest';
import { calculateTotalReturn } from './totalReturn';

/** Returns closes on consecutive days from 2026-07-01. */
function createCloses(...prices) {
  return prices.map((close, index) => ({ date: `2026-07-0${index + 1}`, close }));
}

test('reinvests a dividend at the close of its ex-date', () => {
  const dividend = { ex_date: '2026-07-02', cash_dividend: 20, shares_before: 1, shares_after: 1 };

  expect(calculateTotalReturn(createCloses(100, 80, 88), [dividend], '2026-07-01')).toBeCloseTo(10);
});

test('does not count a split as a loss', () => {
  const split = { ex_date: '2026-07-02', cash_dividend: 0, shares_before: 1, shares_after: 4 };

  expect(calculateTotalReturn(createCloses(200, 55), [split], '2026-07-01')).toBeCloseTo(10);
});

test('pays cash on the shares held before a stock dividend of the same day', () => {
  const action = { ex_date: '2026-07-02', cash_dividend: 10, shares_before: 1, shares_after: 2 };

  expect(calculateTotalReturn(createCloses(100, 45), [action], '2026-07-01')).toBeCloseTo(0);
});

test('does not add cash that the published reference price already accounts for', () => {
  const action = {
    ex_date: '2026-07-02',
    cash_dividend: 5,
    previous_close: 100,
    reference_price: 80,
  };

  expect(calculateTotalReturn(createCloses(100, 80), [action], '2026-07-01')).toBeCloseTo(0);
});

test('measures from the close on the start date', () => {
  expect(calculateTotalReturn(createCloses(50, 100, 125), [], '2026-07-02')).toBe(25);
});

test('returns null when the history starts after the start date', () => {
  expect(calculateTotalReturn(createCloses(100, 110), [], '2026-06-30')).toBeNull();
});

test.each([{}, { reference_price: 95 }])(
  'returns null across a dividend of an unknown amount, with prices %j',
  (prices) => {
    const action = { ex_date: '2026-07-02', shares_before: 1, shares_after: 1, ...prices };

    expect(calculateTotalReturn(createCloses(100, 95), [action], '2026-07-01')).toBeNull();
  },
);

test.each(['2026-07-01', '2026-07-03'])(
  'ignores an unknown dividend of %s, outside the period',
  (ex_date) => {
    expect(calculateTotalReturn(createCloses(100, 125), [{ ex_date }], '2026-07-01')).toBe(25);
  },
);

test.each([
  ['cash', { cash_dividend: 20 }],
  ['share ratio', { shares_before: 4, shares_after: 5 }],
  ['published prices', { previous_close: 100, reference_price: 80 }],
])(
  'an action that is known only by its %s offsets the drop on its ex-date',
  (_description, terms) => {
    const action = { ex_date: '2026-07-02', ...terms };

    expect(calculateTotalReturn(createCloses(100, 80), [action], '2026-07-01')).toBeCloseTo(0);
  },
);
