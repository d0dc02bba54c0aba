import type { Page } from '@playwright/test';

import { buildPractice } from '../../dev/sample/records';
import type { Practice } from '../../src/domain/practice';
import { advanceTime, COUNTDOWN_MS, getControl, openTab, pressControl } from './app';
import { storePractice } from './records';

export async function openRunSetup(page: Page) {
  await openTab(page, 'Train');
  await pressControl(page, /^Run · /);
}

/** Saves a practice and taps it on Train. With a good signal, the next fix starts its countdown. */
export async function openPractice(page: Page, overrides: Partial<Practice> = {}) {
  const practice = buildPractice(overrides);
  await storePractice(page, practice);
  await openTab(page, 'Train');
  await pressControl(page, `Start ${practice.name}`);
  await getControl(page, /^(Start anyway|Start with time only|Continue)$/).waitFor();
}

/** Leaves a practice at the first second of its first phase. */
export async function startPractice(page: Page, overrides: Partial<Practice> = {}) {
  await openPractice(page, overrides);
  await pressControl(page, /^Start (anyway|with time only)$/);
  await advanceTime(page, COUNTDOWN_MS);
}

export async function startOpenRun(page: Page) {
  await openRunSetup(page);
  await pressControl(page, /^Start (anyway|with time only)$/);
  await advanceTime(page, COUNTDOWN_MS);
}

export async function setRunnerSpeed(page: Page, speedKmh: number) {
  await page.evaluate(`turnline.fakes.location.setSpeedKmh(${speedKmh})`);
}

export async function runAtSpeed(page: Page, speedKmh: number, durationS: number) {
  await setRunnerSpeed(page, speedKmh);
  await advanceTime(page, durationS * 1000);
}

export async function stopRun(page: Page) {
  await pressControl(page, 'Stop');
  await pressControl(page, 'Stop and save');
  await getControl(page, 'Delete session').waitFor();
}
