// Prints the CPU time of each screen in the browser preview. It is a benchmark, not part of npm test.
import { INDICATORS } from '@hongpan/core/indicators/indicatorCatalog';
import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import { MAX_COLUMN_COUNT } from '@hongpan/core/watchlists/watchlistSchemas';
import { createAccount } from '@hongpan/dev/test/testAccounts';
import { createAlerts } from '@hongpan/dev/test/testAlerts';
import { randomUUID } from 'node:crypto';
import { test } from '../support/fixtures';
import { openSignedIn } from '../support/signIn';

const TICKING_SECONDS = 4;

const SCREEN_PATHS = [
  '/disclaimer',
  '/',
  '/watchlist',
  '/portfolio',
  '/global',
  '/news',
  '/more',
  '/search',
  '/stock/2330',
  '/stock/0050',
  '/stock/USDTWD',
  '/etfs',
  '/calendar',
  '/alerts',
  '/screener',
  '/compare?first=2330&second=2454',
  '/valuation/2330',
  '/health-check/2330',
  '/import-export',
  '/account',
  '/vip',
];

const ACCOUNT_SIZES = {
  small: { groupCount: 1, itemCount: 5, holdingCount: 2, columnCount: 0, alertCount: 2 },
  full: {
    groupCount: TIER_LIMITS.vip.maxGroupCount,
    itemCount: TIER_LIMITS.vip.maxItemsPerGroup,
    holdingCount: TIER_LIMITS.vip.maxHoldingCount,
    columnCount: MAX_COLUMN_COUNT,
    alertCount: 200,
  },
};

async function fetchStockSymbols(api) {
  const { token } = await createAccount(api, { subscription: 'vip' });
  const body = { rules: [], limit: 200 };
  const { items } = await api.sendRequest('POST', '/screen', { token, body });
  return items.map(({ symbol }) => symbol);
}

async function createFilledAccount(api, size) {
  const symbols = await fetchStockSymbols(api);
  const listSymbols = (length, startIndex = 0) =>
    Array.from({ length }, (_, index) => symbols[(startIndex + index) % symbols.length]);
  const groupEntries = Array.from({ length: size.groupCount }, (_, index) => [
    `Group ${index}`,
    listSymbols(size.itemCount, index * size.itemCount),
  ]);

  const account = await createAccount(api, {
    subscription: 'vip',
    groups: Object.fromEntries(groupEntries),
    holdings: listSymbols(size.holdingCount).map((symbol) => ({ symbol, bought_on: '2020-01-02' })),
  });
  const columns = INDICATORS.slice(0, size.columnCount).map(({ key }) => key);
  await account.sendMutations(
    account.groupIds.map((group_id) => ({
      id: randomUUID(),
      type: 'set_columns',
      group_id,
      columns,
    })),
  );
  const rules = listSymbols(size.alertCount).map((symbol) => ({
    symbol,
    type: 'above',
    value: 1e6,
  }));
  await createAlerts(api, account, ...rules);
  return account;
}

/** Returns the milliseconds of CPU that the main thread has used since the page loaded. */
async function readCpuTime(session) {
  const { metrics } = await session.send('Performance.getMetrics');
  return 1000 * metrics.find(({ name }) => name === 'TaskDuration').value;
}

async function measureScreen(page, session, path) {
  await page.goto(path, { waitUntil: 'networkidle' });
  const launchMs = await readCpuTime(session);
  await page.waitForTimeout(TICKING_SECONDS * 1000);
  const tickingMs = (await readCpuTime(session)) - launchMs;
  return {
    'ms to launch': Math.round(launchMs),
    'ms a second afterwards': Math.round(tickingMs / TICKING_SECONDS),
  };
}

for (const [sizeName, size] of Object.entries(ACCOUNT_SIZES)) {
  test(`screens of a ${sizeName} account`, async ({ page, context, api }) => {
    await openSignedIn(page, await createFilledAccount(api, size));
    await api.sendRequest('POST', '/dev/feed', { body: { paused: false } });
    const session = await context.newCDPSession(page);
    await session.send('Performance.enable', { timeDomain: 'threadTicks' });

    const timesByPath = {};
    for (const path of SCREEN_PATHS) timesByPath[path] = await measureScreen(page, session, path);
    console.table(timesByPath);
  });
}
