import { expect, test } from 'vitest';
import { selectIsStalled } from './quoteStore';

const STATE = {
  instruments: { 2330: { market: 'TWSE' }, AAPL: { market: 'US' } },
  subscribedSymbols: ['2330', 'AAPL'],
  stalledMarkets: ['TWSE'],
};

test.each([
  ['2330', true],
  ['AAPL', false],
])('while only TWSE has stalled, selectIsStalled of %s is %s', (symbol, expected) => {
  expect(selectIsStalled(STATE, symbol)).toBe(expected);
});

test('a screen is stalled if one of its symbols is', () => {
  expect(selectIsStalled(STATE)).toBe(true);
});

test("a screen is not stalled by another market's feed", () => {
  expect(selectIsStalled({ ...STATE, subscribedSymbols: ['AAPL'] })).toBe(false);
});
