import {
  createBillingSandbox,
  createFakeBillingService,
} from '@hongpan/dev/app/accounts/fakeBillingService';
import { createTestEmail, fetchSignInCode } from '@hongpan/dev/test/testAccounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordRequests } from '../../../test/interceptRequests';
import { api, renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton, typeText } from '../../../test/userActions';
import { secureTokenStore } from '../../auth/tokenStore';
import { createBillingService } from '../../billing/createBillingService';

/** Asks for a code in the sign-in card that is on screen, and returns the code. */
async function requestCode(email) {
  await typeText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return fetchSignInCode(api, email);
}

async function submitCode(code) {
  await typeText('Verification code', code);
  await pressButton('Sign in');
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

async function readAllStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('Account', () => {
  test('keeps the token in the secure store only', async () => {
    const email = createTestEmail();
    renderApp({ path: 'account' });

    await submitCode(await requestCode(email));
    await screen.findByText('Sign out');

    const token = await secureTokenStore.readToken();
    expect(await api.sendRequest('GET', '/me', { token })).toMatchObject({ email });
    expect(await readAllStoredText()).not.toContain(token);
  });

  test('says that a code is wrong', async () => {
    renderApp({ path: 'account' });
    const code = await requestCode(createTestEmail());

    await submitCode(code === '000000' ? '000001' : '000000');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  });

  test('leaves nothing of the account on the phone after sign-out', async () => {
    await renderSignedInApp({ path: 'account', groups: { Retirement: ['0050'] } });
    await screen.findByText('1 / 2');

    await confirmSignOut();

    await waitFor(async () => expect(await readAllStoredText()).not.toMatch(/Retirement|@hongpan/));
    expect(await secureTokenStore.readToken()).toBeNull();
  });

  test("does not request the account's settings again at sign-out", async () => {
    await renderSignedInApp({ path: 'account' });
    await screen.findByLabelText('Email missed alerts');
    const requests = recordRequests();

    await confirmSignOut();

    await screen.findByText('Not set up. Tap to allow.');
    expect(requests.map(({ path }) => path)).not.toContain('/notifications/settings');
  });

  test('deletes the account after a confirmation', async () => {
    const account = await renderSignedInApp({ path: 'account' });

    await pressButton('Delete account');
    await pressButton('Delete');

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
    await expect(account.fetchGroups()).rejects.toThrow('401');
  });

  test('makes the chosen language that of emails', async () => {
    const { token } = await renderSignedInApp({ path: 'account' });

    fireEvent.press(await screen.findByRole('radio', { name: '繁體中文' }));

    await waitFor(async () =>
      expect(await api.sendRequest('GET', '/me', { token })).toMatchObject({ language: 'zh-TW' }),
    );
  });

  test.each([
    ['vip', /^Restored: VIP until/],
    ['expired', 'This account has no active purchase.'],
  ])('reports the result of restoring a %s account', async (subscription, expectedMessage) => {
    await renderSignedInApp({ path: 'account', subscription });

    await pressButton('Restore purchases');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('the Paywall', () => {
  test.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /The purchase did not go through/],
  ])('stays open after a %s purchase', async (outcome, expectedMessage) => {
    const sandbox = createBillingSandbox();
    sandbox.setState({ outcome });
    const services = {
      createBillingService: (apiClient) => createFakeBillingService(apiClient, sandbox),
    };
    await renderSignedInApp({ path: 'vip', services });

    await pressButton(/^Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Upgrade to VIP')).toBeOnTheScreen();
  });

  test('takes an activation code in production', async () => {
    const { user } = await renderSignedInApp({
      path: 'account',
      services: { createBillingService },
    });
    await pressButton('Upgrade to VIP');
    await pressButton(/^Subscribe/);

    await typeText('Activation code', `sandbox:monthly:${user.id}`);
    await pressButton('Activate VIP');

    expect(await screen.findByRole('button', { name: 'Extend VIP' })).toBeOnTheScreen();
  });

  test('does not charge a guest who signs in as a VIP', async () => {
    const email = createTestEmail();
    await api.sendRequest('POST', '/dev/test-logins', { body: { email, subscription: 'vip' } });
    const purchase = jest.fn();
    const services = {
      createBillingService: (apiClient) => ({ ...createBillingService(apiClient), purchase }),
    };
    renderApp({ path: 'more', services });
    await pressButton('Hongpan VIP');
    await pressButton(/^Subscribe/);

    await submitCode(await requestCode(email));

    expect(await screen.findByRole('button', { name: /^VIP until/ })).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });
});
