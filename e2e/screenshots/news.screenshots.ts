import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/screenshotFixtures';
import { openSignedIn } from '../support/signIn';

test('news', async ({ page, api, t, captureScreen }) => {
  const watchlistTab = page.getByRole('tab', { name: t('news.feeds.watchlist') });
  await page.goto('/news');
  await expect(page.getByTestId('news-row').first()).toBeVisible();
  await captureScreen('news', { isLoading: true });

  await watchlistTab.tap();
  await captureScreen('news-watchlist-empty');

  const groups = { Tech: ['2330', 'NVDA', '0700.HK'] };
  await openSignedIn(page, await createAccount(api, { groups }), '/news');
  await watchlistTab.tap();
  await expect(page.getByTestId('news-row').first()).toBeVisible();
  await captureScreen('news-watchlist');

  await page.goto('/stock/2330');
  await page.getByRole('tab', { name: t('news.title') }).tap();
  await captureScreen('stock-detail-news', { isFullHeight: true });
});

test('article', async ({ page, api, t, captureScreen }) => {
  const { items } = await api.sendRequest('GET', '/news');
  await page.goto(`/news/${items.find((item) => item.video).id}`);
  const video = page.frameLocator('iframe').locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(4);
  await captureScreen('article-video');

  await page.goto('/news/0');
  await expect(page.getByText(t('news.missingArticle'))).toBeVisible();
  await captureScreen('article-missing');
});
