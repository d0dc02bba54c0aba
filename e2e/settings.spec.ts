import { expect, test, type Page } from '@playwright/test';

import { getControl, getText, openApp, openTab, pressControl, restartApp } from './support/app';
import { deleteAllData, exportBackup, openDataScreen, pickBackup } from './support/backup';

/** Every point of a sample route has this longitude. */
const SAMPLE_LONGITUDE = '-3.19]';

/** Returns the bytes of every file in the browser's storage for SQLite, as one string. */
function readDatabaseFiles(page: Page): Promise<string> {
  return page.evaluate(async () => {
    async function readEntry(handle): Promise<string> {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Array.fromAsync(handle.values(), readEntry)).join('');
    }
    return readEntry(await navigator.storage.getDirectory());
  });
}

async function writeSupportMessage(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, /^Support · /);
  await pressControl(page, 'Suggestion');
  await getControl(page, 'Your message').fill('Add the Yo-Yo test.');
  await pressControl(page, 'Open in mail app');
}

test('imperial units apply on the other screens and after a restart', async ({ page }) => {
  await openApp(page, { sample: 21 });
  await openTab(page, 'Train');
  await expect(getText(page, /6 × 1:00 at 5:00 min\/km/)).toBeVisible();

  await openTab(page, 'Settings');
  await pressControl(page, 'Imperial');
  await openTab(page, 'Train');
  await expect(getText(page, /6 × 1:00 at 8:03 min\/mi/)).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Analysis');
  await expect(getText(page, /^\d+\.\d\d mi$/)).toBeVisible();
});

test('the language changes at once and lasts across a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');

  await pressControl(page, 'Español');
  await expect(getText(page, 'Unidades')).toBeVisible();

  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'Entrenar' })).toBeVisible();
});

test('support opens the composer with the topic and the message', async ({ page }) => {
  await openApp(page);

  await writeSupportMessage(page);

  await expect(page.getByTestId('dialog')).toContainText('Turnline: Suggestion');
  await expect(page.getByTestId('dialog')).toContainText('Add the Yo-Yo test.');
});

test('support copies the message when there is no mail app', async ({ page }) => {
  await openApp(page, { faults: 'noMailApp' });

  await writeSupportMessage(page);

  await expect(getText(page, 'Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain('Add the Yo-Yo test.');
});

test('a history survives export, delete all and restore', async ({ page }) => {
  await openApp(page, { sample: 21 });
  await openDataScreen(page);
  const text = await exportBackup(page);

  await deleteAllData(page);
  await expect(getText(page, 'All data deleted')).toBeVisible();
  await openTab(page, 'Analysis');
  await expect(getText(page, 'No sessions yet')).toBeVisible();

  await openTab(page, 'Settings');
  await pickBackup(page, text);
  await expect(getText(page, '12 new')).toBeVisible();
  await pressControl(page, 'Restore');
  await expect(getText(page, 'Backup restored')).toBeVisible();

  expect(await exportBackup(page)).toBe(text);
});

test('delete all leaves no route in the stored files', async ({ page }) => {
  await openApp(page, { sample: 21 });
  await openDataScreen(page);
  expect(await readDatabaseFiles(page)).toContain(SAMPLE_LONGITUDE);

  await deleteAllData(page);
  await expect(getText(page, 'All data deleted')).toBeVisible();

  expect(await readDatabaseFiles(page)).not.toContain(SAMPLE_LONGITUDE);
});

test('a damaged backup is refused with its cause', async ({ page }) => {
  await openApp(page, { sample: 21 });
  await openDataScreen(page);
  const text = await exportBackup(page);

  await pickBackup(page, text.slice(0, -100));

  await expect(getText(page, /^It is damaged or incomplete\./)).toBeVisible();
  await expect(getControl(page, '21 sessions')).toBeVisible();
});
