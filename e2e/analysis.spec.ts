import { expect, test, type Page } from '@playwright/test';

import { buildRhythm, buildRun, buildTest } from '../dev/sample/records';
import { getDaysAgoMs } from './support/analysis';
import { getControl, getText, openApp, openTab, pressControl } from './support/app';
import { storeSessions } from './support/records';
import { runAtSpeed, startOpenRun, stopRun } from './support/run';

const FIREFIGHTER = { goal: 'gb-scottish-fire' };

async function recordRun(page: Page, speedKmh: number, durationS: number) {
  await startOpenRun(page);
  await runAtSpeed(page, speedKmh, durationS);
  await stopRun(page);
  await pressControl(page, 'Done');
}

test('acceptance 1: a fresh install shows "No sessions yet" and no demo data', async ({ page }) => {
  await openApp(page);

  await openTab(page, 'Analysis');

  await expect(getText(page, 'No sessions yet')).toBeVisible();
  await expect(getControl(page, /^(Direct test|Run|Beep Rhythm) · \d/)).toHaveCount(0);
});

test('acceptance 8: two eligible runs give a low-confidence estimate, and deleting one recomputes it', async ({
  page,
}) => {
  test.slow();
  await openApp(page, FIREFIGHTER);
  await recordRun(page, 10.2, 380);
  await recordRun(page, 12.2, 380);

  await openTab(page, 'Analysis');

  await expect(getText(page, 'About level 8')).toBeVisible();
  await expect(getText(page, 'With turns it may be nearer level 6.')).toBeVisible();
  await expect(getText(page, 'Low confidence')).toBeVisible();
  await expect(getText(page, /^From 2 runs;.*Only a real test shows where you/)).toBeVisible();

  await pressControl(page, 'The 2 runs behind this');
  await pressControl(page, /min\/km · Best$/);
  await pressControl(page, 'Delete session');
  await pressControl(page, 'Delete');

  await expect(getText(page, 'About level 4')).toBeVisible();
  await expect(getText(page, /^From 1 run;/)).toBeVisible();
});

test('a direct test is listed under Tests and not under Estimates', async ({ page }) => {
  await openApp(page, FIREFIGHTER);
  await storeSessions(page, [buildTest()]);
  await openTab(page, 'Analysis');

  await pressControl(page, 'Tests');
  await expect(getControl(page, /^Direct test · 7\.3 · /)).toBeVisible();

  await pressControl(page, 'Estimates');
  await expect(getText(page, 'No estimate yet')).toBeVisible();
  await expect(getControl(page, /^Direct test · /)).toHaveCount(0);
});

test('tapping a point of the chart opens its session', async ({ page }) => {
  await openApp(page, FIREFIGHTER);
  await storeSessions(page, [
    buildTest({ startedAt: getDaysAgoMs(9), reachedLevel: 5, reachedShuttle: 2 }),
    buildRun({ startedAt: getDaysAgoMs(4), distanceM: 2340 }),
    buildTest(),
  ]);
  await openTab(page, 'Analysis');
  // The estimate series is drawn first, and its one marker is its only path.
  const marker = await getControl(page, /^Level over time/)
    .locator('path')
    .first()
    .boundingBox();

  await page.mouse.click(marker.x + marker.width / 2 + 12, marker.y + marker.height / 2);

  await expect(getControl(page, 'Delete session')).toBeVisible();
  await expect(getText(page, '2.34')).toBeVisible();
});

test('scrolling reaches the oldest session of a history of several pages', async ({ page }) => {
  await openApp(page, { sample: 70 });
  await storeSessions(page, [buildRhythm({ startedAt: Date.UTC(2020, 5, 3, 12) })]);
  await openTab(page, 'Analysis');
  await getText(page, 'Level over time').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getText(page, 'Week of 1 June 2020').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test.describe('in Madrid', () => {
  test.use({ timezoneId: 'Europe/Madrid' });

  test('a session at 23:30 UTC on 31 December is shown on 1 January', async ({ page }) => {
    await openApp(page);
    await storeSessions(page, [buildRun({ startedAt: Date.parse('2024-12-31T23:30Z') })]);

    await openTab(page, 'Analysis');

    await expect(getControl(page, /^Run · 2\.00 km · 1 Jan 2025 · /)).toBeVisible();
  });

  test('a session at 23:30 UTC on a Sunday is grouped under the next week', async ({ page }) => {
    await openApp(page);
    await storeSessions(page, [buildRun({ startedAt: Date.parse('2025-01-05T23:30Z') })]);

    await openTab(page, 'Analysis');

    await expect(getText(page, 'Week of 6 January 2025')).toBeVisible();
  });
});
