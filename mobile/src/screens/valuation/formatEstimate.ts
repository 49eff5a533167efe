import { formatNumber } from '../../format/numbers';

/** Formats an estimated price to about four digits: `1,563`, `85.30`. */
export function formatEstimate(price: number): string {
  if (price >= 1_000) return formatNumber(price);
  return formatNumber(price, price >= 100 ? 1 : 2);
}
