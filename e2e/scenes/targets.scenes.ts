import { getControl, getText, pressControl, setFault } from '../support/app';
import { defineScene } from '../support/scenes';
import { openProfile, searchProfiles } from '../support/targets';

defineScene('targets-library', { isFixedHeight: true }, (page) =>
  getText(page, 'Find the level your test asks for.').waitFor(),
);

defineScene('targets-filter-sheet', { isFixedHeight: true }, (page) =>
  pressControl(page, 'Availability'),
);

defineScene('targets-filtered', {}, async (page) => {
  await searchProfiles(page, 'tasmania');
  await pressControl(page, 'Sex');
  await pressControl(page, 'Women');
});

defineScene('targets-no-match', {}, (page) => searchProfiles(page, 'Ertzaintza'));

defineScene('targets-request-errors', {}, async (page) => {
  await searchProfiles(page, 'Ertzaintza');
  await pressControl(page, 'Request this profile');
  await pressControl(page, 'Open in mail app');
});

defineScene('targets-request-copied', { url: { faults: 'noMailApp' } }, async (page) => {
  await searchProfiles(page, 'Ertzaintza');
  await pressControl(page, 'Request this profile');
  await getControl(page, 'Role').fill('Agente');
  await pressControl(page, 'Open in mail app');
});

defineScene('profile-exact', {}, (page) => openProfile(page, 'scottish fire'));

defineScene('profile-stages', {}, (page) => openProfile(page, 'mossos women'));

defineScene('profile-group-sheet', { isFixedHeight: true }, async (page) => {
  await openProfile(page, 'usaf');
  await pressControl(page, /^Other categories/);
});

defineScene('profile-outdated', {}, (page) => openProfile(page, 'bombers'));

defineScene('profile-no-benchmark-offline', {}, async (page) => {
  await openProfile(page, 'legion');
  await setFault(page, 'offline');
  await page.getByRole('link').last().click();
});
