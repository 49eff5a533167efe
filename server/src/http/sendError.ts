import type { ErrorReply } from '@hongpan/core/api/commonSchemas';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/connectionErrors';
import { HttpError } from './httpError';

const RETRY_AFTER_SECONDS = 5;

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new HttpError(413, 'payload_too_large', message);
  if (statusCode < 500) return new HttpError(400, 'invalid_request', message);
  if (isConnectionError(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable. Try again.');
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

/** Answers with `{ error: { code, message } }`. An unexpected error's message is only logged. */
export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToHttpError(error);
  // A compressed reply fails with this code if its client has disconnected.
  const isClientAbort = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (statusCode >= 500 && !isClientAbort) request.log.error(error);
  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.status(statusCode).send({ error: { code, message } } satisfies ErrorReply);
}
