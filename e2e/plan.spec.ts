import { expect, test, type Page } from '@playwright/test';

import { buildPlanGoal, buildTestOn } from '../dev/sample/planScenarios';
import {
  COUNTDOWN_MS,
  getControl,
  getText,
  openApp,
  openTab,
  pressControl,
  restartApp,
} from './support/app';
import { openPlan, seedPlan } from './support/plan';
import { runAtSpeed, stopRun } from './support/run';
import { openProfile } from './support/targets';

/** Completes a run that starts by itself once the GPS signal is good. */
async function completeRun(page: Page, speedKmh: number, durationS: number) {
  await getControl(page, 'Start anyway').waitFor();
  await runAtSpeed(page, speedKmh, durationS + 2 * (COUNTDOWN_MS / 1000));
  await stopRun(page);
  await pressControl(page, 'Done');
}

test.beforeEach(({ page }) => openApp(page));

test('a dated goal leads to a workout that stays ticked after a restart', async ({ page }) => {
  await openProfile(page, 'Scottish Fire');
  await pressControl(page, 'Set as goal');
  await pressControl(page, /^Test date/);
  await getControl(page, 'Choose the test date').fill('2027-02-23');
  await pressControl(page, 'Save goal');
  await expect(getText(page, 'Week 1 of 6 · 0 of 3 done')).toBeVisible();

  await pressControl(page, /^Start next workout · Easy run/);
  await completeRun(page, 7, 900);
  await expect(getText(page, 'Week 1 of 6 · 1 of 3 done')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Train');
  await openPlan(page);
  await expect(getControl(page, 'Easy run · Done · Today')).toBeVisible();
});

test('the hard 6-minute run of a GENERAL goal sets the following weeks', async ({ page }) => {
  await seedPlan(page, buildPlanGoal(55, 'es-mossos-46-26-minimum-male'), []);
  await openPlan(page);

  await pressControl(page, /^Hard 6-minute run · /);
  await pressControl(page, 'Start');
  await completeRun(page, 11.5, 360);

  await expect(getControl(page, /^Week 2 · .* Suggested target: 4\.5 stages$/)).toBeVisible();
});

test('a saved workout is listed among the practices', async ({ page }) => {
  await seedPlan(page, buildPlanGoal(41), [buildTestOn(-5, 7, 3)]);
  await openPlan(page);

  await pressControl(page, /^Intervals · \d/);
  await pressControl(page, 'Save as practice');
  await pressControl(page, 'Close');
  await openTab(page, 'Train');

  await expect(getControl(page, 'Start Intervals, week 1')).toBeVisible();
});
