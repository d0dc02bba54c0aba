import type { Page } from '@playwright/test';

import { advanceTime, getText, pressControl } from '../support/app';
import {
  openPractice,
  openRunSetup,
  runAtSpeed,
  startOpenRun,
  startPractice,
  stopRun,
} from '../support/run';
import { defineScene } from '../support/scenes';

const GOAL = 'gb-scottish-fire';
const STEADY = { mode: 'steady', targetSpeedKmh: 11, workS: 600 } as const;

function defineLiveScene(
  name: string,
  location: string,
  arrange: (page: Page) => Promise<unknown>,
) {
  defineScene(`run-live-${name}`, { url: { location }, isFixedHeight: true }, arrange);
}

for (const location of [
  'firstUse',
  'denied',
  'servicesOff',
  'approximate',
  'noFix',
  'weakSignal',
]) {
  defineScene(`run-setup-${location}`, { url: { location } }, async (page) => {
    await openRunSetup(page);
    await advanceTime(page, 25_000);
  });
}

defineScene('run-setup-good', { url: { goal: GOAL } }, async (page) => {
  await openRunSetup(page);
  await advanceTime(page, 2000);
  await pressControl(page, /^Interval run/);
});

defineScene('run-setup-practice', {}, (page) => openPractice(page));

defineLiveScene('countdown', 'good', async (page) => {
  await openPractice(page);
  await advanceTime(page, 1000);
  await getText(page, 'Starts in').waitFor();
  await advanceTime(page, 2000);
});

defineLiveScene('work', 'good', async (page) => {
  await startPractice(page, { haptic: 'quick' });
  await runAtSpeed(page, 12.1, 262);
});

defineLiveScene('recovery', 'good', async (page) => {
  await startPractice(page, { haptic: 'quick' });
  await runAtSpeed(page, 12, 60);
  await runAtSpeed(page, 5.5, 25);
});

defineLiveScene('paused', 'good', async (page) => {
  await startPractice(page);
  await runAtSpeed(page, 12, 20);
  await pressControl(page, 'Pause');
});

defineLiveScene('steady', 'good', async (page) => {
  await startPractice(page, { workout: { ...STEADY, workS: 1800 } });
  await runAtSpeed(page, 10, 95);
});

defineLiveScene('complete', 'good', async (page) => {
  await startPractice(page, { workout: { ...STEADY, workS: 60 } });
  await runAtSpeed(page, 11, 75);
});

defineLiveScene('fifty-repeats', 'good', async (page) => {
  const workout = { ...STEADY, mode: 'intervals', workS: 10, recoveryS: 10, repeats: 50 } as const;
  await startPractice(page, { workout });
  await runAtSpeed(page, 12, 207);
});

defineLiveScene('open', 'good', async (page) => {
  await startOpenRun(page);
  await runAtSpeed(page, 10.6, 130);
});

defineLiveScene('time-only', 'denied', async (page) => {
  await startPractice(page);
  await advanceTime(page, 20_000);
});

defineLiveScene('signal-lost', 'signalLoss', async (page) => {
  await startOpenRun(page);
  await advanceTime(page, 50_000);
});

defineScene('run-live-sound-failure', {}, async (page) => {
  await page.evaluate('turnline.fakes.audio.isFailing = true');
  await startPractice(page);
});

defineScene('run-summary-intervals', {}, async (page) => {
  await startPractice(page);
  for (const speedKmh of [12.2, 12.7, 12, 11.9, 11.2, 12.1]) {
    await runAtSpeed(page, speedKmh, 60);
    await runAtSpeed(page, 6.5, 60);
  }
  await stopRun(page);
});

defineScene('run-summary-steady', {}, async (page) => {
  await startPractice(page, { workout: STEADY });
  for (let index = 0; index < 36; index += 1) {
    await runAtSpeed(page, 11.1 + 0.5 * Math.sin(index / 2) - (index >= 30 ? 2 : 0), 20);
  }
  await stopRun(page);
});

defineScene('run-summary-poor-gps', { url: { location: 'weakSignal' } }, async (page) => {
  await startOpenRun(page);
  for (const speedKmh of [10, 10.5, 11, 0, 10.2, 10.8, 11.5]) await runAtSpeed(page, speedKmh, 60);
  await stopRun(page);
});

defineScene('run-summary-time-only', { url: { location: 'denied' } }, async (page) => {
  await startPractice(page);
  await advanceTime(page, 280_000);
  await stopRun(page);
});
