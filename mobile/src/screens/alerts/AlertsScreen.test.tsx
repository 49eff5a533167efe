import { countUnacknowledged, createAlerts } from '@hongpan/dev/test/testAlerts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { recordRequests } from '../../../test/interceptRequests';
import { api } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton, typeText } from '../../../test/userActions';
import { createSystemPushService } from '../../push/createSystemPushService';
import { NotificationPresses } from '../../push/notificationPresses';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const RULE = { symbol: '2330', type: 'above', value: 2399 };
const PRESSED_NOTIFICATION = { data: { notification_id: 1, symbol: 'INTC', title: '', body: '' } };

afterEach(() => jest.clearAllMocks());

/** Renders the app with the production push service, over the library's own mock. */
async function renderWithPermission(authorizationStatus, path = 'alerts') {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  const requests = recordRequests();
  const presses = new NotificationPresses();
  const createPushService = (socket, i18n) => createSystemPushService(socket, i18n, presses);
  await api.setPrice('2330', 2400);
  const account = await renderSignedInApp({ path, services: { createPushService } });

  // The request for missed notifications follows the registration of the push token.
  const findRequest = () => requests.find((request) => request.path === '/notifications');
  await waitFor(() => expect(findRequest()).toBeDefined());
  await findRequest().response;
  return account;
}

test('a push becomes a system notification and is acknowledged', async () => {
  const account = await renderWithPermission(AuthorizationStatus.AUTHORIZED);

  await createAlerts(api, account, RULE);

  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  await waitFor(async () => expect(await countUnacknowledged(api, account)).toBe(0));
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'TSMC (2330) is at or above 2,399', data: { symbol: '2330' } }],
  ]);
  expect(screen.queryByTestId('push-banner')).toBeNull();
});

test('a push is shown in the app while notifications are denied', async () => {
  const account = await renderWithPermission(AuthorizationStatus.DENIED);

  await createAlerts(api, account, RULE);

  expect(await screen.findByText('TSMC (2330) is at or above 2,399')).toBeOnTheScreen();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a tap on a system notification opens its stock', async () => {
  await renderWithPermission(AuthorizationStatus.AUTHORIZED);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: { notification: PRESSED_NOTIFICATION } });

  expect(await screen.findByTestId('price-INTC')).toBeOnTheScreen();
});

test('a tap that launches the app opens its stock', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: PRESSED_NOTIFICATION });

  await renderWithPermission(AuthorizationStatus.AUTHORIZED);

  expect(await screen.findByTestId('price-INTC')).toBeOnTheScreen();
});

test("the permission banner opens the system's settings", async () => {
  const openSettings = Platform.select({
    ios: Linking.openSettings,
    android: notifee.openNotificationSettings,
  });
  openSettings.mockResolvedValue();
  await renderWithPermission(AuthorizationStatus.DENIED);

  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('saving an alert asks for the permission', async () => {
  await renderWithPermission(AuthorizationStatus.NOT_DETERMINED, 'stock/2330');
  await pressButton('Set alert');
  await typeText('Target price', '2460');

  await pressButton('Save');

  await waitFor(() => expect(notifee.requestPermission).toHaveBeenCalledTimes(1));
});

test('the form shows the distance to the typed target', async () => {
  await renderWithPermission(AuthorizationStatus.AUTHORIZED, 'stock/2330');
  await pressButton('Set alert');

  await typeText('Target price', '2,700');

  expect(await screen.findByText('+12.50%')).toBeOnTheScreen();
});

test('Account shows a denied permission', async () => {
  await renderWithPermission(AuthorizationStatus.DENIED, 'account');

  expect(await screen.findByText('Blocked. Tap to open Settings.')).toBeOnTheScreen();
});

test("Account's switch turns alert emails off", async () => {
  const { token } = await renderWithPermission(AuthorizationStatus.AUTHORIZED, 'account');

  fireEvent(await screen.findByLabelText('Email missed alerts'), 'valueChange', false);

  await waitFor(async () => {
    const settings = await api.sendRequest('GET', '/notifications/settings', { token });
    expect(settings).toEqual({ is_email_enabled: false });
  });
});
