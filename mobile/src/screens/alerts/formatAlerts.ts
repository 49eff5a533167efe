import {
  calculateTargetPrice,
  isConditionMet,
  type AlertCondition,
} from '@hongpan/core/alerts/alertConditions';
import { MAX_ALERT_DECIMALS } from '@hongpan/core/alerts/alertSchemas';
import { roundToSignificantDigits } from '@hongpan/core/numbers/rounding';
import { calculateChange } from '@hongpan/core/quotes/priceChange';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { TFunction } from 'i18next';
import {
  formatNumber,
  formatSignedPercent,
  MISSING_VALUE,
  type OptionalNumber,
} from '../../format/numbers';

const DERIVED_PRICE_DIGITS = 7;

/** `Price ≥ 2,400`. The value keeps every decimal that was typed. */
export function formatRule({ type, value }: AlertCondition, t: TFunction): string {
  return t(`alerts.rules.${type}`, { value: formatNumber(value, 0, MAX_ALERT_DECIMALS) });
}

/** Formats a price that need not be a tradable one, such as the target of a percentage. */
export function formatDerivedPrice(price: OptionalNumber): string {
  const roundedPrice = price && roundToSignificantDigits(price, DERIVED_PRICE_DIGITS);
  return formatNumber(roundedPrice, 0, MAX_ALERT_DECIMALS);
}

/** Formats the move from the last price to the target: `+0.63%`. */
export function formatDistance(
  condition: AlertCondition | undefined,
  quote: Quote | undefined,
  t: TFunction,
): string {
  const targetPrice = condition && calculateTargetPrice(condition, quote?.reference_price ?? null);
  if (!quote || !targetPrice) return MISSING_VALUE;
  if (isConditionMet(condition, quote)) return t('alerts.reached');

  return formatSignedPercent(calculateChange(targetPrice, quote.last).change_pct);
}
