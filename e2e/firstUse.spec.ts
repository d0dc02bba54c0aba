import { expect, test } from '@playwright/test';

import { advanceTime, getControl, getText, openApp, openTab, pressControl } from './support/app';
import { stopRun } from './support/run';
import { getProfileRows, openProfile } from './support/targets';

const MAX_TAP_COUNT = 6;

const CANDIDATES = [
  {
    name: 'a Mossos candidate in Spanish',
    locale: 'es-ES',
    searchLabel: 'Buscar perfiles',
    query: 'mossos mujeres 5 puntos',
    controls: ['Fijar objetivo', 'Guardar objetivo', /^Ritmo de pitidos ·/, 'Empezar práctica'],
    expectedText: 'Tramo 1 de 7',
  },
  {
    name: 'a UK police candidate on a 15 m lane',
    locale: 'en-GB',
    searchLabel: 'Search profiles',
    query: 'police england',
    controls: ['Set as goal', 'Save goal', 'Formal Test · Marked 15 m lane', /^Lane marked/],
    expectedText: '35 shuttles to your goal',
  },
  {
    name: 'a US Air Force member in miles and laps',
    locale: 'en-US',
    searchLabel: 'Search profiles',
    query: 'usaf women',
    controls: ['Set as goal', 'Save goal', /^Beep Rhythm ·/, 'Start practice'],
    expectedText: 'mph',
  },
];

for (const { name, locale, searchLabel, query, controls, expectedText } of CANDIDATES) {
  test(`${name} starts a session within ${MAX_TAP_COUNT} taps of first launch`, async ({
    page,
  }) => {
    await openApp(page, { locale });
    await page.evaluate(`tapCount = 0; addEventListener('pointerup', () => tapCount++, true)`);

    await pressControl(page, searchLabel);
    await page.keyboard.type(query);
    await getProfileRows(page).first().click();
    for (const label of controls) await pressControl(page, label);
    await page.waitForFunction(`turnline.stores.recording.getState().phase.status === 'live'`);
    await advanceTime(page, 7000);
    await getText(page, expectedText).waitFor();

    expect(await page.evaluate('tapCount')).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });
}

test('the app requests nothing but its own bundled files', async ({ page, baseURL }) => {
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await openApp(page, { sample: 21 });

  await pressControl(page, /^Run ·/);
  await getText(page, 'Finding GPS').waitFor();
  await advanceTime(page, 2000);
  await pressControl(page, 'Start run');
  await advanceTime(page, 30_000);
  await stopRun(page);
  await pressControl(page, 'Done');
  for (const tab of ['Analysis', 'Settings', 'Targets']) await openTab(page, tab);
  await openProfile(page, 'scottish fire');
  await getControl(page, 'Edit goal').waitFor();

  const bundledFile = new RegExp(`^GET ${baseURL}/(\\?|_expo/static/|assets/|favicon)`);
  expect(requests.filter((request) => !bundledFile.test(request))).toEqual([]);
});
