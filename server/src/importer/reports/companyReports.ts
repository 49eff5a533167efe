import { addToYearMonth } from '@hongpan/core/dates/calendarDates';
import { getSecurityType } from '@hongpan/core/markets/taiwanCodes';
import { createTaiwanInstrument } from '../inferInstrument';
import * as column from './columns';
import { dailyKey } from './exchangeColumns';
import { defineReport } from './report';

function defineProfileReport(name: string, market: 'TWSE' | 'TPEX', listingHeaders: string[]) {
  return defineReport({
    name,
    source: 'profile',
    columns: {
      ...dailyKey,
      name: column.requireValue(column.text('公司簡稱', 'CompanyAbbreviation')),
      name_en: column.makeOptional(column.text('英文簡稱', 'Symbol')),
      full_name: column.text('公司名稱', 'CompanyName'),
      sector: column.sector('產業別', 'SecuritiesIndustryCode'),
      listed_on: column.date(...listingHeaders),
      issued_shares: column.makeOptional(
        column.count('已發行普通股數或TDR原股發行股數', 'IssueShares'),
      ),
    },
    createRecords: ({ date, issued_shares, ...profile }) => ({
      instruments: [
        {
          ...createTaiwanInstrument(profile.symbol, profile.name, market),
          ...profile,
          // A TDR's figure counts the underlying shares, not the receipts that trade here.
          issued_shares: getSecurityType(profile.symbol) === 'tdr' ? null : issued_shares,
        },
      ],
    }),
  });
}

const statementKey = {
  ...dailyKey,
  year: column.year('年度', 'Year'),
  quarter: column.quarter('季別', 'Season'),
};

export const COMPANY_REPORTS = [
  defineProfileReport('TWSE company profiles', 'TWSE', ['上市日期']),
  defineProfileReport('TPEx company profiles', 'TPEX', ['上櫃日期', 'DateOfListing']),
  defineReport({
    name: 'PE, PB and yield',
    source: 'report',
    columns: {
      ...dailyKey,
      pe: column.positive('本益比'),
      pb: column.positive('股價淨值比'),
      published_yield_pct: column.amount('殖利率(%)', '殖利率'),
    },
    createRecords: (row) => ({ ratios: [row] }),
  }),
  defineReport({
    name: 'PE, PB and yield (open data)',
    source: 'open_data',
    columns: {
      ...dailyKey,
      pe: column.positive('PEratio', 'PriceEarningRatio'),
      pb: column.positive('PBratio', 'PriceBookRatio'),
      published_yield_pct: column.amount('DividendYield', 'YieldRatio'),
    },
    createRecords: (row) => ({ ratios: [row] }),
  }),
  defineReport({
    name: 'Monthly revenue',
    source: 'report',
    columns: {
      ...dailyKey,
      month: column.month('資料年月'),
      revenue: column.integer('營業收入-當月營收'),
      lastMonthRevenue: column.makeOptional(column.integer('營業收入-上月營收')),
      lastYearRevenue: column.makeOptional(column.integer('營業收入-去年當月營收')),
      revenue_ytd: column.makeOptional(column.integer('累計營業收入-當月累計營收')),
      lastYearRevenueYtd: column.makeOptional(column.integer('累計營業收入-去年累計營收')),
    },
    // A comparison figure is 0 where the company did not report that month.
    createRecords: ({ symbol, month, ...row }) => ({
      monthly_revenue: [
        { symbol, month, revenue: row.revenue, revenue_ytd: row.revenue_ytd },
        { symbol, month: addToYearMonth(month, -1), revenue: row.lastMonthRevenue || null },
        {
          symbol,
          month: addToYearMonth(month, -12),
          revenue: row.lastYearRevenue || null,
          revenue_ytd: row.lastYearRevenueYtd || null,
        },
      ].filter((record) => record.revenue !== null || record.revenue_ytd),
    }),
  }),
  // In both statements, a company without subsidiaries leaves the parent's share empty.
  defineReport({
    name: 'Income statements',
    source: 'report',
    columns: {
      ...statementKey,
      revenue: column.makeOptional(column.integer('營業收入')),
      gross_profit: column.makeOptional(column.integer('營業毛利(毛損)淨額', '營業毛利(毛損)')),
      operating_income: column.makeOptional(column.integer('營業利益(損失)')),
      parentIncome: column.integer('淨利(淨損)歸屬於母公司業主', '淨利(損)歸屬於母公司業主'),
      totalIncome: column.makeOptional(column.integer('本期淨利(淨損)', '本期稅後淨利(淨損)')),
      eps: column.number('基本每股盈餘(元)'),
    },
    createRecords: ({ date, parentIncome, totalIncome, ...statement }) => ({
      statements: [{ ...statement, net_income: parentIncome ?? totalIncome }],
    }),
  }),
  defineReport({
    name: 'Balance sheets',
    source: 'report',
    columns: {
      ...statementKey,
      current_assets: column.makeOptional(column.integer('流動資產')),
      current_liabilities: column.makeOptional(column.integer('流動負債')),
      total_assets: column.integer('資產總計', '資產總額'),
      total_liabilities: column.integer('負債總計', '負債總額'),
      parentEquity: column.integer('歸屬於母公司業主之權益合計', '歸屬於母公司業主之權益'),
      totalEquity: column.integer('權益總計', '權益總額'),
      book_value_per_share: column.number('每股參考淨值'),
    },
    createRecords: ({ date, parentEquity, totalEquity, ...statement }) => ({
      statements: [{ ...statement, equity: parentEquity ?? totalEquity }],
    }),
  }),
];
