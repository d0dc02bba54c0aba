import type { Page } from '@playwright/test';

import { buildGoal, buildRhythm, buildRun, buildTest } from '../../dev/sample/records';
import type { Session } from '../../src/domain/session';
import { getDaysAgoMs } from '../support/analysis';
import { getText, openTab, pressControl, setFault } from '../support/app';
import { storeGoal, storeSessions } from '../support/records';
import { defineScene } from '../support/scenes';

/** A chart is drawn one layout pass after its data arrives. */
const LAYOUT_DELAY_MS = 500;
const FIREFIGHTER = { goal: 'gb-scottish-fire' };
const HISTORY = { sample: 12 };

interface AnalysisScene {
  url?: Record<string, string | number>;
  sessions?: Session[];
  arrange?: (page: Page) => Promise<unknown>;
  /** The labels of the controls to press on the Analysis tab. */
  presses?: (string | RegExp)[];
}

function defineAnalysisScene(name: string, scene: AnalysisScene) {
  defineScene(`analysis-${name}`, { url: scene.url }, async (page) => {
    await storeSessions(page, scene.sessions ?? []);
    await scene.arrange?.(page);
    await openTab(page, 'Analysis');
    for (const label of scene.presses ?? []) await pressControl(page, label);
    await page.getByRole('progressbar').last().waitFor({ state: 'hidden' });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  });
}

function buildRunAt(daysAgo: number, bestSustainedSpeedKmh: number): Session {
  return buildRun({ startedAt: getDaysAgoMs(daysAgo), bestSustainedSpeedKmh });
}

function buildTestAt(daysAgo: number, level: number, shuttle: number, overrides = {}): Session {
  const result = { reachedLevel: level, reachedShuttle: shuttle };
  return buildTest({ startedAt: getDaysAgoMs(daysAgo), ...result, ...overrides });
}

const setImperialUnits = (page: Page) =>
  page.evaluate(`turnline.stores.settings.getState().updateSettings({ units: 'imperial' })`);

defineAnalysisScene('empty', {});
defineAnalysisScene('all', { url: HISTORY });
defineAnalysisScene('tests', { url: HISTORY, presses: ['Tests'] });
defineAnalysisScene('runs', { url: HISTORY, presses: ['Runs'] });
defineAnalysisScene('runs-imperial', {
  url: HISTORY,
  arrange: setImperialUnits,
  presses: ['Runs'],
});
defineAnalysisScene('rhythm', { url: HISTORY, presses: ['Rhythm'] });
defineAnalysisScene('estimates', { url: HISTORY, presses: ['Estimates', /runs behind this$/] });
defineAnalysisScene('method', { url: HISTORY, presses: ['How estimates work'] });
defineAnalysisScene('no-tests', { sessions: [buildRun()], presses: ['Tests'] });

defineAnalysisScene('no-points', { url: FIREFIGHTER, sessions: [buildRhythm()] });
defineAnalysisScene('one-point', { url: FIREFIGHTER, sessions: [buildTest()] });
defineAnalysisScene('two-points', {
  url: FIREFIGHTER,
  sessions: [buildTestAt(20, 7, 9), buildTestAt(0, 9, 2)],
});
defineAnalysisScene('long-history', { url: { sample: 625 } });
defineAnalysisScene('500-points', { url: { sample: 625 }, presses: ['Show older sessions'] });
defineAnalysisScene('several-protocols', {
  url: FIREFIGHTER,
  sessions: [
    buildTestAt(50, 5, 4, { protocolId: 'uk-police-15m' }),
    buildTestAt(38, 7, 2, { protocolId: 'uk-police-15m' }),
    buildTestAt(30, 6, 1),
    buildTestAt(22, 6, 8, { protocolId: 'pacer-20m', notation: 'laps' }),
    buildTestAt(14, 4, 2, { interrupted: true }),
    buildTestAt(1, 7, 10, { device: 'watch' }),
  ],
});

defineAnalysisScene('laps', { url: { goal: 'us-fitnessgram-pacer-male-17-plus', sample: 7 } });
defineAnalysisScene('stages', {
  sessions: [buildRunAt(20, 11), buildRunAt(9, 12.2), buildRunAt(1, 13.4)],
  arrange: (page) =>
    storeGoal(
      page,
      buildGoal('fr-legion-etrangere-male', {
        profileId: null,
        source: null,
        protocolId: 'leger-20m-minute',
      }),
    ),
});
defineAnalysisScene('short-lane', { url: { goal: 'gb-police-officer', sample: 7 } });

defineAnalysisScene('no-goal', { sessions: [buildRun(), buildTest()] });
defineAnalysisScene('no-protocol', { url: { goal: 'es-mossos-46-26-minimum-male', sample: 4 } });
defineAnalysisScene('below-first-level', { url: FIREFIGHTER, sessions: [buildRunAt(1, 7.2)] });
defineAnalysisScene('outdated', { url: FIREFIGHTER, sessions: [buildRunAt(40, 14)] });
defineAnalysisScene('time-only-run', {
  url: FIREFIGHTER,
  sessions: [
    buildRun({ distanceM: null, gpsQuality: 'none', bestSustainedSpeedKmh: null, eligible: false }),
  ],
  presses: ['Runs'],
});

defineScene('analysis-load-failed', {}, async (page) => {
  await setFault(page, 'databaseUnreadable');
  await openTab(page, 'Analysis');
  await getText(page, 'This could not be loaded').waitFor();
});
