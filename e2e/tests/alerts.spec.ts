import { createAccount, createTestEmail } from '@hongpan/dev/test/testAccounts';
import { countUnacknowledged, createAlerts } from '@hongpan/dev/test/testAlerts';
import { expect, test } from '../support/fixtures';
import { setPushPermission } from '../support/pushPermission';
import { openSignedIn, submitSignInForm } from '../support/signIn';

const RULE = { symbol: '2330', type: 'above', value: 2450 };

test.beforeEach(({ api }) => api.setPrice('2330', 2400));

/** Opens `path` for a new account with `rules`, and waits until the device can receive a push. */
async function openWithAlerts(page, api, path, ...rules) {
  const account = await createAccount(api);
  await createAlerts(api, account, ...rules);
  await Promise.all([
    page.waitForResponse('**/notifications?unacknowledged_only=true'),
    openSignedIn(page, account, path),
  ]);
  return account;
}

const getPushBanner = (page) => page.getByTestId('push-banner').filter({ visible: true });

async function saveTargetPrice(page, price) {
  await page.getByRole('textbox', { name: 'Target price' }).fill(price);
  await page.getByRole('button', { name: /save$/i }).tap();
}

test('an alert set 1 below the current price is pushed and shows as triggered', async ({
  page,
  api,
}) => {
  await openWithAlerts(page, api, '/alerts');
  await page.getByRole('button', { name: 'New alert' }).tap();
  await page.getByPlaceholder('Symbol or name').fill('2330');
  await page.getByTestId('instrument-2330').tap();

  await saveTargetPrice(page, '2399');

  await expect(getPushBanner(page)).toContainText('TSMC (2330) is at or above 2,399');
  await expect(page.getByTestId('alert-card')).toContainText('Price ≥ 2,399Triggered');
});

test('with notifications denied, the banner appears and a new alert saves', async ({
  page,
  api,
}) => {
  await openWithAlerts(page, api, '/more');
  await setPushPermission(page, 'Denied');
  await page.getByRole('button', { name: /^Price alerts/ }).tap();
  await page.getByRole('button', { name: 'New alert' }).tap();
  await page.getByPlaceholder('Symbol or name').fill('twdgbp');
  await page.getByTestId('instrument-TWDGBP').tap();
  await page.getByRole('radio', { name: '% down' }).tap();
  await page.getByRole('textbox', { name: 'Change from the previous close' }).fill('20');

  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await expect(page.getByTestId('alert-card')).toContainText('TWDGBPFall ≥ 20%Active');
});

test('tapping a push opens its stock', async ({ page, api }) => {
  await openWithAlerts(page, api, '/more', RULE);
  await api.setPrice('2330', 2450);

  await page.getByRole('button', { name: /is at or above 2,450/ }).tap();

  await expect(page).toHaveURL('/stock/2330');
});

test("the banner does not cover the header's buttons", async ({ page, api }) => {
  await openWithAlerts(page, api, '/more', { ...RULE, value: 2300 });
  await expect(getPushBanner(page)).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).tap();

  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getPushBanner(page)).toBeVisible();
});

test('the app acknowledges a push', async ({ page, api }) => {
  const account = await openWithAlerts(page, api, '/more', RULE);

  await api.setPrice('2330', 2450);

  await expect(getPushBanner(page)).toBeVisible();
  await expect.poll(() => countUnacknowledged(api, account)).toBe(0);
});

test('alerts that fired while the app was closed lead to the history', async ({ page, api }) => {
  await openWithAlerts(page, api, '/more', { ...RULE, value: 2300 }, { ...RULE, value: 2350 });

  await page.getByRole('button', { name: /^2 price alerts triggered/ }).tap();

  await expect(page.getByTestId('history-row')).toContainText(['Price ≥ 2,350', 'Price ≥ 2,300']);
});

test("a guest's draft is saved after sign-in", async ({ page, api }) => {
  await page.goto('/stock/2330');
  await page.getByRole('button', { name: 'Set alert' }).tap();
  await saveTargetPrice(page, '2,500');
  const saveResponse = page.waitForResponse(`${api.url}/alerts`);

  await submitSignInForm(page, api, createTestEmail());

  await saveResponse;
  await page.goto('/alerts');
  await expect(page.getByTestId('alert-card')).toContainText('Price ≥ 2,500Active');
});

test('editing a triggered alert makes it active', async ({ page, api }) => {
  await openWithAlerts(page, api, '/alerts', { ...RULE, value: 2300 });
  await page.getByRole('button', { name: /Price ≥ 2,300/ }).tap();

  await saveTargetPrice(page, '2460');

  await expect(page.getByTestId('alert-card')).toContainText('Price ≥ 2,460Active');
});

test('the switch turns an alert off', async ({ page, api }) => {
  await openWithAlerts(page, api, '/alerts', RULE);

  await page.getByRole('switch').tap();

  await expect(page.getByTestId('alert-card')).toContainText('Price ≥ 2,450Off');
});

test('deleting the only alert shows the empty state', async ({ page, api }) => {
  await openWithAlerts(page, api, '/alerts', RULE);
  await page.getByRole('button', { name: /Price ≥ 2,450/ }).tap();
  await page.getByRole('button', { name: 'Delete alert' }).tap();

  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByText('Set your first alert')).toBeVisible();
});

test('a save that fails offline keeps the typed price', async ({ page, api, context }) => {
  await openWithAlerts(page, api, '/stock/2330');
  await page.getByRole('button', { name: 'Set alert' }).tap();
  await context.setOffline(true);

  await saveTargetPrice(page, '2500');

  await expect(page.getByRole('dialog')).toContainText('Cannot reach Hongpan');
  await expect(page.getByRole('textbox', { name: 'Target price' })).toHaveValue('2500');
});
