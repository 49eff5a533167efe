import {
  createAddItemMutation,
  createSymbols,
  getSymbolsByGroup,
} from '@hongpan/core/test/watchlistFixtures';
import { createAccount, createTestEmail } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/fixtures';
import { openSignedIn, submitSignInForm } from '../support/signIn';

async function searchFromWatchlist(page, symbol) {
  await page.getByRole('button', { name: 'Add stock' }).tap();
  await page.getByRole('searchbox').fill(symbol);
  const addButton = page.getByRole('button', { name: `Add ${symbol} to watchlist` });
  await expect(addButton).toBeVisible();
  return addButton;
}

test('the 21st item of a free group opens the Paywall and is not added', async ({ page, api }) => {
  const account = await createAccount(api, { groups: { Full: createSymbols(20) } });
  await openSignedIn(page, account, '/watchlist');
  const addButton = await searchFromWatchlist(page, '2330');

  await addButton.tap();

  await expect(page.getByText('The free plan has 20 stocks in a group.')).toBeVisible();
  await page.goto('/watchlist');
  await expect(page.getByRole('radio', { name: 'Full (20)' })).toBeVisible();
  expect(getSymbolsByGroup(await account.fetchGroups())).toEqual({ Full: createSymbols(20) });
});

test('a purchase returns to Search, where the 21st item can be added', async ({ page, api }) => {
  const account = await createAccount(api, { groups: { Full: createSymbols(20) } });
  await openSignedIn(page, account, '/watchlist');
  const addButton = await searchFromWatchlist(page, '2330');
  await addButton.tap();

  await page.getByRole('button', { name: 'Subscribe for NT$1,990 a year' }).tap();
  await addButton.tap();

  await expect.poll(async () => (await account.fetchGroups())[0].items.length).toBe(21);
});

test('the Paywall signs a guest in, starts the trial and returns', async ({ page, api }) => {
  await page.goto('/more');
  await page.getByRole('button', { name: 'Hongpan VIP' }).tap();

  await page.getByRole('button', { name: 'Start 14-day free trial' }).tap();
  await submitSignInForm(page, api, createTestEmail());

  await expect(page.getByRole('button', { name: 'Hongpan VIP' })).toContainText('VIP until');
});

test("signing in moves a guest's list into the account", async ({ page, api }) => {
  await page.goto('/stock/2330');
  await page.getByRole('button', { name: 'Add to watchlist' }).tap();
  await expect(page.getByRole('button', { name: 'In watchlist' })).toBeVisible();
  await page.goto('/watchlist');

  await page.getByRole('button', { name: 'Sign in' }).tap();
  await submitSignInForm(page, api, createTestEmail());

  await expect(page.getByTestId('quote-2330')).toBeVisible();
  const token = await page.evaluate(() => localStorage.getItem('hongpan.token'));
  await expect
    .poll(() => api.sendRequest('POST', '/watchlists/sync', { token, body: { mutations: [] } }))
    .toMatchObject({ groups: [{ name: 'My stocks', items: [{ symbol: '2330' }] }] });
});

test("another device's edit appears without a refresh", async ({ page, api }) => {
  const account = await createAccount(api, { groups: { Tech: ['2330'] } });
  await openSignedIn(page, account, '/watchlist');
  await expect(page.getByTestId('price-2330')).toHaveText(/\d/);

  await account.sendMutations([createAddItemMutation(account.groupIds[0], '2317')]);

  await expect(page.getByTestId('quote-2317')).toBeVisible();
});

test('an offline edit syncs when the connection returns', async ({ page, context, api }) => {
  const account = await createAccount(api, { groups: { Tech: ['2330'] } });
  await openSignedIn(page, account, '/watchlist');
  const addButton = await searchFromWatchlist(page, '2317');
  await context.setOffline(true);
  await addButton.tap();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByText('1 change is saved on this phone')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(async () => getSymbolsByGroup(await account.fetchGroups()))
    .toEqual({ Tech: ['2330', '2317'] });
});

test('a revoked token returns the app to guest mode with a message', async ({ page, api }) => {
  const account = await createAccount(api, { groups: { Tech: ['2330'] } });
  await openSignedIn(page, account, '/watchlist');
  await expect(page.getByTestId('price-2330')).toHaveText(/\d/);

  await api.sendRequest('POST', '/auth/sign-out', { token: account.token });

  await expect(page.getByRole('alert')).toContainText('You were signed out.');
  await expect(page.getByText('Add your first stock')).toBeVisible();
});
