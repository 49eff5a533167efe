import { expect, test } from 'vitest';
import { calculateDayPrices, isNewListing } from './dayPrices';
import { TradingCalendar } from './tradingCalendar';

const LISTED_STOCK = { symbol: '2109', market: 'TWSE' };
const OTC_STOCK = { symbol: '6488', market: 'TPEX' };

function createAction(terms) {
  return { cash_dividend: 0, shares_before: 1, shares_after: 1, ...terms };
}

test('rounds each limit inward, to the tick of the result', () => {
  // 10% either way gives 104.28 and 85.32.
  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 94.8 });

  expect(prices).toEqual({ reference_price: 94.8, upper_limit: 104, lower_limit: 85.4 });
});

test.each([
  ['an ETF', { symbol: '00679B', market: 'TPEX' }, {}],
  ['an ETN', { symbol: '020000', market: 'TWSE' }, {}],
  ['an index', { symbol: '^TWII', market: 'TWSE' }, {}],
  ['a US stock', { symbol: 'INTC', market: 'US' }, {}],
  ['a new listing', LISTED_STOCK, { isNewListing: true }],
])('%s has a reference price and no limits', (_, listing, facts) => {
  const prices = calculateDayPrices(listing, { previousClose: 30, ...facts });

  expect(prices).toEqual({ reference_price: 30, upper_limit: null, lower_limit: null });
});

test("applies a fund's own limit", () => {
  const fund = { symbol: '00999L', market: 'TWSE' };

  const prices = calculateDayPrices(fund, { previousClose: 30, fundLimitPct: 20 });

  expect(prices).toEqual({ reference_price: 30, upper_limit: 36, lower_limit: 24 });
});

test.each([
  ['confirm the previous close', { upper_limit: 22, lower_limit: 18 }, 20],
  ['reveal an ex-date of unknown terms', { upper_limit: 20.9, lower_limit: 17.1 }, null],
  ['can be none', { upper_limit: null, lower_limit: null }, 20],
])('announced limits %s', (_, announcedLimits, expectedReference) => {
  const prices = calculateDayPrices(OTC_STOCK, { previousClose: 20, announcedLimits });

  expect(prices).toEqual({ reference_price: expectedReference, ...announcedLimits });
});

test.each([
  ['the previous close', OTC_STOCK, { bar: { close: 20, reference_price: 20 } }],
  ["a fund's limit", { symbol: '00999L', market: 'TPEX' }, { previousClose: 20 }],
])('announced limits reveal no ex-date while %s is unknown', (_, listing, facts) => {
  const announcedLimits = { upper_limit: 22, lower_limit: 18 };

  expect(calculateDayPrices(listing, { ...facts, announcedLimits }).reference_price).toBe(20);
});

test('subtracts the dividend on an ex-date whose published change is 0', () => {
  const prices = calculateDayPrices(LISTED_STOCK, {
    previousClose: 15,
    action: createAction({ cash_dividend: 0.5 }),
    bar: { close: 14.35, reference_price: 14.35 },
  });

  expect(prices).toEqual({ reference_price: 14.5, upper_limit: 15.95, lower_limit: 13.05 });
});

test.each([
  [LISTED_STOCK, 8.87],
  [OTC_STOCK, 8.88],
])('rounds the ex-date reference by the rule of $market', (listing, expectedReference) => {
  const action = createAction({ cash_dividend: 0.123 });

  const prices = calculateDayPrices(listing, { previousClose: 9, action });

  expect(prices.reference_price).toBe(expectedReference);
});

test.each([
  [LISTED_STOCK, 9.88],
  [OTC_STOCK, 9.9],
])(
  'rounds 8.995 by the rule of $market before it sets the upper limit',
  (listing, expectedLimit) => {
    const action = createAction({ cash_dividend: 0.005 });

    expect(calculateDayPrices(listing, { previousClose: 9, action }).upper_limit).toBe(
      expectedLimit,
    );
  },
);

test('a subscription lowers the lower limit and leaves the reference price', () => {
  const action = createAction({ subscription_ratio: 0.25, subscription_price: 50 });

  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 100, action });

  expect(prices).toEqual({ reference_price: 100, upper_limit: 110, lower_limit: 81 });
});

test('a stock dividend and a subscription both count in the lower limit', () => {
  // (125 + 25 × 0.25) ÷ (1 + 0.25 + 0.25) × 0.9 = 78.75
  const action = createAction({
    shares_before: 1000,
    shares_after: 1250,
    subscription_ratio: 0.25,
    subscription_price: 25,
  });

  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 125, action });

  expect(prices).toEqual({ reference_price: 100, upper_limit: 110, lower_limit: 78.8 });
});

test('a subscription without a price leaves the limits unknown', () => {
  const action = createAction({ subscription_ratio: 0.25 });

  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 100, action });

  expect(prices).toEqual({ reference_price: 100, upper_limit: null, lower_limit: null });
});

test('divides the previous close by a split outside Taiwan', () => {
  const facts = { previousClose: 100, action: createAction({ shares_after: 3 }) };

  const prices = calculateDayPrices({ symbol: 'NVDA', market: 'US' }, facts);

  expect(prices.reference_price).toBe(33.3333);
});

test('prefers published ex-date prices to computed ones', () => {
  const publishedPrices = { reference_price: 14.4, upper_limit: 15.8, lower_limit: 13 };
  const action = createAction({ cash_dividend: 0.5, ...publishedPrices });

  expect(calculateDayPrices(LISTED_STOCK, { previousClose: 15, action })).toEqual(publishedPrices);
});

test("prefers the feed's reference price to the previous close", () => {
  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 91.9, feedReference: 91.5 });

  expect(prices.reference_price).toBe(91.5);
});

test.each([
  ['a change', 91.9, { close: 89.1, reference_price: 91.5 }],
  ['a change of 0 from the previous close', 91.5, { close: 91.5, reference_price: 91.5 }],
  ['a change of 0 and no previous close', null, { close: 91.5, reference_price: 91.5 }],
])('takes the reference price from a report with %s', (_, previousClose, bar) => {
  expect(calculateDayPrices(LISTED_STOCK, { previousClose, bar }).reference_price).toBe(91.5);
});

test.each([
  ['no previous close', { previousClose: null }],
  ['a flagged ex-date without its action', { bar: { close: 14.35, is_ex_date: true } }],
  ['a change of 0 from a different close', { bar: { close: 14.35, reference_price: 14.35 } }],
  ['an unannounced dividend', { action: createAction({ cash_dividend: null }) }],
  ['a dividend as large as the previous close', { action: createAction({ cash_dividend: 15 }) }],
  [
    'a dividend and no previous close',
    { previousClose: undefined, action: createAction({ cash_dividend: 1 }) },
  ],
  ['an unknown share ratio', { action: { cash_dividend: 1 } }],
])('the reference price is unknown with %s', (_, facts) => {
  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 15, ...facts });

  expect(prices).toEqual({ reference_price: null, upper_limit: null, lower_limit: null });
});

test.each([
  ['2026-09-09', false],
  ['2026-09-10', true],
  ['2026-09-16', true],
  ['2026-09-17', false],
])('on %s, isNewListing is %s for a stock listed on Thursday 2026-09-10', (date, expected) => {
  const instrument = { market: 'TWSE', listed_on: '2026-09-10' };

  expect(isNewListing(new TradingCalendar([]), instrument, date)).toBe(expected);
});

test('a stock without a listing date is no new listing', () => {
  const instrument = { market: 'TWSE', listed_on: null };

  expect(isNewListing(new TradingCalendar([]), instrument, '2026-09-10')).toBe(false);
});
