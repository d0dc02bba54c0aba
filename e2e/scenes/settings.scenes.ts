import type { Page } from '@playwright/test';

import { getControl, getText, openTab, pressControl, setFault } from '../support/app';
import { deleteAllData, exportBackup, openDataScreen, pickBackup } from '../support/backup';
import { defineScene } from '../support/scenes';

const SAMPLE = { url: { sample: 21 } };
const SAMPLE_OVERLAY = { ...SAMPLE, isFixedHeight: true };

async function openSettingsPage(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressControl(page, new RegExp(`^${title} · `));
}

async function writeBugReport(page: Page) {
  await openSettingsPage(page, 'Support');
  await pressControl(page, 'Bug');
  await getControl(page, 'Your message').fill('The beeps stopped at level 6 when I got a call.');
}

async function previewBackupOnEmptyPhone(page: Page) {
  await openDataScreen(page);
  const text = await exportBackup(page);
  await deleteAllData(page);
  await getText(page, 'All data deleted').waitFor();
  await pickBackup(page, text);
  await getText(page, 'Restore this backup?').waitFor();
}

defineScene('settings', { url: { goal: 'gb-scottish-fire' } }, (page) => openTab(page, 'Settings'));

defineScene('settings-beep-failed', {}, async (page) => {
  await openTab(page, 'Settings');
  await page.evaluate('turnline.fakes.audio.isFailing = true');
  await pressControl(page, 'Play a beep');
  await getText(page, 'The beep did not play').waitFor();
});

defineScene('support', {}, writeBugReport);

defineScene('support-invalid', {}, async (page) => {
  await openSettingsPage(page, 'Support');
  await pressControl(page, 'Open in mail app');
  await getText(page, 'Write your message first.').waitFor();
});

for (const [fault, title] of [
  ['offline', 'Needs connection.'],
  ['noMailApp', 'Copied to the clipboard'],
]) {
  defineScene(`support-${fault}`, { url: { faults: fault }, isFixedHeight: true }, async (page) => {
    await writeBugReport(page);
    await pressControl(page, 'Open in mail app');
    await getText(page, title).waitFor();
  });
}

defineScene('data-empty', {}, openDataScreen);

defineScene('data-exported', SAMPLE, async (page) => {
  await openDataScreen(page);
  await exportBackup(page);
});

defineScene('data-export-failed', SAMPLE, async (page) => {
  await openDataScreen(page);
  await setFault(page, 'diskFull');
  await pressControl(page, 'Export');
  await getText(page, 'The backup was not made').waitFor();
});

defineScene('data-refused', SAMPLE, async (page) => {
  await openDataScreen(page);
  const text = await exportBackup(page);
  await pickBackup(page, text.replace(/"reachedShuttle":\d+/, '"reachedShuttle":40'));
  await getText(page, 'This file cannot be restored').waitFor();
});

defineScene('data-preview', SAMPLE_OVERLAY, previewBackupOnEmptyPhone);

defineScene('data-preview-deletions', SAMPLE, async (page) => {
  await openDataScreen(page);
  const backup = JSON.parse(await exportBackup(page));
  const { id, device, updatedAt } = backup.sessions.pop().session;
  backup.tombstones.push({ id, device, deletedAt: updatedAt });
  await pickBackup(page, JSON.stringify(backup));
  await getText(page, 'Restore this backup?').waitFor();
});

defineScene('data-preview-nothing-new', SAMPLE_OVERLAY, async (page) => {
  await openDataScreen(page);
  await pickBackup(page, await exportBackup(page));
  await getText(page, 'Nothing new to restore').waitFor();
});

defineScene('data-restore-failed', SAMPLE, async (page) => {
  await previewBackupOnEmptyPhone(page);
  await setFault(page, 'diskFull');
  await pressControl(page, 'Restore');
  await getText(page, 'The backup was not restored').waitFor();
});

defineScene('data-restored', SAMPLE, async (page) => {
  await previewBackupOnEmptyPhone(page);
  await pressControl(page, 'Restore');
  await getText(page, 'Backup restored').waitFor();
});

defineScene('data-delete-confirmation', SAMPLE_OVERLAY, async (page) => {
  await openDataScreen(page);
  await pressControl(page, 'Delete all data');
});

defineScene('data-deleted', SAMPLE, async (page) => {
  await openDataScreen(page);
  await deleteAllData(page);
  await getText(page, 'All data deleted').waitFor();
});

defineScene('about', {}, (page) => openSettingsPage(page, 'About'));

defineScene('licences', { isFixedHeight: true }, async (page) => {
  await openSettingsPage(page, 'About');
  await pressControl(page, /^Licences · /);
});

defineScene('licence-text', { isFixedHeight: true }, async (page) => {
  await openSettingsPage(page, 'About');
  await pressControl(page, /^Licences · /);
  await pressControl(page, /^Ionicons · /);
  await getText(page, /^Permission is hereby granted/).waitFor();
});
