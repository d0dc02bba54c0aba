import type { RunSession } from '../../src/domain/session';
import type { RunWorkout } from '../../src/domain/workout';
import { COUNTDOWN_S } from '../../src/domain/audio/cueTrack';
import type { Checkpoint } from '../../src/domain/checkpoint';
import { listSavedSessions, type StoreHarness } from './storeHarness';
import { advanceClock, flushPromises } from './testServices';

export function advanceSeconds({ services }: StoreHarness, durationS: number): Promise<void> {
  return advanceClock(services.clock, durationS * 1000);
}

/** Starts `workout` and waits for the end of its countdown. */
export async function startWorkout(
  harness: StoreHarness,
  workout: RunWorkout = { mode: 'open' },
): Promise<StoreHarness> {
  harness.stores.run.getState().startRun({ workout, haptic: 'off', practiceId: null });
  await flushPromises();
  await advanceSeconds(harness, COUNTDOWN_S);
  return harness;
}

export function findOfferedCheckpoint({ stores }: StoreHarness): Checkpoint | null {
  const { phase } = stores.recording.getState();
  return phase.status === 'interrupted' ? phase.checkpoint : null;
}

export async function listSavedRuns(harness: StoreHarness): Promise<RunSession[]> {
  const sessions = await listSavedSessions(harness);
  return sessions.filter((session) => session.kind === 'run');
}

export async function stopAndReadRun(harness: StoreHarness): Promise<RunSession | undefined> {
  await harness.stores.run.getState().stopRun();
  return (await listSavedRuns(harness))[0];
}
