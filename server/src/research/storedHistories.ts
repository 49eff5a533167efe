import { listKnownSessions, TRADE_SESSION_COUNT } from '@hongpan/core/chipFlow/tradeSessions';
import { createEmptyHistory, type StockHistory } from '@hongpan/core/indicators/stockHistory';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { DAILY_BAR_COLUMNS } from '../bars/barTables';
import type { Queryable } from '../database/pool';
import { aggregateReportedPeriods } from '../marketData/reportedPeriods';
import { memoizeByMarket } from '../markets/memoizeByMarket';

/** Enough for a year of weekdays and the close before them. */
export const BARS_PER_YEAR = 265;

// Five years of quarters, and the year before them that trailing figures need.
const STATEMENT_COUNT = 28;
// The 24 months that the app shows, and the 12 that their growth is measured from.
const REVENUE_MONTH_COUNT = 36;

export interface HistoryOptions {
  calendar: TradingCalendar;
  /** Later bars belong to an unfinished session and are left out. */
  closeDate: string;
  barCount: number;
  ratioCount: number;
}

interface HistoryRow extends Omit<StockHistory, 'date'> {
  market: Market;
  trade_report_dates: string[];
}

/** Returns SQL for the instrument's last `limit` rows of `table`, as a JSON array, oldest first. */
function aggregateRows(table: string, columns: string, sortKey: string, limit: number | string) {
  return `(
    SELECT coalesce(json_agg(latest ORDER BY ${sortKey}), '[]')
    FROM (
      SELECT ${columns} FROM ${table}
      WHERE symbol = instruments.symbol ORDER BY ${sortKey} DESC LIMIT ${limit}
    ) AS latest
  )`;
}

const FINISHED_BARS = '(SELECT * FROM daily_bars WHERE date <= $2) AS finished_bars';
const BAR_COLUMNS = `${DAILY_BAR_COLUMNS}, trade_value`;
const ACTION_COLUMNS =
  'ex_date, cash_dividend, shares_before, shares_after, previous_close, reference_price';
const RATIO_COLUMNS = `date, pe, pb,
  (SELECT close FROM daily_bars WHERE symbol = ratios.symbol AND date = ratios.date)`;
export const TRADE_COLUMNS = 'date, foreign_net_shares, trust_net_shares, dealer_net_shares';
export const MARGIN_COLUMNS = 'date, margin_lots, margin_limit_lots, short_lots';

const SELECT_HISTORIES = `
  SELECT symbol, market, issued_shares,
    ${aggregateReportedPeriods('ex_dates')} AS reported_months,
    ${aggregateReportedPeriods('institutional_trades', TRADE_SESSION_COUNT)} AS trade_report_dates,
    ${aggregateRows(FINISHED_BARS, BAR_COLUMNS, 'date', '$3')} AS bars,
    ${aggregateRows('corporate_actions', ACTION_COLUMNS, 'ex_date', 'ALL')} AS actions,
    ${aggregateRows('ratios', RATIO_COLUMNS, 'date', '$4')} AS ratios,
    ${aggregateRows('statements', '*', '(year, quarter)', STATEMENT_COUNT)} AS statements,
    ${aggregateRows('monthly_revenue', 'month, revenue, revenue_ytd', 'month', REVENUE_MONTH_COUNT)} AS revenues,
    ${aggregateRows('institutional_trades', TRADE_COLUMNS, 'date', TRADE_SESSION_COUNT)} AS trades,
    ${aggregateRows('margin_balances', MARGIN_COLUMNS, 'date', 1)} AS margin_balances,
    ${aggregateRows('foreign_holdings', 'date, foreign_holding_pct', 'date', 1)} AS foreign_holdings
  FROM instruments WHERE symbol = ANY ($1)`;

export async function selectHistories(
  database: Queryable,
  symbols: readonly string[],
  { calendar, closeDate, barCount, ratioCount }: HistoryOptions,
): Promise<StockHistory[]> {
  const values = [symbols, closeDate, barCount, ratioCount];
  const { rows } = await database.query<HistoryRow>(SELECT_HISTORIES, values);
  const getPreviousDate = memoizeByMarket(calendar.getPreviousTradingDate.bind(calendar));
  return rows.map(({ market, trades, trade_report_dates, ...row }) => ({
    ...row,
    date: row.bars.at(-1)?.date ?? closeDate,
    trades: listKnownSessions(trades, trade_report_dates, (date) => getPreviousDate(market, date)),
  }));
}

export async function selectHistory(
  database: Queryable,
  symbol: string,
  options: HistoryOptions,
): Promise<StockHistory> {
  const [history] = await selectHistories(database, [symbol], options);
  return history ?? createEmptyHistory(symbol, options.closeDate);
}
