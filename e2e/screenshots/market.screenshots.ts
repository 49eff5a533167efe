import { expect, test } from '../support/screenshotFixtures';
import { stubStalledFeed } from '../support/stalledFeed';
import { getPointIn, startTouch } from '../support/touch';

test('market', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('img', { name: t('quote.chart.label') })).toBeVisible();
  await captureScreen('market');
  await captureScreen('market-full', { isFullHeight: true });

  await page.getByRole('button', { name: t('market.fullRanking') }).tap();
  await page.getByRole('tab', { name: t('market.rankingOrders.gainers') }).tap();
  await captureScreen('rankings');

  await page.goto('/');
  await page.getByRole('button', { name: t('market.allSectors') }).tap();
  await captureScreen('sectors');
  await page.getByRole('button', { name: /半導體|Semiconductors/ }).tap();
  await captureScreen('sector-quotes');

  await page.goto('/');
  await page.getByRole('button', { name: t('disclaimer.title') }).tap();
  await captureScreen('disclaimer');
});

test('market while loading and after errors', async ({ page, api, t, captureScreen }) => {
  const pendingRoutes = [];
  await page.route(`${api.url}/{bars,sectors,rankings}?*`, (route) => pendingRoutes.push(route));
  await page.goto('/');
  await expect.poll(() => pendingRoutes.length).toBe(3);
  await captureScreen('market-loading', { isLoading: true });

  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByRole('alert')).toContainText(t('common.errors.network'));
  await captureScreen('market-error');
});

test('search', async ({ page, t, captureScreen }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('台');
  await expect(page.getByTestId('instrument-2330')).toBeVisible();
  await captureScreen('search-results');

  await page.getByTestId('instrument-2330').tap();
  await page.goto('/search');
  await expect(page.getByText(t('search.recent'))).toBeVisible();
  await captureScreen('search');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText(t('search.noMatch'))).toBeVisible();
  await captureScreen('search-empty');
});

test('stock detail', async ({ page, context, t, captureScreen }) => {
  await page.goto('/stock/2330');
  const chart = page.getByRole('img', { name: t('quote.chart.label') });
  await expect(chart).toBeVisible();
  await captureScreen('stock-detail', { isFullHeight: true });

  await page.getByRole('radio', { name: t('quote.chart.ranges.6M') }).tap();
  const touch = await startTouch(page, await getPointIn(chart, 0.3));
  await touch.moveTouch(await getPointIn(chart, 0.6));
  await captureScreen('stock-detail-crosshair');
  await touch.endTouch();

  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: t('quote.offline') })).toBeVisible();
  await captureScreen('stock-detail-offline');
});

test('stalled feed', async ({ page, t, captureScreen }) => {
  await stubStalledFeed(page, 'TWSE');
  await page.goto('/');
  await expect(page.getByRole('img', { name: t('quote.chart.label') })).toBeVisible();
  await expect(page.getByText(t('quote.feedStalled'))).toBeVisible();
  await captureScreen('market-stalled-feed');
});
