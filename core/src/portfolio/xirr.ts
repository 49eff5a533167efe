import { DAY_MS, DAYS_PER_YEAR } from '../dates/durations';

const YEAR_MS = DAYS_PER_YEAR * DAY_MS;

// The search covers annual growth factors from e^-20 to e^20, down to a width of 4e-11.
const MAX_LOG_GROWTH = 20;
const BISECTION_COUNT = 40;

export interface CashFlow {
  /** The date, in epoch milliseconds. */
  time: number;
  /** Negative for a payment by the investor. */
  amount: number;
}

/**
 * Returns the annual rate at which `cashFlows` have a present value of 0, where 0.1 means 10%, as
 * a spreadsheet's XIRR does. Returns null if there is none. The rate is not an amount of money and
 * needs powers, so it is found in floating point.
 */
export function calculateXirr(cashFlows: readonly CashFlow[]): number | null {
  const amountsByTime = new Map<number, number>();
  for (const { time, amount } of cashFlows) {
    amountsByTime.set(time, (amountsByTime.get(time) ?? 0) + amount);
  }
  const times = [...amountsByTime.keys()];
  const [startTime, endTime] = [Math.min(...times), Math.max(...times)];
  const dailyFlows = [...amountsByTime].map(([time, amount]) => ({ time, amount }));

  function getValueSign(logGrowth: number): number {
    // The sign is the same on any date. On this one no exponent is positive, so none overflows.
    const valuationTime = logGrowth > 0 ? startTime : endTime;
    let value = 0;
    for (const { time, amount } of dailyFlows) {
      value += amount * Math.exp((logGrowth * (valuationTime - time)) / YEAR_MS);
    }
    return Math.sign(value);
  }

  let [low, high] = [-MAX_LOG_GROWTH, MAX_LOG_GROWTH];
  const lowSign = getValueSign(low);
  if (lowSign === getValueSign(high)) return null;
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middle = (low + high) / 2;
    if (getValueSign(middle) === lowSign) low = middle;
    else high = middle;
  }
  return Math.expm1(low);
}
