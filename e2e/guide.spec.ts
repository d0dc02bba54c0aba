import { expect, test, type Page } from '@playwright/test';

import {
  advanceTime,
  getControl,
  getText,
  openApp,
  openTab,
  pressControl,
  restartApp,
} from './support/app';
import {
  measureTwoSpeeds,
  openCalibration,
  openPracticeBuilder,
  runStage,
  startGuidedPractice,
} from './support/guide';

/** Sample data without sessions: a goal, and a calibration from 9 to 12 km/h. */
const CALIBRATED = { sample: 0 };

async function countPulses(page: Page, durationMs: number) {
  await page.evaluate('turnline.fakes.haptics.pulses.length = 0');
  await advanceTime(page, durationMs);
  return page.evaluate('turnline.fakes.haptics.pulses.length');
}

async function startGuidedRun(page: Page, guide: string, speedKmh: number) {
  await openApp(page, CALIBRATED);
  await openPracticeBuilder(page);
  await pressControl(page, guide);
  await startGuidedPractice(page, speedKmh);
}

test('acceptance 6: a Personal Guide calibrated at 9 to 12 km/h pauses at a target of 14', async ({
  page,
}) => {
  await openApp(page);
  await openPracticeBuilder(page);
  await pressControl(page, 'Personal');
  await measureTwoSpeeds(page);
  await pressControl(page, 'Save calibration');
  await expect(getControl(page, 'Personal')).toBeChecked();
  await startGuidedPractice(page, 14);

  await expect(getText(page, 'Outside calibration.')).toBeVisible();
  expect(await countPulses(page, 20_000)).toBe(0);
});

test('the Personal Guide pulses once per step inside the calibration', async ({ page }) => {
  await startGuidedRun(page, 'Personal', 11);
  await expect(getText(page, '168 steps/min')).toBeVisible();
  expect(await countPulses(page, 20_000)).toBe(56);
});

test('a rising Beep Rhythm starts the pulses when it reaches the calibration', async ({ page }) => {
  await openApp(page, CALIBRATED);
  await openTab(page, 'Train');
  await pressControl(page, /^Beep Rhythm · /);
  await getControl(page, 'Start level').fill('1');
  await pressControl(page, 'Personal');
  await pressControl(page, 'Start practice');
  await getText(page, 'Stand at the line').waitFor();
  await advanceTime(page, 10_000);
  await expect(getText(page, 'Outside calibration.')).toBeVisible();

  // Level 2, at 9 km/h, starts 63 s after the countdown.
  await advanceTime(page, 60_000);
  await expect(getText(page, '160 steps/min')).toBeVisible();
  expect(await countPulses(page, 15_000)).toBe(40);
});

test('no pulse outlives the run', async ({ page }) => {
  await startGuidedRun(page, 'Quick', 10);
  await pressControl(page, 'Stop');
  await pressControl(page, 'Stop and save');
  await getControl(page, 'Done').waitFor();
  expect(await countPulses(page, 10_000)).toBe(0);
});

test('the Quick Guide can take over outside the calibration', async ({ page }) => {
  await startGuidedRun(page, 'Personal', 14);
  await pressControl(page, 'Use Quick Guide');
  await expect(
    getControl(page, '192 steps/min · Quick Guide · approximate intended rhythm'),
  ).toBeChecked();
});

test('the toggle on the live screen stops the pulses', async ({ page }) => {
  await startGuidedRun(page, 'Quick', 10);
  await pressControl(page, /^180 steps\/min · Quick Guide/);
  expect(await countPulses(page, 10_000)).toBe(0);
});

test('the guide is silent in a recovery', async ({ page }) => {
  await startGuidedRun(page, 'Quick', 10);
  await advanceTime(page, 60_000);
  await expect(getText(page, 'Pulses paused')).toBeVisible();
  expect(await countPulses(page, 10_000)).toBe(0);
});

test('the pocket lock ignores a tap and opens on a hold', async ({ page }) => {
  await startGuidedRun(page, 'Quick', 10);
  await pressControl(page, 'Pocket lock');
  await pressControl(page, 'Hold to unlock');
  await expect(getText(page, 'Pocket lock is on')).toBeVisible();

  await page.mouse.down();
  await expect(getText(page, 'Pocket lock is on')).toBeHidden();
});

test('feeling no test pulse disables the guide with a reason', async ({ page }) => {
  await openApp(page);
  await openPracticeBuilder(page);
  await pressControl(page, 'Quick');
  await pressControl(page, 'Play test pulses');
  await pressControl(page, 'I felt nothing');
  await startGuidedPractice(page, 10);
  await expect(getControl(page, /^Haptic guide unavailable · You felt no test/)).toBeDisabled();
});

test('a calibration counted by hand survives a restart', async ({ page }) => {
  await openApp(page, { pedometer: 'denied' });
  await openCalibration(page);
  await pressControl(page, 'Remove the last');
  await pressControl(page, 'Continue');
  for (const [speedKmh, stepCount] of [
    [8, 78],
    [10, 83],
  ]) {
    await runStage(page, speedKmh);
    await getControl(page, 'Steps in 30 seconds').fill(String(stepCount));
    await pressControl(page, 'Use this count');
  }
  await pressControl(page, 'Save calibration');
  await getControl(page, /^Calibrate · /).waitFor();

  await restartApp(page);
  await openCalibration(page);
  await expect(getControl(page, /156 steps\/min at 8.0 km\/h, 166 steps\/min at 10/)).toBeVisible();
});

test('leaving midway asks first and keeps the previous calibration', async ({ page }) => {
  await openApp(page, CALIBRATED);
  await openCalibration(page);
  await pressControl(page, 'Continue');
  await runStage(page, 8);
  await pressControl(page, 'Use this count');
  await pressControl(page, /back$/i);
  await pressControl(page, 'Leave');

  await pressControl(page, /^Calibrate · /);
  await expect(getText(page, /^Covers 9.0–12.0 km\/h/)).toBeVisible();
});
