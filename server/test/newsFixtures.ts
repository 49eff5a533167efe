import { convertToNewsRecords } from '../src/news/newsRecords';
import { seedMarketData } from './seedMarketData';

const START_TIME = Date.parse('2026-09-10T00:00:00Z');

/** Returns an item that was published `index` minutes after item 0. */
export function createNewsItem(index, overrides = {}) {
  return {
    id: `item${index}`,
    title: `Headline ${index}`,
    source: 'Example News',
    published_at: new Date(START_TIME + index * 60_000).toISOString(),
    symbols: [],
    url: `https://news.example/${index}`,
    video: false,
    ...overrides,
  };
}

export function seedNews(server, items, source = 'report') {
  return seedMarketData(server, convertToNewsRecords(items), source);
}

/** Returns an RSS document. Each of `items` overrides the child elements of a valid item. */
export function createRssText(...items) {
  const itemElements = items.map(({ markup = '', ...overrides }, index) => {
    const children = {
      title: `Headline ${index}`,
      link: `https://news.example/${index}`,
      pubDate: 'Thu, 10 Sep 2026 14:30:00 +0800',
      ...overrides,
    };
    const elements = Object.entries(children).map(([name, text]) => `<${name}>${text}</${name}>`);
    return `<item>${elements.join('')}${markup}</item>`;
  });
  return `<?xml version="1.0"?>
    <rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel>
      <title>Example News</title><link>https://news.example/</link>${itemElements.join('')}
    </channel></rss>`;
}
