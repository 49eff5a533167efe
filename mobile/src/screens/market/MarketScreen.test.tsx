import { fireEvent, screen, within } from '@testing-library/react-native';
import { failRequests, restoreRequests } from '../../../test/interceptRequests';
import { api, renderApp } from '../../../test/renderApp';

test('shows a tick of the main index', async () => {
  renderApp();
  await screen.findByText('Semiconductors');

  await api.setPrice('^TWII', 46184.85);

  expect(await screen.findByText('46,184.85')).toBeOnTheScreen();
});

test('labels sample data', async () => {
  renderApp();

  expect(await screen.findByText('Sample data, not real prices')).toBeOnTheScreen();
});

test("a sector tile opens that sector's quotes", async () => {
  renderApp();

  fireEvent.press(await screen.findByText('Semiconductors'));

  expect(await screen.findByTestId('quote-2454')).toHaveTextContent(/MediaTek/);
});

test('the other sections render when the rankings fail', async () => {
  failRequests('/rankings');

  renderApp();

  expect(await screen.findByText('Semiconductors')).toBeOnTheScreen();
});

test('Retry on the toast loads a section that failed', async () => {
  failRequests('/sectors');
  renderApp();
  const toast = await screen.findByTestId('toast');
  restoreRequests();

  fireEvent.press(within(toast).getByText('Retry'));

  expect(await screen.findByText('Semiconductors')).toBeOnTheScreen();
});
