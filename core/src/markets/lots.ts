import Big from 'big.js';

/** A board lot (張) in Taiwan. */
export const SHARES_PER_LOT = 1_000;

export const QUANTITY_UNITS = ['lots', 'shares'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

export function convertToShares(quantity: number, unit: QuantityUnit): number {
  return unit === 'lots' ? new Big(quantity).times(SHARES_PER_LOT).toNumber() : quantity;
}
