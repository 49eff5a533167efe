import type { Currency } from '@hongpan/core/fx/fxSchemas';
import { roundToSignificantDigits } from '@hongpan/core/numbers/rounding';
import { formatNumber } from '../../format/numbers';

const SMALL_AMOUNT_MAX_DECIMALS = 12;

/** Uses the currency's decimals. An amount under 10 keeps 4 significant digits instead. */
export function formatConvertedAmount(amount: number | null, { decimals }: Currency): string {
  if (amount === null || amount >= 10) return formatNumber(amount, decimals);
  return formatNumber(roundToSignificantDigits(amount, 4), decimals, SMALL_AMOUNT_MAX_DECIMALS);
}
