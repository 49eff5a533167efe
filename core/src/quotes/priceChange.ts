import Big from 'big.js';
import type { Quote } from './quoteSchemas';

export type PriceChange = Pick<Quote, 'change' | 'change_pct'>;

/** A quote as it is stored, without the change that is derived from it. */
export type QuoteRow = Omit<Quote, keyof PriceChange>;

/** Returns nulls when `referencePrice` is unknown. The percentage is rounded to 2 decimals. */
export function calculateChange(price: number, referencePrice: number | null): PriceChange {
  if (!referencePrice) return { change: null, change_pct: null };

  const change = new Big(price).minus(referencePrice);
  return {
    change: change.toNumber(),
    change_pct: change.times(100).div(referencePrice).round(2).toNumber(),
  };
}
