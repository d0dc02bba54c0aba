import type { Page } from '@playwright/test';

import { getText, openTab, pressControl } from '../support/app';
import { defineScene } from '../support/scenes';

const STATUS_TITLES = {
  unsupported: 'Needs an iPhone',
  notPaired: 'No watch paired',
  notInstalled: 'Not installed on your watch',
  waiting: 'Waiting for your watch',
  synced: 'Last synced',
  rejected: '1 record needs an update',
  failed: 'Sync failed',
};

async function openSettings(page: Page, expectedText: string | RegExp) {
  await openTab(page, 'Settings');
  await getText(page, expectedText).waitFor();
}

for (const [watch, title] of Object.entries(STATUS_TITLES)) {
  defineScene(`sync-${watch}`, { url: { watch } }, (page) => openSettings(page, title));
}

defineScene('sync-pending-changes', { url: { watch: 'queued' } }, async (page) => {
  await openSettings(page, 'Last synced');
  await page.evaluate(async () => {
    const { fakes, stores } = globalThis.turnline;
    const { read, deleteSession } = stores.userData.getState();
    fakes.watch.module.setConnection('unreachable');
    const sql = 'SELECT id, device, updated_at AS updatedAt FROM sessions';
    for (const session of await read((connection) => connection.getAllAsync(sql, []))) {
      await deleteSession(session);
    }
  });
  await pressControl(page, 'Sync now');
  await getText(page, /out of reach/).waitFor();
});
