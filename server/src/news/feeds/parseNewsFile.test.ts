import { expect, test } from 'vitest';
import { createRssText } from '../../../test/newsFixtures';
import { parseNewsFile } from './parseNewsFile';

const CURRENT_TIME = Date.parse('2026-09-11T02:00:00Z');

const parseRssItems = (...items) => parseNewsFile(createRssText(...items), CURRENT_TIME);

test('reads an RSS item', () => {
  const { items } = parseRssItems({
    description: '<![CDATA[<p>First <a href="/0050">line</a></p>]]>',
  });

  expect(items).toEqual([
    {
      id: expect.stringMatching(/^[\da-f]{20}$/),
      title: 'Headline 0',
      source: 'Example News',
      published_at: '2026-09-10T06:30:00.000Z',
      url: 'https://news.example/0',
      video: false,
      summary: 'First line',
    },
  ]);
});

test.each([
  '<title>S&amp;P 500</title>',
  '<title type="html">S&amp;amp;P 500</title>',
  '<title type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">S&amp;P 500</div></title>',
])('reads an Atom entry with %s', (titleElement) => {
  const text = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Example TV</title><entry>
      ${titleElement}<content>Text</content>
      <link rel="enclosure" type="video/mp4" href="https://tv.example/1.mp4"/>
      <link href="https://tv.example/watch?id=1&amp;lang=zh"/>
      <published>2026-09-10T14:30:00+08:00</published><updated>2026-09-10T20:00:00+08:00</updated>
    </entry></feed>`;

  expect(parseNewsFile(text, CURRENT_TIME).items).toMatchObject([
    {
      title: 'S&P 500',
      source: 'Example TV',
      summary: 'Text',
      published_at: '2026-09-10T06:30:00.000Z',
      url: 'https://tv.example/watch?id=1&lang=zh',
      video: true,
    },
  ]);
});

test.each([
  ['escaped HTML', '&lt;b&gt;EPS&lt;/b&gt; &lt; 1', '<b>EPS</b> < 1'],
  ['HTML in CDATA', '<![CDATA[<script>alert(1)</script>]]>', '<script>alert(1)</script>'],
  ['an entity in CDATA', '<![CDATA[S&amp;P 500]]>', 'S&P 500'],
  ['line breaks and control characters', '\r\n First\r\n second\0 ', 'First second'],
])('reads a title with %s as text', (_label, title, expectedTitle) => {
  expect(parseRssItems({ title }).items[0].title).toBe(expectedTitle);
});

test.each([
  'Thu, 10 Sep 2026 06:30:00 GMT',
  'Thu, 10 Sep 2026 06:30:00 UTC',
  'Thu, 10 Sep 2026 02:30:00 EDT',
  'Mon,10 Sep 2026 14:30 +08:00',
  '2026-09-10T06:30:00Z',
  '2026-09-10 14:30:00 +0800',
  '2026/09/10 14:30',
])('reads the date %s', (pubDate) => {
  expect(parseRssItems({ pubDate }).items[0].published_at).toBe('2026-09-10T06:30:00.000Z');
});

test('dates an item from the future at the current time', () => {
  const { items } = parseRssItems({ pubDate: '2030-01-01T00:00:00Z' });

  expect(items[0].published_at).toBe('2026-09-11T02:00:00.000Z');
});

test.each([
  '<enclosure url="https://news.example/0.mp4" type="video/mp4" length="1"/>',
  '<media:content url="https://news.example/0.m3u8" medium="video"/>',
])('marks an item with %s as a video', (markup) => {
  expect(parseRssItems({ markup }).items[0].video).toBe(true);
});

test.each([
  ['a relative link', { link: '/story/7' }],
  ['a permalink', { link: '', guid: 'https://news.example/story/7' }],
])('takes the URL from %s', (_label, item) => {
  expect(parseRssItems(item).items[0].url).toBe('https://news.example/story/7');
});

test.each([
  ['no title', { title: ' ' }],
  ['no http or https link', { link: 'javascript:alert(1)' }],
  ['no RFC 822 or ISO 8601 date', { pubDate: '09/10/2026' }],
  ['title too long', { title: 'x'.repeat(501) }],
  ['repeated link', { link: 'https://news.example/0' }],
])('skips an item and counts it as "%s"', (reason, item) => {
  expect(parseRssItems({}, item)).toMatchObject({
    items: [{ title: 'Headline 0' }],
    skippedRowCounts: new Map([[reason, 1]]),
  });
});

test('rejects a truncated feed', () => {
  const [text] = createRssText({}, {}).split('</channel>');

  expect(() => parseNewsFile(text, CURRENT_TIME)).toThrow('the feed is truncated');
});
