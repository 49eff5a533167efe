import type { ErrorReply } from '@hongpan/core/api/commonSchemas';
import { MAX_QUOTES_PER_EVENT, MAX_SYMBOLS_PER_SOCKET } from '@hongpan/core/api/socketEvents';
import { splitIntoChunks } from '@hongpan/core/collections/splitIntoChunks';
import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { z } from 'zod';
import type { QuoteTracker, TrackerGetter } from '../quotes/quoteTracker';
import type { ClientSocket } from './createSocketServer';

const MAX_SYMBOL_LENGTH = 32;

const symbolsSchema = z.array(z.string().max(MAX_SYMBOL_LENGTH).overwrite(normalizeSymbol));

interface SymbolState {
  tracker: QuoteTracker;
  sentRevision: number;
}

/**
 * The symbols of one socket. Nothing is queued: a flush sends the quotes that changed since the
 * last one, so a slow client skips to the latest prices and its memory is bounded.
 */
export class QuoteSubscription {
  private readonly statesBySymbol = new Map<string, SymbolState>();
  private pendingError: ErrorReply['error'] | null = null;

  constructor(
    private readonly socket: ClientSocket,
    private readonly getTracker: TrackerGetter,
  ) {}

  addSymbols(payload: unknown): void {
    const symbols = this.parseSymbols(payload);
    const newSymbols = new Set(symbols.filter((symbol) => !this.statesBySymbol.has(symbol)));
    if (this.statesBySymbol.size + newSymbols.size > MAX_SYMBOLS_PER_SOCKET) {
      const message = `A socket can subscribe to at most ${MAX_SYMBOLS_PER_SOCKET} symbols.`;
      this.pendingError = { code: 'symbol_limit', message };
      return;
    }
    for (const symbol of symbols) {
      this.statesBySymbol.set(symbol, { tracker: this.getTracker(symbol), sentRevision: 0 });
    }
  }

  removeSymbols(payload: unknown): void {
    for (const symbol of this.parseSymbols(payload)) this.statesBySymbol.delete(symbol);
  }

  /** Sends nothing while the previous frame is still being written. */
  flushChanges(): void {
    if (!this.socket.conn.transport.writable) return;

    if (this.pendingError) this.socket.emit('subscription_error', this.pendingError);
    this.pendingError = null;

    const changedQuotes = this.takeChangedQuotes();
    const quotesPerEvent = this.socket.handshake.auth.batch === true ? MAX_QUOTES_PER_EVENT : 1;
    for (const eventQuotes of splitIntoChunks(changedQuotes, quotesPerEvent)) {
      this.socket.emit('quote', ...eventQuotes);
    }
  }

  private takeChangedQuotes(): Quote[] {
    const changedQuotes: Quote[] = [];
    for (const state of this.statesBySymbol.values()) {
      state.tracker.refreshQuote();
      const { quote, revision } = state.tracker;
      if (quote && revision !== state.sentRevision) changedQuotes.push(quote);
      state.sentRevision = revision;
    }
    return changedQuotes;
  }

  /** Returns no symbols for an invalid `payload`, which the next flush reports. */
  private parseSymbols(payload: unknown): string[] {
    const result = symbolsSchema.safeParse(payload);
    if (result.success) return result.data;

    const message = 'The payload must be an array of symbols, such as ["2330"].';
    this.pendingError = { code: 'invalid_request', message };
    return [];
  }
}
