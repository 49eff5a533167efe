import { expect, test } from 'vitest';
import { calculateCrossQuote } from './crossQuote';

const SESSION = { ts: '2026-09-11T02:00:00.000Z', trading_date: '2026-09-11', delayed: false };
const USDTWD = { ...SESSION, last: 32, open: 30, high: 40, low: 25, reference_price: 31.25 };
const USDGBP = { ...SESSION, last: 0.8, open: 0.6, high: 0.9, low: 0.5, reference_price: 0.75 };

function calculateTwdGbp(usdTwdOverrides = {}) {
  return calculateCrossQuote('TWDGBP', [
    { source: { ...USDTWD, ...usdTwdOverrides }, isInverted: true },
    { source: USDGBP, isInverted: false },
  ]);
}

test('crosses the last, opening and reference prices', () => {
  expect(calculateTwdGbp()).toMatchObject({ last: 0.025, open: 0.02, reference_price: 0.024 });
});

test("leaves the day's range of two legs unknown", () => {
  expect(calculateTwdGbp()).toMatchObject({ high: null, low: null });
});

test('swaps the high and the low of a reciprocal', () => {
  const quote = calculateCrossQuote('TWDUSD', [{ source: USDTWD, isInverted: true }]);

  expect(quote).toMatchObject({ high: 0.04, low: 0.025 });
});

test('takes the time of the newest leg', () => {
  const quote = calculateTwdGbp({ ts: '2026-09-11T01:00:00.000Z' });

  expect(quote.ts).toBe('2026-09-11T02:00:00.000Z');
});

test('has no reference price if a leg has none', () => {
  expect(calculateTwdGbp({ reference_price: null }).reference_price).toBeNull();
});

test('counts a leg that has not traded today as unchanged and delayed', () => {
  const quote = calculateTwdGbp({ ts: '2026-09-10T08:00:00.000Z', trading_date: '2026-09-10' });

  expect(quote).toMatchObject({ reference_price: 0.0234375, delayed: true });
});

test('returns null if a leg is more than 14 days behind', () => {
  const quote = calculateTwdGbp({ ts: '2026-08-27T08:00:00.000Z', trading_date: '2026-08-27' });

  expect(quote).toBeNull();
});
