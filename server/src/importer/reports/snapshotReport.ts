import { truncateToMinute } from '@hongpan/core/dates/durations';
import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import { BOARD_INDEX_SYMBOLS } from '@hongpan/core/markets/marketSchemas';
import { createTaiwanInstrument } from '../inferInstrument';
import * as column from './columns';
import { inferFundLimit, normalizeLimits } from './publishedPrices';
import { defineReport, SkippedRow, type Column } from './report';

const INDEX_SYMBOLS = new Map([
  ['t00', BOARD_INDEX_SYMBOLS.listed],
  ['o00', BOARD_INDEX_SYMBOLS.otc],
]);

const code = column.symbol('c');

const time: Column<number> = {
  headers: ['tlong'],
  expectation: 'a time in epoch milliseconds',
  parseCell: (cell) => (/^\d{13}$/.test(cell) ? Number(cell) : undefined),
};

export const snapshotReport = defineReport({
  name: 'Intraday snapshot',
  source: 'snapshot',
  columns: {
    symbol: { ...code, parseCell: (cell) => INDEX_SYMBOLS.get(cell) ?? code.parseCell(cell) },
    name: column.requireValue(column.text('n')),
    exchange: column.defineChoice(['tse', 'otc'], 'ex'),
    date: column.date('d'),
    time,
    currentPrice: column.positive('z'),
    lastTradePrice: column.makeOptional(column.positive('trade.z')),
    reference_price: column.positive('y'),
    open: column.makeOptional(column.positive('o')),
    high: column.makeOptional(column.positive('h')),
    low: column.makeOptional(column.positive('l')),
    upper_limit: column.makeOptional(column.positive('u')),
    lower_limit: column.makeOptional(column.positive('w')),
    lotCount: column.makeOptional(column.count('v')),
  },
  createRecords: (row) => {
    const { symbol, date, open, high, low, reference_price } = row;
    const last = row.currentPrice ?? row.lastTradePrice;
    if (!last || !open || !high || !low) return new SkippedRow('no trade');

    const volume = row.lotCount === null ? null : row.lotCount * SHARES_PER_LOT;
    const dayFigures = { symbol, open, high, low, volume, reference_price };
    const market = row.exchange === 'otc' ? 'TPEX' : 'TWSE';
    const minute = new Date(truncateToMinute(row.time)).toISOString();
    return {
      instruments: symbol.startsWith('^') ? [] : [createTaiwanInstrument(symbol, row.name, market)],
      etf_facts: inferFundLimit(symbol, row),
      ticks: [
        { ...dayFigures, ...normalizeLimits(row), last, ts: new Date(row.time).toISOString() },
      ],
      // A tick older than the stored quote is dropped, so the bars are written separately.
      daily_bars: [{ ...dayFigures, date, close: last }],
      intraday_bars: [
        {
          symbol,
          ts: minute,
          open: last,
          high: last,
          low: last,
          close: last,
          cumulative_volume: volume,
        },
      ],
    };
  },
});
