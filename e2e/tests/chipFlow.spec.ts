import { expect, test } from '../support/fixtures';

/** Opens the chip-flow tab of TSMC, and returns the server's reply for it. */
async function openChipFlow(page, api) {
  await page.goto('/stock/2330');
  await page.getByRole('tab', { name: 'Chip-flow' }).tap();
  return api.sendRequest('GET', '/chip-flow/2330');
}

const getDayRows = (page) => page.getByRole('row', { name: /^Date/ });

test('lists 20 days of net buying in lots, newest first', async ({ page, api }) => {
  const { trades } = await openChipFlow(page, api);

  const foreignLots = Math.abs(trades.at(-1).foreign_net_shares / 1000).toLocaleString('en-US');
  await expect(getDayRows(page)).toHaveCount(20);
  await expect(getDayRows(page).first()).toHaveAccessibleName(
    new RegExp(`Foreign [+−]?${foreignLots}, Trusts`),
  );
});

test('a chip chooses the investor that the chart shows', async ({ page, api }) => {
  await openChipFlow(page, api);

  await page.getByRole('radio', { name: 'Trusts' }).tap();

  await expect(page.getByRole('heading', { name: 'Trusts: net buying, lots' })).toBeVisible();
});

test("shows foreign investors' share of the company", async ({ page, api }) => {
  const { foreign_holdings } = await openChipFlow(page, api);

  await page.getByRole('radio', { name: 'Foreign %' }).tap();

  const percent = foreign_holdings.at(-1).foreign_holding_pct.toFixed(2);
  await expect(getDayRows(page).first()).toContainText(`${percent}%`);
});

test('shows the margin balance', async ({ page, api }) => {
  const { margin_balances } = await openChipFlow(page, api);

  await page.getByRole('radio', { name: 'Margin' }).tap();

  const marginLots = margin_balances.at(-1).margin_lots.toLocaleString('en-US');
  await expect(getDayRows(page).first()).toContainText(marginLots);
});

test('a US stock has no chip-flow tab', async ({ page }) => {
  await page.goto('/stock/INTC');

  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chip-flow' })).toHaveCount(0);
});
