import { createInstance } from 'i18next';
import { fileURLToPath } from 'node:url';
import { RESOURCES } from '../../mobile/src/i18n/resources';
import { applyTextScale } from './applyTextScale';
import { test as baseTest, expect } from './fixtures';

export { expect };

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

// A page that plays a video never becomes stable.
const MAX_CAPTURE_COUNT = 6;

/** Runs in the page. Returns the height of the content that its scroll views hide. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Captures until two images in a row are equal, so that none shows a layout in transition. */
async function captureStablePage(page, options) {
  let previousImage = await page.screenshot(options);
  for (let attempt = 1; attempt < MAX_CAPTURE_COUNT; attempt += 1) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

export const test = baseTest.extend({
  theme: ['dark', { option: true }],
  textScale: [1, { option: true }],

  page: async ({ page, theme }, provideFixture) => {
    const settings = { version: 1, value: { language: 'system', theme, upColor: 'red' } };
    await page.addInitScript(
      (text) => localStorage.setItem('hongpan.settings', text),
      JSON.stringify(settings),
    );
    await provideFixture(page);
  },

  /** Translates a message key, so that one script finds its controls in both languages. */
  t: async ({ locale }, provideFixture) => {
    const options = { resources: RESOURCES, lng: locale, interpolation: { escapeValue: false } };
    await provideFixture(await createInstance().init(options));
  },

  captureScreen: async ({ page, viewport, textScale }, provideFixture, testInfo) => {
    await provideFixture(async (name, { isFullHeight = false, isLoading = false } = {}) => {
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.evaluate(applyTextScale, textScale);
      if (isFullHeight) {
        const height = viewport.height + (await page.evaluate(measureHiddenHeight));
        await page.setViewportSize({ width: viewport.width, height });
      }
      await captureStablePage(page, {
        path: `${OUTPUT_DIRECTORY}/${testInfo.project.name}/${name}.png`,
        animations: 'disabled',
        style: '[data-testid=dev-menu-button] { display: none !important }',
      });
      await page.setViewportSize(viewport);
    });
  },
});
