import type { Page } from '@playwright/test';

import { getText, openTab, pressControl, pressInDialog } from '../support/app';
import {
  interruptAudio,
  openRhythmSetup,
  openTestSetup,
  playTestTo,
  saveRhythmPractice,
  startAndPlayTo,
} from '../support/beep';
import { defineScene } from '../support/scenes';

const FIRE = { url: { goal: 'gb-scottish-fire' } };
const LAPS = { url: { goal: 'us-fitnessgram-pacer-male-10' } };
const STAGES = { url: { goal: 'es-mossos-46-26-minimum-male' } };
const LIVE = { isFixedHeight: true };

async function playPracticeTo(page: Page, positionS: number) {
  await saveRhythmPractice(page);
  await openTab(page, 'Train');
  await startAndPlayTo(page, 'Start Turns', positionS);
}

async function playRisingTo(page: Page, positionS: number) {
  await openRhythmSetup(page);
  await startAndPlayTo(page, 'Start practice', positionS);
}

async function stopTest(page: Page) {
  await pressControl(page, 'Stopped');
  await getText(page, 'Tapped Stopped late?').waitFor();
}

async function stopPractice(page: Page) {
  await pressControl(page, 'Stop');
  await pressInDialog(page, 'Stop');
  await getText(page, 'Practice saved').waitFor();
}

defineScene('test-setup', FIRE, openTestSetup);

defineScene('test-setup-sound-failed', { url: { goal: 'gb-police-officer' } }, async (page) => {
  await openTestSetup(page);
  await page.evaluate('turnline.fakes.audio.isFailing = true');
  await pressControl(page, /^Sound check/);
});

defineScene('test-countdown', { ...FIRE, ...LIVE }, (page) => playTestTo(page, -2.5));

defineScene('test-live', { ...FIRE, ...LIVE }, (page) => playTestTo(page, 401.5));

defineScene('test-live-goal-reached', { ...LAPS, ...LIVE }, (page) => playTestTo(page, 160));

defineScene('test-interrupted', FIRE, async (page) => {
  await playTestTo(page, 100);
  await interruptAudio(page);
});

defineScene('test-interrupted-first-shuttle', { ...FIRE, ...LIVE }, async (page) => {
  await playTestTo(page, 4);
  await interruptAudio(page);
});

defineScene('test-empty', FIRE, async (page) => {
  await playTestTo(page, 4);
  await pressControl(page, 'Stopped');
});

defineScene('test-summary', { url: { sample: 21 } }, async (page) => {
  await playTestTo(page, 440);
  await stopTest(page);
});

defineScene('test-summary-laps', LAPS, async (page) => {
  await playTestTo(page, 160);
  await stopTest(page);
});

defineScene('test-summary-partial', FIRE, async (page) => {
  await playTestTo(page, 100);
  await interruptAudio(page);
  await pressControl(page, 'Save partial');
  await getText(page, 'Partial test').waitFor();
});

defineScene('test-lower-result', { ...FIRE, ...LIVE }, async (page) => {
  await playTestTo(page, 100);
  await stopTest(page);
  await pressControl(page, /^Tapped Stopped late/);
  await pressControl(page, 'Back one shuttle');
});

defineScene('rhythm-setup', FIRE, async (page) => {
  await openRhythmSetup(page);
  await page.getByLabel('Start level', { exact: true }).fill('5');
});

defineScene('rhythm-setup-general-invalid', STAGES, async (page) => {
  await page.evaluate('turnline.stores.settings.getState().updateSettings({beepsEnabled: false})');
  await openRhythmSetup(page);
  await page.getByLabel('Start level', { exact: true }).fill('30');
});

defineScene('rhythm-audio-failed', { ...FIRE, ...LIVE }, async (page) => {
  await saveRhythmPractice(page);
  await page.evaluate('turnline.fakes.audio.isFailing = true');
  await pressControl(page, 'Start Turns');
});

defineScene('rhythm-rising', { ...STAGES, ...LIVE }, (page) => playRisingTo(page, 155));

defineScene('rhythm-practice-work', { ...FIRE, ...LIVE }, (page) => playPracticeTo(page, 125));

defineScene('rhythm-practice-recovery', { ...FIRE, ...LIVE }, (page) => playPracticeTo(page, 72));

defineScene('rhythm-paused', { ...FIRE, ...LIVE }, async (page) => {
  await playRisingTo(page, 30);
  await pressControl(page, 'Pause');
});

defineScene('rhythm-interrupted', { ...FIRE, ...LIVE }, async (page) => {
  await playPracticeTo(page, 20);
  await interruptAudio(page);
});

defineScene('rhythm-summary-rising', STAGES, async (page) => {
  await playRisingTo(page, 155);
  await stopPractice(page);
});

defineScene('rhythm-summary-practice', FIRE, async (page) => {
  await playPracticeTo(page, 130);
  await stopPractice(page);
});
