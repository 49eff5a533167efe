import { instrumentListSchema } from '@hongpan/core/instruments/instrumentSchemas';
import { quoteListSchema } from '@hongpan/core/quotes/quoteSchemas';
import type { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import type { AppSocket } from '../api/createSocket';
import { fetchBySymbols } from '../api/fetchBySymbols';
import { storeInstruments, storeQuotes, type QuoteStore } from './quoteStore';

const POLL_INTERVAL_MS = 15_000;

/** Keeps the quotes and instruments of the symbols on screen current in the quote store. */
export class QuoteSubscriptions {
  private readonly subscriberCounts = new Map<string, number>();
  private readonly requestedInstrumentSymbols = new Set<string>();

  constructor(
    private readonly store: QuoteStore,
    private readonly socket: AppSocket,
    private readonly apiClient: ApiClient,
  ) {
    socket.on('quote', (...quotes) => storeQuotes(store, quotes));
    socket.on('connect_error', () => store.setState({ connection: 'dropped' }));
    socket.on('disconnect', (reason) => {
      store.setState({ connection: reason === 'io client disconnect' ? 'connecting' : 'dropped' });
    });
    socket.on('connect', () => {
      store.setState({ connection: 'live' });
      // The server forgets a socket's subscriptions when it disconnects.
      this.requestSymbols(this.listSymbols());
    });
  }

  /** Polls every 15 s while the socket is down. Returns a function that stops this. */
  startPolling(): () => void {
    const timer = setInterval(() => {
      void this.pollQuotes();
      void this.loadInstruments();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Returns a function that ends this subscription. A symbol stays live while any remains. */
  subscribeToSymbols(symbols: string[]): () => void {
    const newSymbols = symbols.filter((symbol) => !this.subscriberCounts.has(symbol));
    this.changeSubscriberCounts(symbols, 1);
    this.requestSymbols(newSymbols);

    return () => {
      this.changeSubscriberCounts(symbols, -1);
      this.releaseSymbols(symbols.filter((symbol) => !this.subscriberCounts.has(symbol)));
    };
  }

  /** Requests every quote and instrument again, after the server's data was replaced. */
  reloadSymbols(): void {
    this.requestedInstrumentSymbols.clear();
    this.releaseSymbols(this.listSymbols());
    this.requestSymbols(this.listSymbols());
  }

  private listSymbols(): string[] {
    return [...this.subscriberCounts.keys()];
  }

  private changeSubscriberCounts(symbols: string[], increment: 1 | -1): void {
    for (const symbol of symbols) {
      const count = (this.subscriberCounts.get(symbol) ?? 0) + increment;
      if (count > 0) this.subscriberCounts.set(symbol, count);
      else this.subscriberCounts.delete(symbol);
    }
    this.store.setState({ subscribedSymbols: this.listSymbols() });
  }

  private requestSymbols(symbols: string[]): void {
    if (symbols.length === 0) return;
    if (this.socket.connected) this.socket.emit('subscribe', symbols);
    void this.pollQuotes();
    void this.loadInstruments();
  }

  private releaseSymbols(symbols: string[]): void {
    if (symbols.length > 0 && this.socket.connected) this.socket.emit('unsubscribe', symbols);
  }

  private async pollQuotes(): Promise<void> {
    if (this.store.getState().connection !== 'dropped') return;
    const quotes = await this.fetchItems('/quotes', this.listSymbols(), quoteListSchema);
    // If the socket reconnected meanwhile, its quotes are newer than these.
    if (quotes && !this.socket.connected) storeQuotes(this.store, quotes);
  }

  private async loadInstruments(): Promise<void> {
    const symbols = this.listSymbols().filter(
      (symbol) => !this.requestedInstrumentSymbols.has(symbol),
    );
    if (symbols.length === 0) return;

    symbols.forEach((symbol) => this.requestedInstrumentSymbols.add(symbol));
    const instruments = await this.fetchItems('/instruments', symbols, instrumentListSchema);
    if (instruments) storeInstruments(this.store, instruments);
    else symbols.forEach((symbol) => this.requestedInstrumentSymbols.delete(symbol));
  }

  /** Returns null if a request fails: the cached values stay, and the next poll tries again. */
  private fetchItems<Item>(
    path: string,
    symbols: string[],
    replySchema: z.ZodType<{ items: Item[] }>,
  ): Promise<Item[] | null> {
    return fetchBySymbols(this.apiClient, path, symbols, replySchema).catch(() => null);
  }
}
