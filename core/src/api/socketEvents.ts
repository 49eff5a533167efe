import type { Quote } from '../quotes/quoteSchemas';
import type { ErrorReply } from './commonSchemas';

export const MAX_SYMBOLS_PER_SOCKET = 3_000;

export interface ServerToClientEvents {
  /** Carries one quote, or one or more if the handshake set `batch`. */
  quote: (...quotes: Quote[]) => void;
  /** A `subscribe` or `unsubscribe` was refused whole. Earlier subscriptions stay. */
  subscription_error: (error: ErrorReply['error']) => void;
}

export interface ClientToServerEvents {
  subscribe: (symbols: string[]) => void;
  unsubscribe: (symbols: string[]) => void;
}
