import { instrumentKindSchema } from '@hongpan/core/instruments/instrumentSchemas';
import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import { marketSchema } from '@hongpan/core/markets/marketSchemas';
import { ImportError } from '../importError';
import { inferInstrument } from '../inferInstrument';
import * as column from './columns';
import { defineReport, SkippedRow, type Column, type Columns, type Report } from './report';

function defineTable<Row>(
  name: string,
  columns: Columns<Row>,
  createRecords: Report<Row>['createRecords'],
) {
  return defineReport({ name: `${name} table`, source: 'csv_table', columns, createRecords });
}

/** Returns optional columns of one type, each under its own header. */
function createOptionalColumns<const Header extends string, Value>(
  createColumn: (header: string) => Column<Value>,
  headers: Header[],
) {
  const entries = headers.map((header) => [header, column.makeOptional(createColumn(header))]);
  return Object.fromEntries(entries) as Record<Header, Column<Value | null>>;
}

const symbol: Column<string> = { ...column.symbol('symbol'), fallback: 'symbol_option' };
const dailyKey = { symbol, date: column.date('date') };

export const CSV_TABLES = [
  defineTable(
    'Bars',
    {
      ...dailyKey,
      ...createOptionalColumns(column.positive, ['open', 'high', 'low']),
      close: column.positive('close'),
      volume: column.makeOptional(column.count('volume')),
    },
    ({ symbol, date, open, high, low, close, volume }) => {
      if (close === null) return new SkippedRow('no trade');
      if (high !== null && low !== null && high < low) {
        throw new ImportError(`high must be at least low (${low}), received ${high}`);
      }
      return { daily_bars: [{ symbol, date, open, high, low, close, volume }] };
    },
  ),
  defineTable(
    'Ratios',
    {
      ...dailyKey,
      pe: column.positive('pe'),
      pb: column.positive('pb'),
      published_yield_pct: column.makeOptional(column.amount('published_yield_pct')),
    },
    (row) => ({ ratios: [row] }),
  ),
  defineTable(
    'Corporate actions',
    {
      symbol,
      ex_date: column.date('ex_date'),
      cash_dividend: column.amount('cash_dividend'),
      shares_before: column.positive('shares_before'),
      shares_after: column.positive('shares_after'),
      payment_date: column.makeOptional(column.date('payment_date')),
    },
    (row) => {
      if ((row.shares_before === null) !== (row.shares_after === null)) {
        throw new ImportError('shares_before and shares_after must both be positive or both empty');
      }
      return { corporate_actions: [row] };
    },
  ),
  defineTable(
    'Institutional trades',
    {
      ...dailyKey,
      foreign_net_shares: column.integer('foreign_net_shares'),
      trust_net_shares: column.integer('trust_net_shares'),
      dealer_net_shares: column.integer('dealer_net_shares'),
    },
    (row) => ({ institutional_trades: [row] }),
  ),
  defineTable(
    'Margin balances',
    {
      ...dailyKey,
      margin_lots: column.count('margin_lots'),
      ...createOptionalColumns(column.count, ['margin_limit_lots', 'short_lots']),
    },
    (row) => ({ margin_balances: [row] }),
  ),
  defineTable(
    'Foreign holdings',
    { ...dailyKey, foreign_holding_pct: column.amount('foreign_holding_pct') },
    (row) => ({ foreign_holdings: [row] }),
  ),
  defineTable(
    'Monthly revenue',
    { symbol, month: column.month('month'), revenue: column.integer('revenue') },
    (row) => ({ monthly_revenue: [row] }),
  ),
  defineTable(
    'Statements',
    {
      symbol,
      year: column.year('year'),
      quarter: column.quarter('quarter'),
      ...createOptionalColumns(column.number, ['eps', 'book_value_per_share']),
      ...createOptionalColumns(column.integer, [
        'revenue',
        'gross_profit',
        'operating_income',
        'net_income',
        'total_assets',
        'total_liabilities',
        'current_assets',
        'current_liabilities',
        'equity',
        'operating_cash_flow',
        'capital_expenditure',
        'cash',
        'receivables',
        'inventory',
      ]),
    },
    (row) => ({ statements: [row] }),
  ),
  defineTable(
    'Events',
    {
      symbol,
      type: column.defineChoice(['agm', 'investor_conf', 'underwriting'], 'type'),
      eventDate: column.date('date'),
      ...createOptionalColumns(column.text, ['detail', 'location']),
      ...createOptionalColumns(column.date, ['subscription_starts_on', 'subscription_ends_on']),
      subscription_price: column.makeOptional(column.positive('subscription_price')),
      offered_shares: column.makeOptional(column.count('offered_shares')),
    },
    ({ eventDate, ...event }) => ({ market_events: [{ ...event, date: eventDate }] }),
  ),
  defineTable(
    'Market closures',
    {
      market: column.defineChoice(marketSchema.options, 'market'),
      closed_on: column.date('closed_on'),
    },
    ({ market, closed_on }) => ({ market_closures: [{ market, date: closed_on }] }),
  ),
  defineTable(
    'ETF facts',
    {
      symbol,
      expense_ratio: column.amount('expense_ratio'),
      ...createOptionalColumns(column.text, ['issuer', 'benchmark']),
    },
    (row) => ({ etf_facts: [row] }),
  ),
  defineTable(
    'ETF NAV',
    {
      ...dailyKey,
      nav: column.positive('nav'),
      price: column.makeOptional(column.positive('price')),
      unit_count: column.makeOptional(column.count('unit_count')),
    },
    (row) => ({ etf_navs: [row] }),
  ),
  defineTable(
    'ETF holdings',
    {
      etf_symbol: column.symbol('etf_symbol'),
      // A fund also holds bonds and futures, whose codes are not symbols of instruments.
      symbol: column.requireValue(column.text('symbol')),
      weight: column.requireValue(column.number('weight')),
      name: column.makeOptional(column.text('name')),
    },
    (row) => ({ etf_holdings: [{ ...row, symbol: normalizeSymbol(row.symbol) }] }),
  ),
  defineTable(
    'Instruments',
    {
      symbol,
      name: column.requireValue(column.text('name')),
      kind: column.defineChoice(instrumentKindSchema.options, 'kind'),
      market: column.defineChoice(marketSchema.options, 'market'),
      currency: column.currency('currency'),
      sector: column.makeOptional(column.sector('sector')),
      ...createOptionalColumns(column.text, ['name_en', 'full_name', 'aliases']),
      listed_on: column.makeOptional(column.date('listed_on')),
      issued_shares: column.makeOptional(column.count('issued_shares')),
    },
    (row) => ({ instruments: [row] }),
  ),
  defineReport({
    name: 'US symbol directory',
    source: 'symbol_directory',
    columns: {
      symbol: column.symbol('Symbol'),
      name: column.requireValue(column.text('Security Name')),
    },
    createRecords: ({ symbol, name }) => {
      const kind = /\bETF\b/.test(name) ? 'etf' : 'stock';
      return { instruments: [{ ...inferInstrument(symbol), name, name_en: name, kind }] };
    },
  }),
];
