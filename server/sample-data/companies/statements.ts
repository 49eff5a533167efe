import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { StatementRecord } from '../../src/marketData/marketRecords';
import type { SampleStock } from '../instruments/sampleInstruments';
import type { DailyHistory } from '../prices/dailyBars';
import { createRandom } from '../random';
import type { QuarterlyResult } from './quarterlyResults';
import { calculateShareFactor } from './shareHistory';

/** Draws the proportions between a company's accounts, which hold through its history. */
function drawProportions({ symbol, style }: SampleStock) {
  const random = createRandom(`statements ${symbol}`);
  return {
    liabilitiesToEquity:
      style === 'financial' ? random.drawUniform(9, 15) : random.drawUniform(0.3, 1.6),
    operatingToNetIncome: random.drawUniform(1.05, 1.25),
    expensesToRevenue: random.drawUniform(0.04, 0.14),
    depreciationToRevenue: random.drawUniform(0.01, 0.1),
    investmentToDepreciation: random.drawUniform(0.7, 2.2),
    currentToTotalAssets: random.drawUniform(0.35, 0.7),
    currentToTotalLiabilities: random.drawUniform(0.45, 0.85),
    cashToCurrentAssets: random.drawUniform(0.2, 0.45),
    receivableDays: random.drawUniform(25, 90),
    inventoryDays: random.drawUniform(20, 100),
  };
}
type Proportions = ReturnType<typeof drawProportions>;

const DAYS_PER_QUARTER = 91;
const MIN_GROSS_MARGIN = 0.03;
// Cash, receivables and inventory then add up to less than current assets.
const MAX_SHARE_OF_CURRENT_ASSETS = 0.27;

function calculateOperatingFlows(proportions: Proportions, revenue: number, netIncome: number) {
  const operatingIncome = netIncome * proportions.operatingToNetIncome;
  const grossProfit = operatingIncome + revenue * proportions.expensesToRevenue;
  const depreciation = revenue * proportions.depreciationToRevenue;
  return {
    gross_profit: Math.round(Math.max(grossProfit, revenue * MIN_GROSS_MARGIN)),
    operating_income: Math.round(operatingIncome),
    operating_cash_flow: Math.round(netIncome + depreciation),
    capital_expenditure: Math.round(depreciation * proportions.investmentToDepreciation),
  };
}

function calculateWorkingCapital(
  proportions: Proportions,
  quarterRevenue: number,
  totals: { total_assets: number; total_liabilities: number },
) {
  const currentAssets = totals.total_assets * proportions.currentToTotalAssets;
  const convertDaysToAmount = (dayCount: number) =>
    Math.min(
      (quarterRevenue * dayCount) / DAYS_PER_QUARTER,
      currentAssets * MAX_SHARE_OF_CURRENT_ASSETS,
    );
  return {
    current_assets: Math.round(currentAssets),
    current_liabilities: Math.round(
      totals.total_liabilities * proportions.currentToTotalLiabilities,
    ),
    cash: Math.round(currentAssets * proportions.cashToCurrentAssets),
    receivables: Math.round(convertDaysToAmount(proportions.receivableDays)),
    inventory: Math.round(convertDaysToAmount(proportions.inventoryDays)),
  };
}

/** Returns year-to-date statements. Per-share figures count the shares of their own period. */
export function generateStatements(
  stock: SampleStock,
  history: DailyHistory,
  results: QuarterlyResult[],
): StatementRecord[] {
  const proportions = drawProportions(stock);
  const thousandShares = stock.shareCount / 1000;

  return results.map((result) => {
    const { year, quarter, bookValuePerShare } = result;
    const yearToDate = results.filter((other) => other.year === year && other.quarter <= quarter);
    const eps = sumValues(yearToDate.map((other) => other.eps));
    const shareFactor = calculateShareFactor(history, result.endDate);
    const equity = Math.round(bookValuePerShare * thousandShares);
    const liabilities = Math.round(equity * proportions.liabilitiesToEquity);
    const statement = {
      symbol: stock.symbol,
      year,
      quarter,
      revenue: sumValues(yearToDate.map((other) => other.revenue)),
      net_income: Math.round(eps * thousandShares),
      eps: roundToDecimals(eps * shareFactor, 2),
      total_assets: equity + liabilities,
      total_liabilities: liabilities,
      equity,
      book_value_per_share: roundToDecimals(bookValuePerShare * shareFactor, 2),
    };

    // Banks and insurers report neither a cost of sales nor current accounts.
    if (stock.style === 'financial') return statement;
    return {
      ...statement,
      ...calculateOperatingFlows(proportions, statement.revenue, statement.net_income),
      ...calculateWorkingCapital(proportions, result.revenue, statement),
    };
  });
}
