import Big from 'big.js';
import { parseTypedNumber } from '../numbers/parseTypedNumber';

const MAX_CONVERTED_AMOUNT = 1e11;

/** Returns null unless `text` is a number from 0 to MAX_CONVERTED_AMOUNT. */
export function parseAmount(text: string): number | null {
  const amount = parseTypedNumber(text);
  return amount !== null && amount >= 0 && amount <= MAX_CONVERTED_AMOUNT ? amount : null;
}

/** Converts `amount` of a pair's base currency to its counter currency, without rounding. */
export function convertAmount(amount: number, rate: number): number {
  return new Big(amount).times(rate).toNumber();
}
