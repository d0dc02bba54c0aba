import { expect, type Page } from '@playwright/test';

import { buildPractice } from '../../dev/sample/records';
import { advanceTime, COUNTDOWN_MS, getControl, openTab, pressControl } from './app';
import { storePractice } from './records';

export const TEST_START_LABEL = 'Lane marked, warmed up: start';

export async function openTestSetup(page: Page) {
  await openTab(page, 'Train');
  await pressControl(page, /^Formal Test · /);
}

export async function openRhythmSetup(page: Page) {
  await openTab(page, 'Train');
  await pressControl(page, /^Beep Rhythm · /);
}

/** Presses a control that starts beeps, and plays to `positionS`; the countdown is negative. */
export async function startAndPlayTo(page: Page, label: string, positionS: number) {
  await pressControl(page, label);
  await expect(getControl(page, 'Cancel')).toBeVisible();
  await advanceTime(page, COUNTDOWN_MS + positionS * 1000);
}

export async function playTestTo(page: Page, positionS: number) {
  await openTestSetup(page);
  await startAndPlayTo(page, TEST_START_LABEL, positionS);
}

/** Stores the practice "Turns": four repeats of a minute at level 8, with 45 s of recovery. */
export async function saveRhythmPractice(page: Page, workoutChanges = {}) {
  const workout = {
    mode: 'beepRhythm',
    targetSpeedKmh: 12,
    workS: 60,
    protocolId: 'msft-20m-8-0',
    exactness: 'EXACT',
    notation: 'levelShuttle',
    recoveryS: 45,
    repeats: 4,
    ...workoutChanges,
  } as const;
  await storePractice(
    page,
    buildPractice({ name: 'Turns', sourceProfileId: null, haptic: 'quick', workout }),
  );
}

/** Pauses the fake player, as a call does, and waits until the app has noticed. */
export async function interruptAudio(page: Page) {
  await page.evaluate('turnline.fakes.audio.getPlayback().interrupt()');
  await advanceTime(page, 1200);
}
