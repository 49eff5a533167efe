import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Sends graphile-worker's messages to the server's log. */
export function createJobLogger(logger: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message) => logger[LOG_METHODS[level]](message));
}
