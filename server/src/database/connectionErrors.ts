const SQLSTATE_CODES = [
  '08006', // connection_failure
  '25P03', // idle_in_transaction_session_timeout
  '53300', // too_many_connections
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now: PostgreSQL is starting up or shutting down
];

const NETWORK_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

const QUERY_TIMEOUT_MESSAGE = 'Query read timeout';

/** pg gives its own errors no code. */
const DRIVER_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'timeout exceeded when trying to connect',
  QUERY_TIMEOUT_MESSAGE,
];

export function isQueryTimeout(error: unknown): boolean {
  return error instanceof Error && error.message === QUERY_TIMEOUT_MESSAGE;
}

/** True if a query failed for lack of a working connection, and not because of its SQL or values. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;

  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return (
    SQLSTATE_CODES.includes(code) ||
    NETWORK_CODES.includes(code) ||
    DRIVER_MESSAGES.includes(message) ||
    // The Unix socket of a stopped PostgreSQL gives ENOENT, as any missing file does.
    syscall === 'connect'
  );
}
