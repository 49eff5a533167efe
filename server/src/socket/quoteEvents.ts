import { createTrackerGetter } from '../quotes/quoteTracker';
import type { ServerContext } from '../serverContext';
import { QuoteSubscription } from './quoteSubscription';

export const FLUSH_INTERVAL_MS = 250;

export function registerQuoteEvents({ io, quotes }: ServerContext): void {
  const getTracker = createTrackerGetter(quotes);

  io.on('connection', (socket) => {
    const subscription = new QuoteSubscription(socket, getTracker);
    // A timer per socket spreads the writes over the interval, so they never block the event loop.
    const flushTimer = setInterval(() => subscription.flushChanges(), FLUSH_INTERVAL_MS);

    socket.on('subscribe', (symbols) => {
      subscription.addSymbols(symbols);
      subscription.flushChanges();
    });
    socket.on('unsubscribe', (symbols) => subscription.removeSymbols(symbols));
    socket.on('disconnect', () => clearInterval(flushTimer));
  });
}
