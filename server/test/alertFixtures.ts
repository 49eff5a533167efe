import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { startQuoteServer } from './quoteServer';
import { signInTestUser } from './testUsers';

/** Signs a device in, and returns its requests. `options` are those of `signInTestUser`. */
export async function signInAlertDevice(server, options) {
  const { token, user } = await signInTestUser(server, options);
  const sendRequest = (method, path, body) => server.sendRequest(method, path, { token, body });
  const listItems = async (path) => (await sendRequest('GET', path)).body.items;

  return {
    token,
    user,
    sendRequest,
    listAlerts: () => listItems('/alerts'),
    listNotifications: () => listItems('/notifications'),
    /** Returns the price of each notification, oldest first. */
    async listFiredPrices() {
      return (await listItems('/notifications')).map(({ last }) => last).reverse();
    },
    async createAlert(type, value, symbol = '2330') {
      const { status, body } = await sendRequest('POST', '/alerts', { symbol, type, value });
      expect(status).toBe(200);
      return body;
    },
    async updateAlert(alert, update) {
      return (await sendRequest('PATCH', `/alerts/${alert.id}`, update)).body;
    },
    async registerPushToken(pushToken = randomUUID()) {
      await sendRequest('PUT', '/push-token', { token: pushToken });
      return pushToken;
    },
  };
}

/** As `startQuoteServer`, with a signed-in device. */
export async function startAlertServer({ language, ...options } = {}) {
  const server = await startQuoteServer(options);
  return { server, device: await signInAlertDevice(server, { language }) };
}

/** Posts each of `prices` for 2330 as a batch of its own, at the server's time. */
export async function postPrices(server, ...prices) {
  for (const last of prices) await server.postTicks({ symbol: '2330', last });
}

/** Runs every job without its delay or backoff, and resolves once none is left. */
export async function drainJobQueue({ pool }) {
  async function countJobs() {
    await pool.query(
      `SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())`,
    );
    return (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount;
  }
  await expect.poll(countJobs).toBe(0);
}
