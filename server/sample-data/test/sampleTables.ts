import { groupBy } from '@hongpan/core/collections/groupBy';
import { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { generateSampleData } from '../generateSampleData';

export const CALENDAR = new TradingCalendar([
  { market: 'TWSE', date: '2027-01-01' },
  { market: 'US', date: '2027-01-01' },
  ...['02', '03', '04', '05', '08', '09', '10'].map((day) => ({
    market: 'TWSE',
    date: `2027-02-${day}`,
  })),
]);

function groupBySymbol(rows) {
  return Object.fromEntries(groupBy(rows, (row) => row.etf_symbol ?? row.symbol));
}

/** Returns the sample data at `timestamp`, as `all.table` and as `bySymbol.table[symbol]`. */
export function generateSampleTables(timestamp) {
  const all = generateSampleData(CALENDAR, Date.parse(timestamp));
  const entries = Object.entries(all).map(([tableName, rows]) => [tableName, groupBySymbol(rows)]);
  return { all, bySymbol: Object.fromEntries(entries) };
}

/** Returns the trailing four quarters of a year-to-date `column`. */
export function calculateTrailingAmount(statements, column) {
  const { year, quarter, [column]: yearToDate } = statements.at(-1);
  const lastYear = statements.filter((statement) => statement.year === year - 1);
  return yearToDate + lastYear[3][column] - lastYear[quarter - 1][column];
}
