import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';

// 00929 pays monthly, so every month has its ex-date.

test('lists the event of a watched symbol on its marked day', async () => {
  await renderSignedInApp({ path: 'calendar', groups: { Income: ['00929'] } });
  // The notice arrives with the server's time, whose month can differ from the device's.
  await screen.findByText('Sample data, not real prices');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'My watchlist only' }));

  fireEvent.press(await screen.findByLabelText(/· 1 event/));

  expect(await screen.findByTestId('event-row')).toHaveTextContent(
    /Ex-dividend00929TWD [\d.]+ per share/,
  );
});

test('opens an event from Stock detail', async () => {
  renderApp({ path: 'stock/00929' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Events' }));

  fireEvent.press((await screen.findAllByTestId('event-row'))[0]);

  expect(await screen.findByText('Last day to buy')).toBeOnTheScreen();
});
