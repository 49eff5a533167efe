import { expect, onTestFinished, test, vi } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';
import { createHttpServer } from './createHttpServer';

/** Sends each of `requests` to a server that allows one a minute, and returns the last response. */
async function sendRequests(requests, options = {}) {
  const { http } = await createHttpServer({ logLevel: 'silent', requestsPerMinute: 1, ...options });
  http.get('/items', () => []);
  let response;
  for (const request of requests) response = await http.inject({ url: '/items', ...request });
  return response;
}

function createForwardedRequest(addresses) {
  return { remoteAddress: '10.0.0.1', headers: { 'x-forwarded-for': addresses } };
}

test('refuses a request past the limit, and says when to retry', async () => {
  const response = await sendRequests([{}, {}]);

  expect(response.statusCode).toBe(429);
  expect(response.headers['retry-after']).toMatch(/^\d+$/);
  expect(response.json().error.code).toBe('rate_limited');
});

test('admits an address again a minute after its first request', async () => {
  const timeSpy = vi.spyOn(performance, 'now');
  onTestFinished(() => timeSpy.mockRestore());
  const { http } = await createHttpServer({ logLevel: 'silent', requestsPerMinute: 1 });
  http.get('/items', () => []);

  const statusCodes = [];
  for (const time of [1_000, 59_000, 62_000]) {
    timeSpy.mockReturnValue(time);
    statusCodes.push((await http.inject('/items')).statusCode);
  }

  expect(statusCodes).toEqual([200, 429, 200]);
});

test('counts each IP address separately', async () => {
  const response = await sendRequests([
    { remoteAddress: '192.0.2.1' },
    { remoteAddress: '192.0.2.2' },
  ]);

  expect(response.statusCode).toBe(200);
});

test('ignores X-Forwarded-For by default', async () => {
  const response = await sendRequests(['192.0.2.1', '192.0.2.2'].map(createForwardedRequest));

  expect(response.statusCode).toBe(429);
});

test("takes the client's address from a trusted proxy", async () => {
  const requests = ['192.0.2.1', '192.0.2.2'].map(createForwardedRequest);

  const response = await sendRequests(requests, { trustedProxies: ['10.0.0.0/8'] });

  expect(response.statusCode).toBe(200);
});

test('ignores an address that the client added before the trusted proxy', async () => {
  const requests = ['192.0.2.1', '192.0.2.2, 192.0.2.1'].map(createForwardedRequest);

  const response = await sendRequests(requests, { trustedProxies: ['10.0.0.0/8'] });

  expect(response.statusCode).toBe(429);
});

test('counts a request that a guard refuses', async () => {
  const server = await startQuoteServer({ requestsPerMinute: 1 });
  await server.sendRequest('GET', '/me');

  const { status } = await server.sendRequest('GET', '/me');

  expect(status).toBe(429);
});

test('does not apply to the feed', async () => {
  const server = await startQuoteServer({ requestsPerMinute: 1 });
  await server.sendRequest('GET', '/markets');

  const { status } = await server.postTicks({ symbol: '2330', last: 101 });

  expect(status).toBe(200);
});
