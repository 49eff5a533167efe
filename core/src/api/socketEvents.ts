import type { PushPayload } from '../alerts/notificationSchemas';
import type { Quote } from '../quotes/quoteSchemas';
import type { ErrorReply } from './commonSchemas';

export const MAX_SYMBOLS_PER_SOCKET = 3_000;

/** The message of the `connect_error` for a handshake whose token is revoked or expired. */
export const UNAUTHORIZED_HANDSHAKE_MESSAGE = 'unauthorized';

export interface ServerToClientEvents {
  /** Carries one quote, or one or more if the handshake set `batch`. */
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
