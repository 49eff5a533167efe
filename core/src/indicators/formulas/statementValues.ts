import { DAYS_PER_YEAR } from '../../dates/durations';
import {
  calculateDifference,
  calculateGrowthPercent,
  calculatePercent,
  calculateProduct,
  calculateRatio,
  isKnown,
} from '../arithmetic';
import type { FiscalQuarter } from '../fiscalQuarter';
import type { FlowField } from '../stockHistory';

const PROFIT_HISTORY_QUARTERS = 20;
const REVENUE_GROWTH_YEARS = 3;

function countProfitableQuarters(latest: FiscalQuarter): number | null {
  const incomes = Array.from({ length: PROFIT_HISTORY_QUARTERS }, (_, quarterCount) =>
    latest.subtractQuarters(quarterCount).getQuarterFlow('net_income'),
  );
  return incomes.every(isKnown) ? incomes.filter((income) => income > 0).length : null;
}

export function calculateProfitValues(latest: FiscalQuarter) {
  const revenue = latest.getTrailingFlow('revenue');
  const netIncome = latest.getTrailingFlow('net_income');
  return {
    gross_margin_pct: calculatePercent(latest.getTrailingFlow('gross_profit'), revenue),
    operating_margin_pct: calculatePercent(latest.getTrailingFlow('operating_income'), revenue),
    net_margin_pct: calculatePercent(netIncome, revenue),
    roe_pct: calculatePercent(netIncome, latest.getAverageBalance('equity')),
    roa_pct: calculatePercent(netIncome, latest.getAverageBalance('total_assets')),
    profitable_quarter_count: countProfitableQuarters(latest),
  };
}

export function calculateGrowthValues(latest: FiscalQuarter) {
  const yearEarlier = latest.subtractYears(1);
  const calculateFlowGrowth = (field: FlowField) =>
    calculateGrowthPercent(latest.getTrailingFlow(field), yearEarlier.getTrailingFlow(field));
  const revenueMultiple = calculateRatio(
    latest.getTrailingFlow('revenue'),
    latest.subtractYears(REVENUE_GROWTH_YEARS).getTrailingFlow('revenue'),
  );
  return {
    revenue_cagr_3y_pct:
      revenueMultiple === null ? null : (revenueMultiple ** (1 / REVENUE_GROWTH_YEARS) - 1) * 100,
    operating_income_yoy_pct: calculateFlowGrowth('operating_income'),
    eps_yoy_pct: calculateFlowGrowth('eps'),
    equity_yoy_pct: calculateGrowthPercent(
      latest.getValue('equity'),
      yearEarlier.getValue('equity'),
    ),
  };
}

export function calculateSafetyValues(latest: FiscalQuarter) {
  const cashFlow = latest.getTrailingFlow('operating_cash_flow');
  const liabilities = latest.getValue('total_liabilities');
  const assetQuarter = latest.findQuarterWith('current_assets');
  const currentAssets = assetQuarter.getValue('current_assets');
  const quickAssets = calculateDifference(currentAssets, assetQuarter.getValue('inventory'));
  const cashQuarter = latest.findQuarterWith('cash');
  const cash = cashQuarter.getValue('cash');
  return {
    debt_ratio_pct: calculatePercent(liabilities, latest.getValue('total_assets')),
    current_ratio_pct: calculatePercent(
      currentAssets,
      assetQuarter.getValue('current_liabilities'),
    ),
    quick_ratio_pct: calculatePercent(quickAssets, assetQuarter.getValue('current_liabilities')),
    cash_ratio_pct: calculatePercent(cash, cashQuarter.getValue('current_liabilities')),
    cash_flow_ratio_pct: calculatePercent(cashFlow, latest.getValue('current_liabilities')),
    cash_flow_to_debt_pct: calculatePercent(cashFlow, liabilities),
  };
}

function calculateReceivableDays(quarter: FiscalQuarter): number | null {
  const receivables = quarter.getAverageBalance('receivables');
  return calculateProduct(
    calculateRatio(receivables, quarter.getTrailingFlow('revenue')),
    DAYS_PER_YEAR,
  );
}

function calculateInventoryDays(quarter: FiscalQuarter): number | null {
  const revenue = quarter.getTrailingFlow('revenue');
  const costOfSales = calculateDifference(revenue, quarter.getTrailingFlow('gross_profit'));
  const inventory = quarter.getAverageBalance('inventory');
  return calculateProduct(calculateRatio(inventory, costOfSales), DAYS_PER_YEAR);
}

function calculateFreeCashFlowMargin(quarter: FiscalQuarter): number | null {
  // A cash flow statement prints this outflow as negative, and many data vendors as positive.
  const capitalExpenditure = quarter.getTrailingFlow('capital_expenditure');
  if (capitalExpenditure === null) return null;

  const freeCashFlow = calculateDifference(
    quarter.getTrailingFlow('operating_cash_flow'),
    Math.abs(capitalExpenditure),
  );
  return calculatePercent(freeCashFlow, quarter.getTrailingFlow('revenue'));
}

export function calculateEfficiencyValues(latest: FiscalQuarter) {
  const revenue = latest.getTrailingFlow('revenue');
  const cashFlow = latest.getTrailingFlow('operating_cash_flow');
  return {
    receivable_days: calculateReceivableDays(latest.findQuarterWith('receivables')),
    inventory_days: calculateInventoryDays(latest.findQuarterWith('inventory')),
    asset_turnover: calculateRatio(revenue, latest.getAverageBalance('total_assets')),
    cash_flow_to_income_pct: calculatePercent(cashFlow, latest.getTrailingFlow('net_income')),
    free_cash_flow_margin_pct: calculateFreeCashFlowMargin(
      latest.findQuarterWith('capital_expenditure'),
    ),
  };
}
