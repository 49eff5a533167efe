import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { failRequests } from '../../../test/interceptRequests';
import { api, renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { goBack, pressButton, typeText } from '../../../test/userActions';

// A sample action splits 0050 from 1 share into 4 after this purchase.
const ACCOUNT = {
  groups: { Core: ['0050'] },
  holdings: [{ symbol: '0050', shares: 1000, cost_price: 200, bought_on: '2020-01-02' }],
};

test('shows the profit of the shares after a split', async () => {
  await api.setPrice('0050', 100);

  await renderSignedInApp({ path: 'portfolio', ...ACCOUNT });

  await waitFor(() =>
    expect(screen.getByTestId('portfolio-0050')).toHaveTextContent(/4,000 sh.*\+200,000/),
  );
});

test('shows no profit from stored actions that are older than the quote', async () => {
  const value = {
    as_of: '2020-01-02',
    data_version: 1_000,
    items: [{ symbol: '0050', actions: [] }],
  };
  await AsyncStorage.setItem('hongpan.actionHistories', JSON.stringify({ version: 1, value }));
  failRequests('/corporate-actions');

  await renderSignedInApp({ path: 'portfolio', ...ACCOUNT });

  expect(await screen.findByText(/until their splits and dividends load: 0050/)).toBeOnTheScreen();
  expect(screen.getByTestId('portfolio-totals')).toHaveTextContent(/Unrealized P\/L—/);
});

test('hands the CSV to the share sheet', async () => {
  const fileService = { shareCsv: jest.fn().mockResolvedValue() };
  await renderSignedInApp({ path: 'portfolio', services: { fileService }, ...ACCOUNT });
  await screen.findByText('Yuanta Taiwan Top 50');
  await pressButton('Import and export');

  await pressButton(/Export a CSV file/);

  expect(fileService.shareCsv).toHaveBeenCalledWith(
    expect.stringMatching(/^hongpan-[\d-]{10}\.csv$/),
    expect.stringContaining('Yuanta Taiwan Top 50,Buy,2020-01-02,1000,200'),
  );
});

test('pasted text is kept when the user cancels going back', async () => {
  renderApp({ path: 'import-export' });
  await typeText(/paste a table/, '2330');
  goBack();

  await pressButton('Cancel');

  expect(screen.getByLabelText(/paste a table/)).toHaveDisplayValue('2330');
});
