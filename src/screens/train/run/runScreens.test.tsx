import { screen } from '@testing-library/react-native';

import type { LocationScenario } from '../../../../dev/fakes/location';
import { buildPractice } from '../../../../dev/sample/records';
import {
  advanceTime,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
  type RenderedApp,
} from '../../../../dev/testing/renderApp';
import { COUNTDOWN_S } from '../../../domain/audio/cueTrack';

const COUNTDOWN_MS = COUNTDOWN_S * 1000;

async function openRunSetup(location: LocationScenario, goal?: string): Promise<RenderedApp> {
  const app = await renderApp({ location, goal });
  await openTab('Train');
  await pressControl(/^Run · /);
  return app;
}

/** Starts 6 × 60 s at 12 km/h with one tap, and waits for the end of the countdown. */
async function startPractice(): Promise<RenderedApp> {
  const practice = buildPractice({ haptic: 'quick' });
  const app = await renderApp({
    seed: ({ userData }) => userData.getState().savePractice(practice),
  });
  await openTab('Train');
  await pressControl(`Start ${practice.name}`);
  await advanceTime(app, 1000);
  await advanceTime(app, COUNTDOWN_MS);
  return app;
}

describe('run setup', () => {
  it('explains the location request before the system asks', async () => {
    const { services } = await openRunSetup('firstUse');
    expect(screen.getByText('Measure your run with GPS')).toBeOnTheScreen();
    expect(await services.location.getAccess()).toBe('undetermined');
  });

  it('looks for a signal once access is granted', async () => {
    await openRunSetup('firstUse');
    await pressControl('Continue');
    expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location is not allowed'],
    ['servicesOff', 'Location is off'],
    ['approximate', 'Location is approximate'],
  ] as const)('explains %s location', async (location, title) => {
    await openRunSetup(location);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it.each(['denied', 'servicesOff', 'approximate'] as const)(
    'links to the settings with %s location',
    async (location) => {
      const { services } = await openRunSetup(location);

      await pressControl('Open Settings');

      expect(services.location.getSettingsOpenCount()).toBe(1);
    },
  );

  it('offers the workouts of the active goal', async () => {
    const app = await openRunSetup('good', 'gb-scottish-fire');
    await advanceTime(app, 1000);
    await pressControl(/^Steady run/);
    await pressControl('Start run');
    expect(app.stores.run.getState().workout).toMatchObject({ mode: 'steady', workS: 490 });
  });

  it('turns GPS off when the countdown is cancelled', async () => {
    const { services } = await openRunSetup('good');
    await pressControl('Start anyway');
    await pressControl('Cancel');
    expect(services.location.isWatching()).toBe(false);
  });
});

describe('live run', () => {
  it('counts down the phase', async () => {
    await advanceTime(await startPractice(), 22_000);
    expect(screen.getByText('Work · 1 of 6')).toBeOnTheScreen();
    expect(screen.getByText('0:38')).toBeOnTheScreen();
  });

  it('compares the pace with the target', async () => {
    const app = await startPractice();
    app.services.location.setSpeedKmh(10);
    await advanceTime(app, 20_000);
    expect(screen.getByLabelText('Pace · 6:00 min/km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Slower')).toBeOnTheScreen();
  });

  it('silences the haptic guide during a pause', async () => {
    const app = await startPractice();
    await advanceTime(app, 3000);
    await pressControl('Pause');
    const pulseCount = app.services.haptics.pulses.length;
    await advanceTime(app, 3000);
    expect(pulseCount).toBeGreaterThan(0);
    expect(app.services.haptics.pulses).toHaveLength(pulseCount);
  });

  it('explains a lost signal', async () => {
    const app = await startPractice();
    app.services.location.setScenario('noFix');
    await advanceTime(app, 12_000);
    expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  });

  it('goes on when the question after Stop is cancelled', async () => {
    const app = await startPractice();
    await pressControl('Stop');
    await pressInDialog('Cancel');
    await advanceTime(app, 10_000);
    expect(screen.getByLabelText('0:10 time')).toBeOnTheScreen();
  });
});
