import { getControl, getText, press, setFault } from '../support/app';
import { defineScene } from '../support/scenes';
import { openProfile, searchProfiles } from '../support/targets';

defineScene('targets-library', { isFixedHeight: true }, (page) =>
  getText(page, 'Find the level your test asks for.').waitFor(),
);

defineScene('targets-filter-sheet', { isFixedHeight: true }, (page) => press(page, 'Availability'));

defineScene('targets-filtered', {}, async (page) => {
  await searchProfiles(page, 'tasmania');
  await press(page, 'Sex');
  await press(page, 'Women');
});

defineScene('targets-no-match', {}, (page) => searchProfiles(page, 'Ertzaintza'));

defineScene('targets-request-errors', {}, async (page) => {
  await searchProfiles(page, 'Ertzaintza');
  await press(page, 'Request this profile');
  await press(page, 'Open in mail app');
});

defineScene('targets-request-copied', { url: { faults: 'noMailApp' } }, async (page) => {
  await searchProfiles(page, 'Ertzaintza');
  await press(page, 'Request this profile');
  await getControl(page, 'Role').fill('Agente');
  await press(page, 'Open in mail app');
});

defineScene('profile-exact', {}, (page) => openProfile(page, 'scottish fire'));

defineScene('profile-stages', {}, (page) => openProfile(page, 'mossos women'));

defineScene('profile-group-sheet', { isFixedHeight: true }, async (page) => {
  await openProfile(page, 'usaf');
  await press(page, /^Other categories/);
});

defineScene('profile-outdated', {}, (page) => openProfile(page, 'bombers'));

defineScene('profile-no-benchmark-offline', {}, async (page) => {
  await openProfile(page, 'legion');
  await setFault(page, 'offline');
  await page.getByRole('link').last().click();
});
