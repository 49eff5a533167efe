import {
  calculateTargetPrice,
  isConditionMet,
  type AlertCondition,
} from '@hongpan/core/alerts/alertConditions';
import { MAX_ALERT_DECIMALS } from '@hongpan/core/alerts/alertSchemas';
import { calculateChange } from '@hongpan/core/quotes/priceChange';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { TFunction } from 'i18next';
import {
  formatNumber,
  formatSignedNumber,
  formatSignedPercent,
  MISSING_VALUE,
  type OptionalNumber,
} from '../../format/numbers';

/** A target need not be a tradable price, so it is shown with all of its decimals. */
export function formatTarget(target: OptionalNumber): string {
  return formatNumber(target, 0, MAX_ALERT_DECIMALS);
}

/** `Price ≥ 2,400`. */
export function formatRule({ type, value }: AlertCondition, t: TFunction): string {
  return t(`alerts.rules.${type}`, { value: formatTarget(value) });
}

/** Formats the move from the last price to the target: `+15 (+0.63%)`. */
export function formatDistance(
  condition: AlertCondition | undefined,
  quote: Quote | undefined,
  t: TFunction,
): string {
  const targetPrice = condition && calculateTargetPrice(condition, quote?.reference_price ?? null);
  if (!quote || !targetPrice) return MISSING_VALUE;
  if (isConditionMet(condition, quote)) return t('alerts.reached');

  const { change, change_pct } = calculateChange(targetPrice, quote.last);
  return `${formatSignedNumber(change, 0, MAX_ALERT_DECIMALS)} (${formatSignedPercent(change_pct)})`;
}
