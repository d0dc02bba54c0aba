import { expect, test } from '@playwright/test';

import {
  advanceTime,
  COUNTDOWN_MS,
  getControl,
  getText,
  openApp,
  pressControl,
  restartApp,
  setFault,
} from './support/app';
import { openRunSetup, startOpenRun, startPractice, stopRun } from './support/run';

test('acceptance 7: with location denied, a run records time only and is not eligible', async ({
  page,
}) => {
  await openApp(page, { location: 'firstUseDenied' });
  await openRunSetup(page);
  await pressControl(page, 'Continue');
  await expect(getText(page, 'Location is not allowed')).toBeVisible();

  await pressControl(page, 'Start with time only');
  await advanceTime(page, COUNTDOWN_MS + 370_000);
  await stopRun(page);

  await expect(getControl(page, '6:10 Time only · no distance recorded')).toBeVisible();
  await expect(getText(page, 'Not eligible for estimates')).toBeVisible();
});

test('an interval run on a replayed track measures each work and recovery', async ({ page }) => {
  await openApp(page, { location: 'intervalTrack' });
  await startPractice(page, {
    workout: { mode: 'intervals', targetSpeedKmh: 14.4, workS: 60, recoveryS: 60, repeats: 4 },
  });

  await advanceTime(page, 420_000);
  await expect(getText(page, 'Workout complete')).toBeVisible();
  await stopRun(page);

  await expect(getControl(page, '1.32 km')).toBeVisible();
  await expect(getControl(page, '4:10 work pace')).toBeVisible();
  await expect(getControl(page, /^Repeat 3 · .* 240\sm in 1:00 · recovery 120\sm$/)).toBeVisible();
  await expect(getText(page, '4 of 4 on pace')).toBeVisible();
});

test('a killed run resumes and is saved as one run', async ({ page }) => {
  await openApp(page);
  await startOpenRun(page);
  await advanceTime(page, 60_000);

  await restartApp(page);
  await pressControl(page, 'Resume');
  await getControl(page, 'Pause').waitFor();
  await advanceTime(page, 30_000);
  await stopRun(page);

  await expect(getControl(page, '1:30 time')).toBeVisible();
  await expect(getControl(page, '0.30 km')).toBeVisible();
});

test('a run survives a full disk and is saved on Retry', async ({ page }) => {
  await openApp(page);
  await startOpenRun(page);
  await advanceTime(page, 30_000);
  await setFault(page, 'diskFull');
  await pressControl(page, 'Stop');
  await pressControl(page, 'Stop and save');
  await expect(getText(page, 'Not saved yet')).toBeVisible();

  await setFault(page, 'diskFull', false);
  await pressControl(page, 'Retry');

  await expect(getText(page, 'Open run')).toBeVisible();
  await expect(getControl(page, '0.10 km')).toBeVisible();
});
