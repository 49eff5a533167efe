import Big from 'big.js';
import { addToDate, addToYearMonth, countDays, getYearMonth } from '../dates/calendarDates';
import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../dates/durations';
import { isFundCode } from '../markets/taiwanCodes';
import {
  adjustPrice,
  getActionFactor,
  getAdjustmentFactor,
  type ShareAction,
} from '../quotes/splitAdjustment';

// Last year's payment keeps counting for 60 days while this year's is late.
const MAX_AGE_DAYS = DAYS_PER_YEAR + 60;

// Halfway between a semiannual and an annual schedule.
const MIN_ANNUAL_INTERVAL_DAYS = 275;

export interface DividendAction extends ShareAction {
  /** Per share held before the ex-date. */
  cash_dividend?: number | null;
}

export interface DividendHistory {
  symbol: string;
  /** Oldest first. */
  actions: DividendAction[];
  /** The months, as `YYYY-MM`, whose ex-dates are stored for the whole market. */
  reported_months: string[];
}

/** True for a dividend without an amount. A split or a capital reduction is no dividend. */
export function isCashUnknown(action: DividendAction): boolean {
  if (typeof action.cash_dividend === 'number') return false;
  const factor = getActionFactor(action);
  return action.shares_after ? factor === 1 : factor <= 1;
}

/** True if the market's ex-dates are stored for the 12 whole months that end nearest to `endDate`. */
export function isYearReported({ reported_months }: DividendHistory, endDate: string): boolean {
  if (reported_months.length < MONTHS_PER_YEAR) return false;

  const lastMonth = getYearMonth(addToDate(endDate, { days: -15 }));
  const firstMonth = addToYearMonth(lastMonth, 1 - MONTHS_PER_YEAR);
  const months = reported_months.filter((month) => firstMonth <= month && month <= lastMonth);
  return months.length === MONTHS_PER_YEAR;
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

/** Returns the days from each of `payments` to the next. */
function listIntervals(payments: readonly DividendAction[]): number[] {
  return payments.flatMap(({ ex_date }, index) => {
    const previous = payments[index - 1];
    return previous ? countDays(previous.ex_date, ex_date) : [];
  });
}

/** Drops the payments that a later one repeats, taking the schedule from the last two. */
function selectYearOfPayments(payments: DividendAction[]): DividendAction[] {
  const latest = payments.at(-1);
  if (!latest) return [];

  const intervalDays = Math.min(DAYS_PER_YEAR, ...listIntervals(payments.slice(-2)));
  const maxAgeDays = DAYS_PER_YEAR - intervalDays / 2;
  return payments.filter(({ ex_date }) => countDays(ex_date, latest.ex_date) < maxAgeDays);
}

/** True if the security's own schedule shows that no payment is missing from `yearPayments`. */
function isWholeYear(
  symbol: string,
  yearPayments: DividendAction[],
  allPayments: DividendAction[],
) {
  const first = yearPayments[0];
  const latest = yearPayments.at(-1);
  if (!first || !latest) return false;

  const previous = allPayments[allPayments.indexOf(first) - 1];
  if (previous && countDays(previous.ex_date, first.ex_date) < MAX_AGE_DAYS) return true;

  if (first !== latest) {
    const spanDays = countDays(first.ex_date, latest.ex_date);
    const intervalDays = spanDays / (yearPayments.length - 1);
    return yearPayments.length >= Math.round(DAYS_PER_YEAR / intervalDays);
  }
  // Nearly all companies pay once a year, and few funds do.
  if (allPayments.length === 1) return !isFundCode(symbol);
  return Math.min(...listIntervals(allPayments)) >= MIN_ANNUAL_INTERVAL_DAYS;
}

/**
 * Returns the cash per share of the 12 months to `asOfDate`, in the shares of that date. Ex-dates
 * drift from year to year, so a payment that comes early is not counted twice and a late one leaves
 * no gap. Returns null if an amount is unknown, or if a payment could be missing from `history`.
 */
export function calculateTrailingDividend(
  history: DividendHistory,
  asOfDate: string,
): number | null {
  const { symbol, actions } = history;
  const isRecent = ({ ex_date }: DividendAction) =>
    ex_date <= asOfDate && countDays(ex_date, asOfDate) < MAX_AGE_DAYS;
  if (actions.filter(isRecent).some(isCashUnknown)) return null;

  const allPayments = actions.filter((action) => action.cash_dividend);
  const payments = selectYearOfPayments(allPayments.filter(({ ex_date }) => ex_date <= asOfDate));
  const isOnSchedule = payments.every(isRecent) && isWholeYear(symbol, payments, allPayments);
  if (!isOnSchedule && !isYearReported(history, asOfDate)) return null;

  return payments
    .filter(isRecent)
    .reduce((total, payment) => total.plus(adjustDividend(payment, actions, asOfDate)), new Big(0))
    .toNumber();
}
