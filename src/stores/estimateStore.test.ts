import * as fc from 'fast-check';

import { DEFAULT_START_TIME_MS } from '../../dev/fakes/manualClock';
import { buildGoal, buildRhythm, buildRun, buildTest } from '../../dev/sample/records';
import {
  advanceClock,
  createTestServices,
  createTestStores,
  flushPromises,
  killProcess,
} from '../../dev/testing/testServices';
import { findEstimate } from '../database/estimates';
import { selectSessions } from '../database/sessions';
import { COUNTDOWN_S } from '../domain/audio/cueTrack';
import { DAY_MS } from '../domain/calendar';
import type { Session } from '../domain/session';

function buildRunAt(ageMs: number, bestSustainedSpeedKmh: number) {
  return buildRun({ startedAt: DEFAULT_START_TIME_MS - ageMs, bestSustainedSpeedKmh });
}

async function setUp(sessions: Session[] = [], goal = buildGoal()) {
  const services = await createTestServices();
  const stores = await createTestStores(services);
  const userData = stores.userData.getState();
  async function saveSessions(newSessions: Session[]) {
    for (const session of newSessions) {
      await stores.recording.getState().saveSession({ session, track: [] });
    }
  }
  async function getResult() {
    await flushPromises();
    return stores.estimate.getState().result;
  }
  const getRow = (goalId = goal.id) =>
    userData.read((connection) => findEstimate(connection, goalId));
  await userData.saveGoal(goal);
  await saveSessions(sessions);
  await flushPromises();
  return { services, stores, userData, goal, saveSessions, getResult, getRow };
}

describe('recomputation', () => {
  it('follows a saved run', async () => {
    const { getResult } = await setUp([buildRunAt(0, 12)]);

    expect(await getResult()).toMatchObject({ estimatedLevel: 8, confidence: 'low' });
  });

  it('follows a deleted run', async () => {
    const fastRun = buildRunAt(0, 14);
    const { userData, getResult } = await setUp([buildRunAt(DAY_MS, 10), fastRun]);

    await userData.deleteSession(fastRun);

    expect(await getResult()).toMatchObject({ estimatedLevel: 4 });
  });

  it('uses the protocol of a new goal with the runs of an earlier goal', async () => {
    const goal = buildGoal();
    const run = { ...buildRunAt(0, 10), goalId: goal.id };
    const { userData, getResult } = await setUp([run], goal);

    await userData.saveGoal(buildGoal('gb-police-officer'));

    expect(await getResult()).toMatchObject({ estimatedLevel: 5 });
  });

  it.each([
    [0, 'medium'],
    [1, 'low'],
  ])('on foreground, %p ms after the third run turns 28 days old, is %s', async (ms, expected) => {
    const runs = [0, 1, 27].map((dayCount) => buildRunAt(dayCount * DAY_MS, 12));
    const { services, getResult } = await setUp(runs);

    services.clock.shiftWallTime(DAY_MS + ms);
    services.appState.setForeground(true);

    expect(await getResult()).toMatchObject({ confidence: expected });
  });

  it('runs at launch, where only an outdated run is left', async () => {
    const { services } = await setUp([buildRunAt(0, 10), buildRunAt(DAY_MS, 14)]);

    const stores = await createTestStores(await killProcess(services, 40 * DAY_MS));
    await flushPromises();

    expect(stores.estimate.getState().result).toMatchObject({
      estimatedLevel: 4,
      basis: { isOutdated: true },
    });
  });

  it.each([
    [359, 'noEligibleRun'],
    [360, 'estimated'],
  ])('after a recorded run of %p s, has the status %s', async (durationS, expectedStatus) => {
    const { services, stores, getResult } = await setUp();
    const { startRun, stopRun } = stores.run.getState();

    startRun({ workout: { mode: 'open' }, haptic: 'off', practiceId: null });
    await flushPromises();
    await advanceClock(services.clock, (COUNTDOWN_S + durationS) * 1000);
    await stopRun();

    expect(await getResult()).toMatchObject({ status: expectedStatus });
  });

  it('ignores an ineligible run, however fast', async () => {
    const run = buildRun({ bestSustainedSpeedKmh: 18, gpsQuality: 'poor', eligible: false });
    const { getResult } = await setUp([run]);

    expect(await getResult()).toMatchObject({ status: 'noEligibleRun' });
  });

  it('is never changed by tests and rhythm sessions', async () => {
    const ageMs = fc.integer({ min: 0, max: 60 * DAY_MS });
    const startedAt = ageMs.map((value) => DEFAULT_START_TIME_MS - value);
    const run = fc.tuple(ageMs, fc.integer({ min: 6, max: 20 })).map((args) => buildRunAt(...args));
    const otherSession = fc.oneof(
      fc.record({ startedAt, reachedLevel: fc.integer({ min: 1, max: 21 }) }).map(buildTest),
      fc.record({ startedAt, playedShuttleCount: fc.nat(247) }).map(buildRhythm),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(run, { maxLength: 4 }),
        fc.array(otherSession, { minLength: 1, maxLength: 4 }),
        async (runs, otherSessions) => {
          const { saveSessions, getResult, getRow } = await setUp(runs);
          const expected = [await getResult(), await getRow()];

          await saveSessions(otherSessions);

          expect([await getResult(), await getRow()]).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('the estimates table', () => {
  it('holds the estimate with the runs behind it', async () => {
    const runs = [buildRunAt(0, 12), buildRunAt(DAY_MS, 11)];
    const { goal, getRow } = await setUp(runs);

    expect(await getRow()).toEqual({
      id: expect.any(String),
      goalId: goal.id,
      basedOnSessionIds: runs.map((run) => run.id),
      estimatedLevel: 8,
      confidence: 'low',
      computedAt: DEFAULT_START_TIME_MS,
    });
  });

  it('loses the row of an inactive goal when its only run is deleted', async () => {
    const run = buildRun();
    const { userData, getRow } = await setUp([run]);
    await userData.saveGoal(buildGoal('gb-police-officer'));

    await userData.deleteSession(run);

    expect(await getRow()).toBeNull();
  });
});

describe('deleting a goal', () => {
  it('keeps its sessions, unlinked', async () => {
    const goal = buildGoal();
    const run = buildRun({ goalId: goal.id });
    const { userData } = await setUp([run], goal);

    await userData.deleteGoal(goal.id);

    const sessions = await userData.read((connection) => selectSessions(connection, ''));
    expect(sessions).toEqual([{ ...run, goalId: null }]);
  });

  it('deletes its estimate', async () => {
    const { userData, goal, getRow } = await setUp([buildRun()]);

    await userData.deleteGoal(goal.id);

    expect(await getRow()).toBeNull();
  });
});

describe('failures', () => {
  it('still gives the new result when the disk is full', async () => {
    const { services, getResult } = await setUp([buildRunAt(0, 10), buildRunAt(27 * DAY_MS, 14)]);
    services.faults.add('diskFull');

    services.clock.shiftWallTime(2 * DAY_MS);
    services.appState.setForeground(true);

    expect(await getResult()).toMatchObject({ estimatedLevel: 4 });
  });

  it('drops the previous result when the runs cannot be read', async () => {
    const { services, stores } = await setUp([buildRun()]);
    services.faults.add('databaseUnreadable');

    await stores.estimate.getState().recomputeEstimates();

    expect(stores.estimate.getState()).toMatchObject({ result: null, hasError: true });
  });
});
