import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { HttpError } from './httpError';
import { createLogOptions, type LogLevel } from './logOptions';
import { createRateLimitHook, DEFAULT_REQUESTS_PER_MINUTE } from './rateLimits';
import { sendError } from './sendError';

export interface HttpOptions {
  logLevel: LogLevel;
  /** The addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string[];
  requestsPerMinute?: number;
}

export type HttpServer = ReturnType<typeof createFastify>;

const MAX_BODY_BYTES = 1024 * 1024;
/** The time that a client has to send a whole request. */
const REQUEST_TIMEOUT_MS = 60_000;

/** A browser may not run or frame a reply. A route that serves a page sets its own policy. */
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

function createFastify({ logLevel, trustedProxies }: HttpOptions) {
  return Fastify({
    logger: createLogOptions(logLevel),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
}

/** Many clients send `Content-Type: application/json` with every request, even one without a body. */
function allowEmptyJsonBody(http: HttpServer): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );
}

/** Creates the Fastify instance with limits, validation, the error format and OpenAPI. */
export async function createHttpServer(options: HttpOptions): Promise<{ http: HttpServer }> {
  const http = createFastify(options);

  allowEmptyJsonBody(http);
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

  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  const { requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE } = options;
  http.addHook('onRequest', createRateLimitHook(requestsPerMinute));
  await http.register(compress, { global: false });
  await http.register(swagger, {
    openapi: { info: { title: 'Hongpan API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());

  // A Fastify instance is thenable, so returning it bare from an async function would await it.
  return { http };
}
