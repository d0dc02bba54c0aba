import { readFile, writeFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

import { openTab, pressControl } from './app';

export async function openDataScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, /^Your data · /);
}

/** Presses Export and returns the text of the downloaded file. */
export async function exportBackup(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await pressControl(page, 'Export');
  return readFile(await (await download).path(), 'utf8');
}

export async function pickBackup(page: Page, text: string) {
  const path = test.info().outputPath('turnline-backup-2027-01-13.json');
  await writeFile(path, text);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (await fileChooser).setFiles(path);
}

export async function deleteAllData(page: Page) {
  await pressControl(page, 'Delete all data');
  await pressControl(page, 'Delete all');
}
