import type { Page } from '@playwright/test';

import { buildRun, buildTest } from '../../dev/sample/records';
import type { Session } from '../../src/domain/session';
import { getText, openTab, pressControl } from '../support/app';
import { storeSessions } from '../support/records';
import { defineScene } from '../support/scenes';

// Results that must not read as reaching the goal.

const FIRE_GOAL = { url: { goal: 'gb-scottish-fire' } };
const GENERAL_GOAL = { url: { goal: 'gb-british-army-most-roles' } };

async function openAnalysisWith(page: Page, session: Session) {
  await storeSessions(page, [session]);
  await openTab(page, 'Analysis');
}

defineScene('comparison-top-score', FIRE_GOAL, async (page) => {
  await openAnalysisWith(
    page,
    buildTest({ reachedLevel: 21, reachedShuttle: 16, durationS: 1321 }),
  );
  await pressControl(page, /^Direct test · /);
  await getText(page, 'Did you run to the very end?').waitFor();
});

defineScene(
  'comparison-stages',
  { url: { goal: 'es-mossos-46-26-minimum-male' } },
  async (page) => {
    await openAnalysisWith(page, buildTest());
    await pressControl(page, 'Tests');
    await getText(page, /^Latest test: Level 7/).waitFor();
  },
);

defineScene(
  'comparison-other-test',
  { url: { goal: 'us-air-force-hamr-male-under-25' } },
  async (page) => {
    await openAnalysisWith(page, buildTest());
    await getText(page, 'Level over time').waitFor();
  },
);

defineScene('comparison-general-chart', GENERAL_GOAL, async (page) => {
  await openAnalysisWith(page, buildTest());
  await getText(page, /recording may differ from the test/).waitFor();
});

defineScene('comparison-general-plan', GENERAL_GOAL, async (page) => {
  await storeSessions(page, [buildTest()]);
  await pressControl(page, /^Open your plan/);
  await getText(page, 'Holding your level').waitFor();
});

defineScene('comparison-just-slower', FIRE_GOAL, async (page) => {
  await openAnalysisWith(page, buildRun({ bestSustainedSpeedKmh: 3600 / 260 }));
  await pressControl(page, 'Runs');
  await getText(page, /less than a second short/).waitFor();
});
