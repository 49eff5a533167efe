import { splitIntoChunks } from '@hongpan/core/collections/splitIntoChunks';
import { MINUTE_MS } from '@hongpan/core/dates/durations';
import {
  calculateClosingFigures,
  type ClosingFigures,
} from '@hongpan/core/indicators/closingFigures';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { getTradingSession } from '@hongpan/core/markets/tradingHours';
import type { ReloadableCache } from '../marketData/cacheReloader';
import type { ServerContext } from '../serverContext';
import { IndicatorTable } from './indicatorTable';
import { BARS_PER_YEAR, selectHistories } from './storedHistories';

// A batch bounds the memory that a reload takes, and lets quotes be served between batches.
const SYMBOLS_PER_BATCH = 25;
// A delayed feed has sent the closing price by then.
const CLOSE_SETTLEMENT_MS = 30 * MINUTE_MS;

function getNextSettlementTime(calendar: TradingCalendar, time: number): number {
  const settledDate = calendar.getLatestCloseDate('TWSE', time - CLOSE_SETTLEMENT_MS);
  const nextDate = calendar.getNextTradingDate('TWSE', settledDate);
  return getTradingSession('TWSE', nextDate).closeTime + CLOSE_SETTLEMENT_MS;
}

/** Recomputes the indicators after an import, and after each close for a server fed by ticks. */
export class IndicatorCache implements ReloadableCache {
  private table: IndicatorTable;
  private expiryTime = Infinity;
  private expiryReload: Promise<void> | null = null;

  constructor(private readonly context: ServerContext) {
    const { clock, marketStatus, quotes } = context;
    const closeDate = marketStatus.calendar.getLatestCloseDate('TWSE', clock.getTime());
    this.table = new IndicatorTable(closeDate, [], new Map(), quotes);
  }

  async reload(): Promise<void> {
    const { pool, clock, marketStatus, quotes } = this.context;
    const time = clock.getTime();
    const closeDate = marketStatus.calendar.getLatestCloseDate('TWSE', time);
    const options = {
      calendar: marketStatus.calendar,
      closeDate,
      barCount: BARS_PER_YEAR,
      ratioCount: 1,
    };
    const instruments = this.context.instruments.listInstruments();
    const symbols = instruments.map(({ symbol }) => symbol);

    const figuresBySymbol = new Map<string, ClosingFigures>();
    for (const batch of splitIntoChunks(symbols, SYMBOLS_PER_BATCH)) {
      for (const history of await selectHistories(pool, batch, options)) {
        figuresBySymbol.set(history.symbol, calculateClosingFigures(history));
      }
    }
    this.table = new IndicatorTable(closeDate, instruments, figuresBySymbol, quotes);
    this.expiryTime = getNextSettlementTime(marketStatus.calendar, time);
  }

  async getTable(): Promise<IndicatorTable> {
    if (this.context.clock.getTime() >= this.expiryTime) {
      this.expiryReload ??= this.context.cacheReloader.reloadCaches().finally(() => {
        this.expiryReload = null;
      });
      await this.expiryReload;
    }
    return this.table;
  }
}
