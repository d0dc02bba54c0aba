import type { Page } from '@playwright/test';

import {
  buildIntervalsOn,
  buildPlanGoal,
  buildRunOn,
  buildTestOn,
  buildTrainingWeek,
} from '../../dev/sample/planScenarios';
import type { Goal } from '../../src/domain/goal';
import type { Session } from '../../src/domain/session';
import { getControl, getText, pressControl, setFault } from '../support/app';
import { openPlan, seedPlan } from '../support/plan';
import { storeGoal } from '../support/records';
import { defineScene } from '../support/scenes';

const STAGES_PROFILE_ID = 'es-mossos-46-26-minimum-male';
const LAPS_PROFILE_ID = 'us-fitnessgram-pacer-male-17-plus';

const SCENARIOS = {
  building: [
    buildPlanGoal(46, undefined, -16),
    [
      buildTestOn(-18, 6, 4),
      ...buildTrainingWeek(-15),
      ...buildTrainingWeek(-9),
      buildIntervalsOn(-2),
    ],
  ],
  baseline: [buildPlanGoal(41), [buildTestOn(-200, 7, 3)]],
  'baseline-general': [buildPlanGoal(null, STAGES_PROFILE_ID), []],
  'from-run': [buildPlanGoal(null, 'gb-police-officer'), [buildRunOn(-3, 7.2)]],
  'out-of-reach': [buildPlanGoal(34, STAGES_PROFILE_ID), [buildRunOn(-3, 9.6)]],
  maintaining: [
    buildPlanGoal(34, LAPS_PROFILE_ID),
    [buildTestOn(-3, 8, 2, { protocolId: 'pacer-20m', notation: 'laps' })],
  ],
  'missed-week': [buildPlanGoal(41, undefined, -7), [buildTestOn(-9, 7, 3)]],
  'week-done': [
    buildPlanGoal(41, undefined, -6),
    [buildTestOn(-9, 7, 3), ...buildTrainingWeek(-6), buildRunOn(0, 9)],
  ],
  'final-week': [buildPlanGoal(5), [buildTestOn(-9, 7, 3)]],
  'rest-days': [buildPlanGoal(2, undefined, -4), [buildTestOn(-9, 7, 3), buildIntervalsOn(-3)]],
  'test-day': [
    buildPlanGoal(0, undefined, -13),
    [buildTestOn(-15, 8, 9), ...buildTrainingWeek(-12)],
  ],
  'years-away': [buildPlanGoal(1100), [buildTestOn(-9, 4, 3)]],
} satisfies Record<string, [Goal, Session[]]>;

async function openScenario(page: Page, name: keyof typeof SCENARIOS) {
  const [goal, sessions] = SCENARIOS[name];
  await seedPlan(page, goal, sessions);
  await openPlan(page);
  await getText(page, /^A suggested plan/).waitFor();
}

for (const name of Object.keys(SCENARIOS) as (keyof typeof SCENARIOS)[]) {
  defineScene(`plan-${name}`, {}, (page) => openScenario(page, name));
}

for (const name of ['building', 'out-of-reach', 'week-done', 'rest-days', 'test-day'] as const) {
  defineScene(`plan-card-${name}`, { isFixedHeight: true }, async (page) => {
    const [goal, sessions] = SCENARIOS[name];
    await seedPlan(page, goal, sessions);
    await getControl(page, /^Open your plan/).waitFor();
  });
}

defineScene('plan-card-date-passed', { isFixedHeight: true }, async (page) => {
  await seedPlan(page, buildPlanGoal(-1, undefined, -30), []);
  await getText(page, 'Your test date has passed').waitFor();
});

defineScene('plan-date-passed', {}, async (page) => {
  await openScenario(page, 'final-week');
  await storeGoal(page, buildPlanGoal(-1, undefined, -30));
  await getControl(page, 'Change the date').waitFor();
});

defineScene('plan-no-goal', {}, async (page) => {
  await openScenario(page, 'final-week');
  await page.evaluate(() => {
    const { activeGoal, deleteGoal } = globalThis.turnline.stores.userData.getState();
    return deleteGoal(activeGoal.id);
  });
  await getText(page, 'Set a goal, and a week-by-week plan appears here.').waitFor();
});

defineScene('plan-expanded-weeks', {}, async (page) => {
  await openScenario(page, 'building');
  await pressControl(page, /^Week 4 · /);
  await pressControl(page, /^Week 1 · /);
});

defineScene('plan-workout', { isFixedHeight: true }, async (page) => {
  await openScenario(page, 'building');
  await pressControl(page, /^Beep Rhythm · \d/);
  await getControl(page, 'Save as practice').click({ trial: true });
});

defineScene('plan-workout-saved', { isFixedHeight: true }, async (page) => {
  await openScenario(page, 'building');
  await pressControl(page, /^Easy run · \d/);
  await pressControl(page, 'Save as practice');
  await getText(page, 'Saved in your practices').waitFor();
});

defineScene('plan-load-failed', {}, async (page) => {
  await seedPlan(page, buildPlanGoal(41), []);
  await getControl(page, /^Open your plan/).waitFor();
  await setFault(page, 'databaseUnreadable');
  await openPlan(page);
  await getText(page, 'This could not be loaded').waitFor();
});
