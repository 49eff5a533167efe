import { createAccount } from '@hongpan/dev/test/testAccounts';
import { createAlerts } from '@hongpan/dev/test/testAlerts';
import { setPushPermission } from '../support/pushPermission';
import { expect, test } from '../support/screenshotFixtures';
import { openSignedIn } from '../support/signIn';

const RULES = [
  { symbol: 'JPYTWD', type: 'below', value: 0.18 },
  { symbol: 'BTC-USD', type: 'above', value: 150_000 },
  { symbol: '0050', type: 'above', value: 50 },
  { symbol: '^TWII', type: 'pct_down', value: 5 },
  { symbol: '2317', type: 'above', value: 150 },
  { symbol: '2330', type: 'above', value: 2450 },
];

test('alerts', async ({ page, api, t, captureScreen }) => {
  await api.setPrice('2330', 2400);
  const account = await createAccount(api);
  await createAlerts(api, account, ...RULES);
  await openSignedIn(page, account, '/alerts');
  await expect(page.getByRole('button', { name: t('alerts.dismiss') })).toBeVisible();
  await captureScreen('alerts-missed');

  await page.getByRole('button', { name: t('alerts.dismiss') }).tap();
  await setPushPermission(page, 'Denied');
  await page.getByRole('switch', { name: /TWII/ }).tap();
  await expect(page.getByText(t('alerts.states.off'), { exact: true })).toBeVisible();
  await captureScreen('alerts');

  await page.getByRole('button', { name: /2,450/ }).tap();
  await captureScreen('alert-edit');
  await page.getByRole('radio', { name: t('alerts.types.pct_up') }).tap();
  await page.getByRole('textbox').fill('7.5');
  await captureScreen('alert-edit-percent');

  await page.goto('/alerts?tab=history');
  await expect(page.getByTestId('history-row')).toHaveCount(2);
  await captureScreen('alert-history');
  await api.setPrice('2330', 2450);
  await expect(page.getByTestId('history-row')).toHaveCount(3);
  await captureScreen('alert-push');

  await page.goto('/account');
  await page.getByRole('switch', { name: t('alerts.email') }).scrollIntoViewIfNeeded();
  await captureScreen('alert-settings');
});

test('alerts of a guest', async ({ page, t, captureScreen }) => {
  await page.goto('/alerts');
  await expect(page.getByText(t('alerts.emptyTitle'))).toBeVisible();
  await captureScreen('alerts-guest');

  await page.goto('/stock/2330');
  await page.getByRole('button', { name: t('alerts.set') }).tap();
  await page.getByRole('textbox').fill('2000');
  await captureScreen('alert-new');
});
