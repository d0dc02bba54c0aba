import { RISING_WORKOUT, startBeeps } from '../../dev/testing/beepSessions';
import { createStoreHarness, type StoreHarness } from '../../dev/testing/storeHarness';

const OPEN_REQUEST = { workout: { mode: 'open' }, haptic: 'off', practiceId: null } as const;

describe('a run requested during Beep Rhythm', () => {
  it('leaves the rhythm live', async () => {
    const { stores } = await startBeeps(RISING_WORKOUT);

    stores.run.getState().startRun(OPEN_REQUEST);

    expect(stores.recording.getState().phase).toEqual({ status: 'live', kind: 'beepRhythm' });
  });
});

describe('a run that starts while the audio of a test loads', () => {
  let harness: StoreHarness;

  beforeEach(async () => {
    harness = await createStoreHarness();
    const testStart = harness.stores.beep.getState().startTest();
    harness.stores.run.getState().startRun(OPEN_REQUEST);
    await Promise.allSettled([testStart]);
  });

  it('stays live', () => {
    expect(harness.stores.recording.getState().phase).toEqual({ status: 'live', kind: 'run' });
  });

  it('means that the test never plays', () => {
    expect(harness.services.audio.playbacks[0].playPositionsS).toEqual([]);
  });
});
