import type { RunSession } from '../../src/domain/session';
import type { RunWorkout } from '../../src/domain/workout';
import { selectSessions } from '../../src/database/sessions';
import { COUNTDOWN_S } from '../../src/domain/audio/cueTrack';
import type { Checkpoint } from '../../src/domain/checkpoint';
import type { Stores } from '../../src/stores/createStores';
import {
  advanceClock,
  createTestServices,
  createTestStores,
  flushPromises,
  killProcess,
  type TestOptions,
  type TestServices,
} from './testServices';

/** The stores of one process, on fakes. */
export interface RunHarness {
  services: TestServices;
  stores: Stores;
}

export async function createRunHarness(options: TestOptions = {}): Promise<RunHarness> {
  const services = await createTestServices(options);
  return { services, stores: await createTestStores(services) };
}

export function advanceSeconds({ services }: RunHarness, durationS: number): Promise<void> {
  return advanceClock(services.clock, durationS * 1000);
}

/** Starts `workout` and waits for the end of its countdown. */
export async function startWorkout(
  harness: RunHarness,
  workout: RunWorkout = { mode: 'open' },
): Promise<RunHarness> {
  harness.stores.run.getState().startRun({ workout, haptic: 'off', practiceId: null });
  await flushPromises();
  await advanceSeconds(harness, COUNTDOWN_S);
  return harness;
}

export async function restartProcess(harness: RunHarness, downtimeMs = 0): Promise<RunHarness> {
  const services = await killProcess(harness.services, downtimeMs);
  return { services, stores: await createTestStores(services) };
}

export function findOfferedCheckpoint({ stores }: RunHarness): Checkpoint | null {
  const { phase } = stores.recording.getState();
  return phase.status === 'interrupted' ? phase.checkpoint : null;
}

export async function listSavedRuns({ stores }: RunHarness): Promise<RunSession[]> {
  const sessions = await stores.userData
    .getState()
    .read((connection) => selectSessions(connection, '', []));
  return sessions.filter((session) => session.kind === 'run');
}

export async function stopAndReadRun(harness: RunHarness): Promise<RunSession | undefined> {
  await harness.stores.run.getState().stopRun();
  return (await listSavedRuns(harness))[0];
}
