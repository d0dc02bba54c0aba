import { act, screen } from '@testing-library/react-native';

import { buildPractice } from '../../../../dev/sample/records';
import { HELD_WORKOUT } from '../../../../dev/testing/beepSessions';
import {
  advanceTime,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
  typeText,
  type RenderedApp,
} from '../../../../dev/testing/renderApp';
import { COUNTDOWN_S } from '../../../domain/audio/cueTrack';

const START_TEST = 'Lane marked, warmed up: start';
const COUNTDOWN_MS = COUNTDOWN_S * 1000;

async function openSetup(control: RegExp, goal = 'gb-scottish-fire'): Promise<RenderedApp> {
  const app = await renderApp({ goal });
  await openTab('Train');
  await pressControl(control);
  return app;
}

async function playTest(durationMs: number, goal?: string): Promise<RenderedApp> {
  const app = await openSetup(/^Formal Test · /, goal);
  await pressControl(START_TEST);
  await advanceTime(app, COUNTDOWN_MS + durationMs);
  return app;
}

async function playPractice(durationMs: number): Promise<RenderedApp> {
  const practice = buildPractice({ name: 'Turns', workout: HELD_WORKOUT, haptic: 'quick' });
  const app = await renderApp({
    seed: (stores) => stores.userData.getState().savePractice(practice),
  });
  await openTab('Train');
  await pressControl('Start Turns');
  await advanceTime(app, COUNTDOWN_MS + durationMs);
  return app;
}

describe('the Formal Test confirmation', () => {
  it('names the lane of the protocol', async () => {
    await openSetup(/^Formal Test · /, 'gb-police-officer');

    expect(screen.getByText('Mark a 15 m lane')).toBeOnTheScreen();
  });

  it('plays both beeps in the sound check', async () => {
    const { services } = await openSetup(/^Formal Test · /);

    await pressControl(/^Sound check/);

    expect(services.audio.playedSounds).toEqual(['shuttle', 'level']);
  });

  it('explains audio that cannot be prepared', async () => {
    const { services } = await openSetup(/^Formal Test · /);
    services.audio.isFailing = true;

    await pressControl(START_TEST);

    expect(screen.getByText('The beeps could not be prepared')).toBeOnTheScreen();
  });

  it('starts on the next try after the audio failed', async () => {
    const { services } = await openSetup(/^Formal Test · /);
    services.audio.isFailing = true;
    await pressControl(START_TEST);
    await pressInDialog('Close');
    services.audio.isFailing = false;

    await pressControl(START_TEST);

    expect(screen.getByLabelText('Starts in 5 · Stand at the line')).toBeOnTheScreen();
  });
});

describe('a live test', () => {
  it('returns to Train when cancelled in the countdown', async () => {
    await playTest(-2000);

    await pressControl('Cancel');

    expect(screen.getByLabelText(/^Formal Test · /)).toBeOnTheScreen();
  });

  it('shows the completed score in the notation of the goal', async () => {
    await playTest(19_000, 'us-fitnessgram-pacer-male-10');

    expect(screen.getByText('Completed 2 laps')).toBeOnTheScreen();
  });

  it('has no control that pauses or mutes it', async () => {
    await playTest(1000);

    expect(screen.queryByLabelText(/^(Pause|Beeps)$/)).toBeNull();
  });

  it('says that nothing was saved when stopped in the first shuttle', async () => {
    await playTest(4000);

    await pressControl('Stopped');

    expect(screen.getByText('Nothing to save')).toBeOnTheScreen();
  });

  it('starts again when its beeps stop in the first shuttle', async () => {
    const { services } = await playTest(4000);
    act(() => services.audio.getPlayback().interrupt());

    await pressControl('Start again');

    expect(screen.getByLabelText('Starts in 5 · Stand at the line')).toBeOnTheScreen();
  });
});

describe('Beep Rhythm', () => {
  it('rises from the typed start level', async () => {
    const app = await openSetup(/^Beep Rhythm · /);
    await typeText('Start level', ' 8 ');

    await pressControl('Start practice');
    await advanceTime(app, COUNTDOWN_MS + 7000);

    expect(screen.getByLabelText('Level 8 · Shuttle 2 of 11')).toBeOnTheScreen();
  });

  it.each(['17', '2,5'])('rejects start level %s on a protocol of 16 levels', async (text) => {
    await openSetup(/^Beep Rhythm · /, 'gb-police-officer');

    await typeText('Start level', text);

    expect(screen.getByText('Enter a whole level from 1 to 16.')).toBeOnTheScreen();
  });

  it('drives the haptic guide at the speed of the level', async () => {
    await playPractice(1000);

    expect(screen.getByText('186 steps/min')).toBeOnTheScreen();
  });

  it('sends no pulse while paused', async () => {
    const app = await playPractice(1000);
    await pressControl('Pause');
    const pulseCount = app.services.haptics.pulses.length;

    await advanceTime(app, 10_000);

    expect(app.services.haptics.pulses).toHaveLength(pulseCount);
  });

  it('asks before stopping, then shows what was played', async () => {
    await playPractice(13_000);

    await pressControl('Stop');
    await pressInDialog('Stop');

    expect(await screen.findByText('shuttles played')).toBeOnTheScreen();
  });
});
