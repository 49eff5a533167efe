import { createDevApi } from '@hongpan/dev/test/devApi';
import { startDevServerProcess } from '@hongpan/dev/test/devServerProcess';
import { test as baseTest, expect } from '@playwright/test';

export { expect };

export const test = baseTest.extend({
  // Each worker has its own server and database. The feed is paused, so a test sets each price.
  api: [
    async ({}, provideFixture) => {
      const server = await startDevServerProcess({ isFeedPaused: true });
      await provideFixture(createDevApi(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({}, provideFixture) => provideFixture(process.env.PREVIEW_URL),

  page: async ({ page, api }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((apiUrl) => (globalThis.HONGPAN_API_URL = apiUrl), api.url);

    await provideFixture(page);

    // A route handler that is still running would fail when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});
