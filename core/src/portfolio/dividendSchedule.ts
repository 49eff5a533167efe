import Big from 'big.js';
import { groupBy } from '../collections/groupBy';
import { addToDate, getYearMonth } from '../dates/calendarDates';
import { isBondEtfCode, isTwdSecurity } from '../markets/taiwanCodes';
import { sumBy } from './amounts';
import type { Dividend, Position } from './position';
import { findPremiumRate } from './statutoryRates';

export interface DividendPayment extends Dividend {
  symbol: string;
  /** The payment date, or the ex-date where that is unknown. */
  date: string;
  isUpcoming: boolean;
  /** `amount` in TWD. Null if the amount or the exchange rate is unknown. */
  homeAmount: Big | null;
  /** The estimated supplementary health insurance premium. */
  premium: Big;
}

export interface DividendMonth {
  /** `YYYY-MM` */
  month: string;
  payments: DividendPayment[];
}

/**
 * Returns the premium on one cash dividend in TWD. An ETF's payout bears it only on its domestic
 * part, which is unknown here: a bond ETF counts as all foreign, and any other as all domestic.
 */
export function estimatePremium(symbol: string, amount: Big, date: string): Big {
  const terms = findPremiumRate(date);
  if (!terms || !isTwdSecurity(symbol) || isBondEtfCode(symbol) || amount.lt(terms.minAmount)) {
    return new Big(0);
  }
  const chargedAmount = amount.gt(terms.maxAmount) ? new Big(terms.maxAmount) : amount;
  return chargedAmount.times(terms.rate).round();
}

/** Returns every dividend of `positions`, newest first. `rates` holds each symbol's rate to TWD. */
export function listPayments(
  positions: readonly Position[],
  rates: Record<string, number | undefined>,
): DividendPayment[] {
  const payments = positions.flatMap(({ symbol, dividends, asOfDate }) =>
    dividends.map((dividend) => {
      const { action, amount } = dividend;
      const date = action.payment_date ?? action.ex_date;
      const rate = rates[symbol];
      return {
        ...dividend,
        symbol,
        date,
        isUpcoming: date > asOfDate,
        homeAmount: amount && rate !== undefined ? amount.times(rate) : null,
        premium: amount ? estimatePremium(symbol, amount, date) : new Big(0),
      };
    }),
  );
  return payments.sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

/** Returns the sum of the known amounts in TWD, or null if there are payments and none is known. */
export function sumPayments(payments: readonly DividendPayment[]): Big | null {
  const amounts = payments.flatMap((payment) => payment.homeAmount ?? []);
  return payments.length > 0 && amounts.length === 0 ? null : sumBy(amounts, (amount) => amount);
}

export function summarizePayments(payments: readonly DividendPayment[], today: string) {
  const yearStartDate = addToDate(today, { years: -1 });
  const receivedPayments = payments.filter((payment) => !payment.isUpcoming);
  return {
    received: sumPayments(receivedPayments),
    receivedInLastYear: sumPayments(receivedPayments.filter(({ date }) => date > yearStartDate)),
    upcoming: sumPayments(payments.filter((payment) => payment.isUpcoming)),
    premium: sumBy(payments, (payment) => payment.premium),
  };
}

export function groupPaymentsByMonth(payments: readonly DividendPayment[]): DividendMonth[] {
  const paymentsByMonth = groupBy(payments, ({ date }) => getYearMonth(date));
  return [...paymentsByMonth].map(([month, monthPayments]) => ({ month, payments: monthPayments }));
}
