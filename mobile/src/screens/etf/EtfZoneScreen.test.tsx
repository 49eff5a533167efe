import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

async function openTab(path, name) {
  renderApp({ path });
  fireEvent.press(await screen.findByRole('tab', { name }));
}

test('shows the payout frequency in the yield ranking', async () => {
  await openTab('etfs', 'Yield');

  expect(await screen.findByTestId('etf-00919')).toHaveTextContent(/\d%Quarterly$/);
});

test('adds adjusted dividends for a fund that has split', async () => {
  await openTab('stock/0050', 'Dividends');

  const oldestRow = (await screen.findAllByRole('row')).at(-1);
  expect(oldestRow).toHaveAccessibleName(/Per unit [\d.]+, After splits [\d.]+$/);
});

test('says that a fund has no dividends on record', async () => {
  await openTab('stock/00631L', 'Dividends');

  expect(await screen.findByText('No dividends on record')).toBeOnTheScreen();
});

test('shows the total return of a year', async () => {
  await openTab('stock/0050', 'Returns');

  expect(await screen.findByTestId('return-1Y')).toHaveTextContent(/^1Y[+−]?\d+\.\d\d%$/);
});
