import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp, type RenderedApp } from '../../../dev/testing/renderApp';
import { version } from '../../../package.json';

async function openSettings(): Promise<RenderedApp> {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('stores each choice', async () => {
  const { stores } = await openSettings();

  for (const label of ['Imperial', /^Beeps in practice/, /^Spoken levels/, '50%', 'Light']) {
    await press(label);
  }

  expect(stores.settings.getState().settings).toMatchObject({
    units: 'imperial',
    beepsEnabled: false,
    spokenLevelsEnabled: false,
    volume: 0.5,
    hapticStrength: 'light',
  });
});

it('says when a choice could not be stored, and shows the previous one', async () => {
  const { services } = await openSettings();
  jest.spyOn(console, 'warn').mockImplementation();
  services.faults.add('diskFull');

  await press('Imperial');

  expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Metric')).toBeChecked();
});

it('plays the test beep at the chosen volume', async () => {
  const { services } = await openSettings();
  const playSound = jest.spyOn(services.audio, 'playSound');

  await press('25%');
  await press('Play a beep');

  expect(playSound).toHaveBeenCalledWith('shuttle', 0.25);
});

it('gives the version and guarantees no pass in About', async () => {
  await openSettings();

  await press(/^About · /);

  expect(screen.getByText(version)).toBeOnTheScreen();
  expect(screen.getByText('No pass is guaranteed')).toBeOnTheScreen();
});

it('opens the licence of a font', async () => {
  await openSettings();

  await press(/^About · /);
  await press(/^Licences · /);
  await press(/^Figtree · /);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
