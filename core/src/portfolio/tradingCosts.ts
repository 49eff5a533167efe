import Big from 'big.js';
import { SHARES_PER_LOT } from '../markets/lots';
import { getSecurityType, isBondEtfCode, isTwdSecurity } from '../markets/taiwanCodes';
import { parseTypedNumber } from '../numbers/parseTypedNumber';
import { calculateTradeAmount } from '../watchlists/trades';
import { sumBy } from './amounts';
import type { PurchasePart } from './shareLedger';
import { getTradingRates } from './statutoryRates';

const MIN_FEE = 20;
const MIN_ODD_LOT_FEE = 1;

/** The fraction of the full fee that a user without a discount pays. 6折 is 0.6. */
export const NO_DISCOUNT = 1;

interface Order {
  symbol: string;
  date: string;
  shares: Big;
  amount: Big;
}

function estimateFee({ symbol, date, shares, amount }: Order, brokerDiscount: number): Big {
  if (!isTwdSecurity(symbol) || shares.eq(0)) return new Big(0);

  const rate = new Big(getTradingRates(date).brokerFee).times(brokerDiscount);
  const fee = amount.times(rate).round(0, Big.roundDown);
  const minFee = shares.lt(SHARES_PER_LOT) ? MIN_ODD_LOT_FEE : MIN_FEE;
  return fee.gt(minFee) ? fee : new Big(minFee);
}

function estimateTax({ symbol, date, amount }: Order): Big {
  const securityType = getSecurityType(symbol);
  if (!securityType || !isTwdSecurity(symbol)) return new Big(0);

  const rate = getTradingRates(date).tax[isBondEtfCode(symbol) ? 'bondEtf' : securityType];
  return amount.times(rate).round(0, Big.roundDown);
}

/** Returns the fee and tax of a sale in TWD. They are 0 outside Taiwan, where no rate is known. */
export function estimateSaleCharges(order: Order, brokerDiscount: number): Big {
  return estimateFee(order, brokerDiscount).plus(estimateTax(order));
}

/** Returns the purchase fees of `parts`. A part bears its purchase's fee in proportion to its cost. */
export function estimatePurchaseFees(
  symbol: string,
  parts: readonly PurchasePart[],
  brokerDiscount: number,
): Big {
  return sumBy(parts, ({ purchase, cost }) => {
    const shares = new Big(purchase.shares);
    const amount = calculateTradeAmount(purchase);
    const fee = estimateFee({ symbol, date: purchase.date, shares, amount }, brokerDiscount);
    return fee.times(cost).div(amount);
  });
}

/**
 * Parses a discount as brokers state it, with or without the 折: `6` → 0.6, `2.8` and `28` → 0.28,
 * `168` → 0.168, and `10` or no text → 1. Returns null for other text, including `0.6`, which could
 * mean 6折 or 0.6折.
 */
export function parseBrokerDiscount(text: string): number | null {
  if (text.trim() === '') return NO_DISCOUNT;

  const value = parseTypedNumber(text.replace(/折\s*$/, ''));
  if (value === null || value < 1) return null;
  if (value <= 10) return new Big(value).div(10).toNumber();
  if (!Number.isInteger(value) || value >= 1_000) return null;
  return new Big(value).div(value <= 100 ? 100 : 1_000).toNumber();
}
