import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((command) => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testMatch: 'tests/*.spec.ts',
  globalSetup: './support/servePreview.ts',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
