import { selectSessions } from '../../src/database/sessions';
import { COUNTDOWN_S } from '../../src/domain/audio/cueTrack';
import type { Session } from '../../src/domain/session';
import type { Settings } from '../../src/domain/settings';
import type { PracticeWorkout, RhythmWorkout } from '../../src/domain/workout';
import type { Stores } from '../../src/stores/createStores';
import { buildGoal } from '../sample/records';
import {
  createTestServices,
  createTestStores,
  flushPromises,
  killProcess,
  type TestOptions,
  type TestServices,
} from './testServices';

const PROTOCOL_FIELDS = {
  protocolId: 'msft-20m-8-0',
  exactness: 'EXACT',
  notation: 'levelShuttle',
} as const;

export const RISING_WORKOUT: RhythmWorkout = { mode: 'rising', startLevel: 1, ...PROTOCOL_FIELDS };

/** Three repeats of ten 6 s shuttles at level 8, with 30 s of recovery: 240 s in all. */
export const HELD_WORKOUT: RhythmWorkout & PracticeWorkout = {
  mode: 'beepRhythm',
  targetSpeedKmh: 12,
  workS: 60,
  recoveryS: 30,
  repeats: 3,
  ...PROTOCOL_FIELDS,
};

export interface BeepHarness {
  services: TestServices;
  stores: Stores;
}

interface BeepOptions extends TestOptions {
  /** The profile id of the active goal. */
  goal?: string;
  settings?: Partial<Settings>;
}

export async function createBeepHarness(options: BeepOptions = {}): Promise<BeepHarness> {
  const services = await createTestServices(options);
  const stores = await createTestStores(services);
  if (options.goal) await stores.userData.getState().saveGoal(buildGoal(options.goal));
  await stores.settings.getState().updateSettings(options.settings ?? {});
  return { services, stores };
}

/** Starts `workout`, or a Formal Test without one, and plays its countdown. */
export async function startBeeps(
  workout?: RhythmWorkout,
  options?: BeepOptions,
): Promise<BeepHarness> {
  const harness = await createBeepHarness(options);
  const beep = harness.stores.beep.getState();
  await (workout
    ? beep.startRhythm({ workout, haptic: 'off', practiceId: null })
    : beep.startTest());
  await playFor(harness, COUNTDOWN_S);
  return harness;
}

export async function playFor({ services }: BeepHarness, durationS: number): Promise<void> {
  services.clock.advance(durationS * 1000);
  await flushPromises();
}

/** Kills the process and opens the stores again, a minute later. */
export async function relaunch(harness: BeepHarness): Promise<BeepHarness> {
  const services = await killProcess(harness.services, 60_000);
  return { services, stores: await createTestStores(services) };
}

export function listSavedSessions({ stores }: BeepHarness): Promise<Session[]> {
  return stores.userData.getState().read((connection) => selectSessions(connection, ''));
}

export async function stopAndListSessions(harness: BeepHarness): Promise<Session[]> {
  harness.stores.beep.getState().stopSession();
  await flushPromises();
  return listSavedSessions(harness);
}
