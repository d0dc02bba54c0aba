import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';

import { getText, openApp, openTab, pressControl, restartApp } from './support/app';

const OFFLINE_RUN = readFileSync('fixtures/sync/offline-run.json', 'utf8');

/** Delivers the Swift core's message, and waits until the phone has acknowledged it. */
async function deliverOfflineRun(page: Page) {
  await page.evaluate((json) => {
    const { module } = globalThis.turnline.fakes.watch;
    module.setConnection('reachable');
    module.receiveMessage(json);
  }, OFFLINE_RUN);
  await page.waitForFunction('turnline.fakes.watch.module.storage.inbox.size === 0');
}

function getWatchRuns(page: Page) {
  return page.getByLabel(/^Run · .* · Watch$/).filter({ visible: true });
}

test('acceptance 10: an offline watch run that is delivered twice is listed once', async ({
  page,
}) => {
  await openApp(page, { watch: 'waiting' });
  await openTab(page, 'Analysis');
  await expect(getText(page, 'No sessions yet')).toBeVisible();

  await deliverOfflineRun(page);
  await deliverOfflineRun(page);

  await expect(getWatchRuns(page)).toHaveCount(1);
});

test('a watch run that is delivered again after a restart is listed once', async ({ page }) => {
  await openApp(page, { watch: 'waiting' });
  await deliverOfflineRun(page);
  await restartApp(page);
  await deliverOfflineRun(page);

  await openTab(page, 'Analysis');
  await expect(getWatchRuns(page)).toHaveCount(1);
});

test('a record that a full disk rejected arrives with Sync now', async ({ page }) => {
  await openApp(page, { watch: 'queued', faults: 'diskFull' });
  await openTab(page, 'Settings');
  await expect(getText(page, 'Sync failed')).toBeVisible();

  await page.evaluate('turnline.fakes.faults.clear()');
  await pressControl(page, 'Sync now');

  await expect(getText(page, 'Last synced')).toBeVisible();
  await openTab(page, 'Analysis');
  await expect(getWatchRuns(page)).toHaveCount(1);
});
