import { advanceSeconds, startWorkout, stopAndReadRun } from '../../../dev/testing/runHarness';
import { createStoreHarness, type StoreHarness } from '../../../dev/testing/storeHarness';
import type { RunWorkout } from '../../domain/workout';

const INTERVALS: RunWorkout = {
  mode: 'intervals',
  targetSpeedKmh: 12,
  workS: 20,
  recoveryS: 10,
  repeats: 2,
};

async function startIntervals(): Promise<StoreHarness> {
  return startWorkout(await createStoreHarness({ location: 'denied' }), INTERVALS);
}

function getPlayerPositionS({ services }: StoreHarness): number {
  return services.audio.getPlayback().getStatus().positionS;
}

it('loops one repeat, mixed with other audio, also without GPS', async () => {
  const { services } = await startIntervals();
  expect(services.audio.getPlayback()).toMatchObject({
    track: { isLooped: true, durationS: 30 },
    options: { interruptionMode: 'mixWithOthers' },
    playPositionsS: [-5],
  });
});

it('signals the end of a steady workout, and keeps recording', async () => {
  const harness = await createStoreHarness();
  await startWorkout(harness, { mode: 'steady', targetSpeedKmh: 12, workS: 20 });
  await advanceSeconds(harness, 30);
  expect(harness.services.audio.getPlayback().track.cues).toContainEqual({
    sound: 'end',
    timeS: 20,
  });
  expect(harness.stores.run.getState().activeS).toBe(30);
});

it('ends the loop with the end sound after the last repeat', async () => {
  const harness = await startIntervals();
  await advanceSeconds(harness, 50);
  expect(harness.services.audio.playedSounds).toEqual(['end']);
});

it('vibrates once at each change of phase', async () => {
  const harness = await startIntervals();
  await advanceSeconds(harness, 60);
  expect(harness.services.haptics.signalTimesMs).toEqual([25_000, 35_000, 55_000]);
});

it('stands still during a pause', async () => {
  const harness = await startIntervals();
  await advanceSeconds(harness, 10);
  harness.stores.run.getState().setPaused(true);
  await advanceSeconds(harness, 30);
  harness.stores.run.getState().setPaused(false);
  await advanceSeconds(harness, 2);
  expect(getPlayerPositionS(harness)).toBe(12);
});

it.each(['interrupt', 'stall'] as const)(
  'catches up with the run after a player %s',
  async (fault) => {
    const harness = await startIntervals();
    harness.services.audio.getPlayback()[fault]();
    await advanceSeconds(harness, 10);
    expect(getPlayerPositionS(harness)).toBe(10);
  },
);

it('is silent when beeps are turned off', async () => {
  const harness = await createStoreHarness();
  await harness.stores.settings.getState().updateSettings({ beepsEnabled: false });
  await startWorkout(harness, INTERVALS);
  expect(harness.services.audio.getPlayback().volume).toBe(0);
});

it('releases audio when the run stops', async () => {
  const harness = await startIntervals();
  await stopAndReadRun(harness);
  expect(harness.services.audio.getPlayback().isReleased).toBe(true);
});

it('reports a track that failed to load, and keeps recording', async () => {
  const harness = await createStoreHarness();
  harness.services.audio.isFailing = true;
  await startWorkout(harness, INTERVALS);
  await advanceSeconds(harness, 10);
  expect(harness.stores.run.getState()).toMatchObject({ hasSoundError: true, activeS: 10 });
});
