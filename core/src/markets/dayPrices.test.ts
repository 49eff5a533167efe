import { expect, test } from 'vitest';
import { calculateDayPrices, isNewListing } from './dayPrices';
import { TradingCalendar } from './tradingCalendar';

const LISTED_STOCK = { symbol: '2109', market: 'TWSE' };
const OTC_STOCK = { symbol: '6488', market: 'TPEX' };

function createAction(terms) {
  return { cash_dividend: 0, shares_before: 1, shares_after: 1, ...terms };
}

test('rounds each limit inward, to the tick of the result', () => {
  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 93.7 });

  expect(prices).toEqual({ reference_price: 93.7, upper_limit: 103, lower_limit: 84.4 });
});

test.each([
  ['an ETF', { symbol: '00679B', market: 'TPEX' }, {}],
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

test('a subscription lowers the lower limit and leaves the reference price', () => {
  const action = createAction({ subscription_ratio: 0.25, subscription_price: 50 });

  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 100, action });

  expect(prices).toEqual({ reference_price: 100, upper_limit: 110, lower_limit: 81 });
});

test('divides the previous close by a split outside Taiwan', () => {
  const facts = { previousClose: 631.63, action: createAction({ shares_after: 10 }) };

  const prices = calculateDayPrices({ symbol: 'NVDA', market: 'US' }, facts);

  expect(prices.reference_price).toBe(63.163);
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
  ['no previous close', { previousClose: null }],
  ['a flagged ex-date without its action', { bar: { close: 14.35, is_ex_date: true } }],
  ['a change of 0 from a different close', { bar: { close: 14.35, reference_price: 14.35 } }],
  ['an unannounced dividend', { action: createAction({ cash_dividend: null }) }],
])('the reference price is unknown with %s', (_, facts) => {
  const prices = calculateDayPrices(LISTED_STOCK, { previousClose: 15, ...facts });

  expect(prices).toEqual({ reference_price: null, upper_limit: null, lower_limit: null });
});

test.each([
  ['2026-09-16', true],
  ['2026-09-17', false],
])('on %s, isNewListing is %s for a stock listed on Thursday 2026-09-10', (date, expected) => {
  const instrument = { market: 'TWSE', listed_on: '2026-09-10' };

  expect(isNewListing(new TradingCalendar([]), instrument, date)).toBe(expected);
});
