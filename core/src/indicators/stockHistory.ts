import type { DatedBar } from '../quotes/splitAdjustment';
import type { DividendHistory } from './dividends';

/** Statements and monthly revenue are stored in thousands. */
export const AMOUNT_UNIT = 1_000;

/** Year-to-date in a statement. */
export type FlowField =
  | 'revenue'
  | 'gross_profit'
  | 'operating_income'
  | 'net_income'
  | 'eps'
  | 'operating_cash_flow'
  | 'capital_expenditure';

/** As of the end of a statement's quarter. */
export type BalanceField =
  | 'total_assets'
  | 'total_liabilities'
  | 'current_assets'
  | 'current_liabilities'
  | 'equity'
  | 'book_value_per_share'
  | 'cash'
  | 'receivables'
  | 'inventory';

export interface Statement extends Partial<Record<FlowField | BalanceField, number | null>> {
  year: number;
  quarter: number;
}

export interface MonthlyRevenue {
  /** `YYYY-MM`. */
  month: string;
  revenue: number | null;
  /** The year to date, where a report published it. */
  revenue_ytd?: number | null;
}

/** The exchange's figures for a day, with that day's close. A loss-maker has no PE. */
interface PublishedRatios {
  date: string;
  pe: number | null;
  pb: number | null;
  close: number | null;
}

export interface InstitutionalTrade {
  date: string;
  foreign_net_shares: number | null;
  trust_net_shares: number | null;
  dealer_net_shares: number | null;
}

interface MarginBalance {
  date: string;
  margin_lots: number | null;
  margin_limit_lots: number | null;
  short_lots: number | null;
}

/** The stored records of one instrument, unadjusted. Every list is oldest first. */
export interface StockHistory extends DividendHistory {
  /** The date of the last bar; without bars, that of the market's last close. */
  date: string;
  issued_shares: number | null;
  /** Finished sessions only. */
  bars: (DatedBar & { trade_value: number | null })[];
  ratios: PublishedRatios[];
  statements: Statement[];
  revenues: MonthlyRevenue[];
  /** Consecutive sessions. */
  trades: InstitutionalTrade[];
  margin_balances: MarginBalance[];
  foreign_holdings: { date: string; foreign_holding_pct: number | null }[];
}

export function createEmptyHistory(symbol: string, date: string): StockHistory {
  return {
    symbol,
    date,
    issued_shares: null,
    bars: [],
    actions: [],
    reported_months: [],
    ratios: [],
    statements: [],
    revenues: [],
    trades: [],
    margin_balances: [],
    foreign_holdings: [],
  };
}
