import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { goBack, openDeepLink, pressButton, typeText } from '../../../test/userActions';

describe('strategies', () => {
  async function submitName(name) {
    await typeText('Strategy name', name);
    fireEvent(screen.getByLabelText('Strategy name'), 'submitEditing');
  }

  async function savePreset(presetName, name) {
    fireEvent.press(await screen.findByText(presetName));
    await pressButton('Save');
    await submitName(name);
  }

  /** Returns a function that fetches the account's strategies from the server. */
  async function renderWithStrategy() {
    const { token } = await renderSignedInApp({ path: 'screener', subscription: 'vip' });
    await savePreset('High yield', 'Mine');
    await screen.findByLabelText('Edit Mine');
    return async () => (await api.sendRequest('GET', '/strategies', { token })).items;
  }

  test('renames a strategy', async () => {
    await renderWithStrategy();
    await pressButton('Edit Mine');

    await submitName('Income');

    expect(await screen.findByLabelText('Edit Income')).toBeOnTheScreen();
  });

  test('deletes a strategy after a confirmation', async () => {
    await renderWithStrategy();
    await pressButton('Edit Mine');
    await pressButton('Delete strategy');

    await pressButton('Delete');

    expect(await screen.findByText(/^Save a set of rules/)).toBeOnTheScreen();
  });

  test('saving under an existing name replaces its rules', async () => {
    const fetchStrategies = await renderWithStrategy();

    await savePreset('Low valuation', 'Mine');

    await waitFor(async () =>
      expect(await fetchStrategies()).toMatchObject([
        { rules: [{ indicator: 'pe' }, { indicator: 'pb' }] },
      ]),
    );
  });
});

describe('a screener with edited rules', () => {
  beforeEach(async () => {
    await renderSignedInApp({ path: 'screener', subscription: 'vip' });
    fireEvent.press(await screen.findByText('Low valuation'));
    await pressButton('Remove PB');
  });

  test('asks before Back leaves it', async () => {
    goBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('asks before a deep link removes it from under its results', async () => {
    await pressButton(/^Show /);

    openDeepLink('watchlist');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('follows that deep link once the rules are discarded', async () => {
    await pressButton(/^Show /);
    openDeepLink('watchlist');

    await pressButton('Discard');

    expect(await screen.findByText('Add your first stock')).toBeOnTheScreen();
  });
});

test('a guest sees five fields of Compare and a prompt for the rest', async () => {
  renderApp({ path: 'compare?first=2330&second=2317' });

  expect(await screen.findByText('57 more fields with VIP')).toBeOnTheScreen();
  expect(screen.getAllByTestId('comparison-field')).toHaveLength(5);
});

test('a loss-maker keeps its PB band', async () => {
  await renderSignedInApp({ path: 'valuation/2002', subscription: 'vip' });

  expect(await screen.findByTestId('band-pb')).toHaveTextContent(/Cheap\d.*Fair\d.*Expensive\d/);
});

test('an ETF says why it has no valuation', async () => {
  renderApp({ path: 'valuation/0050' });

  expect(await screen.findByText(/statements .* 0050 has none/)).toBeOnTheScreen();
});

test("a financial company's safety reads as not applicable", async () => {
  await renderSignedInApp({ path: 'health-check/2891', subscription: 'vip' });

  expect(await screen.findByTestId('dimension-safety')).toHaveTextContent('SafetyNot applicable');
});

test('the financials tab shows a guest 24 months of revenue', async () => {
  renderApp({ path: 'stock/2330' });
  fireEvent.press(await screen.findByText('Financials'));

  fireEvent.press(await screen.findByText('Revenue'));

  expect(await screen.findAllByLabelText(/^Month .* YoY .*%$/)).toHaveLength(24);
});

test('the financials tab dates its ratios and statements', async () => {
  renderApp({ path: 'stock/2330' });

  fireEvent.press(await screen.findByText('Financials'));

  expect(await screen.findByTestId('data-dates')).toHaveTextContent(
    /Close \d{4}\/\d\d\/\d\d.*Statements \d{4}Q\d/,
  );
});

describe('custom columns', () => {
  async function pressCustomColumns(subscription) {
    await renderSignedInApp({ path: 'watchlist', subscription, groups: { Steel: ['2002'] } });
    await pressButton('Custom columns');
  }

  test('open the Paywall for a free user', async () => {
    await pressCustomColumns('free');

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });

  test('continue on the next page', async () => {
    await pressCustomColumns('vip');
    for (const key of ['pb', 'roe_pct', 'eps'])
      fireEvent.press(screen.getByTestId(`indicator-${key}`));
    await pressButton('Save');

    await pressButton('Next columns, page 1 of 3');

    expect(await screen.findByLabelText('EPS −1.00')).toBeOnTheScreen();
  });
});
