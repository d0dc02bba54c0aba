import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';
import type { WatchScenario } from '../../../dev/fakes/watch';

async function openSettings(watch: WatchScenario) {
  const app = await renderApp({ watch });
  await openTab('Settings');
  return app;
}

test.each<[WatchScenario, string]>([
  ['unsupported', 'Needs an iPhone'],
  ['notPaired', 'No watch paired'],
  ['notInstalled', 'Not installed on your watch'],
])('%s says "%s" and offers no sync', async (scenario, title) => {
  await openSettings(scenario);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sync now')).toBeNull();
});

test('Sync now recovers from a failure', async () => {
  const { services } = await openSettings('failed');
  expect(screen.getByText('Sync failed')).toBeOnTheScreen();
  services.watch.module.isFailing = false;
  await pressControl('Sync now');
  expect(screen.getByText('Last synced')).toBeOnTheScreen();
});

test('Sync now does not claim success while the watch is unreachable', async () => {
  await openSettings('waiting');
  await pressControl('Sync now');
  expect(screen.getByText('Waiting for your watch')).toBeOnTheScreen();
  expect(screen.getByText(/out of reach/)).toBeOnTheScreen();
});

test('rejected records are reported by cause', async () => {
  await openSettings('rejected');
  expect(screen.getByText('1 record needs an update')).toBeOnTheScreen();
  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();
});
