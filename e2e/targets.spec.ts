import { expect, test } from '@playwright/test';

import { getControl, getText, openApp, pressControl } from './support/app';
import { getProfileRows, openProfile, searchProfiles } from './support/targets';

test.beforeEach(({ page }) => openApp(page));

async function filterSpanishWomen(page) {
  await pressControl(page, 'Country');
  await pressControl(page, 'Spain');
  await pressControl(page, 'Sex');
  await pressControl(page, 'Women');
  await searchProfiles(page, 'mossos');
}

test('acceptance 2: filters and search list only the matching profiles', async ({ page }) => {
  await filterSpanishWomen(page);

  await expect(getProfileRows(page)).toHaveText(Array(3).fill(/Mossos d'Esquadra.*Women/));
});

test('acceptance 2: Clear restores every profile', async ({ page }) => {
  await filterSpanishWomen(page);

  await pressControl(page, 'Clear');
  await searchProfiles(page, ' ');

  await expect(getText(page, '135 profiles')).toBeVisible();
});

test('acceptance 3: a search with no hits leads to a prefilled mail', async ({ page }) => {
  await searchProfiles(page, 'Ertzaintza');
  await getText(page, 'No matching profile').waitFor();

  await pressControl(page, 'Request this profile');
  await getControl(page, 'Role').fill('Agente');
  await getControl(page, 'Country').fill('España');
  await pressControl(page, 'Shuttle run');
  await getControl(page, 'Source link (optional)').fill('BOPV 12 & annex');
  await pressControl(page, 'Open in mail app');

  await expect(page.getByTestId('dialog')).toContainText(
    'Organization: Ertzaintza Role: Agente Country: España Test type: Shuttle run Source: BOPV 12 & annex',
  );
});

test('acceptance 4: a profile with a protocol shows its benchmark', async ({ page }) => {
  await openProfile(page, 'scottish fire');

  await expect(getText(page, 'As a normal run').locator('../..')).toContainText(
    '1,380metres8:10time5:55min/km',
  );
});

test('acceptance 5: a practice is prefilled from its profile', async ({ page }) => {
  await openProfile(page, 'scottish fire');

  await pressControl(page, 'Build custom practice');

  await expect(getControl(page, 'Speed')).toHaveValue('12');
});

test('acceptance 5: a speed of 30 is rejected with a message', async ({ page }) => {
  await openProfile(page, 'scottish fire');
  await pressControl(page, 'Build custom practice');

  await getControl(page, 'Speed').fill('30');
  await pressControl(page, 'Save practice');

  await expect(getText(page, 'Enter a speed from 4 to 25 km/h.')).toBeVisible();
});

test('leaving a changed form asks first and keeps the input', async ({ page }) => {
  await openProfile(page, 'scottish fire');
  await pressControl(page, 'Build custom practice');
  await getControl(page, 'Name').fill('Hill repeats');

  await pressControl(page, /back$/);
  await pressControl(page, 'Keep editing');

  await expect(getControl(page, 'Name')).toHaveValue('Hill repeats');
});

test.describe('with a GENERAL goal', () => {
  test.beforeEach(async ({ page }) => {
    await openProfile(page, 'mossos');
    await pressControl(page, 'Set as goal');
    await pressControl(page, 'Save goal');
  });

  test('acceptance 9: Formal Test is disabled with its reason', async ({ page }) => {
    await expect(getControl(page, 'Formal Test · Needs EXACT timing')).toBeDisabled();
  });

  test('a personal goal on the standard test enables Formal Test', async ({ page }) => {
    await pressControl(page, 'Set a personal goal on that test');
    await pressControl(page, 'Save goal');

    await expect(getControl(page, 'Formal Test · Marked 20 m lane')).toBeEnabled();
  });
});
