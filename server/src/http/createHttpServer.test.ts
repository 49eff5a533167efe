import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createHttpServer } from './createHttpServer';

test('answers an unknown route with a 404 in the error format', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });

  const response = await http.inject('/unknown');

  expect(response.json()).toEqual({
    error: { code: 'not_found', message: 'No route matches GET /unknown.' },
  });
});

test('sends the security headers, also with an error', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });

  const response = await http.inject('/unknown');

  expect(response.headers).toMatchObject({
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test('names the parameter that fails validation', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });
  http.get('/items', { schema: { querystring: z.object({ limit: z.coerce.number() }) } }, () => []);

  const response = await http.inject('/items?limit=many');

  expect(response.json().error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('limit'),
  });
});

test.each([
  ['', 200],
  ['{', 400],
  ['{"__proto__":{}}', 400],
])('answers the JSON body "%s" with %i', async (body, expectedStatus) => {
  const { http } = await createHttpServer({ logLevel: 'silent' });
  http.post('/sign-out', () => ({}));

  const response = await http.inject({
    method: 'POST',
    url: '/sign-out',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(response.statusCode).toBe(expectedStatus);
});

test('refuses a body of more than 1 MiB', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });
  http.post('/items', () => ({}));

  const response = await http.inject({
    method: 'POST',
    url: '/items',
    body: ['x'.repeat(2 ** 20)],
  });

  expect([response.statusCode, response.json().error.code]).toEqual([413, 'payload_too_large']);
});

test('hides the message of an unexpected error', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });
  http.get('/failure', () => Promise.reject(new Error('password=secret')));

  const response = await http.inject('/failure');

  expect(response.json()).toEqual({
    error: { code: 'internal_error', message: 'The server failed to handle the request.' },
  });
});

test('closes once a keep-alive request in progress is answered', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });
  let closing;
  http.get('/slow', async () => {
    closing = http.close();
    await expect.poll(() => http.server.listening).toBe(false);
    return 'done';
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  const text = await (await fetch(`${url}/slow`)).text();
  await closing;

  expect(text).toBe('done');
});

test('logs no error when a client disconnects before the compressed reply to its POST', async () => {
  const { http } = await createHttpServer({ logLevel: 'silent' });
  onTestFinished(() => http.close());
  const abortController = new AbortController();
  const logError = vi.fn();
  const onError = vi.fn((_request, _reply, _error, done) => done());
  http.post('/items', { compress: {}, onError }, async (request, reply) => {
    request.log.error = logError;
    abortController.abort();
    await once(reply.raw, 'close');
    return ['x'.repeat(100_000)];
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  const headers = { 'accept-encoding': 'gzip', 'content-type': 'application/json' };
  const options = { method: 'POST', headers, signal: abortController.signal };
  await once(createRequest(`${url}/items`, options).end('{}'), 'error');
  await expect.poll(() => onError).toHaveBeenCalled();

  expect(logError).not.toHaveBeenCalled();
});
