import { formatNumber } from '../../format/numbers';

const MAX_TYPED_DECIMALS = 8;

/** Formats a share count or a cost price with the decimals that the user typed. */
export function formatTypedAmount(amount: number): string {
  return formatNumber(amount, 0, MAX_TYPED_DECIMALS);
}

/** Taiwanese brokers state TWD amounts in whole dollars. */
export function getMoneyDecimals(currency: string | undefined): number {
  return currency === 'TWD' ? 0 : 2;
}
