import { expect, test } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';

test('returns each known symbol once, in the requested order', async () => {
  const server = await startQuoteServer();

  const { body } = await server.sendRequest('GET', '/quotes?symbols=2330.tw,9999,2317,2330');

  expect(body.items.map((quote) => quote.symbol)).toEqual(['2330', '2317']);
});

test('refuses more than 200 symbols', async () => {
  const server = await startQuoteServer();
  const symbols = Array.from({ length: 201 }, (_, index) => 1000 + index);

  const { body } = await server.sendRequest('GET', `/quotes?symbols=${symbols.join(',')}`);

  expect(body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('at most 200 symbols'),
  });
});

test('appears in the OpenAPI document', async () => {
  const server = await startQuoteServer();

  const { body } = await server.sendRequest('GET', '/openapi.json');

  expect(body.paths['/quotes'].get.parameters).toMatchObject([{ name: 'symbols' }]);
});
