import { expect, type Page } from '@playwright/test';

import { advanceTime, getControl, openTab, press } from './app';

const COUNTDOWN_MS = 5000;
export const TEST_START_LABEL = 'Lane marked, warmed up: start';

export async function openTestSetup(page: Page) {
  await openTab(page, 'Train');
  await press(page, /^Formal Test · /);
}

export async function openRhythmSetup(page: Page) {
  await openTab(page, 'Train');
  await press(page, /^Beep Rhythm · /);
}

/** Presses a control that starts beeps, and plays to `positionS`; the countdown is negative. */
export async function startAndPlayTo(page: Page, label: string, positionS: number) {
  await press(page, label);
  await expect(getControl(page, 'Cancel')).toBeVisible();
  await advanceTime(page, COUNTDOWN_MS + positionS * 1000);
}

export async function playTestTo(page: Page, positionS: number) {
  await openTestSetup(page);
  await startAndPlayTo(page, TEST_START_LABEL, positionS);
}

/** Stores the practice "Turns": four repeats of a minute at level 8, with 45 s of recovery. */
export async function saveRhythmPractice(page: Page, workoutChanges = {}) {
  await page.evaluate(
    (changes) =>
      globalThis.turnline.stores.userData.getState().savePractice({
        id: crypto.randomUUID(),
        name: 'Turns',
        sourceProfileId: null,
        haptic: 'quick',
        createdAt: Date.now(),
        workout: {
          mode: 'beepRhythm',
          targetSpeedKmh: 12,
          workS: 60,
          recoveryS: 45,
          repeats: 4,
          protocolId: 'msft-20m-8-0',
          exactness: 'EXACT',
          notation: 'levelShuttle',
          ...changes,
        },
      }),
    workoutChanges,
  );
}

/** Pauses the fake player, as a call does, and waits until the app has noticed. */
export async function interruptAudio(page: Page) {
  await page.evaluate('turnline.fakes.audio.getPlayback().interrupt()');
  await advanceTime(page, 1200);
}
