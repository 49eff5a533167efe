import { globalCategorySchema } from '@hongpan/core/globalMarkets/globalSchemas';
import { expect, test } from '../support/screenshotFixtures';

test('global lists', async ({ page, context, t, captureScreen }) => {
  await page.goto('/global');
  for (const category of globalCategorySchema.options) {
    await page.getByRole('radio', { name: t(`global.categories.${category}`), exact: true }).tap();
    await captureScreen(`global-${category}`);
  }

  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: t('quote.offline') })).toBeVisible();
  await captureScreen('global-offline');
});

test('detail of each kind', async ({ page, captureScreen }) => {
  const symbolsByKind = { adr: 'TSM', index: '^N225', commodity: 'GC=F', crypto: 'SHIB-USD' };
  for (const [kind, symbol] of Object.entries(symbolsByKind)) {
    await page.goto(`/stock/${encodeURIComponent(symbol)}`);
    await expect(page.getByTestId(`price-${symbol}`)).toHaveText(/\d/);
    await captureScreen(`detail-${kind}`, { isFullHeight: true });
  }
});

test('FX detail', async ({ page, t, captureScreen }) => {
  await page.goto('/stock/JPYTWD');
  await expect(page.getByTestId('converted-amount')).toHaveText(/\d/);
  await captureScreen('fx-detail', { isFullHeight: true });

  await page.getByRole('textbox').fill('41,39');
  await captureScreen('fx-detail-invalid-amount');

  await page.getByRole('button', { name: t('fx.sides.base') }).tap();
  await expect(page.getByRole('radio', { name: /JPY/ })).toBeChecked();
  await captureScreen('fx-currency-sheet');
});
