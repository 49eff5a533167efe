import { calculatePercentage } from '@hongpan/core/portfolio/amounts';
import { HOME_CURRENCY } from '@hongpan/core/portfolio/positionValue';
import type Big from 'big.js';
import { countDecimals, formatNumber, formatSignedNumber, formatSignedPercent } from './numbers';

type OptionalAmount = Big | null | undefined;

const MAX_TYPED_DECIMALS = 8;

/** Taiwanese brokers state TWD amounts in whole dollars. */
function getMoneyDecimals(currency: string): number {
  return currency === HOME_CURRENCY ? 0 : 2;
}

export function formatMoney(amount: OptionalAmount, currency = HOME_CURRENCY): string {
  return formatNumber(amount?.toNumber(), getMoneyDecimals(currency));
}

export function formatProfit(profit: OptionalAmount, currency = HOME_CURRENCY): string {
  return formatSignedNumber(profit?.toNumber(), getMoneyDecimals(currency));
}

export function formatProfitPercent(profit: OptionalAmount, cost: OptionalAmount): string {
  return formatSignedPercent(profit && cost && calculatePercentage(profit, cost));
}

/** An average is not on a tick, so it has two decimals, or more for a very low price. */
export function formatAverageCost(averageCost: OptionalAmount): string {
  const cost = averageCost?.toNumber();
  return formatNumber(cost, 2, Math.max(2, countDecimals(cost ?? 0, 3)));
}

/** Formats a share count or a price per share with all of its decimals. */
export function formatExactAmount(amount: OptionalAmount | number): string {
  const value = typeof amount === 'number' ? amount : amount?.toNumber();
  return formatNumber(value, 0, MAX_TYPED_DECIMALS);
}
