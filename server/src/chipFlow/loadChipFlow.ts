import type { ChipFlow } from '@hongpan/core/chipFlow/chipFlowSchemas';
import { addTotalNetShares, summarizeNetBuying } from '@hongpan/core/chipFlow/netBuying';
import { listKnownSessions } from '@hongpan/core/chipFlow/tradeSessions';
import { calculateDifference, roundValue } from '@hongpan/core/indicators/arithmetic';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import type { Queryable } from '../database/pool';
import { selectChipFlowRows } from './chipFlowTables';

const DAY_COUNT = 20;

export async function loadChipFlow(
  database: Queryable,
  calendar: TradingCalendar,
  { symbol, market }: Instrument,
): Promise<ChipFlow> {
  const { reportDates, trades, holdings, balances } = await selectChipFlowRows(database, symbol);
  const getPreviousDate = (date: string) => calendar.getPreviousTradingDate(market, date);

  /** Pairs each of the latest rows with that of its previous trading day, if that is stored. */
  function pairLatestRows<Row extends { date: string }>(rows: Row[]) {
    return rows.slice(-DAY_COUNT).map((row) => {
      const previousDate = getPreviousDate(row.date);
      return { row, previousRow: rows.find(({ date }) => date === previousDate) };
    });
  }

  return {
    net_buying: summarizeNetBuying(listKnownSessions(trades, reportDates, getPreviousDate)),
    trades: trades.slice(-DAY_COUNT).map(addTotalNetShares),
    foreign_holdings: pairLatestRows(holdings).map(({ row, previousRow }) => ({
      ...row,
      foreign_holding_change: roundValue(
        calculateDifference(row.foreign_holding_pct, previousRow?.foreign_holding_pct),
      ),
    })),
    margin_balances: pairLatestRows(balances).map(({ row, previousRow }) => ({
      ...row,
      margin_change_lots: calculateDifference(row.margin_lots, previousRow?.margin_lots),
      short_change_lots: calculateDifference(row.short_lots, previousRow?.short_lots),
    })),
  };
}
