import type { MonthlyRevenue, Statement } from '@hongpan/core/indicators/stockHistory';
import type { InstrumentKind } from '@hongpan/core/instruments/instrumentSchemas';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { MarketClosure } from '@hongpan/core/markets/tradingCalendar';
import type { NewsItem } from '@hongpan/core/news/newsSchemas';

// Each record is a row of the table of the same name. The migrations describe the columns.

/** Columns that a source may omit. An omitted column and a null both mean unknown. */
type OptionalColumns<Name extends string, Value> = { [Column in Name]?: Value | null };

interface DailyKey {
  symbol: string;
  date: string;
}

export type InstrumentRecord = {
  symbol: string;
  name: string;
  kind: InstrumentKind;
  market: Market;
  currency: string;
} & OptionalColumns<'name_en' | 'sector' | 'full_name' | 'aliases' | 'listed_on', string> &
  OptionalColumns<'issued_shares', number>;

export interface ReportedPeriodRecord {
  market: Market;
  topic: 'ex_dates' | 'institutional_trades';
  period: string;
}

export type DailyBarRecord = DailyKey & { close: number } & OptionalColumns<
    'open' | 'high' | 'low' | 'volume' | 'trade_value' | 'reference_price',
    number
  > &
  OptionalColumns<'next_upper_limit' | 'next_lower_limit', number> &
  OptionalColumns<'is_ex_date', boolean>;

export interface IntradayBarRecord {
  symbol: string;
  ts: string;
  open: number;
  high: number;
  low: number;
  close: number;
  cumulative_volume: number | null;
}

export type CorporateActionRecord = { symbol: string; ex_date: string } & OptionalColumns<
  'payment_date',
  string
> &
  OptionalColumns<
    | 'cash_dividend'
    | 'shares_before'
    | 'shares_after'
    | 'subscription_ratio'
    | 'subscription_price'
    | 'previous_close'
    | 'reference_price'
    | 'upper_limit'
    | 'lower_limit',
    number
  >;

export type RatioRecord = DailyKey & OptionalColumns<'pe' | 'pb' | 'published_yield_pct', number>;

type InstitutionalTradeRecord = DailyKey &
  OptionalColumns<'foreign_net_shares' | 'trust_net_shares' | 'dealer_net_shares', number>;

export type MarginBalanceRecord = DailyKey &
  OptionalColumns<'margin_lots' | 'margin_limit_lots' | 'short_lots', number>;

export type ForeignHoldingRecord = DailyKey & OptionalColumns<'foreign_holding_pct', number>;

type MonthlyRevenueRecord = MonthlyRevenue & { symbol: string };

export type StatementRecord = Statement & { symbol: string };

export type MarketEventRecord = DailyKey & {
  type: 'agm' | 'investor_conf' | 'underwriting';
} & OptionalColumns<
    'name' | 'detail' | 'location' | 'subscription_starts_on' | 'subscription_ends_on',
    string
  > &
  OptionalColumns<'subscription_price' | 'offered_shares', number>;

export type EtfFactsRecord = { symbol: string } & OptionalColumns<'issuer' | 'benchmark', string> &
  OptionalColumns<'expense_ratio' | 'limit_pct', number>;

export type EtfNavRecord = DailyKey & OptionalColumns<'nav' | 'price' | 'unit_count', number>;

export type EtfHoldingRecord = {
  etf_symbol: string;
  symbol: string;
  weight: number;
} & OptionalColumns<'name', string>;

type NewsItemRecord = Omit<NewsItem, 'symbols'>;

interface NewsSymbolRecord {
  news_id: string;
  symbol: string;
  published_at: string;
}

/** Rows to write, by table name. */
export interface MarketRecords {
  instruments?: InstrumentRecord[];
  market_closures?: MarketClosure[];
  reported_periods?: ReportedPeriodRecord[];
  daily_bars?: DailyBarRecord[];
  intraday_bars?: IntradayBarRecord[];
  corporate_actions?: CorporateActionRecord[];
  ratios?: RatioRecord[];
  institutional_trades?: InstitutionalTradeRecord[];
  margin_balances?: MarginBalanceRecord[];
  foreign_holdings?: ForeignHoldingRecord[];
  monthly_revenue?: MonthlyRevenueRecord[];
  statements?: StatementRecord[];
  market_events?: MarketEventRecord[];
  etf_facts?: EtfFactsRecord[];
  etf_navs?: EtfNavRecord[];
  etf_holdings?: EtfHoldingRecord[];
  news_items?: NewsItemRecord[];
  news_symbols?: NewsSymbolRecord[];
}

export type MarketTableName = keyof MarketRecords;

export type MarketRow = Partial<Record<string, string | number | boolean | null>>;

export const KEY_COLUMNS: Record<MarketTableName, string[]> = {
  instruments: ['symbol'],
  market_closures: ['market', 'date'],
  reported_periods: ['market', 'topic', 'period'],
  daily_bars: ['symbol', 'date'],
  intraday_bars: ['symbol', 'ts'],
  corporate_actions: ['symbol', 'ex_date'],
  ratios: ['symbol', 'date'],
  institutional_trades: ['symbol', 'date'],
  margin_balances: ['symbol', 'date'],
  foreign_holdings: ['symbol', 'date'],
  monthly_revenue: ['symbol', 'month'],
  statements: ['symbol', 'year', 'quarter'],
  market_events: ['symbol', 'type', 'date'],
  etf_facts: ['symbol'],
  etf_navs: ['symbol', 'date'],
  etf_holdings: ['etf_symbol', 'symbol'],
  news_items: ['id'],
  news_symbols: ['news_id', 'symbol'],
};

/** Leaves out any property of `records` that is not a table. */
export function listTables(records: MarketRecords): [MarketTableName, MarketRow[]][] {
  const tableNames = Object.keys(records).filter(
    (name) => name in KEY_COLUMNS,
  ) as MarketTableName[];
  return tableNames.map((tableName) => [tableName, (records[tableName] ?? []) as MarketRow[]]);
}
