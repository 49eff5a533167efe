import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { ReplyCache } from './replyCache';

/** Each body is `{ number }`, which counts the bodies created so far. */
function createCachedRoute() {
  const cache = new ReplyCache();
  const createBody = vi.fn(async () => ({ number: createBody.mock.calls.length }));
  const http = Fastify();
  http.get('/*', ({ headers }, reply) =>
    cache.sendReply(reply, Number(headers.version), createBody),
  );
  const fetchBody = async (url, version) =>
    (await http.inject({ url, headers: { version } })).json();
  return { cache, createBody, fetchBody };
}

test('reuses the reply of the same URL and version', async () => {
  const { fetchBody } = createCachedRoute();
  await fetchBody('/sectors', 1);

  expect(await fetchBody('/sectors', 1)).toEqual({ number: 1 });
});

test.each([
  ['query', '/sectors?market=otc', 1],
  ['version', '/sectors', 2],
])('creates a reply for another %s', async (_difference, url, version) => {
  const { fetchBody } = createCachedRoute();
  await fetchBody('/sectors', 1);

  expect(await fetchBody(url, version)).toEqual({ number: 2 });
});

test('creates a reply again after a reload', async () => {
  const { cache, fetchBody } = createCachedRoute();
  await fetchBody('/sectors', 1);

  await cache.reload();

  expect(await fetchBody('/sectors', 1)).toEqual({ number: 2 });
});

test('does not reuse a failure', async () => {
  const { createBody, fetchBody } = createCachedRoute();
  createBody.mockRejectedValueOnce(new Error('The query failed'));
  await fetchBody('/bars', 1);

  expect(await fetchBody('/bars', 1)).toEqual({ number: 2 });
});
