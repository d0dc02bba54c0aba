import {
  HELD_WORKOUT,
  playSeconds,
  RISING_WORKOUT,
  startBeeps,
  stopAndListSessions,
} from '../../dev/testing/beepSessions';
import {
  createStoreHarness,
  listSavedSessions,
  type StoreHarness,
} from '../../dev/testing/storeHarness';

const getPhase = ({ stores }: StoreHarness) => stores.recording.getState().phase;
const getLive = ({ stores }: StoreHarness) => stores.beep.getState().live;

describe('a Formal Test', () => {
  it('records the last completed shuttle, with the time of its beep', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 402);

    expect(await stopAndListSessions(harness)).toMatchObject([
      {
        kind: 'formalTest',
        reachedLevel: 7,
        reachedShuttle: 3,
        durationS: 398,
        interrupted: false,
      },
    ]);
  });

  it('records the end of the previous level when stopped just after a level change', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 63.5);

    expect(await stopAndListSessions(harness)).toMatchObject([
      { reachedLevel: 1, reachedShuttle: 7 },
    ]);
  });

  it('saves nothing and says so when no shuttle was completed', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 8.9);

    expect(await stopAndListSessions(harness)).toEqual([]);
    expect(getPhase(harness).status).toBe('empty');
  });

  it('ends without a message when cancelled in the countdown', async () => {
    const harness = await createStoreHarness();
    await harness.stores.beep.getState().startTest();
    await playSeconds(harness, 2);

    await stopAndListSessions(harness);

    expect(getPhase(harness).status).toBe('idle');
  });

  it('is saved once when Stopped is tapped twice', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 20);

    harness.stores.beep.getState().stopSession();

    expect(await stopAndListSessions(harness)).toHaveLength(1);
  });

  it('ends by itself at the top of the protocol', async () => {
    const harness = await startBeeps();

    await playSeconds(harness, 1323);

    expect(await listSavedSessions(harness)).toMatchObject([
      { reachedLevel: 21, reachedShuttle: 16, durationS: 1321 },
    ]);
  });

  it('uses the protocol and notation of the goal', async () => {
    const harness = await startBeeps(undefined, { goal: 'us-fitnessgram-pacer-male-15' });
    await playSeconds(harness, 10);

    expect(await stopAndListSessions(harness)).toMatchObject([
      { protocolId: 'pacer-20m', notation: 'laps' },
    ]);
  });

  it('does not start for a GENERAL goal', async () => {
    const { stores } = await createStoreHarness({ goal: 'es-mossos-46-26-minimum-male' });

    await expect(stores.beep.getState().startTest()).rejects.toThrow('needs an EXACT goal');
  });

  it('does not start while another session is live', async () => {
    const { stores } = await startBeeps(RISING_WORKOUT);

    await expect(stores.beep.getState().startTest()).rejects.toThrow('another is loading or live');
  });

  it('sounds although beeps are off in Settings', async () => {
    const { services } = await startBeeps(undefined, { settings: { beepsEnabled: false } });

    expect(services.audio.getPlayback().volume).toBe(1);
  });

  it('does not pause', async () => {
    const harness = await startBeeps();

    harness.stores.beep.getState().pauseSession();

    expect(harness.services.audio.getPlayback().getStatus().isPlaying).toBe(true);
  });

  it('keeps its result for Retry when the disk is full', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 20);
    harness.services.faults.add('diskFull');

    await stopAndListSessions(harness);

    expect(getPhase(harness)).toMatchObject({
      status: 'saveFailed',
      record: { session: { reachedLevel: 1, reachedShuttle: 2 } },
    });
  });
});

describe('Beep Rhythm', () => {
  it('records what was played and no result', async () => {
    const harness = await startBeeps({ ...RISING_WORKOUT, startLevel: 8 });
    await playSeconds(harness, 20);

    const [session] = await stopAndListSessions(harness);

    expect(session).toMatchObject({ kind: 'beepRhythm', playedShuttleCount: 3, durationS: 20 });
    expect(session).not.toHaveProperty('reachedLevel');
  });

  it('plays every repeat of a saved practice and ends after the last work phase', async () => {
    const harness = await startBeeps(HELD_WORKOUT);

    await playSeconds(harness, 242);

    expect(await listSavedSessions(harness)).toMatchObject([
      { playedShuttleCount: 30, durationS: 240 },
    ]);
  });

  it('ends a looped practice with the end sound', async () => {
    const harness = await startBeeps(HELD_WORKOUT);

    await playSeconds(harness, 242);

    expect(harness.services.audio.playedSounds).toEqual(['end']);
  });

  it('does not count paused time', async () => {
    const harness = await startBeeps(HELD_WORKOUT);
    await playSeconds(harness, 20);
    harness.stores.beep.getState().pauseSession();
    await playSeconds(harness, 300);

    expect(await stopAndListSessions(harness)).toMatchObject([{ durationS: 20 }]);
  });

  it('counts down to the unfinished shuttle on resume', async () => {
    const harness = await startBeeps(HELD_WORKOUT);
    await playSeconds(harness, 20);
    harness.stores.beep.getState().pauseSession();

    harness.stores.beep.getState().resumeSession();

    expect(getLive(harness).display).toMatchObject({
      phase: 'countdown',
      remainingS: 3,
      current: { shuttle: 4 },
    });
  });

  it('continues a recovery where it was paused', async () => {
    const harness = await startBeeps(HELD_WORKOUT);
    await playSeconds(harness, 70);
    harness.stores.beep.getState().pauseSession();

    harness.stores.beep.getState().resumeSession();

    expect(getLive(harness).display).toMatchObject({ phase: 'recovery', remainingS: 20 });
  });

  it('is silent when beeps are off in Settings, until they are switched on', async () => {
    const harness = await startBeeps(HELD_WORKOUT, { settings: { beepsEnabled: false } });
    expect(harness.services.audio.getPlayback().volume).toBe(0);

    harness.stores.beep.getState().setOutputs({ hasBeeps: true });

    expect(harness.services.audio.getPlayback().volume).toBe(1);
  });
});

describe('audio', () => {
  it.each([
    ['a test', undefined, 'doNotMix'],
    ['rising practice', RISING_WORKOUT, 'mixWithOthers'],
    ['a saved practice', HELD_WORKOUT, 'mixWithOthers'],
  ])('of %s has the right mode', async (_, workout, interruptionMode) => {
    const { services } = await startBeeps(workout);

    expect(services.audio.getPlayback().options.interruptionMode).toBe(interruptionMode);
  });

  it.each([
    ['an empty test', undefined, 1],
    ['a test', undefined, 30],
    ['a finished test', undefined, 1400],
    ['a stopped practice', HELD_WORKOUT, 30],
    ['a finished practice', HELD_WORKOUT, 300],
  ])('is released at the end of %s', async (_, workout, durationS) => {
    const harness = await startBeeps(workout);
    await playSeconds(harness, durationS);

    await stopAndListSessions(harness);

    expect(harness.services.audio.getPlayback().isReleased).toBe(true);
  });

  it('that cannot be loaded starts no session', async () => {
    const harness = await createStoreHarness();
    harness.services.audio.isFailing = true;

    await expect(harness.stores.beep.getState().startTest()).rejects.toThrow();

    expect(getPhase(harness).status).toBe('idle');
  });
});
