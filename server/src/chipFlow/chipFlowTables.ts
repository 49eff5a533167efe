import type { ForeignHoldingDay, MarginDay } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { TRADE_SESSION_COUNT } from '@hongpan/core/chipFlow/tradeSessions';
import type { InstitutionalTrade } from '@hongpan/core/indicators/stockHistory';
import type { Queryable } from '../database/pool';
import { aggregateReportedPeriods } from '../marketData/reportedPeriods';
import { MARGIN_COLUMNS, TRADE_COLUMNS } from '../research/storedHistories';

async function selectTradeReportDates(database: Queryable, symbol: string): Promise<string[]> {
  const { rows } = await database.query<{ dates: string[] }>(
    `SELECT ${aggregateReportedPeriods('institutional_trades', TRADE_SESSION_COUNT)} AS dates
     FROM instruments WHERE symbol = $1`,
    [symbol],
  );
  return rows[0]?.dates ?? [];
}

/** Returns the latest rows of each daily report, oldest first. */
export async function selectChipFlowRows(database: Queryable, symbol: string) {
  async function selectLatestRows<Row extends object>(table: string, columns: string) {
    const { rows } = await database.query<Row>(
      `SELECT ${columns} FROM ${table} WHERE symbol = $1 ORDER BY date DESC LIMIT $2`,
      [symbol, TRADE_SESSION_COUNT],
    );
    return rows.reverse();
  }

  return {
    reportDates: await selectTradeReportDates(database, symbol),
    trades: await selectLatestRows<InstitutionalTrade>('institutional_trades', TRADE_COLUMNS),
    holdings: await selectLatestRows<Omit<ForeignHoldingDay, 'foreign_holding_change'>>(
      'foreign_holdings',
      'date, foreign_holding_pct',
    ),
    balances: await selectLatestRows<Omit<MarginDay, 'margin_change_lots' | 'short_change_lots'>>(
      'margin_balances',
      MARGIN_COLUMNS,
    ),
  };
}
