import { expect, test } from 'vitest';
import { CLOSE_DATE, startResearchServer } from '../../test/researchServer';
import { writeMarketRecords } from '../marketData/writeMarketRecords';

const LOW_PE_RULES = [{ indicator: 'pe', max: 15 }];

async function fetchSymbols(server, request) {
  const { body } = await server.sendVipRequest('POST', '/screen', request);
  return body.items.map(({ symbol }) => symbol);
}

test('PE max 15 includes 15 and leaves out the loss-maker, largest company first', async () => {
  const server = await startResearchServer();

  const { body } = await server.sendVipRequest('POST', '/screen', { rules: LOW_PE_RULES });

  expect(body).toMatchObject({
    items: [
      { symbol: '1102', values: { pe: 15 } },
      { symbol: '1101', values: { pe: 10 } },
    ],
    total: 2,
    next_cursor: null,
  });
});

test('PE min 15 includes 15 and leaves out the loss-maker', async () => {
  const server = await startResearchServer();
  const request = { rules: [{ indicator: 'pe', min: 15 }], sort_by: 'pe' };

  expect(await fetchSymbols(server, request)).toEqual(['1103', '1102']);
});

test('total counts only the stocks that meet every rule', async () => {
  const server = await startResearchServer();
  const rules = [...LOW_PE_RULES, { indicator: 'pe', min: 15 }];

  const { body } = await server.sendVipRequest('POST', '/screen', { rules });

  expect(body.total).toBe(1);
});

test('joins rules by AND', async () => {
  const server = await startResearchServer();
  const rules = [...LOW_PE_RULES, { indicator: 'eps', min: 5, max: 10 }];

  expect(await fetchSymbols(server, { rules })).toEqual(['1102']);
});

test.each([
  ['asc', ['1101', '1102', '1103', '1104']],
  ['desc', ['1103', '1102', '1101', '1104']],
])('sorts stocks in %s order with unknown values last', async (order, expectedSymbols) => {
  const server = await startResearchServer();

  expect(await fetchSymbols(server, { rules: [], sort_by: 'pe', order })).toEqual(expectedSymbols);
});

test('continues from next_cursor', async () => {
  const server = await startResearchServer();
  const { body } = await server.sendVipRequest('POST', '/screen', { rules: [], limit: 3 });

  expect(await fetchSymbols(server, { rules: [], cursor: body.next_cursor })).toEqual(['1101']);
});

test('a quote indicator follows the live price', async () => {
  const server = await startResearchServer();
  const rules = [{ indicator: 'change_pct', min: 4 }];
  await fetchSymbols(server, { rules });

  await server.postTicks({ symbol: '1103', last: 156 });

  await expect.poll(() => fetchSymbols(server, { rules })).toEqual(['1103']);
});

test('a tick changes the order and the value of a match', async () => {
  const server = await startResearchServer();
  const request = { rules: [], sort_by: 'change_pct', limit: 1 };
  await server.postTicks({ symbol: '1103', last: 153 });
  await fetchSymbols(server, { ...request, limit: 4 });

  await server.postTicks({ symbol: '1102', last: 156 });

  const { body } = await server.sendVipRequest('POST', '/screen', request);
  expect(body.items).toMatchObject([{ symbol: '1102', values: { change_pct: 4 } }]);
});

test('an import refreshes a running server', async () => {
  const server = await startResearchServer();

  await writeMarketRecords(
    server,
    { ratios: [{ symbol: '1103', date: CLOSE_DATE, pe: 12 }] },
    'report',
  );

  await expect.poll(() => fetchSymbols(server, { rules: LOW_PE_RULES })).toContain('1103');
});

test('PE ignores the unfinished session', async () => {
  const server = await startResearchServer();
  await server.postTicks({ symbol: '1102', last: 160 });

  await server.cacheReloader.reloadCaches();

  expect(await fetchSymbols(server, { rules: LOW_PE_RULES })).toEqual(['1102', '1101']);
});

test('PE moves to the new close without an import', async () => {
  const server = await startResearchServer();
  await server.postTicks({ symbol: '1102', last: 160 });

  server.clock.setTime('2026-09-11T14:00:01+08:00');

  expect(await fetchSymbols(server, { rules: LOW_PE_RULES })).toEqual(['1101']);
});

test.each([
  [{ indicator: 'constructor', max: 1 }, 'received "constructor"'],
  [{ indicator: 'roe_pct', min: 20, max: 10 }, 'min of roe_pct must not exceed max'],
])('rejects the rule %j with a 400 that names the indicator', async (rule, expectedMessage) => {
  const server = await startResearchServer();

  expect(await server.sendVipRequest('POST', '/screen', { rules: [rule] })).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining(expectedMessage) } },
  });
});
