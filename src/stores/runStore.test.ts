import { buildGoal } from '../../dev/sample/records';
import {
  advanceSeconds,
  findOfferedCheckpoint,
  listSavedRuns,
  startWorkout,
  stopAndReadRun,
} from '../../dev/testing/runHarness';
import {
  createStoreHarness,
  restartProcess,
  type StoreHarness,
} from '../../dev/testing/storeHarness';
import { flushPromises, type TestOptions } from '../../dev/testing/testServices';
import { HOUR_MS } from '../domain/calendar';
import { sessionSchema } from '../domain/session';

const OPEN_REQUEST = { workout: { mode: 'open' }, haptic: 'off', practiceId: null } as const;

async function startOpenRun(options: TestOptions = {}): Promise<StoreHarness> {
  return startWorkout(await createStoreHarness(options));
}

describe('recording', () => {
  it('saves an eligible run without its countdown', async () => {
    const harness = await startOpenRun();
    await advanceSeconds(harness, 360);
    expect(sessionSchema.parse(await stopAndReadRun(harness))).toMatchObject({
      durationS: 360,
      distanceM: 1200,
      gpsQuality: 'good',
      eligible: true,
    });
  });

  it('links the run to the active goal', async () => {
    const harness = await createStoreHarness();
    const goal = buildGoal();
    await harness.stores.userData.getState().saveGoal(goal);
    await startWorkout(harness);
    expect((await stopAndReadRun(harness))?.goalId).toBe(goal.id);
  });

  it('counts neither time nor movement during a pause', async () => {
    const harness = await startOpenRun();
    await advanceSeconds(harness, 30);
    harness.stores.run.getState().setPaused(true);
    await advanceSeconds(harness, 60);
    harness.stores.run.getState().setPaused(false);
    await advanceSeconds(harness, 30);
    expect(await stopAndReadRun(harness)).toMatchObject({ durationS: 60, distanceM: 200 });
  });

  it('saves nothing when the countdown is cancelled', async () => {
    const harness = await createStoreHarness();
    harness.stores.run.getState().startRun(OPEN_REQUEST);
    await advanceSeconds(harness, 3);
    await harness.stores.run.getState().cancelRun();
    expect(await listSavedRuns(harness)).toEqual([]);
    expect(findOfferedCheckpoint(await restartProcess(harness))).toBeNull();
  });

  it('ignores a second start while a run is live', async () => {
    const harness = await startOpenRun();
    await advanceSeconds(harness, 30);
    harness.stores.run.getState().startRun(OPEN_REQUEST);
    expect((await stopAndReadRun(harness))?.durationS).toBe(30);
  });

  it('keeps a run whose save failed for a retry', async () => {
    const harness = await startOpenRun();
    await advanceSeconds(harness, 30);
    harness.services.faults.add('diskFull');
    await harness.stores.run.getState().stopRun();
    expect(harness.stores.recording.getState().phase).toMatchObject({
      status: 'saveFailed',
      record: { session: { durationS: 30, distanceM: 100 } },
    });
  });
});

describe('time', () => {
  it('includes device sleep in the background', async () => {
    const harness = await startOpenRun({ location: 'denied' });
    harness.services.appState.setForeground(false);
    harness.services.clock.shiftWallTime(600_000);
    harness.services.appState.setForeground(true);
    expect((await stopAndReadRun(harness))?.durationS).toBe(600);
  });

  it.each([HOUR_MS, -HOUR_MS])('ignores a clock adjustment of %i ms', async (offsetMs) => {
    const harness = await startOpenRun();
    await advanceSeconds(harness, 30);
    harness.services.clock.shiftWallTime(offsetMs);
    await advanceSeconds(harness, 30);
    expect(await stopAndReadRun(harness)).toMatchObject({ durationS: 60, distanceM: 200 });
  });

  it('loses no time while JavaScript is suspended', async () => {
    const harness = await startOpenRun();
    harness.services.clock.suspend(90_000);
    expect(harness.stores.run.getState().activeS).toBe(90);
  });
});

describe('GPS', () => {
  it.each(['denied', 'servicesOff', 'approximate', 'noFix'] as const)(
    'records time only, and says why, when the status is %s',
    async (location) => {
      const harness = await startOpenRun({ location });
      await advanceSeconds(harness, 30);
      expect(harness.stores.run.getState().gpsStatus).toBe(location);
      expect(await stopAndReadRun(harness)).toMatchObject({
        durationS: 30,
        distanceM: null,
        gpsQuality: 'none',
        eligible: false,
      });
    },
  );

  it('keeps the time running when the signal is lost', async () => {
    const harness = await startOpenRun({ location: 'signalLoss' });
    await advanceSeconds(harness, 50);
    expect(harness.stores.run.getState()).toMatchObject({ gpsStatus: 'lost', activeS: 50 });
  });

  it('starts measuring when access is granted in the settings during a run', async () => {
    const harness = await startOpenRun({ location: 'denied' });
    harness.services.appState.setForeground(false);
    harness.services.location.setScenario('good');
    harness.services.appState.setForeground(true);
    await flushPromises();
    await advanceSeconds(harness, 31);
    expect((await stopAndReadRun(harness))?.distanceM).toBe(100);
  });

  it('reports updates that the system refused to start', async () => {
    const harness = await createStoreHarness();
    jest.spyOn(harness.services.location, 'watchFixes').mockRejectedValueOnce(new Error('Refused'));
    await startWorkout(harness);
    expect(harness.stores.run.getState().gpsStatus).toBe('failed');
  });

  it('starts when Location is turned on without leaving the app', async () => {
    const harness = await createStoreHarness({ location: 'servicesOff' });
    harness.stores.run.getState().previewGps();
    await flushPromises();
    harness.services.location.setScenario('good');
    await advanceSeconds(harness, 2);
    expect(harness.services.location.isWatching()).toBe(true);
  });

  it('stays on in the background during a run', async () => {
    const harness = await startOpenRun();
    harness.services.appState.setForeground(false);
    await flushPromises();
    expect(harness.services.location.isWatching()).toBe(true);
  });

  it('turns off in the background before a run', async () => {
    const { services, stores } = await createStoreHarness();
    stores.run.getState().previewGps();
    await flushPromises();
    services.appState.setForeground(false);
    await flushPromises();
    expect(services.location.isWatching()).toBe(false);
  });

  it('turns off after a run', async () => {
    const harness = await startOpenRun();
    await stopAndReadRun(harness);
    expect(harness.services.location.isWatching()).toBe(false);
  });
});
