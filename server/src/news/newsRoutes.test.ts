import { describe, expect, test } from 'vitest';
import { createNewsItem, seedNews } from '../../test/newsFixtures';
import { startTestServer } from '../../test/testServer';

async function startServerWithNews(items) {
  const server = await startTestServer();
  await seedNews(server, items);
  return server;
}

function createItems(itemCount, getOverrides) {
  return Array.from({ length: itemCount }, (_, index) =>
    createNewsItem(index, getOverrides(index)),
  );
}

const listIds = ({ body }) => body.items.map((item) => item.id);

test('serves an item with every field', async () => {
  const item = createNewsItem(0, { symbols: ['2317', '2330'], video: true });
  const server = await startServerWithNews([item]);

  const { body } = await server.sendRequest('GET', '/news?symbols=2330');

  expect(body).toEqual({ items: [item], next_cursor: null });
});

test('answers 404 for an unknown item', async () => {
  const server = await startTestServer();

  const { status } = await server.sendRequest('GET', '/news/item0');

  expect(status).toBe(404);
});

describe.each(['/news?limit=2', '/news?limit=2&symbols=2330,2317'])('paging %s', (path) => {
  const symbols = ['2317', '2330'];

  /** Returns the IDs of every page, and calls `onPage` between requests. */
  async function readPages(server, onPage) {
    let reply = await server.sendRequest('GET', path);
    const pages = [listIds(reply)];
    while (reply.body.next_cursor) {
      await onPage?.(pages.length);
      reply = await server.sendRequest('GET', `${path}&cursor=${reply.body.next_cursor}`);
      pages.push(listIds(reply));
    }
    return pages;
  }

  test('neither repeats nor skips an item while new ones arrive', async () => {
    const server = await startServerWithNews(createItems(5, () => ({ symbols })));

    const pages = await readPages(server, (pageCount) =>
      seedNews(server, [createNewsItem(100 + pageCount, { symbols })]),
    );

    expect(pages).toEqual([['item4', 'item3'], ['item2', 'item1'], ['item0']]);
  });

  test('divides items of the same instant between pages', async () => {
    const published_at = '2026-09-10T00:00:00.123Z';
    const server = await startServerWithNews(createItems(4, () => ({ symbols, published_at })));

    const pages = await readPages(server);

    expect(pages).toEqual([
      ['item3', 'item2'],
      ['item1', 'item0'],
    ]);
  });
});

test.each(['cursor=abc', 'cursor=99999999999999999.a', 'limit=0', 'limit=101', 'symbols=%00'])(
  'rejects %s',
  async (query) => {
    const server = await startTestServer();

    const { status } = await server.sendRequest('GET', `/news?${query}`);

    expect(status).toBe(400);
  },
);

describe('watchlist news', () => {
  const requestNews = (server, symbols) =>
    server.sendRequest('POST', '/news/watchlist', { body: { symbols } });
  const createSymbols = (symbolCount) =>
    Array.from({ length: symbolCount }, (_, index) => `${600_000 + index}.SS`);

  test('is the newest 100 items of the symbols', async () => {
    const symbols = ['2330', '2317', '2454', '1101'];
    const server = await startServerWithNews(
      createItems(200, (index) => ({ symbols: [symbols[index % 4]] })),
    );

    const ids = listIds(await requestNews(server, ['2330', '2317', '2454']));

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([100, 'item198', 'item66']);
  });

  test('lists an item of two watched symbols once', async () => {
    const server = await startServerWithNews([createNewsItem(0, { symbols: ['2330', '2317'] })]);

    expect(listIds(await requestNews(server, ['2330', '2317']))).toEqual(['item0']);
  });

  test('is empty without symbols', async () => {
    const server = await startServerWithNews([createNewsItem(0)]);

    expect(listIds(await requestNews(server, []))).toEqual([]);
  });

  test('takes the 1,000 symbols of a VIP', async () => {
    const symbols = createSymbols(1_000);
    const server = await startServerWithNews(
      createItems(300, (index) => ({ symbols: symbols.slice(index, index + 3) })),
    );

    const ids = listIds(await requestNews(server, symbols));

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([100, 'item299', 'item200']);
  });

  test('rejects 1,001 symbols', async () => {
    const { status } = await requestNews(await startTestServer(), createSymbols(1_001));

    expect(status).toBe(400);
  });
});
