import { expect, test, type Page } from '@playwright/test';

import { openApp } from './app';
import { findLayoutFaults } from './layoutAudit';

const MAX_HEIGHT = 3000;
const LAYOUT_DELAY_MS = 120;
const LOCALES = { en: 'en-GB', es: 'es-ES' };
const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];
const LARGE_TEXT_SIZE = { width: 390, height: 844 };

interface SceneOptions {
  /** URL options of the dev entry. */
  url?: Record<string, string | number>;
  /** Captures the phone's own height. Otherwise the picture grows to show all that scrolls. */
  isFixedHeight?: boolean;
}

function measureOverflowHeight() {
  const overflowHeights = [...document.querySelectorAll('div')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

async function captureScreenshot(page: Page, size, path: string, isFixedHeight: boolean) {
  await page.setViewportSize(size);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (!isFixedHeight) {
    const height = Math.min(MAX_HEIGHT, size.height + (await page.evaluate(measureOverflowHeight)));
    await page.setViewportSize({ width: size.width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  await page.screenshot({ path });
  expect.soft(await page.evaluate(findLayoutFaults), path).toEqual([]);
}

/**
 * Declares a screen state. `arrange` reaches it in English; it is then captured and audited in both
 * languages, themes and sizes, and at 200% text, into screenshots/<name>/.
 */
export function defineScene(
  name: string,
  { url, isFixedHeight = false }: SceneOptions,
  arrange: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    const captureVariant = (size, variant: string) =>
      captureScreenshot(page, size, `screenshots/${name}/${variant}.png`, isFixedHeight);
    await openApp(page, url);
    await arrange(page);
    for (const [language, localeTag] of Object.entries(LOCALES)) {
      await page.evaluate(`turnline.fakes.deviceLocale.setLocaleTag('${localeTag}')`);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const size of PHONE_SIZES) {
          await captureVariant(size, `${language}-${colorScheme}-${size.width}`);
        }
      }
    }
    await page.evaluate('turnline.setFontScale(2)');
    await page.emulateMedia({ colorScheme: 'light' });
    await captureVariant(LARGE_TEXT_SIZE, 'es-large-text');
  });
}
