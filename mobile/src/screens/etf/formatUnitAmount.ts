import { formatNumber, type OptionalNumber } from '../../format/numbers';

/** A dividend or a NAV per unit, which issuers publish with up to 4 decimals. */
export function formatUnitAmount(amount: OptionalNumber): string {
  return formatNumber(amount, 2, 4);
}
