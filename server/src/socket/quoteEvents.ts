import type { ServerContext } from '../serverContext';
import { QuoteSubscription } from './quoteSubscription';

export const FLUSH_INTERVAL_MS = 250;

// The groups take turns. Flushing every socket at once would delay the last ones, and a timer per
// socket would wake the process for each frame.
const GROUP_COUNT = 5;

export function registerQuoteEvents({ http, io, quotes }: ServerContext): void {
  const groups = Array.from({ length: GROUP_COUNT }, () => new Set<QuoteSubscription>());
  let connectionCount = 0;
  let flushCount = 0;

  const flushTimer = setInterval(() => {
    groups[flushCount++ % GROUP_COUNT]?.forEach((subscription) => subscription.flushChanges());
  }, FLUSH_INTERVAL_MS / GROUP_COUNT);
  http.addHook('onClose', () => clearInterval(flushTimer));

  io.on('connection', (socket) => {
    const subscription = new QuoteSubscription(socket, quotes);
    const group = groups[connectionCount++ % GROUP_COUNT];
    group?.add(subscription);

    socket.on('subscribe', (symbols) => {
      subscription.addSymbols(symbols);
      subscription.flushChanges();
    });
    socket.on('unsubscribe', (symbols) => subscription.removeSymbols(symbols));
    socket.on('disconnect', () => group?.delete(subscription));
  });
}
