import type { Page } from '@playwright/test';

import { advanceTime, getControl, pressControl } from '../support/app';
import {
  openCalibration,
  openPracticeBuilder,
  runStage,
  startGuidedPractice,
} from '../support/guide';
import { defineScene } from '../support/scenes';

const GOAL = { goal: 'gb-scottish-fire' };
const CALIBRATED = { sample: 0 };

async function openFirstStage(page: Page) {
  await openCalibration(page);
  await pressControl(page, 'Continue');
}

async function chooseGuide(page: Page, guide: string) {
  await openPracticeBuilder(page);
  await pressControl(page, guide);
}

async function failVibrationCheck(page: Page) {
  await chooseGuide(page, 'Quick');
  await pressControl(page, 'Play test pulses');
  await pressControl(page, 'I felt nothing');
}

defineScene('calibration-speeds', { url: GOAL }, openCalibration);

defineScene('calibration-speeds-errors', { url: CALIBRATED }, async (page) => {
  await openCalibration(page);
  await getControl(page, 'Speed 2').fill('8');
  await getControl(page, 'Speed 3').fill('30');
  await pressControl(page, 'Continue');
});

defineScene('calibration-start', { url: GOAL }, openFirstStage);

defineScene('calibration-interrupted', { url: { pedometer: 'denied' } }, async (page) => {
  await openFirstStage(page);
  await page.evaluate('turnline.fakes.audio.isFailing = true');
  await runStage(page, 8, 25_000);
  await page.evaluate('turnline.services.clock.suspend(60000)');
});

defineScene('calibration-lead-in', { isFixedHeight: true }, async (page) => {
  await openFirstStage(page);
  await runStage(page, 7.2, 12_000);
});

defineScene('calibration-counting', { isFixedHeight: true }, async (page) => {
  await openFirstStage(page);
  await runStage(page, 8.1, 32_000);
});

defineScene(
  'calibration-counting-no-sensors',
  { url: { pedometer: 'missing', location: 'denied' }, isFixedHeight: true },
  async (page) => {
    await openFirstStage(page);
    await runStage(page, 8, 32_000);
  },
);

defineScene('calibration-reading', { isFixedHeight: true }, async (page) => {
  await openFirstStage(page);
  await runStage(page, 8, 51_000);
});

defineScene('calibration-review', {}, async (page) => {
  await openFirstStage(page);
  await runStage(page, 9.5);
});

defineScene('calibration-manual', { url: { pedometer: 'androidBatches' } }, async (page) => {
  await openFirstStage(page);
  await runStage(page, 8);
  await pressControl(page, 'Use this count');
});

defineScene('calibration-result', { url: GOAL }, async (page) => {
  await openFirstStage(page);
  for (const speedKmh of [8, 11, 14]) {
    await runStage(page, speedKmh);
    await pressControl(page, 'Use this count');
  }
});

defineScene('calibration-result-drop', { url: { pedometer: 'denied' } }, async (page) => {
  await openCalibration(page);
  await pressControl(page, 'Add a speed');
  await pressControl(page, 'Add a speed');
  await pressControl(page, 'Continue');
  for (const stepCount of [78, 82, 74, 87, 89]) {
    await runStage(page, 10);
    await getControl(page, 'Steps in 30 seconds').fill(String(stepCount));
    await pressControl(page, 'Use this count');
  }
});

defineScene('guide-picker-check', { url: GOAL }, async (page) => {
  await chooseGuide(page, 'Quick');
  await pressControl(page, 'Play test pulses');
});

defineScene('guide-picker-outside', { url: CALIBRATED }, async (page) => {
  await chooseGuide(page, 'Personal');
  await getControl(page, 'Speed').fill('14');
});

defineScene('guide-picker-unsupported', { url: GOAL }, failVibrationCheck);

defineScene('guide-live-quick', {}, async (page) => {
  await chooseGuide(page, 'Quick');
  await startGuidedPractice(page, 12);
});

defineScene('guide-live-recovery', { url: CALIBRATED }, async (page) => {
  await chooseGuide(page, 'Personal');
  await startGuidedPractice(page, 12);
  await advanceTime(page, 60_000);
});

defineScene('guide-live-outside', { url: CALIBRATED }, async (page) => {
  await chooseGuide(page, 'Personal');
  await startGuidedPractice(page, 14);
});

defineScene('guide-live-unsupported', {}, async (page) => {
  await failVibrationCheck(page);
  await startGuidedPractice(page, 12);
});

defineScene('guide-pocket-lock', { isFixedHeight: true }, async (page) => {
  await chooseGuide(page, 'Quick');
  await startGuidedPractice(page, 12);
  await pressControl(page, 'Pocket lock');
});
