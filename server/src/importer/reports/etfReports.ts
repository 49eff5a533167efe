import { createTaiwanInstrument } from '../inferInstrument';
import * as column from './columns';
import { securityCode } from './exchangeColumns';
import { defineReport, SkippedRow, type Column } from './report';

/** A fund that trades in two currencies has a value for each: `00636(新臺幣)<br>00636K(美元)`. */
function splitByCurrency(valueColumn: Column<string>): Column<string[]> {
  return {
    ...valueColumn,
    parseCell: (cell) => {
      const lines = cell.split(/<br\s*\/?>/i);
      const values = lines
        .map((line) => (lines.length > 1 ? line.replace(/\([^()]*\)\s*$/, '') : line))
        .map((line) => valueColumn.parseCell(line.trim()));
      return values.every((value) => typeof value === 'string') ? values : undefined;
    },
  };
}

export const ETF_REPORTS = [
  defineReport({
    name: 'ETF list',
    source: 'profile',
    columns: {
      symbols: splitByCurrency(securityCode),
      names: splitByCurrency(column.requireValue(column.text('證券簡稱'))),
      listingDates: splitByCurrency(column.date('上市日期')),
      issuer: column.text('發行人'),
      benchmark: column.text('標的指數'),
    },
    createRecords: ({ symbols, names, listingDates, issuer, benchmark }) => ({
      instruments: symbols.map((symbol, index) => ({
        ...createTaiwanInstrument(symbol, names[index] ?? symbol, 'TWSE'),
        listed_on: listingDates[index],
      })),
      etf_facts: symbols.map((symbol) => ({ symbol, issuer, benchmark })),
    }),
  }),
  defineReport({
    name: 'ETF NAV',
    source: 'report',
    columns: {
      symbol: column.symbol('a'),
      date: column.date('i'),
      nav: column.positive('f'),
      price: column.positive('e'),
      unit_count: column.count('c'),
    },
    createRecords: (row) => (row.nav === null ? new SkippedRow('no NAV') : { etf_navs: [row] }),
  }),
];
