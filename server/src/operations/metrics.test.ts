import { expect, test } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';
import { startMetricsServer } from './metrics';

async function startMonitoredServer() {
  let metricsUrl;
  const server = await startQuoteServer({
    async beforeListening(context) {
      metricsUrl = await startMetricsServer(context, '127.0.0.1', 0);
    },
  });
  return { server, fetchMetrics: async () => (await fetch(`${metricsUrl}/metrics`)).text() };
}

test("counts requests by their route's pattern", async () => {
  const { server, fetchMetrics } = await startMonitoredServer();

  for (const symbol of ['2330', '2317']) await server.sendRequest('GET', `/instruments/${symbol}`);

  expect(await fetchMetrics()).toContain(
    'hongpan_http_request_duration_seconds_count{method="GET",route="/instruments/:symbol",status="200"} 2',
  );
});

test('counts accepted ticks', async () => {
  const { server, fetchMetrics } = await startMonitoredServer();

  await server.postTicks({ symbol: '2330', last: 101 }, { symbol: '9999', last: 1 });

  expect(await fetchMetrics()).toContain('hongpan_ticks_total 1\n');
});

test("the API's port has no metrics", async () => {
  const { server } = await startMonitoredServer();

  const { status } = await server.sendRequest('GET', '/metrics');

  expect(status).toBe(404);
});
