import {
  calculateDifference,
  calculatePercent,
  calculateRatio,
  roundValue,
} from '../indicators/arithmetic';
import { adjustDividend } from '../indicators/dividends';
import { FiscalQuarter } from '../indicators/fiscalQuarter';
import { calculateRevenueValues } from '../indicators/formulas/revenueValues';
import { restateStatements } from '../indicators/restateStatements';
import type { FlowField, StockHistory } from '../indicators/stockHistory';
import type { Dividend, QuarterResult, RevenueMonth } from './fundamentalsSchemas';

const QUARTER_COUNT = 12;
const MONTH_COUNT = 24;

export function listQuarterResults(history: StockHistory): QuarterResult[] {
  const statements = restateStatements(history);
  return statements.slice(-QUARTER_COUNT).map((statement) => {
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

/** Lists the past actions that paid cash or shares. */
export function listDividends({ actions, date }: StockHistory): Dividend[] {
  return actions
    .filter(({ ex_date }) => ex_date <= date)
    .map((action) => {
      const { ex_date, cash_dividend = null, shares_before, shares_after } = action;
      const newShares = calculateDifference(shares_after, shares_before);
      return {
        ex_date,
        cash_dividend,
        adjusted_cash_dividend: cash_dividend && adjustDividend(action, actions, date),
        stock_ratio: roundValue(calculateRatio(newShares, shares_before), 6),
      };
    })
    .filter(({ cash_dividend, stock_ratio }) => (cash_dividend ?? 0) > 0 || (stock_ratio ?? 0) > 0);
}
