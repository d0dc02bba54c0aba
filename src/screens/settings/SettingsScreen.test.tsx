import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { version } from '../../../package.json';

async function openSettings(): Promise<RenderedApp> {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

it.each([
  ['Imperial', { units: 'imperial' }],
  [/^Beeps in practice/, { beepsEnabled: false }],
  [/^Spoken levels/, { spokenLevelsEnabled: false }],
  ['50%', { volume: 0.5 }],
  ['Light', { hapticStrength: 'light' }],
])('stores the choice %s', async (label, expectedSettings) => {
  const { stores } = await openSettings();

  await pressControl(label);

  expect(stores.settings.getState().settings).toMatchObject(expectedSettings);
});

it('says when a choice could not be stored, and shows the previous one', async () => {
  const { services } = await openSettings();
  services.faults.add('diskFull');

  await pressControl('Imperial');

  expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Metric')).toBeChecked();
});

it('plays the test beep at the chosen volume', async () => {
  const { services } = await openSettings();
  const playSound = jest.spyOn(services.audio, 'playSound');

  await pressControl('25%');
  await pressControl('Play a beep');

  expect(playSound).toHaveBeenCalledWith('shuttle', 0.25);
});

it.each([version, 'No pass is guaranteed'])('shows "%s" in About', async (expectedText) => {
  await openSettings();

  await pressControl(/^About · /);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the licence of a font', async () => {
  await openSettings();

  await pressControl(/^About · /);
  await pressControl(/^Licences · /);
  await pressControl(/^Figtree · /);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
