import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { signInTestUser } from '../../test/testUsers';
import { activationCodeVerifier, issueActivationCodes } from './activationCodes';

/** Starts a server with the production verifier, and signs in a free user. */
async function startBillingServer() {
  const server = await startTestServer({
    time: '2026-09-11T02:00:00Z',
    receiptVerifier: activationCodeVerifier,
  });
  return { server, ...(await signInTestUser(server)) };
}

function startTrial(server, token) {
  return server.sendRequest('POST', '/billing/trial', { token });
}

function submitReceipt(server, token, receipt) {
  return server.sendRequest('POST', '/billing/receipts', { token, body: { receipt } });
}

test('lists the monthly and yearly plans', async () => {
  const server = await startTestServer({ purchaseUrl: undefined });

  const { body } = await server.sendRequest('GET', '/billing/plans');

  expect(body.items).toEqual([
    { id: 'monthly', price: 199, currency: 'TWD', duration_months: 1, trial_days: 14 },
    { id: 'yearly', price: 1990, currency: 'TWD', duration_months: 12, trial_days: 14 },
  ]);
});

test('includes the purchase URL in each plan', async () => {
  const server = await startTestServer({ purchaseUrl: 'https://example.com/vip' });

  const { body } = await server.sendRequest('GET', '/billing/plans');

  expect(body.items).toMatchObject([
    { purchase_url: 'https://example.com/vip' },
    { purchase_url: 'https://example.com/vip' },
  ]);
});

test('does not let a user set their own tier', async () => {
  const { server, token } = await startBillingServer();
  const body = { language: 'en', tier: 'vip', vip_expires_at: '2099-01-01T00:00:00Z' };

  await server.sendRequest('PATCH', '/me', { token, body });

  expect((await server.sendRequest('GET', '/me', { token })).body.tier).toBe('free');
});

describe('the trial', () => {
  test('grants VIP for 14 days', async () => {
    const { server, token } = await startBillingServer();

    await startTrial(server, token);

    expect((await server.sendRequest('GET', '/me', { token })).body).toMatchObject({
      tier: 'vip',
      vip_expires_at: '2026-09-25T02:00:00.000Z',
      is_trial_available: false,
    });
  });

  test('is granted once, also for concurrent requests', async () => {
    const { server, token } = await startBillingServer();

    const replies = await Promise.all([startTrial(server, token), startTrial(server, token)]);

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
  });

  test('is not granted again after the account is deleted and recreated', async () => {
    const { server, token, user } = await startBillingServer();
    await startTrial(server, token);
    await server.sendRequest('DELETE', '/me', { token });
    const newAccount = await signInTestUser(server, { email: user.email });

    const { body } = await startTrial(server, newAccount.token);

    expect(body.error.code).toBe('trial_used');
  });
});

describe('a receipt', () => {
  test.each([
    ['monthly', '2026-10-11T02:00:00.000Z'],
    ['yearly', '2027-09-11T02:00:00.000Z'],
  ])('for the %s plan grants VIP until %s', async (planId, expectedExpiry) => {
    const { server, token } = await startBillingServer();
    const [code] = await issueActivationCodes(server.pool, planId, 1);

    const { body } = await submitReceipt(server, token, code);

    expect(body).toMatchObject({ tier: 'vip', vip_expires_at: expectedExpiry });
  });

  test('adds its period to what remains of the trial', async () => {
    const { server, token } = await startBillingServer();
    const [code] = await issueActivationCodes(server.pool, 'monthly', 1);
    await startTrial(server, token);

    const { body } = await submitReceipt(server, token, code);

    expect(body.vip_expires_at).toBe('2026-10-25T02:00:00.000Z');
  });

  test('starts its period now if VIP has expired', async () => {
    const { server, token } = await startBillingServer();
    const [code] = await issueActivationCodes(server.pool, 'monthly', 1);
    await startTrial(server, token);
    server.clock.setTime('2026-10-15T02:00:00Z');

    const { body } = await submitReceipt(server, token, code);

    expect(body.vip_expires_at).toBe('2026-11-15T02:00:00.000Z');
  });

  test("counts its month on Taipei's calendar", async () => {
    const { server, token } = await startBillingServer();
    const [code] = await issueActivationCodes(server.pool, 'monthly', 1);
    server.clock.setTime('2026-10-01T01:00:00+08:00');

    const { body } = await submitReceipt(server, token, code);

    expect(body.vip_expires_at).toBe('2026-10-31T17:00:00.000Z');
  });

  test('adds nothing when its owner submits it again in another spelling', async () => {
    const { server, token } = await startBillingServer();
    const [code] = await issueActivationCodes(server.pool, 'monthly', 1);
    await submitReceipt(server, token, code);

    const { body } = await submitReceipt(server, token, code.toLowerCase().replaceAll('-', ' '));

    expect(body.vip_expires_at).toBe('2026-10-11T02:00:00.000Z');
  });

  test('serves one of two accounts that submit it concurrently', async () => {
    const { server, token } = await startBillingServer();
    const otherUser = await signInTestUser(server);
    const [code] = await issueActivationCodes(server.pool, 'monthly', 1);

    const replies = await Promise.all([
      submitReceipt(server, token, code),
      submitReceipt(server, otherUser.token, code),
    ]);

    expect(replies.map(({ body }) => body.tier ?? body.error.code).sort()).toEqual([
      'receipt_used',
      'vip',
    ]);
  });

  test('that was never issued is rejected', async () => {
    const { server, token } = await startBillingServer();

    const { status, body } = await submitReceipt(server, token, 'AAAA-BBBB-CCCC-DDDD');

    expect([status, body.error.code]).toEqual([400, 'invalid_receipt']);
  });
});
