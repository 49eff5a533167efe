import { openAsVip } from '../support/openAsVip';
import { expect, test } from '../support/screenshotFixtures';

test('screener', async ({ page, api, t, captureScreen }) => {
  await openAsVip(page, api, '/screener');
  await expect(page.getByText(t('screener.strategies.empty'))).toBeVisible();
  await captureScreen('screener-empty');

  await page.getByRole('radio', { name: t('screener.presetNames.high_yield') }).tap();
  await page.getByRole('button', { name: t('screener.rules.add') }).tap();
  await captureScreen('screener-picker');
  await page.getByTestId('indicator-pe').tap();
  await page.getByRole('textbox', { name: t('screener.rules.min') }).fill('30');
  await page.getByRole('textbox', { name: t('screener.rules.max') }).fill('20');
  await page.getByRole('button', { name: t('screener.rules.apply') }).tap();
  await captureScreen('screener-rule-invalid');

  await page.getByRole('textbox', { name: t('screener.rules.min') }).fill('');
  await page.getByRole('button', { name: t('screener.rules.apply') }).tap();
  await page.getByRole('button', { name: t('common.save') }).tap();
  await page.getByRole('textbox').fill(t('screener.presetNames.high_yield'));
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByText(t('screener.strategies.empty'))).toBeHidden();
  await captureScreen('screener', { isFullHeight: true });

  await page
    .getByRole('button', { name: t('screener.presetNames.high_yield') })
    .first()
    .tap();
  await expect(page.getByTestId('match-values').first()).toBeVisible();
  await expect(page.getByTestId('data-dates')).toBeVisible();
  await captureScreen('screener-results');
});

test('compare', async ({ page, api, t, captureScreen }) => {
  await page.goto('/compare?first=2330');
  await expect(page.getByText(t('compare.chooseSecond'))).toBeVisible();
  await captureScreen('compare-empty');
  await page.getByRole('button', { name: t('compare.choose') }).tap();
  await captureScreen('compare-picker');
  await page.getByRole('searchbox').fill('2454');
  await page.getByTestId('instrument-2454').tap();
  await captureScreen('compare-locked');

  await openAsVip(page, api, '/compare?first=2330&second=2454');
  await expect(page.getByTestId('comparison-field')).toHaveCount(62);
  await captureScreen('compare', { isFullHeight: true });
});

test('valuation', async ({ page, api, t, captureScreen }) => {
  await page.goto('/valuation/2330');
  await expect(page.getByRole('button', { name: t('research.unlock') })).toBeVisible();
  await captureScreen('valuation-locked');

  await openAsVip(page, api, '/valuation/2330');
  await expect(page.getByTestId('band-pe')).toBeVisible();
  await captureScreen('valuation', { isFullHeight: true });

  await page.goto('/valuation/2002');
  await expect(page.getByTestId('band-pe')).toBeVisible();
  await captureScreen('valuation-loss');
});

test('health check', async ({ page, api, captureScreen }) => {
  await openAsVip(page, api, '/health-check/2330');
  await page.getByTestId('dimension-profitability').tap();
  await captureScreen('health-check', { isFullHeight: true });

  await page.goto('/health-check/2891');
  await expect(page.getByTestId('dimension-safety')).toBeVisible();
  await captureScreen('health-check-financial');
});

test('financials', async ({ page, t, captureScreen }) => {
  await page.goto('/stock/2330');
  await page.getByRole('tab', { name: t('financials.title') }).tap();
  for (const topic of ['earnings', 'revenue', 'dividends']) {
    await page.getByRole('radio', { name: t(`financials.topics.${topic}`) }).tap();
    await captureScreen(`financials-${topic}`, { isFullHeight: true });
  }
});

test('custom columns', async ({ page, api, t, captureScreen }) => {
  await openAsVip(page, api, '/watchlist', {
    Tech: ['2330', '2317', '2454', '2002', '0050', 'INTC'],
  });
  await page.getByRole('button', { name: t('research.columns.edit') }).tap();
  for (const key of ['dividend_yield_pct', 'foreign_net_lots', 'pe']) {
    await page.getByTestId(`indicator-${key}`).tap();
  }
  await captureScreen('columns-picker');
  await page.getByRole('tab', { name: '3/20' }).tap();
  await captureScreen('columns-order');
  await page.getByRole('button', { name: t('common.save') }).tap();
  await expect(page.getByTestId('columns-2330')).not.toContainText('—');
  await captureScreen('columns');
});
