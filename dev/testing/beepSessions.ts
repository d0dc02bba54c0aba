import { COUNTDOWN_S } from '../../src/domain/audio/cueTrack';
import type { Session } from '../../src/domain/session';
import type { PracticeWorkout, RhythmWorkout } from '../../src/domain/workout';
import {
  createStoreHarness,
  listSavedSessions,
  type HarnessOptions,
  type StoreHarness,
} from './storeHarness';
import { flushPromises } from './testServices';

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

/** Starts `workout`, or a Formal Test without one, and plays its countdown. */
export async function startBeeps(
  workout?: RhythmWorkout,
  options?: HarnessOptions,
): Promise<StoreHarness> {
  const harness = await createStoreHarness(options);
  const beep = harness.stores.beep.getState();
  await (workout
    ? beep.startRhythm({ workout, haptic: 'off', practiceId: null })
    : beep.startTest());
  await playSeconds(harness, COUNTDOWN_S);
  return harness;
}

export async function playSeconds({ services }: StoreHarness, durationS: number): Promise<void> {
  services.clock.advance(durationS * 1000);
  await flushPromises();
}

export async function stopAndListSessions(harness: StoreHarness): Promise<Session[]> {
  harness.stores.beep.getState().stopSession();
  await flushPromises();
  return listSavedSessions(harness);
}
