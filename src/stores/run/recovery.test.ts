import * as fc from 'fast-check';

import {
  advanceSeconds,
  findOfferedCheckpoint,
  listSavedRuns,
  startWorkout,
  stopAndReadRun,
} from '../../../dev/testing/runHarness';
import {
  createStoreHarness,
  restartProcess,
  type StoreHarness,
} from '../../../dev/testing/storeHarness';
import { advanceClock, flushPromises } from '../../../dev/testing/testServices';
import { HOUR_MS } from '../../domain/calendar';
import type { RunWorkout } from '../../domain/workout';

const INTERVALS: RunWorkout = {
  mode: 'intervals',
  targetSpeedKmh: 12,
  workS: 20,
  recoveryS: 10,
  repeats: 3,
};

async function killAfter(durationS: number, workout?: RunWorkout): Promise<StoreHarness> {
  const harness = await createStoreHarness();
  harness.services.location.setSpeedKmh(10.8);
  await startWorkout(harness, workout);
  await advanceSeconds(harness, durationS);
  return restartProcess(harness, HOUR_MS);
}

async function resumeRun(harness: StoreHarness): Promise<void> {
  await harness.stores.run.getState().recoverSession(findOfferedCheckpoint(harness));
  await flushPromises();
}

it('offers all but the last 5 s of a killed run', async () => {
  const { session } = findOfferedCheckpoint(await killAfter(603));
  expect(session.durationS).toBeGreaterThanOrEqual(598);
  expect(session.distanceM).toBeGreaterThanOrEqual(1794);
});

it('offers the same checkpoint after a second kill at the prompt', async () => {
  const harness = await killAfter(60);
  const expected = findOfferedCheckpoint(harness);
  expect(findOfferedCheckpoint(await restartProcess(harness))).toEqual(expected);
});

it('does not count the time while the app was not running', async () => {
  const harness = await killAfter(60);
  await resumeRun(harness);
  await advanceSeconds(harness, 30);
  expect((await stopAndReadRun(harness))?.durationS).toBe(90);
});

it('continues the track where it stopped', async () => {
  const harness = await killAfter(12);
  await resumeRun(harness);
  await advanceSeconds(harness, 12);
  const { track } = findOfferedCheckpoint(await restartProcess(harness));
  expect(track.map(([activeS]) => activeS)).toEqual([5, 10, 15, 20]);
});

it('continues the phase sounds where they stopped', async () => {
  const harness = await killAfter(44, INTERVALS);
  await resumeRun(harness);
  expect(harness.services.audio.getPlayback().playPositionsS).toEqual([44]);
});

it('rejects a checkpoint whose resume state is invalid', async () => {
  const harness = await killAfter(12);
  const checkpoint = { ...findOfferedCheckpoint(harness), resumeState: {} };
  await expect(harness.stores.run.getState().recoverSession(checkpoint)).rejects.toThrow();
});

it('loses at most 5 s at each kill, wherever it happens', async () => {
  const stretch = fc.record({
    runMs: fc.integer({ min: 0, max: 30_000 }),
    pauseMs: fc.option(fc.integer({ min: 0, max: 8000 })),
  });
  const property = fc.asyncProperty(
    fc.array(stretch, { minLength: 1, maxLength: 3 }),
    async (stretches) => {
      let harness = await killAfter(8, INTERVALS);
      for (const { runMs, pauseMs } of stretches) {
        await resumeRun(harness);
        await advanceClock(harness.services.clock, runMs);
        if (pauseMs !== null) harness.stores.run.getState().setPaused(true);
        await advanceClock(harness.services.clock, pauseMs ?? 0);
        const { activeS } = harness.stores.run.getState();
        harness = await restartProcess(harness, 60_000);
        const lostS = activeS - findOfferedCheckpoint(harness).session.durationS;
        expect(lostS).toBeGreaterThanOrEqual(0);
        expect(lostS).toBeLessThanOrEqual(5);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it('has the run exactly once, saved or offered, after a kill at any step of the save', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(fc.integer({ min: 0, max: 120 }), async (microtaskCount) => {
    const killed = await startWorkout(await createStoreHarness());
    await advanceSeconds(killed, 11);
    void killed.stores.run.getState().stopRun();
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();

    const harness = await restartProcess(killed);
    const checkpoint = findOfferedCheckpoint(harness);
    outcomes.add(checkpoint ? 'offered' : 'saved');
    const sessions = [
      ...(await listSavedRuns(harness)),
      ...(checkpoint ? [checkpoint.session] : []),
    ];
    expect(sessions).toHaveLength(1);
    expect(sessions[0].durationS).toBeGreaterThanOrEqual(6);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
  expect(outcomes).toEqual(new Set(['offered', 'saved']));
});
