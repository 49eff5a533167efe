import Big from 'big.js';
import { countDays } from '../dates/calendarDates';
import { DAYS_PER_YEAR } from '../dates/durations';
import {
  adjustPrice,
  getActionFactor,
  getAdjustmentFactor,
  type ShareAction,
} from '../quotes/splitAdjustment';

// Last year's payment keeps counting for this long while this year's is late.
const MAX_DELAY_DAYS = 60;

export interface DividendAction extends ShareAction {
  /** Per share held before the ex-date. */
  cash_dividend?: number | null;
}

/** Returns the cash dividend of `action`, restated in the shares of `asOfDate`. */
export function adjustDividend(
  action: DividendAction,
  actions: readonly DividendAction[],
  asOfDate: string,
): number {
  const factor = getActionFactor(action) * getAdjustmentFactor(actions, action.ex_date, asOfDate);
  return adjustPrice(action.cash_dividend ?? 0, factor);
}

/** Drops the payments that a later one repeats, taking the schedule from the last two. */
function selectYearOfPayments(payments: readonly DividendAction[]): readonly DividendAction[] {
  const [previous, latest] = payments.slice(-2);
  if (!previous || !latest) return payments;

  const maxAgeDays = DAYS_PER_YEAR - countDays(previous.ex_date, latest.ex_date) / 2;
  return payments.filter(({ ex_date }) => countDays(ex_date, latest.ex_date) < maxAgeDays);
}

/**
 * Returns the cash per share of the 12 months to `asOfDate`, in the shares of that date. Ex-dates
 * drift from year to year, so a payment that comes early is not counted twice and a late one leaves
 * no gap. Returns null if `actions` (oldest first) has no past action, or a recent one of unknown
 * terms.
 */
export function calculateTrailingDividend(
  actions: readonly DividendAction[],
  asOfDate: string,
): number | null {
  const pastActions = actions.filter(({ ex_date }) => ex_date <= asOfDate);
  const recentActions = pastActions.filter(
    ({ ex_date }) => countDays(ex_date, asOfDate) < DAYS_PER_YEAR + MAX_DELAY_DAYS,
  );
  const hasUnknownTerms = recentActions.some(
    (action) => typeof action.cash_dividend !== 'number' && !action.shares_after,
  );
  if (pastActions.length === 0 || hasUnknownTerms) return null;

  const payments = selectYearOfPayments(recentActions.filter((action) => action.cash_dividend));
  const amounts = payments.map((payment) => adjustDividend(payment, recentActions, asOfDate));
  return amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toNumber();
}
