import { test, type Page } from '@playwright/test';

import { openApp } from './app';

const MAX_HEIGHT = 3000;
const LOCALES = { en: 'en-GB', es: 'es-ES' };
const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

interface SceneOptions {
  /** URL options of the dev entry. */
  url?: Record<string, string | number>;
  /** Captures the phone's own height. Otherwise the picture grows to show all that scrolls. */
  isFixedHeight?: boolean;
}

function measureOverflowHeight() {
  const overflowHeights = [...document.querySelectorAll('div')]
    .filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"]') &&
        getComputedStyle(element).overflowY === 'auto',
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

async function captureScreenshot(page: Page, size, path: string, isFixedHeight: boolean) {
  await page.setViewportSize(size);
  await page.waitForTimeout(120);
  if (!isFixedHeight) {
    const height = Math.min(MAX_HEIGHT, size.height + (await page.evaluate(measureOverflowHeight)));
    await page.setViewportSize({ width: size.width, height });
    await page.waitForTimeout(120);
  }
  await page.screenshot({ path });
}

/**
 * Declares a screen state. `arrange` reaches it in English; it is then captured in both languages,
 * themes and sizes as screenshots/<name>/<language>-<theme>-<width>.png.
 */
export function defineScene(
  name: string,
  { url, isFixedHeight = false }: SceneOptions,
  arrange: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await arrange(page);
    for (const [language, localeTag] of Object.entries(LOCALES)) {
      await page.evaluate(`turnline.fakes.deviceLocale.setLocaleTag('${localeTag}')`);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const size of PHONE_SIZES) {
          const path = `screenshots/${name}/${language}-${colorScheme}-${size.width}.png`;
          await captureScreenshot(page, size, path, isFixedHeight);
        }
      }
    }
  });
}
