import type { Quote } from '../quotes/quoteSchemas';

export interface ServerToClientEvents {
  /** Carries one quote, or one or more if the handshake set `batch`. */
  quote: (...quotes: Quote[]) => void;
}

export interface ClientToServerEvents {
  subscribe: (symbols: string[]) => void;
  unsubscribe: (symbols: string[]) => void;
}
