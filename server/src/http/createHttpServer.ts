import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import type { ErrorReply } from '@hongpan/core/api/commonSchemas';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { HttpError } from './httpError';

export type LogLevel = 'silent' | 'error' | 'warn' | 'info' | 'debug';

export type HttpServer = ReturnType<typeof createFastify>;

const ERROR_CODES: Record<number, string> = { 413: 'payload_too_large', 429: 'rate_limited' };

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;

  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) {
    return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
  }
  const code = ERROR_CODES[statusCode];
  return code
    ? new HttpError(statusCode, code, error.message)
    : new HttpError(400, 'invalid_request', error.message);
}

function sendError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error(error);
  reply.status(statusCode).send({ error: { code, message } } satisfies ErrorReply);
}

function createFastify(logLevel: LogLevel) {
  return Fastify({
    logger: { level: logLevel },
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
}

/** Creates the Fastify instance with validation, the error format and OpenAPI, and no features. */
export async function createHttpServer(logLevel: LogLevel): Promise<{ http: HttpServer }> {
  const http = createFastify(logLevel);

  http.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and document the API. Replies are not parsed again at runtime.
  http.setSerializerCompiler(() => (body) => JSON.stringify(body));
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request) => {
    throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.url}.`);
  });
  // A connection that is busy at `close` would otherwise stay open for the keep-alive timeout.
  http.addHook('preClose', (done) => {
    http.server.keepAliveTimeout = 1;
    done();
  });

  await http.register(helmet);
  await http.register(compress, { global: false });
  await http.register(swagger, {
    openapi: { info: { title: 'Hongpan API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());

  // A Fastify instance is thenable, so returning it bare from an async function would await it.
  return { http };
}
