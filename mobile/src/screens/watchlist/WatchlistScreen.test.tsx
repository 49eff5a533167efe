import {
  createAddItemMutation,
  createGroups,
  createMutation,
} from '@hongpan/core/test/watchlistFixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { api, renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton, typeText } from '../../../test/userActions';

const HOLDING = { symbol: '2330', shares: 1000, cost_price: 500, bought_on: '2024-08-15' };

async function renderWatchlist(accountOptions = {}) {
  const account = await renderSignedInApp({
    path: 'watchlist',
    groups: { Tech: ['2330'] },
    ...accountOptions,
  });
  await screen.findByTestId('quote-2330');
  return account;
}

/** Returns the props that the system's date picker receives. */
async function openDatePicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Purchase date').props;
  await pressButton(/^\d{4}\/\d\d\/\d\d$/);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

async function pickPurchaseDate(date) {
  const { onValueChange } = await openDatePicker();
  act(() => void onValueChange({}, date));
}

async function openHolding() {
  await renderSignedInApp({ path: 'portfolio', groups: { Tech: ['2330'] }, holdings: [HOLDING] });
  fireEvent.press(await screen.findByTestId('portfolio-2330'));
  await pressButton('1,000 × 500');
}

function waitForStoredHolding(account, expectedFields) {
  return waitFor(async () => {
    const [group] = await account.fetchGroups();
    expect(group.items[0].holdings).toMatchObject([expectedFields]);
  });
}

function setAppState(appState) {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  changeCalls.forEach(([, listener]) => listener(appState));
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
});

test('a symbol without a quote keeps its row', async () => {
  await renderWatchlist({ groups: { Tech: ['2330', '9999'] } });

  expect(await screen.findByRole('button', { name: /9999/ })).toHaveTextContent(/No quote yet/);
});

test('labels sample prices', async () => {
  await renderWatchlist();

  expect(await screen.findByText('Sample data, not real prices')).toBeOnTheScreen();
});

test('keeps stored watchlists that cannot be read', async () => {
  const text = '{"version":1,"value":{"guestGroups":[{"name":"Tech"';
  await AsyncStorage.setItem('hongpan.watchlists', text);

  renderApp({ path: 'watchlist' });
  await screen.findByText('Add your first stock');

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('.unreadable.'));
  expect(await AsyncStorage.getItem(backupKey)).toBe(text);
});

test('reorders a row through its accessibility action', async () => {
  await renderWatchlist({ groups: { Tech: ['2330', '2317'] } });

  fireEvent(screen.getByTestId('quote-2330'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await waitFor(() => expect(screen.getAllByTestId(/^quote-/)[1]).toHaveTextContent(/2330/));
});

describe('sync', () => {
  test("shows another device's edit on a return to the foreground", async () => {
    const account = await renderWatchlist();
    setAppState('background');
    await account.sendMutations([createAddItemMutation(account.groupIds[0], '2317')]);

    setAppState('active');

    expect(await screen.findByTestId('quote-2317')).toBeOnTheScreen();
  });

  test('says which edit the server rejected, and why', async () => {
    const account = await renderWatchlist();
    await pressButton('Edit group');
    await typeText('Group name', 'Chips');
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
    await pressButton('Save');
    await screen.findByText(/1 change is saved on this phone/);
    fetchSpy.mockImplementationOnce(globalThis.nodeFetch);
    await account.sendMutations([createMutation('remove_group', account.groupIds[0])]);

    fetchSpy.mockRestore();

    expect(await screen.findByText(/1 change was not saved: Chips/)).toHaveTextContent(
      /no longer exists/,
    );
  });

  test('adds a guest group that was over the limit after an upgrade', async () => {
    const guestGroups = createGroups({ name: 'Banks', symbols: ['2891'] });
    const value = { guestGroups, snapshot: null, queues: {} };
    await AsyncStorage.setItem('hongpan.watchlists', JSON.stringify({ version: 1, value }));
    const { token } = await renderWatchlist({ groups: { Tech: ['2330'], ETFs: [] } });
    await screen.findByText(/over the free limits/);
    await api.sendRequest('POST', '/billing/trial', { token });

    await pressButton('Add it');

    expect(await screen.findByRole('radio', { name: 'Banks (1)' })).toBeOnTheScreen();
  });
});

describe('groups', () => {
  test('selects a new group', async () => {
    await renderWatchlist();

    await pressButton('New group');
    await typeText('Group name', ' 存股 ');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: '存股 (0)', checked: true })).toBeOnTheScreen();
  });

  test('refuses the name of another group', async () => {
    await renderWatchlist({ groups: { Tech: ['2330'], ETFs: [] } });

    await pressButton('Edit group');
    await typeText('Group name', 'ETFs');
    await pressButton('Save');

    expect(await screen.findByText('Another group has this name.')).toBeOnTheScreen();
  });

  test('deletes a group after a confirmation', async () => {
    await renderWatchlist();

    await pressButton('Edit group');
    await pressButton('Delete group');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first stock')).toBeOnTheScreen();
  });

  test("opens the Paywall for a free user's third group", async () => {
    await renderWatchlist({ groups: { Tech: ['2330'], ETFs: [] } });

    await pressButton('New group');

    expect(await screen.findByText('The free plan has 2 groups.')).toBeOnTheScreen();
  });

  test("states the limit, with nothing to buy, for a VIP's 21st group", async () => {
    const emptyGroups = Object.fromEntries(
      Array.from({ length: 19 }, (_, index) => [`Group ${index}`, []]),
    );
    await renderWatchlist({ subscription: 'vip', groups: { Tech: ['2330'], ...emptyGroups } });

    await pressButton('New group');

    expect(await screen.findByText('VIP has up to 20 groups')).toBeOnTheScreen();
    expect(screen.queryByText('Enter activation code')).toBeNull();
  });

  test('shows an extra group as read-only after VIP expires', async () => {
    await renderWatchlist({
      subscription: 'expired',
      groups: { Tech: ['2330'], ETFs: [], US: ['INTC'] },
    });

    fireEvent.press(screen.getByRole('radio', { name: 'US (1)' }));

    expect(await screen.findByTestId('quote-INTC')).toBeOnTheScreen();
    expect(screen.getByText(/This group is read-only/)).toBeOnTheScreen();
  });
});

describe('holdings', () => {
  test('saves a quantity in shares and a formatted price as numbers', async () => {
    const account = await renderWatchlist();
    await pressButton('Add holding');
    await typeText('Quantity', '1,250');
    fireEvent.press(screen.getByRole('radio', { name: 'Shares' }));
    await typeText('Price per share', '$1,234.56');

    await pressButton('Save');

    await waitForStoredHolding(account, { shares: 1250, cost_price: 1234.56 });
  });

  test('shows an error beside a price with a decimal comma', async () => {
    await renderWatchlist();
    await pressButton('Add holding');
    await typeText('Quantity', '1');
    await typeText('Price per share', '41,39');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a number above 0/);
  });

  test('edits a holding', async () => {
    await openHolding();

    await typeText('Quantity', '3');
    await pressButton('Save');

    expect(await screen.findByText('3,000 × 500')).toBeOnTheScreen();
  });

  test('deletes a holding', async () => {
    await openHolding();

    await pressButton('Delete holding');

    expect(await screen.findByText('No purchases or sales')).toBeOnTheScreen();
  });

  test("opens the Paywall for a free user's sixth holding", async () => {
    await renderWatchlist({ holdings: Array(5).fill(HOLDING) });

    await pressButton('Add holding');

    expect(await screen.findByText('The free plan has 5 holdings.')).toBeOnTheScreen();
  });
});

// Each `pickedTime` is on another date in UTC.
describe.each([
  { timeZone: 'Asia/Taipei', pickedTime: '2024-08-15T00:30+08:00', midnight: '2024-08-14T16:00Z' },
  {
    timeZone: 'America/Los_Angeles',
    pickedTime: '2024-08-15T23:30-07:00',
    midnight: '2024-08-15T07:00Z',
  },
])('a holding in $timeZone', ({ timeZone, pickedTime, midnight }) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('saves the picked date to the account', async () => {
    const account = await renderWatchlist();
    await pressButton('Add holding');
    await typeText('Quantity', '1');
    await typeText('Price per share', '500');
    await pickPurchaseDate(new Date(pickedTime));

    await pressButton('Save');

    await waitForStoredHolding(account, { bought_on: '2024-08-15' });
  });

  test('opens the date picker on its purchase date', async () => {
    await openHolding();

    const { value } = await openDatePicker();

    expect(value).toEqual(new Date(midnight));
  });
});
