import { expect, test } from 'vitest';
import { getQuoteState, isAtDailyLimit } from './quoteStatus';

const OPEN_MARKET = { state: 'open', latest_trading_date: '2026-09-11' };

test("a quote from today's session has its market's state", () => {
  expect(getQuoteState({ trading_date: '2026-09-11' }, OPEN_MARKET)).toBe('open');
});

test('a quote from an earlier session is closed while its market is open', () => {
  expect(getQuoteState({ trading_date: '2026-09-10' }, OPEN_MARKET)).toBe('closed');
});

test('a price that equals its upper limit is at the limit', () => {
  expect(isAtDailyLimit({ last: 110, upper_limit: 110, lower_limit: 90 })).toBe(true);
});

test('a price without limits is never at the limit', () => {
  expect(isAtDailyLimit({ last: 110, upper_limit: null, lower_limit: null })).toBe(false);
});
