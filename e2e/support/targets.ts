import type { Page } from '@playwright/test';

import { getControl } from './app';

export function getProfileRows(page: Page) {
  return page.getByRole('button', { name: / · (EXACT|EXACTO|GENERAL)$/ });
}

export async function searchProfiles(page: Page, query: string) {
  await getControl(page, 'Search profiles').fill(query);
}

/** Opens the first profile that matches `query`. */
export async function openProfile(page: Page, query: string) {
  await searchProfiles(page, query);
  await getProfileRows(page).first().click();
}
