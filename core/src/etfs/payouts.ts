import Big from 'big.js';
import { countDays } from '../dates/calendarDates';
import { adjustDividend, type DividendAction } from '../indicators/dividends';
import type { EtfDividend, PayoutFrequency } from './etfSchemas';

export interface FundAction extends DividendAction {
  payment_date?: string | null;
}

/** Each limit lies halfway between the interval of its schedule and that of the next. */
const SCHEDULES: { frequency: PayoutFrequency; maxIntervalDays: number }[] = [
  { frequency: 'monthly', maxIntervalDays: 45 },
  { frequency: 'bimonthly', maxIntervalDays: 75 },
  { frequency: 'quarterly', maxIntervalDays: 135 },
  { frequency: 'semiannual', maxIntervalDays: 275 },
  { frequency: 'annual', maxIntervalDays: 550 },
];

/** Returns the cash dividends among `actions` (oldest first), newest first. */
export function listDividends(actions: readonly FundAction[], asOfDate: string): EtfDividend[] {
  return actions
    .flatMap((action) =>
      action.cash_dividend
        ? {
            date: action.ex_date,
            amount: action.cash_dividend,
            adjusted_amount: adjustDividend(action, actions, asOfDate),
            payment_date: action.payment_date ?? null,
          }
        : [],
    )
    .reverse();
}

/**
 * Infers the schedule from the mean interval between the last five ex-dates, since a fund can skip a
 * payment or space them unevenly. Returns null with fewer than two, or if it has since missed two.
 */
export function inferPayoutFrequency(
  actions: readonly FundAction[],
  asOfDate: string,
): PayoutFrequency | null {
  const [firstPayment, ...laterPayments] = actions
    .filter((action) => action.cash_dividend)
    .slice(-5);
  const lastPayment = laterPayments.at(-1);
  if (!firstPayment || !lastPayment) return null;

  const intervalDays = countDays(firstPayment.ex_date, lastPayment.ex_date) / laterPayments.length;
  if (countDays(lastPayment.ex_date, asOfDate) > 3 * intervalDays) return null;
  return SCHEDULES.find((schedule) => intervalDays <= schedule.maxIntervalDays)?.frequency ?? null;
}

/** Returns payout ÷ price in percent, rounded to 2 decimals. */
export function calculateYield(payout: number | null, price: number | undefined): number | null {
  if (payout === null || !price) return null;
  return new Big(payout).times(100).div(price).round(2).toNumber();
}
