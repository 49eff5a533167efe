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
 * Infers the schedule from the median of the last three intervals between ex-dates, so that one
 * skipped payment does not change it. Returns null with fewer than two payments, or if the fund has
 * since missed two.
 */
export function inferPayoutFrequency(
  actions: readonly FundAction[],
  asOfDate: string,
): PayoutFrequency | null {
  const dates = actions.filter((action) => action.cash_dividend).map((action) => action.ex_date);
  const intervals = dates
    .slice(-4)
    .flatMap((date, index, recentDates) => {
      const nextDate = recentDates[index + 1];
      return nextDate ? countDays(date, nextDate) : [];
    })
    .sort((first, second) => first - second);
  const medianInterval = intervals[Math.floor((intervals.length - 1) / 2)];
  const latestDate = dates.at(-1);
  if (!medianInterval || !latestDate) return null;

  const schedule = SCHEDULES.find(({ maxIntervalDays }) => medianInterval <= maxIntervalDays);
  const hasLapsed = countDays(latestDate, asOfDate) > 3 * medianInterval;
  return schedule && !hasLapsed ? schedule.frequency : null;
}

/** Returns payout ÷ price in percent, rounded to 2 decimals. */
export function calculateYield(payout: number | null, price: number | undefined): number | null {
  if (payout === null || !price) return null;
  return new Big(payout).times(100).div(price).round(2).toNumber();
}
