import { expect, test } from '../support/fixtures';

/** Scrolls through the news list, and returns the lines of up to `maxRowCount` rows in order. */
async function readRows(page, maxRowCount) {
  const list = page.getByTestId('news-list');
  const rowsByTitle = new Map();
  await expect(async () => {
    const { rows, isAtEnd } = await list.evaluate((element) => {
      const getTop = (row) => row.getBoundingClientRect().top;
      const renderedRows = [...element.querySelectorAll('[data-testid=news-row]')].sort(
        (first, second) => getTop(first) - getTop(second),
      );
      const visibleBottom = element.getBoundingClientRect().bottom;
      // The list renders its rows a moment after a scroll.
      const isRendered = getTop(renderedRows.at(-1)) > visibleBottom - 200;
      const startOffset = element.scrollTop;
      if (isRendered) element.scrollTop += element.clientHeight / 2;
      return {
        rows: renderedRows.map((row) => row.innerText.split('\n')),
        isAtEnd: isRendered && element.scrollTop === startOffset,
      };
    });
    for (const lines of rows) rowsByTitle.set(lines[0], lines);
    const isLoading = await list.getByRole('progressbar').count();
    expect(rowsByTitle.size >= maxRowCount || (isAtEnd && !isLoading)).toBe(true);
  }).toPass({ intervals: [10] });
  return [...rowsByTitle.values()].slice(0, maxRowCount);
}

/** Makes `title` the only headline of the first page. */
async function serveHeadline(page, api, title) {
  const { items } = await api.sendRequest('GET', '/news?limit=1');
  const json = { items: [{ ...items[0], title }], next_cursor: null };
  await page.route(`${api.url}/news?limit=50`, (route) => route.fulfill({ json }));
}

test('watchlist news has at most 100 items, each of a watched symbol', async ({ page }) => {
  const symbols = ['2330', '2317', '2454'];
  await page.goto('/news');
  await page.getByRole('tab', { name: 'My watchlist' }).tap();
  await page.getByRole('button', { name: 'Find a stock' }).tap();
  for (const symbol of symbols) {
    await page.getByRole('searchbox').fill(symbol);
    await page.getByRole('button', { name: `Add ${symbol} to` }).tap();
  }

  await page.getByRole('button', { name: 'Close' }).tap();

  const rows = await readRows(page, 101);
  expect(rows.length).toBeGreaterThan(50);
  expect(rows.length).toBeLessThanOrEqual(100);
  expect(rows.filter((lines) => !lines.some((line) => symbols.includes(line)))).toEqual([]);
});

test('scrolling loads the next page without repeating or skipping a headline', async ({
  page,
  api,
}) => {
  const { items } = await api.sendRequest('GET', '/news?limit=70');
  await page.goto('/news');

  const rows = await readRows(page, 70);

  expect(rows.map(([title]) => title)).toEqual(items.map((item) => item.title));
});

test('a new headline appears while the list is at its top', async ({ page, api }) => {
  await page.clock.install();
  await page.goto('/news');
  await expect(page.getByTestId('news-row').first()).toBeVisible();
  await serveHeadline(page, api, 'Breaking');

  await page.clock.fastForward('01:00');

  await expect(page.getByText('Breaking')).toBeVisible();
});

test('a scrolled list is not refreshed', async ({ page, api }) => {
  await page.clock.install();
  await page.goto('/news');
  await readRows(page, 30);
  await serveHeadline(page, api, 'Breaking');

  await page.clock.fastForward('01:00');

  expect(await readRows(page, 60)).toHaveLength(60);
});

test('a headline of Stock detail opens its article inside the app', async ({ page, api }) => {
  const { items } = await api.sendRequest('GET', '/news?symbols=2330&limit=1');
  await page.goto('/stock/2330');
  await page.getByRole('tab', { name: 'News' }).tap();

  await page.getByTestId('news-row').first().tap();

  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(items[0].title);
});

test('a video plays inside the app', async ({ page, api }) => {
  const { items } = await api.sendRequest('GET', '/news');

  await page.goto(`/news/${items.find((item) => item.video).id}`);

  const video = page.frameLocator('iframe').locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
});

test('HTML in a headline stays text', async ({ page, api }) => {
  const title = '<b>EPS</b> & <i>revenue</i>';
  await serveHeadline(page, api, title);

  await page.goto('/news');

  await expect(page.getByTestId('news-row')).toContainText(title);
});
