import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const themedProjects = ['dark', 'light'].flatMap((theme) =>
  ['zh-TW', 'en'].map((locale) => ({ name: `${theme}-${locale}`, use: { theme, locale } })),
);

const smallPhoneProjects = ['zh-TW', 'en'].map((locale) => ({
  name: `small-${locale}`,
  use: { locale, viewport: { width: 360, height: 740 }, textScale: 1.3 },
}));

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.screenshots.ts',
  use: { deviceScaleFactor: 2 },
  projects: [...themedProjects, ...smallPhoneProjects],
});
