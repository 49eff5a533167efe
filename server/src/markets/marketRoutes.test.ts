import { expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';

test('reports Taiwan as open during its trading session', async () => {
  const server = await startTestServer({ time: '2026-09-11T10:00:00+08:00' });

  const { body } = await server.sendRequest('GET', '/markets');

  expect(body.items).toContainEqual({
    market: 'TWSE',
    state: 'open',
    latest_trading_date: '2026-09-11',
  });
});

test('reports a typhoon day as a holiday', async () => {
  const server = await startTestServer({ time: '2026-10-23T10:00:00+08:00' });

  const { body } = await server.sendRequest('GET', '/markets');

  expect(body.items).toContainEqual({
    market: 'TPEX',
    state: 'holiday',
    latest_trading_date: '2026-10-22',
  });
});
