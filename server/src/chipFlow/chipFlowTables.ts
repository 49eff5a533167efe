import type { ForeignHoldingDay, MarginDay } from '@hongpan/core/chipFlow/chipFlowSchemas';
import type { InstitutionalTrade } from '@hongpan/core/indicators/stockHistory';
import type { Queryable } from '../database/pool';
import { TRADE_SESSION_COUNT } from '../research/storedHistories';

/** Returns the latest rows of each daily report, and the dates of the latest bars, oldest first. */
export async function selectChipFlowRows(database: Queryable, symbol: string) {
  async function selectLatestRows<Row extends object>(table: string, columns: string) {
    const { rows } = await database.query<Row>(
      `SELECT ${columns} FROM ${table} WHERE symbol = $1 ORDER BY date DESC LIMIT $2`,
      [symbol, TRADE_SESSION_COUNT],
    );
    return rows.reverse();
  }

  return {
    bars: await selectLatestRows<{ date: string }>('daily_bars', 'date'),
    trades: await selectLatestRows<InstitutionalTrade>(
      'institutional_trades',
      'date, foreign_net_shares, trust_net_shares, dealer_net_shares',
    ),
    holdings: await selectLatestRows<Omit<ForeignHoldingDay, 'foreign_holding_change'>>(
      'foreign_holdings',
      'date, foreign_holding_pct',
    ),
    balances: await selectLatestRows<Omit<MarginDay, 'margin_change_lots' | 'short_change_lots'>>(
      'margin_balances',
      'date, margin_lots, margin_limit_lots, short_lots',
    ),
  };
}
