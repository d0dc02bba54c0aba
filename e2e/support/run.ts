import type { Page } from '@playwright/test';

import { buildPractice } from '../../dev/sample/records';
import type { Practice } from '../../src/domain/practice';
import { advanceTime, getControl, openTab, press } from './app';

export const COUNTDOWN_MS = 5000;

export async function openRunSetup(page: Page) {
  await openTab(page, 'Train');
  await press(page, /^Run · /);
}

/** Saves a practice and taps it on Train. With a good signal, the next fix starts its countdown. */
export async function openPractice(page: Page, overrides: Partial<Practice> = {}) {
  const practice = buildPractice(overrides);
  await page.evaluate(
    (value) => globalThis.turnline.stores.userData.getState().savePractice(value),
    practice,
  );
  await openTab(page, 'Train');
  await press(page, `Start ${practice.name}`);
  await getControl(page, /^(Start anyway|Start with time only|Continue)$/).waitFor();
}

/** Leaves a practice at the first second of its first phase. */
export async function startPractice(page: Page, overrides: Partial<Practice> = {}) {
  await openPractice(page, overrides);
  await press(page, /^Start (anyway|with time only)$/);
  await advanceTime(page, COUNTDOWN_MS);
}

export async function startOpenRun(page: Page) {
  await openRunSetup(page);
  await press(page, /^Start (anyway|with time only)$/);
  await advanceTime(page, COUNTDOWN_MS);
}

export async function runAtSpeed(page: Page, speedKmh: number, durationS: number) {
  await page.evaluate(`turnline.fakes.location.setSpeedKmh(${speedKmh})`);
  await advanceTime(page, durationS * 1000);
}

export async function stopRun(page: Page) {
  await press(page, 'Stop');
  await press(page, 'Stop and save');
  await getControl(page, 'Delete session').waitFor();
}
