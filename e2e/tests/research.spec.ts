import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/fixtures';
import { openAsVip } from '../support/openAsVip';
import { openSignedIn } from '../support/signIn';

async function addMaxPeRule(page) {
  await page.getByRole('button', { name: 'Add rule' }).tap();
  await page.getByTestId('indicator-pe').tap();
  await page.getByRole('textbox', { name: 'Maximum' }).fill('15');
  await page.getByRole('button', { name: 'Apply' }).tap();
}

test('Compare shows five fields to a free user, and all of them after a purchase', async ({
  page,
  api,
}) => {
  await openSignedIn(page, await createAccount(api), '/stock/2330');
  await page.getByRole('button', { name: 'Compare' }).tap();
  await page.getByRole('button', { name: 'Choose a stock' }).tap();
  await page.getByRole('searchbox').fill('2317');
  await page.getByTestId('instrument-2317').tap();
  await expect(page.getByTestId('comparison-field')).toHaveCount(5);

  await page.getByRole('button', { name: 'Unlock with VIP' }).tap();
  await page.getByRole('button', { name: /^Subscribe/ }).tap();

  await expect(page.getByTestId('comparison-field')).toHaveCount(62);
});

test('a screen with PE max 15 lists no PE above 15', async ({ page, api }) => {
  await openAsVip(page, api, '/');
  await page.getByRole('button', { name: 'Screener' }).tap();
  await addMaxPeRule(page);

  await page.getByRole('button', { name: /^Show \d+ stocks/ }).tap();
  await page.getByRole('button', { name: 'Low to high' }).tap();

  // The highest PE is now first.
  await expect(page.getByRole('button', { name: 'High to low' })).toBeVisible();
  await expect(page.getByTestId('match-values').first()).toHaveText(/^PE(1[0-4]\.\d\d|15\.00)x$/);
});

test('a saved strategy reappears after a restart', async ({ page, api }) => {
  await openAsVip(page, api, '/screener');
  await addMaxPeRule(page);
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('textbox', { name: 'Strategy name' }).fill('Low PE');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Low PE PE ≤ 15x' })).toBeVisible();
});

test('screener results load the next page as the list scrolls', async ({ page, api }) => {
  const account = await createAccount(api, { subscription: 'vip' });
  const { items } = await api.sendRequest('POST', '/screen', {
    token: account.token,
    body: { rules: [], cursor: '60', limit: 1 },
  });
  await openSignedIn(page, account, '/screener');
  await page.getByRole('button', { name: /^Show \d+ stocks/ }).tap();
  await page.getByTestId('match-values').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByTestId(`match-${items[0].symbol}`)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('the valuation of a stock with an EPS of −1 reads "Not applicable"', async ({ page, api }) => {
  await openAsVip(page, api, '/stock/2002');

  await page.getByRole('button', { name: 'Valuation' }).tap();

  await expect(page.getByTestId('valuation-headline')).toContainText('Not applicable');
  await expect(page.getByTestId('band-pe')).toContainText('Trailing EPS−1.00');
});

test('a health dimension expands to its metrics', async ({ page, api }) => {
  await openAsVip(page, api, '/more');
  await page.getByRole('button', { name: /^Health check/ }).tap();
  await page.getByRole('searchbox').fill('2330');
  await page.getByTestId('instrument-2330').tap();

  await page.getByTestId('dimension-efficiency').tap();

  await expect(page.getByTestId('health-metric')).toHaveCount(5);
});

test("a group's custom column is still shown after a restart", async ({ page, api }) => {
  await openAsVip(page, api, '/watchlist', { Steel: ['2002'] });
  await page.getByRole('button', { name: 'Custom columns' }).tap();
  await page.getByTestId('indicator-eps').tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByTestId('columns-2002')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel('EPS −1.00')).toBeVisible();
});
