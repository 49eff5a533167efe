import { BOARD_INDEX_SYMBOLS } from '@hongpan/core/markets/marketSchemas';
import Big from 'big.js';
import type { DailyBarRecord } from '../../marketData/marketRecords';
import { createTaiwanInstrument } from '../inferInstrument';
import * as column from './columns';
import { dailyKey, reportDate } from './exchangeColumns';
import { inferFundLimit } from './publishedPrices';
import { defineReport, SkippedRow, type Column, type RowRecords } from './report';

/** A report that compares no prices on an ex-date has a flag instead of the change. */
type Change = number | 'ex_date' | null;

type ClosingQuoteRow = Omit<DailyBarRecord, 'close'> & {
  name: string;
  close: number | null;
  change: Change;
  issued_shares?: number | null;
};

function createChangeColumn(...headers: string[]): Column<Change> {
  const numberColumn = column.number(...headers);
  return {
    ...numberColumn,
    parseCell: (cell) =>
      /^(X|\p{Script=Han})/u.test(cell) ? 'ex_date' : numberColumn.parseCell(cell),
  };
}

/** MI_INDEX has the sign of the change in a column of its own, as HTML in the JSON edition. */
const changeSign: Column<string> = {
  headers: ['漲跌(+/-)'],
  expectation: '+, -, X or empty',
  parseCell: (cell) => /^[-+X]?$/.exec(cell.replace(/<[^<>]*>|\s/g, '').normalize('NFKC'))?.[0],
};

function applySign(sign: string, change: number | null): Change {
  if (sign === 'X') return 'ex_date';
  return sign === '-' && change !== null ? -Math.abs(change) : change;
}

function getReferenceColumns(close: number, change: Change) {
  if (change === 'ex_date') return { is_ex_date: true };
  return { reference_price: change === null ? null : new Big(close).minus(change).toNumber() };
}

function createQuoteRecords(market: 'TWSE' | 'TPEX', row: ClosingQuoteRow): RowRecords {
  const { name, issued_shares, close, change, ...bar } = row;
  const { next_upper_limit: upper_limit = null, next_lower_limit: lower_limit = null } = bar;
  return {
    instruments: [{ ...createTaiwanInstrument(row.symbol, name, market), issued_shares }],
    daily_bars: close === null ? [] : [{ ...bar, close, ...getReferenceColumns(close, change) }],
    etf_facts: inferFundLimit(row.symbol, { upper_limit, lower_limit }),
  };
}

const listedColumns = {
  ...dailyKey,
  name: column.requireValue(column.text('證券名稱', 'Name')),
  open: column.positive('開盤價', 'OpeningPrice'),
  high: column.positive('最高價', 'HighestPrice'),
  low: column.positive('最低價', 'LowestPrice'),
  close: column.positive('收盤價', 'ClosingPrice'),
  volume: column.count('成交股數', 'TradeVolume'),
  trade_value: column.amount('成交金額', 'TradeValue'),
};

const otcColumns = {
  ...dailyKey,
  open: column.positive('開盤', 'Open'),
  high: column.positive('最高', 'High'),
  low: column.positive('最低', 'Low'),
  close: column.positive('收盤', 'Close'),
  change: createChangeColumn('漲跌', 'Change'),
  volume: column.count('成交股數', 'TradingShares'),
  trade_value: column.amount('成交金額(元)', '成交金額', 'TransactionAmount'),
  issued_shares: column.makeOptional(column.count('發行股數', 'Capitals')),
  next_upper_limit: column.makeOptional(column.positive('次日漲停價', 'NextLimitUp')),
  next_lower_limit: column.makeOptional(column.positive('次日跌停價', 'NextLimitDown')),
};

const taiexSymbol: Column<string> = {
  headers: ['指數'],
  expectation: 'the name of an index',
  parseCell: (cell) =>
    cell === '發行量加權股價指數' ? BOARD_INDEX_SYMBOLS.listed : new SkippedRow('other index'),
};

export const QUOTE_REPORTS = [
  defineReport({
    name: 'TWSE closing quotes',
    source: 'report',
    columns: { ...listedColumns, sign: changeSign, change: column.number('漲跌價差') },
    createRecords: ({ sign, change, ...row }) =>
      createQuoteRecords('TWSE', { ...row, change: applySign(sign, change) }),
  }),
  defineReport({
    name: 'TWSE closing quotes (open data)',
    source: 'open_data',
    columns: { ...listedColumns, change: createChangeColumn('漲跌價差', 'Change') },
    createRecords: (row) => createQuoteRecords('TWSE', row),
  }),
  defineReport({
    name: 'TPEx closing quotes',
    source: 'report',
    columns: { ...otcColumns, name: column.requireValue(column.text('名稱')) },
    createRecords: (row) => createQuoteRecords('TPEX', row),
  }),
  defineReport({
    name: 'TPEx closing quotes (open data)',
    source: 'open_data',
    columns: { ...otcColumns, name: column.requireValue(column.text('CompanyName')) },
    createRecords: (row) => createQuoteRecords('TPEX', row),
  }),
  defineReport({
    name: 'TAIEX',
    source: 'report',
    columns: {
      symbol: taiexSymbol,
      date: reportDate,
      close: column.requireValue(column.positive('收盤指數')),
      sign: changeSign,
      change: column.number('漲跌點數'),
    },
    createRecords: ({ sign, change, ...bar }) => ({
      daily_bars: [{ ...bar, ...getReferenceColumns(bar.close, applySign(sign, change)) }],
    }),
  }),
];
