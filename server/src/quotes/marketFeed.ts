import type { IngestResult } from '@hongpan/core/quotes/tickSchemas';
import type { ServerContext } from '../serverContext';

/**
 * Validates `ticks` against `tickSchema` and stores the valid ones. Resolves once they are
 * committed and this server's quote cache shows them.
 */
export type TickSink = (ticks: readonly unknown[]) => Promise<IngestResult>;

/** A source of live prices. */
export interface MarketFeed {
  /** The first real tick deletes the sample data. From then on, sample ticks are rejected. */
  readonly origin: 'sample' | 'real';
  /** Called once, after the caches are loaded and before the server listens. */
  start(sendTicks: TickSink, context: ServerContext): void | Promise<void>;
  /** Called when the server closes, before its database pool ends. */
  stop?(): void | Promise<void>;
}
