import { expect, test, type Page } from '@playwright/test';

import {
  advanceTime,
  getControl,
  getText,
  openApp,
  openTab,
  pressControl,
  pressInDialog,
  restartApp,
} from './support/app';
import {
  interruptAudio,
  openTestSetup,
  playTestTo,
  saveRhythmPractice,
  startAndPlayTo,
  TEST_START_LABEL,
} from './support/beep';
import { openProfile } from './support/targets';

const FIRE_GOAL = { goal: 'gb-scottish-fire' };
/** During level 7, shuttle 4 of the standard test. */
const AFTER_7_3_S = 400;

/** Collects the audio elements that the real player starts, in `globalThis.playedElements`. */
async function recordPlayedElements(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.playedElements = [];
    HTMLMediaElement.prototype.play = function recordPlay() {
      globalThis.playedElements.push(this);
      return play.call(this);
    };
  });
}

test('a newcomer sets 8.8, stops a test at 7.3, and finds it after a restart', async ({ page }) => {
  test.slow();
  await openApp(page);
  await openProfile(page, 'scottish fire');
  await pressControl(page, 'Set as goal');
  await pressControl(page, 'Save goal');
  await pressControl(page, /^Formal Test · /);
  await startAndPlayTo(page, TEST_START_LABEL, AFTER_7_3_S);

  await pressControl(page, 'Stopped');
  await expect(getText(page, '15 shuttles to your goal')).toBeVisible();
  await pressControl(page, 'Done');
  await restartApp(page);
  await openTab(page, 'Analysis');

  await expect(getControl(page, /^Direct test · 7\.3 · Today/)).toBeVisible();
});

test('acceptance 11: a test stopped at 7.3 is a direct test in Analysis, and no estimate', async ({
  page,
}) => {
  test.slow();
  await openApp(page, FIRE_GOAL);
  await playTestTo(page, AFTER_7_3_S);
  await pressControl(page, 'Stopped');
  await pressControl(page, 'Done');
  await openTab(page, 'Analysis');
  const testRow = getControl(page, /^Direct test · 7\.3 · /);

  await pressControl(page, 'Tests');
  await expect(testRow).toBeVisible();

  await pressControl(page, 'Estimates');
  await expect(testRow).toBeHidden();
  expect(
    await page.evaluate(() =>
      globalThis.turnline.stores.userData
        .getState()
        .read((connection) => connection.getAllAsync('SELECT * FROM estimates', [])),
    ),
  ).toEqual([]);
});

test('a double tap on Start does not cancel the countdown', async ({ page }) => {
  await openApp(page, FIRE_GOAL);
  await openTestSetup(page);
  await pressControl(page, TEST_START_LABEL);

  // Tapping from inside the page keeps the second tap within a frame of the new screen.
  await page.waitForFunction(() => {
    const bounds = document.querySelector('[aria-label="Cancel"]')?.getBoundingClientRect();
    if (!bounds) return false;
    document.elementFromPoint(bounds.x + bounds.width / 2, bounds.y + bounds.height / 2).click();
    return true;
  });
  await advanceTime(page, 7000);

  await expect(getText(page, 'Shuttle 1 of 7')).toBeVisible();
});

test('a killed test can be saved at its last completed shuttle', async ({ page }) => {
  await openApp(page, FIRE_GOAL);
  await playTestTo(page, 30);

  await restartApp(page);
  await pressControl(page, 'Save partial');

  await expect(getText(page, 'Partial test')).toBeVisible();
  await expect(getControl(page, /^1\.3 · Level 1, shuttle 3/)).toBeVisible();
});

test('an interrupted test that is resumed is saved as practice', async ({ page }) => {
  await openApp(page, FIRE_GOAL);
  await playTestTo(page, 20);
  await interruptAudio(page);

  await pressControl(page, 'Resume as practice');
  await pressControl(page, 'Stop');
  await pressInDialog(page, 'Stop');
  await pressControl(page, 'Done');
  await openTab(page, 'Analysis');

  await expect(getControl(page, /^Beep Rhythm · .*Practice, not a result/)).toBeVisible();
  await expect(getControl(page, /^Direct test · /)).toBeHidden();
});

test('a saved Beep Rhythm practice plays its work and its recovery', async ({ page }) => {
  await openApp(page, FIRE_GOAL);
  await saveRhythmPractice(page);

  await startAndPlayTo(page, 'Start Turns', 20);
  await expect(getControl(page, 'Level 8 · Shuttle 4 of 10')).toBeVisible();

  await advanceTime(page, 50_000);
  await expect(getControl(page, 'Recovery 0:35 · Next: 2 of 4')).toBeVisible();
});

test('Stopped and the last completed shuttle are on screen on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, FIRE_GOAL);

  await playTestTo(page, 10);

  await expect(getControl(page, 'Stopped')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, 'Completed 1.1')).toBeInViewport({ ratio: 1 });
});

test('the real player plays the two beeps of the sound check in turn', async ({ page }) => {
  await recordPlayedElements(page);
  await openApp(page, { ...FIRE_GOAL, time: 'real' });
  await openTestSetup(page);

  await pressControl(page, /^Sound check/);

  await expect.poll(() => page.evaluate('playedElements.length')).toBe(2);
});

test.describe('one shuttle into a test on the real player', () => {
  test.beforeEach(async ({ page }) => {
    await recordPlayedElements(page);
    await openApp(page, { ...FIRE_GOAL, time: 'real' });
    await openTestSetup(page);
    await pressControl(page, TEST_START_LABEL);
    await getText(page, 'Completed 1.1').waitFor();
  });

  test('the whole protocol is playing at full volume', async ({ page }) => {
    const player = await page.evaluate(() => {
      const { duration, paused, volume } = globalThis.playedElements[0];
      return { duration, paused, volume };
    });

    expect(player).toEqual({
      duration: expect.closeTo(5 + 1321.15 + 1.5, 2),
      paused: false,
      volume: 1,
    });
  });

  test('Stopped releases the player', async ({ page }) => {
    await pressControl(page, 'Stopped');
    await getText(page, 'Test recorded').waitFor();

    expect(await page.evaluate('playedElements[0].paused')).toBe(true);
  });
});

test('the real player loops a practice through all its repeats', async ({ page }) => {
  await openApp(page, { ...FIRE_GOAL, time: 'real' });
  await saveRhythmPractice(page, { targetSpeedKmh: 14.5, workS: 10, recoveryS: 10, repeats: 2 });

  await pressControl(page, 'Start Turns');

  await expect(getText(page, '2/2')).toBeVisible({ timeout: 90_000 });
});
