import * as fc from 'fast-check';

import {
  HELD_WORKOUT,
  playSeconds,
  RISING_WORKOUT,
  startBeeps,
  stopAndListSessions,
} from '../../../dev/testing/beepSessions';
import {
  listSavedSessions,
  restartProcess,
  type StoreHarness,
} from '../../../dev/testing/storeHarness';
import { flushPromises } from '../../../dev/testing/testServices';
import { countShuttlesTo, createRhythmSchedule, getBeepPosition } from '../../domain/beep/schedule';
import type { Checkpoint } from '../../domain/checkpoint';
import { getReachedScore, type Session } from '../../domain/session';
import type { RhythmWorkout } from '../../domain/workout';
import { getProtocol } from '../../library/library';

function findOfferedCheckpoint({ stores }: StoreHarness): Checkpoint | null {
  const { phase } = stores.recording.getState();
  return phase.status === 'interrupted' ? phase.checkpoint : null;
}

async function resumeOffered(harness: StoreHarness): Promise<void> {
  await harness.stores.beep.getState().recoverSession(findOfferedCheckpoint(harness));
  await flushPromises();
}

async function interruptTestAt(positionS: number): Promise<StoreHarness> {
  const harness = await startBeeps();
  await playSeconds(harness, positionS);
  harness.services.audio.getPlayback().interrupt();
  await flushPromises();
  return harness;
}

describe('when the audio of a test stops', () => {
  it('the test is offered at the last shuttle before the interruption', async () => {
    const harness = await interruptTestAt(100);

    expect(findOfferedCheckpoint(harness).session).toMatchObject({
      kind: 'formalTest',
      reachedLevel: 2,
      reachedShuttle: 4,
    });
  });

  it('the audio is released, so that it cannot resume after a call', async () => {
    const { services } = await interruptTestAt(100);

    expect(services.audio.getPlayback().isReleased).toBe(true);
  });

  it('a stall with no status event is noticed within 1.2 s', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 100);

    harness.services.audio.getPlayback().stall();
    await playSeconds(harness, 1.2);

    expect(findOfferedCheckpoint(harness)).not.toBeNull();
  });

  it('time in which JavaScript was suspended adds no shuttle', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 100);

    harness.services.audio.getPlayback().stall();
    harness.services.clock.suspend(60_000);

    expect(findOfferedCheckpoint(harness).session).toMatchObject({ reachedShuttle: 4 });
  });

  it('a test with no completed shuttle can start again as a test', async () => {
    const harness = await interruptTestAt(4);

    harness.stores.beep.getState().resumeSession();
    await playSeconds(harness, 5 + 10);

    expect(await stopAndListSessions(harness)).toMatchObject([
      { kind: 'formalTest', reachedLevel: 1, reachedShuttle: 1 },
    ]);
  });
});

describe('a resumed test', () => {
  it('is saved as practice under the same id', async () => {
    const harness = await interruptTestAt(100);
    const { id } = findOfferedCheckpoint(harness).session;
    await resumeOffered(harness);
    await playSeconds(harness, 3 + 8.5);

    expect(await stopAndListSessions(harness)).toMatchObject([
      { id, kind: 'beepRhythm', playedShuttleCount: 12 },
    ]);
  });

  it('is offered as practice after a kill that follows at once', async () => {
    const harness = await interruptTestAt(100);
    await resumeOffered(harness);

    expect(findOfferedCheckpoint(await restartProcess(harness)).session.kind).toBe('beepRhythm');
  });

  it('can still be saved as a test when its audio fails to load', async () => {
    const harness = await interruptTestAt(100);
    harness.services.audio.isFailing = true;

    await expect(resumeOffered(harness)).rejects.toThrow();

    expect(findOfferedCheckpoint(harness).session.kind).toBe('formalTest');
  });
});

describe('practice', () => {
  it('waits for the user when the system resumes its audio after a call', async () => {
    const harness = await startBeeps(HELD_WORKOUT);
    const playback = harness.services.audio.getPlayback();
    playback.interrupt();
    await playSeconds(harness, 30);

    playback.recover();
    await playSeconds(harness, 1);

    expect(playback.getStatus().isPlaying).toBe(false);
  });

  it('resumes in the same repeat after a kill', async () => {
    const killed = await startBeeps(HELD_WORKOUT);
    await playSeconds(killed, 110);
    const harness = await restartProcess(killed);

    await resumeOffered(harness);

    expect(harness.services.audio.getPlayback().playPositionsS).toEqual([105]);
  });

  it('rejects a checkpoint whose resume state is invalid', async () => {
    const harness = await interruptTestAt(100);
    const checkpoint = { ...findOfferedCheckpoint(harness), resumeState: { playedS: -1 } };

    await expect(harness.stores.beep.getState().recoverSession(checkpoint)).rejects.toThrow();
  });
});

it('offers the same checkpoint after a second kill at the prompt', async () => {
  const killed = await startBeeps();
  await playSeconds(killed, 100);
  const first = await restartProcess(killed);

  expect(findOfferedCheckpoint(await restartProcess(first))).toEqual(findOfferedCheckpoint(first));
});

it('writes checkpoints from status events alone, while timers are stopped', async () => {
  const harness = await startBeeps();
  const { clock, audio } = harness.services;
  let nowMs = clock.getMonotonicTimeMs();
  clock.getMonotonicTimeMs = () => nowMs;

  for (const endMs = nowMs + 30_000; nowMs < endMs; nowMs += 250) {
    audio.getPlayback().options.onStatus();
  }
  await flushPromises();

  expect(findOfferedCheckpoint(await restartProcess(harness)).session).toMatchObject({
    reachedShuttle: 3,
  });
});

describe('after a kill at any point, also during the save', () => {
  const shortPractice = { ...HELD_WORKOUT, workS: 12, recoveryS: 15 };
  const scenarios = fc.record({
    workout: fc.constantFrom<RhythmWorkout | undefined>(undefined, RISING_WORKOUT, shortPractice),
    killAtS: fc.integer({ min: 15_000, max: 75_000 }).map((timeMs) => timeMs / 1000),
    /** How many promise jobs of the save run before the kill. Null kills without a Stop. */
    saveStepCount: fc.option(fc.nat(40), { freq: 3 }),
  });

  /** Plays, kills and relaunches, accepts Save partial if offered, and returns the history. */
  async function killAndSave({ workout, killAtS, saveStepCount }): Promise<Session[]> {
    const killed = await startBeeps(workout);
    await playSeconds(killed, killAtS - 0.5);
    // The last half second leaves any checkpoint that it starts unwritten.
    killed.services.clock.advance(500);
    if (saveStepCount !== null) killed.stores.beep.getState().stopSession();
    for (let step = 0; step < (saveStepCount ?? 0); step++) await Promise.resolve();

    const harness = await restartProcess(killed);
    const checkpoint = findOfferedCheckpoint(harness);
    if (checkpoint) {
      expect(await listSavedSessions(harness)).toEqual([]);
      await harness.stores.recording.getState().saveSession(checkpoint);
    }
    const relaunched = await restartProcess(harness);
    expect(findOfferedCheckpoint(relaunched)).toBeNull();
    return listSavedSessions(relaunched);
  }

  it('the session is saved once, loses at most 5 s and gains nothing', async () => {
    await fc.assert(
      fc.asyncProperty(scenarios, async (scenario) => {
        const workout = scenario.workout ?? RISING_WORKOUT;
        const schedule = createRhythmSchedule(getProtocol(workout.protocolId), workout);
        const endS = Math.min(scenario.killAtS, schedule.durationS);
        const countAt = (timeS: number) => getBeepPosition(schedule, timeS).completedShuttleCount;

        const [session, ...duplicates] = await killAndSave(scenario);

        const savedCount =
          session.kind === 'formalTest'
            ? countShuttlesTo(schedule, getReachedScore(session))
            : session.playedShuttleCount;
        expect(duplicates).toEqual([]);
        expect(savedCount).toBeGreaterThanOrEqual(countAt(endS - 5));
        expect(savedCount).toBeLessThanOrEqual(countAt(endS));
        if (session.kind === 'beepRhythm') expect(endS - session.durationS).toBeLessThanOrEqual(5);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
