import { buildCalibration } from '../../dev/sample/records';
import {
  advanceClock,
  createTestServices,
  createTestStores,
  flushPromises,
  type TestOptions,
} from '../../dev/testing/testServices';
import { DAY_MS } from '../domain/calendar';
import { selectStepCounter } from './calibrationStore';

/** The lead-in, the count and the sensor's delay. */
const STAGE_MS = 53_000;

async function beginCalibration(options: TestOptions = {}) {
  const services = await createTestServices(options);
  const stores = await createTestStores(services);
  const { getState } = stores.calibration;
  await getState().beginCalibration([9, 12]);
  await flushPromises();

  async function runStage(durationMs = STAGE_MS): Promise<void> {
    getState().startStage();
    await advanceClock(services.clock, durationMs);
  }

  async function measureStages(): Promise<void> {
    for (const cadenceSpm of [158, 170]) {
      await runStage();
      getState().confirmCadence(cadenceSpm);
    }
  }
  return { services, stores, getState, runStage, measureStages };
}

describe('counting steps', () => {
  it.each([
    ['available', 160],
    ['android', 160],
    ['androidBatches', null],
    ['denied', null],
    ['missing', null],
  ] as const)('with the %s pedometer gives %s', async (pedometer, sensorCadenceSpm) => {
    const { getState, runStage } = await beginCalibration({ pedometer });
    await runStage();
    expect(getState().flow?.phase).toEqual({ type: 'review', sensorCadenceSpm });
  });

  it('falls back to manual entry when the query fails', async () => {
    const { services, getState, runStage } = await beginCalibration();
    services.pedometer.queryStepCount = () => Promise.reject(new Error('Query failed'));
    await runStage();
    expect(getState().flow?.phase).toEqual({ type: 'review', sensorCadenceSpm: null });
  });

  it('asks the user to count after the sensor has failed once', async () => {
    const { getState, runStage } = await beginCalibration({ pedometer: 'androidBatches' });
    await runStage();
    expect(selectStepCounter(getState())).toBe('unreliable');
  });

  it('interrupts a stage whose end passed while the app was suspended', async () => {
    const { services, getState, runStage } = await beginCalibration();
    await runStage(25_000);
    services.clock.suspend(60_000);
    expect(getState().flow?.phase).toEqual({ type: 'ready', wasInterrupted: true });
  });
});

describe('cues', () => {
  it('are three ticks, a start sound and an end sound, even with practice beeps off', async () => {
    const { services, stores, runStage } = await beginCalibration();
    await stores.settings.getState().updateSettings({ beepsEnabled: false });
    await runStage();
    expect(services.audio.playedSounds.join()).toBe('countdown,countdown,countdown,work,end');
  });

  it('mark the start and the end exactly 30 s apart', async () => {
    const { services, runStage } = await beginCalibration();
    await runStage();
    expect(services.haptics.signalTimesMs).toEqual([20_000, 50_000]);
  });

  it('stop when the stage is stopped', async () => {
    const { services, getState, runStage } = await beginCalibration();
    await runStage(5000);
    getState().redoStage(0);
    await advanceClock(services.clock, STAGE_MS);
    expect(services.audio.playedSounds).toEqual([]);
  });

  it('are reported when they cannot play', async () => {
    const { services, getState, runStage } = await beginCalibration();
    services.audio.isFailing = true;
    await runStage(21_000);
    expect(getState().hasSoundFailed).toBe(true);
  });
});

describe('pace', () => {
  it('is live during the lead-in', async () => {
    const { getState, runStage } = await beginCalibration();
    await runStage(15_000);
    expect(getState().currentSpeedKmh).toBeCloseTo(12, 1);
  });

  it('is averaged over the count and not the lead-in', async () => {
    const { services, getState, runStage } = await beginCalibration();
    services.location.setSpeedKmh(6);
    await runStage(12_000);
    services.location.setSpeedKmh(10);
    await advanceClock(services.clock, STAGE_MS - 12_000);
    expect(getState().averageSpeedKmh).toBeCloseTo(10, 0);
  });

  it.each(['denied', 'noFix', 'weakSignal'] as const)(
    'has no average with %s location',
    async (location) => {
      const { getState, runStage } = await beginCalibration({ location });
      await runStage();
      expect(getState().averageSpeedKmh).toBeNull();
    },
  );

  it('releases GPS in the background', async () => {
    const { services } = await beginCalibration();
    services.appState.setForeground(false);
    await flushPromises();
    expect(services.location.isWatching()).toBe(false);
  });

  it('releases GPS when the calibration is closed', async () => {
    const { services, getState } = await beginCalibration();
    getState().closeCalibration();
    await flushPromises();
    expect(services.location.isWatching()).toBe(false);
  });
});

describe('saving', () => {
  it('stores the confirmed cadence of each speed', async () => {
    const { stores, getState, measureStages } = await beginCalibration();
    await measureStages();
    await getState().saveCalibration();
    expect(stores.userData.getState().calibration?.points).toEqual([
      { speedKmh: 9, cadenceSpm: 158 },
      { speedKmh: 12, cadenceSpm: 170 },
    ]);
  });

  it('replaces a calibration that is dated in the future', async () => {
    const { services, stores, getState, measureStages } = await beginCalibration();
    const createdAt = services.clock.getWallTimeMs() + DAY_MS;
    const previous = buildCalibration({ device: 'watch', createdAt, updatedAt: createdAt });
    await stores.userData.getState().saveCalibration(previous);
    await measureStages();
    await getState().saveCalibration();
    expect(stores.userData.getState().calibration?.device).toBe('phone');
  });

  it('keeps the previous calibration when the flow is closed', async () => {
    const { stores, getState, measureStages } = await beginCalibration();
    const previous = buildCalibration();
    await stores.userData.getState().saveCalibration(previous);
    await measureStages();
    getState().closeCalibration();
    expect(stores.userData.getState().calibration).toEqual(previous);
  });

  it('keeps the result when the write fails', async () => {
    const { services, getState, measureStages } = await beginCalibration();
    await measureStages();
    services.faults.add('diskFull');
    await expect(getState().saveCalibration()).rejects.toThrow('SQLITE_FULL');
    expect(getState().flow?.phase.type).toBe('result');
  });

  it('opens no flow when closed while the permission prompts are pending', async () => {
    const { getState } = await beginCalibration();
    const pendingBegin = getState().beginCalibration([9, 12]);
    getState().closeCalibration();
    await pendingBegin;
    expect(getState().flow).toBeNull();
  });
});
