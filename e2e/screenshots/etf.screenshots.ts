import { etfMetricSchema } from '@hongpan/core/etfs/etfSchemas';
import { expect, test } from '../support/screenshotFixtures';

test('ETF rankings', async ({ page, t, captureScreen }) => {
  await page.goto('/etfs');
  for (const metric of etfMetricSchema.options) {
    await page.getByRole('tab', { name: t(`etf.metrics.${metric}`) }).tap();
    await captureScreen(`etf-ranking-${metric}`);
  }
});

test('empty ETF ranking', async ({ page, api, t, captureScreen }) => {
  await page.route(`${api.url}/etfs?*`, (route) => route.fulfill({ json: { items: [] } }));
  await page.goto('/etfs');
  await expect(page.getByText(t('etf.emptyRanking'))).toBeVisible();
  await captureScreen('etf-ranking-empty');
});

test('ETF detail', async ({ page, t, captureScreen }) => {
  await page.goto('/stock/0050');
  await expect(page.getByText(t('etf.facts.issuer'))).toBeVisible();
  await captureScreen('etf-overview', { isFullHeight: true });

  for (const tabName of ['dividends', 'returns', 'holdings']) {
    await page.getByRole('tab', { name: t(`etf.${tabName}.title`) }).tap();
    await captureScreen(`etf-${tabName}`, { isFullHeight: true });
  }

  await page.goto('/stock/00631L');
  await page.getByRole('tab', { name: t('etf.dividends.title') }).tap();
  await captureScreen('etf-dividends-empty', { isFullHeight: true });
});
