import { createTrackerGetter } from '../quotes/quoteTracker';
import type { ServerContext } from '../serverContext';
import { QuoteSubscription } from './quoteSubscription';

export const FLUSH_INTERVAL_MS = 250;

// One timer would block the event loop, and a timer per socket would wake it for each write.
const FLUSH_GROUP_COUNT = 10;

export function registerQuoteEvents({ http, io, quotes }: ServerContext): void {
  const getTracker = createTrackerGetter(quotes);
  const groupsByPhase = new Map<number, Set<QuoteSubscription>>();
  const flushTimers: NodeJS.Timeout[] = [];

  /** The sockets that connect in the same part of the interval share a timer. */
  function getFlushGroup(): Set<QuoteSubscription> {
    const phase =
      Math.floor((performance.now() * FLUSH_GROUP_COUNT) / FLUSH_INTERVAL_MS) % FLUSH_GROUP_COUNT;
    const existingGroup = groupsByPhase.get(phase);
    if (existingGroup) return existingGroup;

    const group = new Set<QuoteSubscription>();
    const flushGroup = () => group.forEach((subscription) => subscription.flushChanges());
    flushTimers.push(setInterval(flushGroup, FLUSH_INTERVAL_MS));
    groupsByPhase.set(phase, group);
    return group;
  }

  io.on('connection', (socket) => {
    const subscription = new QuoteSubscription(socket, getTracker);
    const flushGroup = getFlushGroup().add(subscription);

    socket.on('subscribe', (symbols) => {
      subscription.addSymbols(symbols);
      subscription.flushChanges();
    });
    socket.on('unsubscribe', (symbols) => subscription.removeSymbols(symbols));
    socket.on('disconnect', () => flushGroup.delete(subscription));
  });

  http.addHook('onClose', (_http, done) => {
    flushTimers.forEach(clearInterval);
    done();
  });
}
