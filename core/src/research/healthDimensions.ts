import {
  EFFICIENCY_INDICATORS,
  SAFETY_INDICATORS,
} from '../indicators/catalog/balanceSheetIndicators';
import { GROWTH_INDICATORS, PROFIT_INDICATORS } from '../indicators/catalog/earningsIndicators';
import type { ClosingIndicatorKey } from '../indicators/indicatorCatalog';
import type { Instrument } from '../instruments/instrumentSchemas';
import { FINANCIAL_SECTOR } from '../markets/sectors';
import { isTaiwanStock } from './coverage';
import type { DimensionKey } from './healthCheckSchemas';

export const DIMENSION_METRICS: Record<DimensionKey, ClosingIndicatorKey[]> = {
  profitability: PROFIT_INDICATORS.map(({ key }) => key),
  // One month against the last says more about the season than about the company.
  growth: GROWTH_INDICATORS.map(({ key }) => key).filter((key) => key !== 'revenue_mom_pct'),
  safety: SAFETY_INDICATORS.map(({ key }) => key),
  efficiency: EFFICIENCY_INDICATORS.map(({ key }) => key),
  value: [
    'pe',
    'pb',
    'ps',
    'dividend_yield_pct',
    'dividend_yield_5y_pct',
    'consecutive_dividend_years',
  ],
  momentum: [
    'institutional_net_20d_pct',
    'foreign_holding_pct',
    'trust_consecutive_buy_days',
    'margin_utilization_pct',
    'total_return_1y_pct',
    'volatility_1y_pct',
  ],
};

// A bank's deposits are liabilities and it has no cost of sales, so these would mislead.
const NON_FINANCIAL_METRICS = new Set<ClosingIndicatorKey>([
  ...DIMENSION_METRICS.safety,
  ...DIMENSION_METRICS.efficiency,
  'gross_margin_pct',
  'operating_margin_pct',
  'net_margin_pct',
  'ps',
]);

export function isFinancialCompany(instrument: Instrument): boolean {
  return instrument.sector === FINANCIAL_SECTOR;
}

export function isMetricApplicable(key: ClosingIndicatorKey, instrument: Instrument): boolean {
  if (!isTaiwanStock(instrument)) return false;
  return !isFinancialCompany(instrument) || !NON_FINANCIAL_METRICS.has(key);
}
