import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/signIn';

async function previewText(page, text) {
  await page.goto('/more');
  await page.getByRole('button', { name: 'Import and export' }).tap();
  await page.getByRole('textbox', { name: 'paste a table' }).fill(text);
  await page.getByRole('button', { name: 'Preview' }).tap();
}

async function pickFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).tap();
  await (await fileChooser).setFiles(file);
}

test("pasted symbols fill a guest's watchlist", async ({ page }) => {
  await previewText(page, '2330、50 aapl');

  await page.getByRole('button', { name: 'Import 3 items' }).tap();

  await page.getByRole('tab', { name: 'Watchlist' }).tap();
  await expect(page.getByTestId(/^quote-/)).toContainText(['2330', '0050', 'AAPL']);
});

test("a pasted table's valid rows reach a guest's portfolio", async ({ page }) => {
  await previewText(
    page,
    '代號\t日期\t張數\t價格\n0050\t109/01/02\t1\t200\n2330\t109/13/02\t1\t300',
  );
  await expect(page.getByTestId('import-row-3')).toContainText('“109/13/02” is not a date');

  await page.getByRole('button', { name: 'Import 1 item' }).tap();

  await page.getByRole('button', { name: 'Portfolio' }).tap();
  await expect(page.getByTestId(/^portfolio-\d/)).toHaveText([/4,000 sh/]);
});

test('cancelling a preview saves nothing', async ({ page }) => {
  await previewText(page, '2330');

  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.goto('/watchlist');
  await expect(page.getByText('Add your first stock')).toBeVisible();
});

test('Back leaves pasted text after a confirmation', async ({ page }) => {
  await previewText(page, '2330');
  await page.getByLabel(/back$/).tap();

  await page.getByRole('button', { name: 'Discard' }).tap();

  await expect(page).toHaveURL('/more');
});

test('importing an exported file adds nothing', async ({ page, api }) => {
  const account = await createAccount(api, {
    groups: { 存股: ['0050', '2330'] },
    holdings: [{ symbol: '0050' }],
    sales: [{ symbol: '0050' }],
  });
  await openSignedIn(page, account, '/portfolio');
  await expect(page.getByTestId('portfolio-0050')).toBeVisible();
  await page.getByRole('button', { name: 'Import and export' }).tap();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a CSV file' }).tap();

  await pickFile(page, await (await download).path());

  await expect(page.getByText('0 new · 3 already saved · 0 left out')).toBeVisible();
});

test('a Big5 file gets a message that says how to save it', async ({ page }) => {
  await page.goto('/import-export');
  // 代號, then 2330 on a second line.
  const buffer = Buffer.from('a54eb8b90a32333330', 'hex');

  await pickFile(page, { name: 'holdings.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByText('choose Save As and then “CSV UTF-8”')).toBeVisible();
});
