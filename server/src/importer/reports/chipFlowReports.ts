import { createTradePeriod } from '../../marketData/reportedPeriods';
import * as column from './columns';
import { dailyKey } from './exchangeColumns';
import { defineReport } from './report';

export const CHIP_FLOW_REPORTS = [
  defineReport({
    name: 'TWSE institutional trades',
    source: 'report',
    columns: {
      ...dailyKey,
      foreignShares: column.integer('外陸資買賣超股數(不含外資自營商)', '外資買賣超股數'),
      foreignDealerShares: column.makeOptional(column.integer('外資自營商買賣超股數')),
      trust_net_shares: column.integer('投信買賣超股數'),
      dealer_net_shares: column.integer('自營商買賣超股數'),
    },
    createRecords: ({ foreignShares, foreignDealerShares, ...trades }) => {
      const foreignTotal =
        foreignShares === null ? null : foreignShares + (foreignDealerShares ?? 0);
      return {
        institutional_trades: [{ ...trades, foreign_net_shares: foreignTotal }],
        reported_periods: [createTradePeriod('TWSE', trades.date)],
      };
    },
  }),
  // The JSON edition repeats its headers for seven groups: foreign, foreign dealer, foreign total,
  // trust, dealer proprietary, dealer hedge and dealer total.
  defineReport({
    name: 'TPEx institutional trades',
    source: 'report',
    columns: {
      ...dailyKey,
      foreign_net_shares: column.integer('外資及陸資-買賣超股數', '買賣超股數#3'),
      trust_net_shares: column.integer('投信-買賣超股數', '買賣超股數#4'),
      dealer_net_shares: column.integer('自營商-買賣超股數', '買賣超股數#7'),
    },
    createRecords: (row) => ({
      institutional_trades: [row],
      reported_periods: [createTradePeriod('TPEX', row.date)],
    }),
  }),
  // TWSE repeats its headers: first for margin purchases, then for short sales.
  defineReport({
    name: 'Margin balances',
    source: 'report',
    columns: {
      ...dailyKey,
      margin_lots: column.count('資餘額', '今日餘額'),
      margin_limit_lots: column.count('資限額', '次一營業日限額', '限額'),
      short_lots: column.count('券餘額', '今日餘額#2'),
    },
    createRecords: (row) => ({ margin_balances: [row] }),
  }),
  defineReport({
    name: 'Foreign holdings',
    source: 'report',
    columns: {
      ...dailyKey,
      foreign_holding_pct: column.amount('全體外資及陸資持股比率', '僑外資及陸資持股比率(E=C/A)'),
    },
    createRecords: (row) => ({ foreign_holdings: [row] }),
  }),
];
