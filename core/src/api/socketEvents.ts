import type { PushPayload } from '../alerts/notificationSchemas';
import type { Quote } from '../quotes/quoteSchemas';
import type { ErrorReply } from './commonSchemas';

export const MAX_SYMBOLS_PER_SOCKET = 3_000;

// socket.io's client disconnects on an event with more than 99 arguments.
export const MAX_QUOTES_PER_EVENT = 99;

/** The message of the `connect_error` for a handshake whose token is revoked or expired. */
export const UNAUTHORIZED_HANDSHAKE_MESSAGE = 'unauthorized';

export interface ServerToClientEvents {
  /** Carries one quote, or up to MAX_QUOTES_PER_EVENT if the handshake set `batch`. */
  quote: (...quotes: Quote[]) => void;
  /** A `subscribe` or `unsubscribe` was refused whole. Earlier subscriptions stay. */
  subscription_error: (error: ErrorReply['error']) => void;
  /** The signed-in user's watchlists or tier changed, so the device should sync. */
  account_changed: () => void;
  /** An alert fired. Sent to each session that registered a push token. */
  push: (payload: PushPayload) => void;
}

export interface ClientToServerEvents {
  subscribe: (symbols: string[]) => void;
  unsubscribe: (symbols: string[]) => void;
}
