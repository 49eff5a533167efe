import {
  calculateLiveReturn,
  calculateNavFigures,
  calculatePayoutFigures,
} from '@hongpan/core/etfs/etfFigures';
import { returnPeriodSchema, type EtfInfo } from '@hongpan/core/etfs/etfSchemas';
import { listDividends } from '@hongpan/core/etfs/payouts';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { ServerContext } from '../serverContext';
import { selectEtfFacts, selectEtfHistories, selectTopHoldings } from './etfTables';

export async function loadEtfInfo(
  { pool, clock, quotes, marketStatus }: ServerContext,
  { symbol, market }: Instrument,
): Promise<EtfInfo> {
  const quote = quotes.findQuote(symbol);
  const as_of =
    quote?.trading_date ?? marketStatus.calendar.getLatestTradingDate(market, clock.getTime());
  const [[history], facts, holdings] = await Promise.all([
    selectEtfHistories(pool, [{ symbol, as_of }]),
    selectEtfFacts(pool, symbol),
    selectTopHoldings(pool, symbol),
  ]);
  if (!history) throw new Error(`selectEtfHistories returned no row for symbol ${symbol}`);

  return {
    symbol,
    as_of,
    ...facts,
    ...calculateNavFigures(history, quote),
    ...calculatePayoutFigures(history, quote),
    returns: returnPeriodSchema.options.map((period) => ({
      period,
      return_pct: calculateLiveReturn(history, quote, period),
    })),
    dividends: listDividends(history.actions, as_of),
    holdings,
  };
}
