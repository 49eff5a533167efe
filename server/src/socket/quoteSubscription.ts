import type { ErrorReply } from '@hongpan/core/api/commonSchemas';
import { MAX_QUOTES_PER_EVENT, MAX_SYMBOLS_PER_SOCKET } from '@hongpan/core/api/socketEvents';
import { normalizeSymbol } from '@hongpan/core/instruments/symbols';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { z } from 'zod';
import type { QuoteCache } from '../quotes/quoteCache';
import type { ClientSocket } from './createSocketServer';

const MAX_SYMBOL_LENGTH = 32;

const symbolsSchema = z.array(z.string().max(MAX_SYMBOL_LENGTH).overwrite(normalizeSymbol));

/**
 * The symbols of one socket, each with the quote last sent. Nothing is queued: a flush sends what
 * differs from the cache, so a slow client skips to the latest prices and its memory is bounded.
 */
export class QuoteSubscription {
  private readonly sentQuotes = new Map<string, Quote | null>();
  private pendingError: ErrorReply['error'] | null = null;

  constructor(
    private readonly socket: ClientSocket,
    private readonly quotes: QuoteCache,
  ) {}

  addSymbols(payload: unknown): void {
    const symbols = this.parseSymbols(payload);
    const newSymbols = new Set(symbols.filter((symbol) => !this.sentQuotes.has(symbol)));
    if (this.sentQuotes.size + newSymbols.size > MAX_SYMBOLS_PER_SOCKET) {
      const message = `A socket can subscribe to at most ${MAX_SYMBOLS_PER_SOCKET} symbols.`;
      this.pendingError = { code: 'symbol_limit', message };
      return;
    }
    for (const symbol of symbols) this.sentQuotes.set(symbol, null);
  }

  removeSymbols(payload: unknown): void {
    for (const symbol of this.parseSymbols(payload)) this.sentQuotes.delete(symbol);
  }

  /** Sends nothing while the previous frame is still being written. */
  flushChanges(): void {
    if (!this.socket.conn.transport.writable) return;

    if (this.pendingError) this.socket.emit('subscription_error', this.pendingError);
    this.pendingError = null;

    const changedQuotes = this.takeChangedQuotes();
    const quotesPerEvent = this.socket.handshake.auth.batch === true ? MAX_QUOTES_PER_EVENT : 1;
    for (let index = 0; index < changedQuotes.length; index += quotesPerEvent) {
      this.socket.emit('quote', ...changedQuotes.slice(index, index + quotesPerEvent));
    }
  }

  private takeChangedQuotes(): Quote[] {
    const changedQuotes: Quote[] = [];
    this.sentQuotes.forEach((sentQuote, symbol) => {
      const quote = this.quotes.findQuote(symbol);
      if (!quote || quote === sentQuote) return;
      changedQuotes.push(quote);
      this.sentQuotes.set(symbol, quote);
    });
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
