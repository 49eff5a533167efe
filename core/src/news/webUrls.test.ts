import { expect, test } from 'vitest';
import { resolveWebUrl } from './webUrls';

const BASE_URL = 'http://api.example:3000';

test('resolves a path against the base URL', () => {
  expect(resolveWebUrl('/news/samples/1', BASE_URL)).toBe('http://api.example:3000/news/samples/1');
});

test('keeps the host of an absolute URL', () => {
  expect(resolveWebUrl('HTTPS://news.example/a', BASE_URL)).toBe('https://news.example/a');
});

test.each([
  'javascript:alert(1)',
  ' java\nscript:alert(1)',
  'data:text/html,text',
  'file:///article.html',
  'intent://article',
  'hongpan://stock/2330',
  'http://',
])('rejects %j', (url) => {
  expect(resolveWebUrl(url, BASE_URL)).toBeNull();
});
