import { createAccount } from '@hongpan/dev/test/testAccounts';
import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/signIn';

// Every sample action is later than this purchase. One of them splits 0050 from 1 share into 4.
const ETF_PURCHASE = { symbol: '0050', shares: 1000, cost_price: 200, bought_on: '2020-01-02' };

async function openPortfolio(page, api, accountOptions = {}) {
  await api.setPrice('0050', 100);
  const account = await createAccount(api, {
    groups: { Core: ['0050'] },
    holdings: [ETF_PURCHASE],
    ...accountOptions,
  });
  await openSignedIn(page, account, '/watchlist');
  await page.getByRole('button', { name: 'Portfolio' }).tap();
  return account;
}

async function saveSale(page, lotCount) {
  await page.getByTestId('portfolio-0050').filter({ hasText: '4,000 sh' }).tap();
  await page.getByRole('button', { name: 'Add sale' }).tap();
  await page.getByRole('textbox', { name: 'Quantity' }).fill(lotCount);
  await page.getByRole('textbox', { name: 'Price per share' }).fill('90');
  await page.getByRole('button', { name: 'Save' }).tap();
}

const getTotals = (page) => page.getByTestId('portfolio-totals');

test('the totals follow the live price of the shares after a split', async ({ page, api }) => {
  await openPortfolio(page, api);
  await expect(getTotals(page)).toContainText('Unrealized P/L+200,000');

  await api.setPrice('0050', 101);

  await expect(getTotals(page)).toContainText('Unrealized P/L+204,000');
});

test("a group's card narrows the totals, which convert at the rate shown", async ({
  page,
  api,
}) => {
  await api.setPrice('INTC', 30);
  await api.setPrice('USDTWD', 32);
  await openPortfolio(page, api, {
    groups: { Core: ['0050'], Abroad: ['INTC'] },
    holdings: [ETF_PURCHASE, { symbol: 'INTC', shares: 1, cost_price: 20 }],
  });

  await page.getByRole('radio', { name: 'Abroad' }).tap();

  await expect(getTotals(page)).toContainText('Unrealized P/L+320');
  await expect(page.getByText('USDTWD 32.')).toBeVisible();
});

test('no profit is shown while the corporate actions cannot be loaded', async ({ page, api }) => {
  await page.route(`${api.url}/corporate-actions?*`, (route) => route.abort());

  await openPortfolio(page, api);

  await expect(page.getByText('until their splits and dividends load: 0050')).toBeVisible();
  await expect(getTotals(page)).toContainText('Unrealized P/L—');
});

test('corporate actions from an earlier launch serve without a request', async ({ page, api }) => {
  await openPortfolio(page, api);
  await expect(getTotals(page)).toContainText('+200,000');
  await page.route(`${api.url}/corporate-actions?*`, (route) => route.abort());

  await page.reload();

  await expect(getTotals(page)).toContainText('Unrealized P/L+200,000');
});

test('a sale made offline shows at once and reaches the account later', async ({
  page,
  context,
  api,
}) => {
  const account = await openPortfolio(page, api);
  await expect(getTotals(page)).toContainText('+200,000');
  await context.setOffline(true);
  await saveSale(page, '3');
  await expect(page.getByTestId('position-0050')).toContainText('Realized+120,000');

  await context.setOffline(false);

  await expect
    .poll(async () => (await account.fetchGroups())[0].items[0].sales)
    .toMatchObject([{ shares: 3000, sale_price: 90 }]);
});

test('a sale of more than is held gets a message, and its form stays open', async ({
  page,
  api,
}) => {
  await openPortfolio(page, api);

  await saveSale(page, '5');

  await expect(page.getByRole('alert')).toContainText('This group had only 4,000 sh to sell');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('5');
});

test('reducing a purchase keeps its sale and flags the excess', async ({ page, api }) => {
  const sale = { symbol: '0050', shares: 800, sale_price: 210, sold_on: '2020-02-03' };
  await openPortfolio(page, api, { sales: [sale] });
  await page.getByTestId('portfolio-0050').tap();
  await page.getByRole('button', { name: '1,000 × 200' }).tap();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0.5');

  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('button', { name: '800 × 210' })).toContainText(
    '300 sh more than you held',
  );
});

test("the broker's discount lowers the estimated fees", async ({ page, api }) => {
  await openPortfolio(page, api);
  await page.getByRole('tab', { name: 'Returns' }).tap();
  await expect(getTotals(page)).toContainText('Est. fees and tax−1,255');
  await page.getByRole('button', { name: 'Broker discount' }).tap();
  await page.getByRole('textbox', { name: 'Discount' }).fill('6折');

  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(getTotals(page)).toContainText('Est. fees and tax−913');
});

test('a dividend appears for the shares held on its ex-date', async ({ page, api }) => {
  const histories = await api.sendRequest('GET', '/corporate-actions?symbols=0050');
  histories.items[0].actions = [
    {
      ex_date: '2024-07-16',
      payment_date: '2024-08-09',
      cash_dividend: 30,
      shares_before: 1,
      shares_after: 1,
    },
  ];
  await page.route(`${api.url}/corporate-actions?*`, (route) => route.fulfill({ json: histories }));
  await openPortfolio(page, api);

  await page.getByRole('tab', { name: 'Dividends' }).tap();

  await expect(page.getByRole('button', { name: 'Pay date 2024/08/09' })).toContainText(
    /30,000.*1,000 × 30Est\. NHI 633/,
  );
});

test("a company's exposure includes its weight in the user's ETFs", async ({ page, api }) => {
  const { items } = await api.sendRequest('GET', '/etfs/constituents?symbols=0050');
  const { weight } = items.find(({ symbol }) => symbol === '2330');
  const expectedEtfValue = Math.round((400_000 * weight) / 100).toLocaleString('en-US');
  await api.setPrice('2330', 2000);
  await openPortfolio(page, api, {
    groups: { Core: ['0050', '2330'] },
    holdings: [ETF_PURCHASE, { symbol: '2330', shares: 100 }],
  });

  await page.getByRole('tab', { name: 'Allocation' }).tap();

  await expect(page.getByTestId('exposure-2330')).toContainText(
    `Direct 200,000 · Through ETFs ${expectedEtfValue}`,
  );
});
