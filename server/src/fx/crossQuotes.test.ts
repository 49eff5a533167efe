import { expect, test } from 'vitest';
import { CrossQuoteCache } from './crossQuotes';

const USDTWD = {
  last: 32,
  ts: '2026-09-11T02:00:00.000Z',
  trading_date: '2026-09-11',
  open: null,
  high: null,
  low: null,
  reference_price: null,
};

test('returns the same object while the legs are unchanged', () => {
  const cache = new CrossQuoteCache();
  const firstQuote = cache.findQuote('TWDUSD', new Map([['USDTWD', USDTWD]]));

  const quote = cache.findQuote('TWDUSD', new Map([['USDTWD', USDTWD]]));

  expect(quote).toMatchObject({ last: 0.03125 });
  expect(quote).toBe(firstQuote);
});
