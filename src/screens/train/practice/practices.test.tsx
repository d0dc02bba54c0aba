import { screen } from '@testing-library/react-native';

import { buildPractice } from '../../../../dev/sample/records';
import {
  pressControl,
  pressInDialog,
  renderApp,
  typeText,
} from '../../../../dev/testing/renderApp';

const getPractices = ({ stores }) => stores.userData.getState().practices;

async function openNewPractice(options) {
  const app = await renderApp({ goal: 'gb-scottish-fire', ...options });
  await pressControl('New');
  return app;
}

async function openStoredPractice(practice) {
  const app = await renderApp({
    goal: 'gb-police-officer',
    seed: ({ userData }) => userData.getState().savePractice(practice),
  });
  await pressControl(/^Edit Level 8 repeats/);
  return app;
}

it('lists a saved practice on Train', async () => {
  await openNewPractice();

  await typeText('Speed', '10,5');
  await pressControl('Save practice');

  expect(screen.getByText('6 × 1:00 at 5:43 min/km')).toBeOnTheScreen();
});

it('suggests the benchmark duration on a change to Steady', async () => {
  await openNewPractice();

  await pressControl('Steady');

  expect(screen.getByLabelText('Work')).toHaveDisplayValue('490');
});

it('keeps a typed speed on a change of mode', async () => {
  await openNewPractice();
  await typeText('Speed', '11');

  await pressControl('Steady');

  expect(screen.getByLabelText('Speed')).toHaveDisplayValue('11');
});

it('states the range in mph with imperial units', async () => {
  await openNewPractice({ locale: 'en-US' });

  await typeText('Speed', '16');
  await pressControl('Save practice');

  expect(screen.getByText('Enter a speed from 2.5 to 15.5 mph.')).toBeOnTheScreen();
});

it('rejects a Beep Rhythm speed below level 1', async () => {
  await openNewPractice();

  await pressControl('Beep Rhythm');
  await typeText('Speed', '7');
  await pressControl('Save practice');

  expect(screen.getByText('Beeps start at level 1. Enter 8 km/h or more.')).toBeOnTheScreen();
});

it('keeps the protocol of a Beep Rhythm practice that is edited under another goal', async () => {
  const practice = buildPractice();
  practice.workout = {
    ...practice.workout,
    mode: 'beepRhythm',
    protocolId: 'pacer-15m',
    exactness: 'GENERAL',
    notation: 'laps',
  };
  const app = await openStoredPractice(practice);

  await pressControl('Increase Repeats');
  await pressControl('Save practice');

  expect(getPractices(app)).toEqual([
    { ...practice, workout: { ...practice.workout, repeats: 7 } },
  ]);
});

it('deletes a practice after asking', async () => {
  const app = await openStoredPractice(buildPractice());

  await pressControl('Delete practice');
  await pressInDialog('Delete');

  expect(getPractices(app)).toEqual([]);
});
