import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, renderApp } from '../../../test/renderApp';
import { pressButton, typeText } from '../../../test/userActions';

async function openCategory(name) {
  renderApp({ path: 'global' });
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Makes TSM worth NT$2,640 a Taiwan share, against 2,400. */
async function setAdrPrices() {
  await api.setPrice('TSM', 412.5);
  await api.setPrice('USDTWD', 32);
  await api.setPrice('2330', 2400);
}

async function openTwdGbp() {
  await api.setPrice('USDTWD', 32);
  await api.setPrice('USDGBP', 0.8);
  renderApp({ path: 'stock/TWDGBP' });
  await expectText('converted-amount', '25.00');
}

function expectText(testId, expectedText) {
  return waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(expectedText));
}

describe('Global', () => {
  test('shows a Shanghai B share in US dollars', async () => {
    await openCategory('China');

    await expectText('quote-900948.SS', /USD/);
  });

  test('shows the unit of a commodity', async () => {
    await openCategory('Commodities');

    await expectText('quote-GC=F', /USD\/oz/);
  });

  test("shows an ADR's premium", async () => {
    await setAdrPrices();

    await openCategory('ADRs');

    await expectText('quote-TSM', /Premium \+10\.00%/);
  });
});

describe('the detail of an ADR', () => {
  test('updates the premium when the Taiwan price moves', async () => {
    await setAdrPrices();
    renderApp({ path: 'stock/TSM' });
    await expectText('adr-comparison', /Premium\+10\.00%.*Shares per ADR5/);

    await api.setPrice('2330', 2500);

    await expectText('adr-comparison', /Premium\+5\.60%/);
  });
});

test('a change that is shown as zero has no direction color', async () => {
  const { items } = await api.sendRequest('GET', '/quotes?symbols=USDJPY');
  await api.setPrice('USDJPY', items[0].reference_price + 0.001);

  renderApp({ path: 'stock/USDJPY' });

  await screen.findByText('0.00%');
  await waitFor(() => expect(screen.getByTestId('price-USDJPY')).toHaveStyle({ color: '#f0f3f8' }));
});

describe('the converter', () => {
  test('takes an amount with a currency sign and separators', async () => {
    await openTwdGbp();

    await typeText('Amount in TWD', 'NT$120,000');

    await expectText('converted-amount', '3,000.00');
  });

  test('rejects a decimal comma', async () => {
    await openTwdGbp();

    await typeText('Amount in TWD', '41,39');

    expect(screen.getByText(/^Enter an amount/)).toBeOnTheScreen();
    await expectText('converted-amount', '—');
  });

  test('keeps the amount when the currencies are swapped', async () => {
    await openTwdGbp();
    await typeText('Amount in TWD', '3');

    await pressButton('Swap currencies');

    await expectText('converted-amount', '120.00');
  });
});
