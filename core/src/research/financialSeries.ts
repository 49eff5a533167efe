import {
  calculateDifference,
  calculatePercent,
  calculateRatio,
  roundValue,
} from '../indicators/arithmetic';
import { adjustDividend, isCashUnknown, type DividendAction } from '../indicators/dividends';
import { FiscalQuarter } from '../indicators/fiscalQuarter';
import { calculateRevenueValues } from '../indicators/formulas/revenueValues';
import { restateStatements } from '../indicators/restateStatements';
import type { FlowField, StockHistory } from '../indicators/stockHistory';
import { getActionFactor } from '../quotes/splitAdjustment';
import type { Dividend, QuarterResult, RevenueMonth } from './fundamentalsSchemas';

const QUARTER_COUNT = 12;
const MONTH_COUNT = 24;

/** Leaves out a quarter without figures: a year-to-date statement needs the one before it. */
export function listQuarterResults(history: StockHistory): QuarterResult[] {
  const statements = restateStatements(history);
  const results = statements.slice(-QUARTER_COUNT).map((statement) => {
    const quarter = FiscalQuarter.fromStatements(statements, statement);
    const revenue = quarter.getQuarterFlow('revenue');
    const calculateMargin = (field: FlowField) =>
      roundValue(calculatePercent(quarter.getQuarterFlow(field), revenue));
    return {
      year: statement.year,
      quarter: statement.quarter,
      eps: roundValue(quarter.getQuarterFlow('eps')),
      gross_margin_pct: calculateMargin('gross_profit'),
      operating_margin_pct: calculateMargin('operating_income'),
      net_margin_pct: calculateMargin('net_income'),
    };
  });
  return results.filter((result) => result.eps !== null || result.net_margin_pct !== null);
}

export function listRevenueMonths({ revenues }: StockHistory): RevenueMonth[] {
  return revenues.slice(-MONTH_COUNT).map(({ month, revenue }) => {
    const growth = calculateRevenueValues(revenues, month);
    return {
      month,
      revenue,
      revenue_mom_pct: roundValue(growth.revenue_mom_pct),
      revenue_yoy_pct: roundValue(growth.revenue_yoy_pct),
    };
  });
}

function isDistribution(action: DividendAction): boolean {
  return Boolean(action.cash_dividend) || isCashUnknown(action) || getActionFactor(action) < 1;
}

/** Lists the past actions that paid cash or shares, also where the amounts are unknown. */
export function listDividends({ actions, date }: StockHistory): Dividend[] {
  return actions
    .filter((action) => action.ex_date <= date && isDistribution(action))
    .map((action) => {
      const { ex_date, cash_dividend = null, shares_before, shares_after } = action;
      const newShares = calculateDifference(shares_after, shares_before);
      return {
        ex_date,
        cash_dividend,
        adjusted_cash_dividend: cash_dividend && adjustDividend(action, actions, date),
        stock_ratio: roundValue(calculateRatio(newShares, shares_before), 6),
      };
    });
}
