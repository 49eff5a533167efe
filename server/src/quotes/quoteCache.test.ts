import { expect, test } from 'vitest';
import { fetchBars, fetchQuote, startQuoteServer } from '../../test/quoteServer';
import { createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';
import { QuoteCache } from './quoteCache';

test('shows a tick that another server accepted', async () => {
  const firstServer = await startQuoteServer();
  const secondServer = await startTestServer({ databaseUrl: firstServer.databaseUrl });

  await firstServer.postTicks({ symbol: '2330', last: 102 });

  await expect.poll(() => fetchQuote(secondServer, '2330')).toMatchObject({ last: 102 });
});

test('loses no high or low when two servers take ticks at the same time', async () => {
  const firstServer = await startQuoteServer();
  const secondServer = await startTestServer({ databaseUrl: firstServer.databaseUrl });

  await Promise.all([
    ...[109, 101, 102].map((last) => firstServer.postTicks({ symbol: '2330', last })),
    ...[91, 99, 98].map((last) => secondServer.postTicks({ symbol: '2330', last })),
  ]);

  await expect.poll(() => fetchQuote(firstServer, '2330')).toMatchObject({ high: 109, low: 91 });
});

test('continues the quote and the minute bar after a restart', async () => {
  const stoppedServer = await startQuoteServer();
  await stoppedServer.postTicks({ symbol: '2330', last: 105 });
  await stoppedServer.http.close();
  const server = await startTestServer({ databaseUrl: stoppedServer.databaseUrl });

  await server.postTicks({ symbol: '2330', last: 103 });

  expect(await fetchQuote(server, '2330')).toMatchObject({ open: 105, last: 103, change: 3 });
  expect((await fetchBars(server, '2330', '1D')).items).toMatchObject([{ o: 105, h: 105, c: 103 }]);
});

test('receives a large batch of quotes whose fields all have their longest form', async () => {
  const server = await startTestServer();
  const symbols = Array.from({ length: 100 }, (_, index) => String(index).padStart(20, 'A'));
  await seedMarketData(server, { instruments: symbols.map((symbol) => createInstrument(symbol)) });
  const last = 0.0000012345678901234567;
  const tick = { last, volume: 2 ** 53 - 1, upper_limit: last, lower_limit: last };

  await server.postTicks(
    ...symbols.map((symbol) => ({ ...tick, symbol, reference_price: last * 3 })),
  );

  const { body } = await server.sendRequest('GET', `/quotes?symbols=${symbols.join(',')}`);
  expect(body.items).toHaveLength(100);
});

test('keeps a quote that arrives while an older snapshot is being loaded', async () => {
  let subscriber;
  const listener = { addSubscriber: (_channel, newSubscriber) => (subscriber = newSubscriber) };
  const database = { query: async () => ({ rows: [{ symbol: '2330', last: 100 }] }) };
  const cache = new QuoteCache(database, listener);

  const reload = cache.reload();
  subscriber.onMessage('[{"symbol":"2330","last":102}]');
  await reload;

  expect(cache.findQuote('2330').last).toBe(102);
});
