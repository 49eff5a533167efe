import { expect, test } from 'vitest';
import { createInputDirectory } from '../../../test/importFixtures';
import { createRssText } from '../../../test/newsFixtures';
import { startTestServer } from '../../../test/testServer';
import { importFile } from '../../importer/importFile';
import { selectMarketDataState } from '../../marketData/marketDataState';

async function importItem(server, item) {
  const directory = await createInputDirectory({ feed: createRssText(item) });
  await importFile(server, `${directory}/feed`);
}

async function startServerWithItem(item) {
  const server = await startTestServer();
  await importItem(server, item);
  return server;
}

async function requestItems(server) {
  return (await server.sendRequest('GET', '/news')).body.items;
}

test('tags the first import of an empty database by title and summary', async () => {
  const server = await startServerWithItem({
    title: '台積電 2024 年回顧',
    description: '鴻海同步擴廠',
  });

  expect(await requestItems(server)).toMatchObject([{ symbols: ['2317', '2330'] }]);
});

test('a repeated import changes nothing', async () => {
  const item = { title: '台積電擴廠', pubDate: '2030-01-01T00:00:00Z' };
  const server = await startServerWithItem(item);
  const expectedItems = await requestItems(server);
  server.clock.advanceTime(60_000);

  await importItem(server, item);

  expect(await requestItems(server)).toEqual(expectedItems);
});

test('a revised item gets its new title and tags, and keeps its time', async () => {
  const server = await startServerWithItem({
    title: '台積電擴廠',
    pubDate: '2026-09-10T01:00:00Z',
  });

  await importItem(server, { title: '聯電擴廠', pubDate: '2026-09-10T05:00:00Z' });

  expect(await requestItems(server)).toMatchObject([
    { title: '聯電擴廠', symbols: ['2303'], published_at: '2026-09-10T01:00:00.000Z' },
  ]);
});

test('a feed does not make servers and phones reload their market data', async () => {
  const server = await startServerWithItem({});
  const expectedState = await selectMarketDataState(server.pool);

  await importItem(server, { link: 'https://news.example/next' });

  expect(await selectMarketDataState(server.pool)).toEqual(expectedState);
});
