import { expect, test } from '../support/fixtures';

test('searching "intel" lists the US stock', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Search' }).tap();

  await page.getByRole('searchbox').fill('intel');

  await expect(page.getByTestId('instrument-INTC')).toHaveText('IntelINTCStock');
});

test('a result for a suffixed symbol opens its detail screen', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill(' 600600.ss ');

  await page.getByTestId('instrument-600600.SS').tap();

  await expect(page.getByRole('heading', { name: '600600.SS Tsingtao Brewery' })).toBeVisible();
});
