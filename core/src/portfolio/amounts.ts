import Big from 'big.js';

/** Sums in decimal arithmetic. */
export function sumBy<Item>(items: readonly Item[], getAmount: (item: Item) => Big | number): Big {
  return items.reduce((sum, item) => sum.plus(getAmount(item)), new Big(0));
}

/** Returns `part` as a percentage of `whole` with 2 decimals, or null if `whole` is 0. */
export function calculatePercentage(part: Big, whole: Big): number | null {
  return whole.eq(0) ? null : part.times(100).div(whole).round(2).toNumber();
}
