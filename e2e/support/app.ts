import type { Locator, Page } from '@playwright/test';

export const COUNTDOWN_MS = 5000;

type UrlOptions = Record<string, string | number>;

/** Opens the dev entry with a manual clock. `options` are those of dev/devOptions.ts. */
export async function openApp(page: Page, options: UrlOptions = {}) {
  const parameters = { time: 'manual', locale: 'en-GB', menu: 'off', ...options };
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.waitForFunction('globalThis.turnline');
}

/** Reloads the page, which kills the app and starts it again on the same storage. */
export async function restartApp(page: Page) {
  await waitForDatabase(page);
  await page.reload();
  await page.waitForFunction('globalThis.turnline');
}

async function waitForDatabase(page: Page) {
  await page.evaluate('turnline.stores.userData.getState().read(async () => null)');
}

/** Advances the manual clock in one-second steps, letting queued writes finish after each. */
export async function advanceTime(page: Page, durationMs: number) {
  await page.evaluate(async (totalMs) => {
    const { services, stores } = globalThis.turnline;
    for (let remainingMs = totalMs; remainingMs > 0; remainingMs -= 1000) {
      services.clock.advance(Math.min(1000, remainingMs));
      await stores.userData.getState().read(async () => null);
    }
  }, durationMs);
}

export async function setFault(page: Page, fault: string, isActive = true) {
  await page.evaluate(`turnline.fakes.faults.${isActive ? 'add' : 'delete'}('${fault}')`);
}

/** Covered screens and tabs stay in the DOM, hidden from assistive technology. */
const UNCOVERED = ':not([aria-hidden="true"] *)';

export function getControl(page: Page, label: string | RegExp): Locator {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator(UNCOVERED))
    .filter({ visible: true })
    .last();
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function pressControl(page: Page, label: string | RegExp) {
  await getControl(page, label).click();
}

export async function pressInDialog(page: Page, label: string) {
  await page.getByTestId('dialog').getByLabel(label, { exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
