import { expect, test } from 'vitest';
import { createPairInstrument, listKnownCurrencies, replaceCurrency } from './currencyPairs';

test('knows each currency that is paired with USD, the most used first', () => {
  const codes = listKnownCurrencies(['USDNOK', 'EURUSD', 'USDEUR', 'USDTWD', 'GBPJPY', 'USDU']);

  expect(codes).toEqual(['TWD', 'USD', 'EUR', 'NOK']);
});

test('names a currency that is not in the table by its code', () => {
  expect(createPairInstrument({ base: 'NOK', counter: 'TWD' }).name).toBe('NOK/新台幣');
});

test('replaces one side of a pair', () => {
  const pair = replaceCurrency({ base: 'USD', counter: 'TWD' }, 'base', 'JPY');

  expect(pair).toEqual({ base: 'JPY', counter: 'TWD' });
});

test("swaps a pair when one side gets the other's currency", () => {
  const pair = replaceCurrency({ base: 'USD', counter: 'TWD' }, 'base', 'TWD');

  expect(pair).toEqual({ base: 'TWD', counter: 'USD' });
});
