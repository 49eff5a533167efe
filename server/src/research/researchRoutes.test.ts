import { describe, expect, test } from 'vitest';
import { startResearchServer } from '../../test/researchServer';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';

test.each([
  ['POST', '/screen'],
  ['GET', '/indicators/values?symbols=1101&keys=roe_pct'],
  ['GET', '/valuation/1101'],
  ['GET', '/health-check/1101'],
  ['GET', '/strategies'],
])('%s %s refuses a user whose VIP has expired', async (method, path) => {
  const server = await startTestServer();
  const { token } = await signInTestUser(server, { subscription: 'expired' });

  expect(await server.sendRequest(method, path, { token })).toMatchObject({
    status: 403,
    body: { error: { code: 'vip_required' } },
  });
});

test('the catalog lists 62 distinct indicators to a guest', async () => {
  const server = await startTestServer();

  const { body } = await server.sendRequest('GET', '/indicators');

  expect(new Set(body.items.map(({ key }) => key)).size).toBe(62);
});

describe('GET /compare', () => {
  test('gives a free user the values of five fields only', async () => {
    const server = await startResearchServer();
    const { token } = await signInTestUser(server);

    const { body } = await server.sendRequest('GET', '/compare?symbols=1101,1104', { token });

    expect(body.items.filter(({ values }) => values !== null)).toEqual([
      { key: 'last', values: [150, 150] },
      { key: 'change_pct', values: [null, null] },
      { key: 'eps', values: [15, -1] },
      { key: 'pe', values: [10, null] },
      { key: 'dividend_yield_pct', values: [null, null] },
    ]);
  });

  test('gives a VIP every field', async () => {
    const server = await startResearchServer();

    const { body } = await server.sendVipRequest('GET', '/compare?symbols=1101,0050');

    expect(body.items.filter(({ values }) => values !== null)).toHaveLength(62);
  });

  test.each([
    ['1101,1101', 400],
    ['1101,9999', 404],
  ])('answers symbols=%s with %d', async (symbols, expectedStatus) => {
    const server = await startResearchServer();

    const { status } = await server.sendRequest('GET', `/compare?symbols=${symbols}`);

    expect(status).toBe(expectedStatus);
  });
});

describe('GET /fundamentals', () => {
  test('gives a guest the free figures and no other indicator', async () => {
    const server = await startResearchServer();

    const { body } = await server.sendRequest('GET', '/fundamentals/1101');

    expect(body).toMatchObject({ pe: 10, eps: 15, values: null });
  });

  test('gives a free user no locked indicator', async () => {
    const server = await startResearchServer();
    const { token } = await signInTestUser(server);

    const { body } = await server.sendRequest('GET', '/fundamentals/1101', { token });

    expect(body.values).toBeNull();
  });

  test('gives a VIP the whole catalog', async () => {
    const server = await startResearchServer();

    const { body } = await server.sendVipRequest('GET', '/fundamentals/1101');

    expect(Object.keys(body.values)).toHaveLength(62);
  });
});

test('custom column values leave out an unknown symbol', async () => {
  const server = await startResearchServer();

  const { body } = await server.sendVipRequest(
    'GET',
    '/indicators/values?symbols=1101,9999&keys=pe,market_cap',
  );

  expect(body.items).toEqual([{ symbol: '1101', values: { pe: 10, market_cap: 165_150 } }]);
});

test('a stock with an EPS of −1 has no PE band', async () => {
  const server = await startResearchServer();

  const { body } = await server.sendVipRequest('GET', '/valuation/1104');

  expect(body).toMatchObject({
    pe: null,
    inputs: { pe: { per_share: -1, reason: 'not_positive' } },
  });
});

test('the health check ranks a stock among the stored stocks', async () => {
  const server = await startResearchServer();

  const { body } = await server.sendVipRequest('GET', '/health-check/1102');

  expect(body.dimensions.flatMap(({ metrics }) => metrics)).toContainEqual({
    key: 'pe',
    value: 15,
    score: 66.67,
    reason: null,
    peers: { scope: 'market', count: 4 },
  });
});
