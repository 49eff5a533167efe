import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/screenshotFixtures';
import { openSignedIn } from '../support/signIn';
import { tapButton } from '../support/tapButton';

async function openPortfolio(page, api, locale) {
  const [firstName, secondName] = locale === 'zh-TW' ? ['核心持股', '存股'] : ['Core', 'Income'];
  const account = await createAccount(api, {
    subscription: 'vip',
    groups: { [firstName]: ['2330', '0050', '2317', 'NVDA'], [secondName]: ['00878', '2884'] },
    holdings: [
      { symbol: '2330', shares: 1000, cost_price: 985, bought_on: '2024-08-15' },
      { symbol: '0050', shares: 3000, cost_price: 194.05, bought_on: '2025-01-02' },
      { symbol: '0050', shares: 2500, cost_price: 68.3, bought_on: '2026-01-06' },
      { symbol: '2317', shares: 2000, cost_price: 286.5, bought_on: '2026-06-01' },
      { symbol: 'NVDA', shares: 40, cost_price: 148.2, bought_on: '2025-06-02' },
      { symbol: '00878', shares: 60000, cost_price: 21.36, bought_on: '2025-03-10' },
      { symbol: '2884', shares: 10000, cost_price: 27.1, bought_on: '2024-11-04' },
    ],
    sales: [
      { symbol: '0050', shares: 4000, sale_price: 82.4, sold_on: '2026-04-15' },
      { symbol: '2317', shares: 1000, sale_price: 262, sold_on: '2026-08-03' },
    ],
  });
  await openSignedIn(page, account, '/portfolio');
  await expect(page.getByTestId('portfolio-NVDA')).toContainText(/\d%.*\d%/);
}

test('portfolio', async ({ page, api, locale, t, captureScreen }) => {
  await openPortfolio(page, api, locale);
  for (const tabName of ['positions', 'dividends', 'allocation', 'returns']) {
    await page.getByRole('tab', { name: t(`portfolio.tabs.${tabName}`) }).tap();
    await expect(page.getByRole('radio', { name: t('portfolio.allGroups') })).toBeVisible();
    await captureScreen(`portfolio-${tabName}`);
  }

  await page.getByRole('button', { name: t('portfolio.discount.title') }).tap();
  await page.getByRole('textbox').fill('2.8');
  await captureScreen('portfolio-discount');
});

test('holdings', async ({ page, api, locale, t, captureScreen }) => {
  await openPortfolio(page, api, locale);
  await page.getByTestId('portfolio-0050').tap();
  await expect(page.getByText('2025/01/02')).toBeVisible();
  await captureScreen('holdings');

  await tapButton(page, t('holdings.recordSale'));
  await page.getByRole('textbox', { name: t('holdings.quantity') }).fill('12');
  await page.getByRole('textbox', { name: t('holdings.forms.sell.price') }).fill('104.5');
  await tapButton(page, t('common.save'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('holdings-form');
});

test('import and export', async ({ page, t, captureScreen }) => {
  await page.goto('/portfolio');
  await expect(page.getByText(t('portfolio.emptyTitle'))).toBeVisible();
  await captureScreen('portfolio-empty');

  await tapButton(page, t('portfolio.importCsv'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('import-export');

  const lines = [
    '代號,買賣別,日期,數量,價格',
    '50,買進,114/01/02,1000,194.05',
    '2330,買進,,250,985',
    '2317,賣出,114/03/03,1000,172',
    '2454,買進,03/04/2025,100,1485',
  ];
  await page.getByRole('textbox').fill(lines.join('\n'));
  await tapButton(page, t('importExport.preview'));
  await expect(page.getByTestId('import-row-3')).toBeVisible();
  await captureScreen('import-preview');

  await page.getByLabel(/back$/).last().tap();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await captureScreen('import-discard');
});
