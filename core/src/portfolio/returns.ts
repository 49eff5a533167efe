import type Big from 'big.js';
import { DAY_MS } from '../dates/durations';
import type { Amounts, PositionValue } from './positionValue';
import { calculateXirr, type CashFlow } from './xirr';

/** A shorter period compounds to an annual rate that means nothing. */
export const MIN_ANNUALIZED_DAY_COUNT = 30;

const MIN_ANNUALIZED_PERIOD_MS = MIN_ANNUALIZED_DAY_COUNT * DAY_MS;

/** Returns unrealized and realized profit plus dividends, before fees and tax. */
export function calculateTotalProfit(amounts: Amounts): Big {
  return amounts.unrealizedProfit.plus(amounts.realizedProfit).plus(amounts.dividendIncome);
}

/** Returns the position's cash flows in TWD, as if its shares were sold at their market value. */
function listCashFlows({ position, settledAmounts, rate, marketValue }: PositionValue): CashFlow[] {
  const cashFlows = settledAmounts.cashFlows.map(({ time, amount }) => ({
    time,
    amount: amount * rate,
  }));
  if (position.shares.gt(0)) {
    cashFlows.push({ time: Date.parse(position.asOfDate), amount: marketValue.toNumber() });
  }
  return cashFlows;
}

/** Returns the XIRR in percent, or null for cash flows that have none or that span too few days. */
export function calculateAnnualizedReturn(values: readonly PositionValue[]): number | null {
  const cashFlows = values.flatMap(listCashFlows);
  const times = [...new Set(cashFlows.map((cashFlow) => cashFlow.time))];
  if (Math.max(...times) - Math.min(...times) < MIN_ANNUALIZED_PERIOD_MS) return null;

  const annualRate = calculateXirr(cashFlows);
  return annualRate === null ? null : 100 * annualRate;
}
