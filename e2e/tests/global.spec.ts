import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ api }) => {
  await api.setPrice('USDTWD', 32);
  await api.setPrice('USDGBP', 0.8);
});

test('searching "TWDGBP" finds a currency pair, which opens with its rate', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('TWDGBP');

  await page.getByTestId('instrument-TWDGBP').filter({ hasText: 'Currency' }).tap();

  await expect(page.getByTestId('price-TWDGBP')).toHaveText('0.02500');
  await expect(page.getByRole('textbox', { name: 'Amount in TWD' })).toBeVisible();
});

test('the converter follows the live rate', async ({ page, api }) => {
  await page.goto('/stock/TWDGBP');
  await page.getByRole('textbox').fill('20,000');
  await expect(page.getByTestId('converted-amount')).toHaveText('500.00');

  await api.setPrice('USDGBP', 0.72);

  await expect(page.getByTestId('converted-amount')).toHaveText('450.00');
});

test('choosing another currency shows that pair', async ({ page }) => {
  await page.goto('/stock/USDTWD');
  await page.getByRole('button', { name: 'Convert from USD' }).tap();

  await page.getByRole('radio', { name: 'British Pound' }).tap();

  await expect(page.getByTestId('price-GBPTWD')).toHaveText('40.000');
});

test('a watched cross has a live price', async ({ page, api }) => {
  await page.goto('/watchlist');
  await page.getByRole('button', { name: 'Find a stock' }).tap();
  await page.getByRole('searchbox').fill('gbp/twd');
  await page.getByRole('button', { name: 'Add GBPTWD to watchlist' }).tap();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByTestId('price-GBPTWD')).toHaveText('40.000');

  await api.setPrice('USDTWD', 32.4);

  await expect(page.getByTestId('price-GBPTWD')).toHaveText('40.500');
});

test('an index opens from the Global tab without a volume', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Global' }).tap();

  await page.getByTestId('quote-^N225').tap();

  await expect(page.getByText('Prev. close')).toBeVisible();
  await expect(page.getByText('Volume').filter({ visible: true })).toHaveCount(0);
});

test('a Global list loads its next page after a retry', async ({ page, api }) => {
  const usPage = await api.sendRequest('GET', '/global/us');
  const hongKongPage = await api.sendRequest('GET', '/global/hk');
  const firstPage = { items: usPage.items.slice(0, 2), next_cursor: '2' };
  const nextPageUrl = `${api.url}/global/us?cursor=2`;
  await page.route(`${api.url}/global/us`, (route) => route.fulfill({ json: firstPage }));
  await page.route(nextPageUrl, (route) => route.fulfill({ json: hongKongPage }));
  await page.route(nextPageUrl, (route) => route.abort(), { times: 1 });
  await page.goto('/global');
  await page.getByRole('radio', { name: 'US', exact: true }).tap();

  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByTestId('quote-0700.HK')).toBeVisible();
});

test("an ETF's holding opens from the ETF zone", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'ETFs' }).tap();
  await page.getByRole('tab', { name: 'Payout' }).tap();
  await page.getByTestId('etf-006208').tap();
  await page.getByRole('tab', { name: 'Holdings' }).tap();

  await page.getByRole('button', { name: 'TSMC 2330' }).tap();

  await expect(page.getByRole('heading', { name: 'TSMC', exact: true })).toBeVisible();
});
