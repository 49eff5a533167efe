import type { Queryable } from '@hongpan/server/database/pool';
import { HttpError } from '@hongpan/server/http/httpError';
import type { CorporateActionRecord } from '@hongpan/server/marketData/marketRecords';
import type { MarketFeed, TickSink } from '@hongpan/server/quotes/marketFeed';
import type { ServerContext } from '@hongpan/server/serverContext';
import { MarketSimulator } from './marketSimulator';

const BATCH_INTERVAL_MS = 1_000;

interface Connection {
  sendTicks: TickSink;
  context: ServerContext;
  simulator: MarketSimulator;
}

async function selectActionsByKey(database: Queryable) {
  const { rows } = await database.query<CorporateActionRecord>(
    'SELECT symbol, ex_date, cash_dividend, shares_before, shares_after FROM corporate_actions',
  );
  return new Map(rows.map((action) => [`${action.symbol} ${action.ex_date}`, action]));
}

/** Sends a batch of simulated ticks every second, unless it is paused. */
export class FakeFeed implements MarketFeed {
  readonly origin = 'sample';
  private connection: Connection | null = null;
  private batchTimer: NodeJS.Timeout | undefined;

  constructor(private paused: boolean) {}

  get isPaused(): boolean {
    return this.paused;
  }

  async start(sendTicks: TickSink, context: ServerContext): Promise<void> {
    const actionsByKey = await selectActionsByKey(context.pool);
    const simulator = new MarketSimulator({
      calendar: context.marketStatus.calendar,
      findQuote: (symbol) => context.quotes.findQuote(symbol),
      findAction: (symbol, exDate) => actionsByKey.get(`${symbol} ${exDate}`),
    });
    this.connection = { sendTicks, context, simulator };
    await this.sendBatch();
    this.scheduleBatch();
  }

  stop(): void {
    clearTimeout(this.batchTimer);
    this.connection = null;
    this.paused = true;
  }

  /** After pausing resolves, no quote changes until a price is set or the feed resumes. */
  async setPaused(paused: boolean): Promise<void> {
    this.paused = paused;
    // Batches are stored in order, so this one also waits for a batch in progress.
    await this.sendBatch();
  }

  /** Sends the ticks that are due at the clock's time, which are none while the feed is paused. */
  async sendBatch(): Promise<void> {
    if (!this.connection) return;
    const { sendTicks, context, simulator } = this.connection;
    await sendTicks(this.paused ? [] : simulator.generateTicks(context.clock.getTime()));
  }

  /** Sends one tick at exactly `last`, even while paused. Resolves once the quote shows it. */
  async setPrice(symbol: string, last: number): Promise<void> {
    if (!this.connection) throw new Error('setPrice requires a started feed');
    const { sendTicks, context, simulator } = this.connection;
    const tick = simulator.jumpToPrice(symbol, last, context.clock.getTime());
    if (!tick) throw new HttpError(404, 'not_found', `No sample quote has symbol ${symbol}.`);
    await sendTicks([tick]);
  }

  private scheduleBatch(): void {
    if (!this.connection) return;
    const logger = this.connection.context.http.log;
    this.batchTimer = setTimeout(() => {
      this.sendBatch()
        .catch((error) => logger.error(error, 'Sending fake ticks failed'))
        .finally(() => this.scheduleBatch());
    }, BATCH_INTERVAL_MS);
  }
}
