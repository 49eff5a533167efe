import { expect, test } from 'vitest';
import { createNewsItem, seedNews } from '../../test/newsFixtures';
import { createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

const PAGE_PATH = '/news/samples/item0';

async function startServerWithSample(overrides) {
  const server = await startTestServer();
  await seedNews(server, [createNewsItem(0, { url: PAGE_PATH, ...overrides })], 'sample');
  return server;
}

test('shows HTML in a headline as text', async () => {
  const server = await startServerWithSample({ title: '<b>A</b> & B' });

  const { body } = await server.http.inject(PAGE_PATH);

  expect(body.match(/<(title|h1)>.*/g)).toEqual([
    '<title>&lt;b&gt;A&lt;/b&gt; &amp; B</title>',
    '<h1>&lt;b&gt;A&lt;/b&gt; &amp; B</h1>',
  ]);
});

test('lets the page load its video over http and run no script', async () => {
  const server = await startServerWithSample({ video: true });

  const { headers } = await server.http.inject(PAGE_PATH);

  expect(headers['content-security-policy']).toBe("default-src 'self'; script-src 'none'");
});

test('serves a byte range of the video, which iOS requires', async () => {
  const server = await startTestServer();

  const { statusCode, headers } = await server.http.inject({
    url: '/news/sample-assets/video.mp4',
    headers: { range: 'bytes=0-1' },
  });

  expect([statusCode, headers['content-type']]).toEqual([206, 'video/mp4']);
});

test('has no page for an imported headline', async () => {
  const server = await startTestServer();
  await seedNews(server, [createNewsItem(0)]);

  const { statusCode } = await server.http.inject(PAGE_PATH);

  expect(statusCode).toBe(404);
});

test('deletes sample headlines when real data arrives', async () => {
  const server = await startServerWithSample({ symbols: ['2330'] });

  await seedMarketData(server, { instruments: [createInstrument('2330')] });

  expect((await server.sendRequest('GET', '/news')).body.items).toEqual([]);
});
