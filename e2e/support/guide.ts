import type { Page } from '@playwright/test';

import { advanceTime, getControl, getText, openTab, pressControl } from './app';
import { setRunnerSpeed } from './run';

/** The lead-in, the count and the sensor's delay. */
const STAGE_MS = 53_000;

export async function openCalibration(page: Page) {
  await openTab(page, 'Train');
  await pressControl(page, /^Calibrate · /);
}

export async function runStage(page: Page, speedKmh: number, durationMs = STAGE_MS) {
  await setRunnerSpeed(page, speedKmh);
  await pressControl(page, 'Start');
  await advanceTime(page, durationMs);
}

/** Goes from the speeds step, with three suggested speeds, to the result for 9 and 12 km/h. */
export async function measureTwoSpeeds(page: Page) {
  await pressControl(page, 'Remove the last');
  await getControl(page, 'Speed 1').fill('9');
  await getControl(page, 'Speed 2').fill('12');
  await pressControl(page, 'Continue');
  for (const speedKmh of [9, 12]) {
    await runStage(page, speedKmh);
    await pressControl(page, 'Use this count');
  }
}

export async function openPracticeBuilder(page: Page) {
  await openTab(page, 'Train');
  await pressControl(page, 'New');
}

/** Completes the open builder with an interval practice, and starts it. */
export async function startGuidedPractice(page: Page, speedKmh: number) {
  await getControl(page, 'Name').fill('Guided');
  await pressControl(page, 'Intervals');
  await getControl(page, 'Speed').fill(String(speedKmh));
  await pressControl(page, 'Save practice');
  await pressControl(page, 'Start Guided');
  await getText(page, 'Finding GPS').waitFor();
  // The run starts by itself on a good fix, after a countdown.
  await advanceTime(page, 5000);
  await getControl(page, /intended rhythm$|^Haptic guide unavailable · /).waitFor();
  await advanceTime(page, 10_000);
}
