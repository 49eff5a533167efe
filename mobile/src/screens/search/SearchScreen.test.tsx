import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

async function typeSearchText(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Symbol or name'), text);
}

test('lists a US stock for part of its name', async () => {
  renderApp({ path: 'search' });

  await typeSearchText('intel');

  expect(await screen.findByTestId('instrument-INTC')).toHaveTextContent('IntelINTCStock');
});

test('shows "No match" when nothing is found', async () => {
  renderApp({ path: 'search' });

  await typeSearchText('zzzz');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

test('keeps the text as it was typed', async () => {
  renderApp({ path: 'search' });

  await typeSearchText(' ２３３０ㄊ');

  expect(screen.getByPlaceholderText('Symbol or name')).toHaveProp('value', ' ２３３０ㄊ');
});

test('shows an opened result as a recent search after a restart', async () => {
  renderApp({ path: 'search' });
  await typeSearchText('intel');
  fireEvent.press(await screen.findByTestId('instrument-INTC'));
  screen.unmount();

  renderApp({ path: 'search' });

  expect(await screen.findByRole('button', { name: 'Intel' })).toBeOnTheScreen();
});
