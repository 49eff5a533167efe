import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Modal } from 'react-native';
import { failRequests } from './test/interceptRequests';
import { renderApp } from './test/renderApp';
import { pressButton, typeText } from './test/userActions';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test('the splash screen stays until the first screen is ready', async () => {
  renderApp({ path: 'disclaimer' });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());

  expect(screen.getAllByRole('heading')).toHaveLength(3);
});

test('the splash screen hides when the launch fails', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The database is locked'));

  renderApp();

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  errorLog.mockRestore();
});

test("the system's controls take the app's dark theme", async () => {
  const setNativeColorScheme = jest.fn();

  renderApp({ path: 'disclaimer', services: { setNativeColorScheme } });

  await waitFor(() => expect(setNativeColorScheme).toHaveBeenCalledWith('dark'));
});

test('an app that is unmounted in the background leaves polling enabled for the next mount', async () => {
  renderApp({ path: 'disclaimer' });
  await screen.findAllByRole('heading');
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));

  screen.unmount();

  expect(focusManager.isFocused()).toBe(true);
});

test("Android's back closes a dialog and leaves its sheet open", async () => {
  renderApp({ path: 'stock/2330' });
  await pressButton('Set alert');
  await typeText('Target price', '2500');
  await pressButton('Close');
  await screen.findByRole('button', { name: 'Discard' });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('2500');
});

test('a toast is shown over an open sheet', async () => {
  renderApp({ path: 'alerts' });
  await pressButton('New alert');
  failRequests('/search');

  fireEvent.changeText(await screen.findByRole('searchbox'), '2330');

  expect(await within(screen.UNSAFE_getByType(Modal)).findByTestId('toast')).toBeOnTheScreen();
});

test.each(['stock/%E0%A4%A', 'no/such/screen'])('the link %s opens Market', async (path) => {
  renderApp({ path });

  expect(await screen.findByTestId('price-chart')).toBeOnTheScreen();
});

test('a valuation link with a malformed symbol says that it does not apply', async () => {
  renderApp({ path: 'valuation/%3Cb%3E' });

  expect(await screen.findByText('Not applicable')).toBeOnTheScreen();
});
