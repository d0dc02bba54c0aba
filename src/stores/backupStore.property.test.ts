import * as fc from 'fast-check';

import {
  buildCalibration,
  buildGoal,
  buildPractice,
  buildRhythm,
  buildRun,
  buildTest,
  createSequentialId,
} from '../../dev/sample/records';
import { buildUserRecords } from '../../dev/sample/userRecords';
import { openBackupTestApp } from '../../dev/testing/backupTestApp';
import { findIneligibilityReason } from '../domain/eligibility';
import { findScoreForShuttleCount } from '../domain/score';
import type { UserRecords } from '../domain/userRecords';
import { DEFAULT_PROTOCOL_ID, getProtocol, PROFILES } from '../library/library';

const PARAMETERS = { seed: 1, numRuns: 40 };

// Ids and revisions come from small pools, so that two generated sets overlap and tie.
const createIdPool = (size: number) => Array.from({ length: size }, createSequentialId);
const goalId = fc.constantFrom(...createIdPool(3));
const practiceId = fc.constantFrom(...createIdPool(3));
const calibrationId = fc.constantFrom(...createIdPool(3));
const sessionId = fc.constantFrom(...createIdPool(10));
const revision = fc.integer({ min: 1, max: 3 });
const device = fc.constantFrom('phone', 'watch');
/** JSON has no negative zero. */
const createDecimalArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const sessionFields = {
  id: sessionId,
  goalId: fc.option(goalId),
  practiceId: fc.option(practiceId),
  device,
  startedAt: fc.integer({ min: 0, max: Date.UTC(2030, 0) }),
  durationS: fc.integer({ min: 1, max: 3600 }),
  interrupted: fc.boolean(),
  updatedAt: revision,
};
const trackPoint = fc.tuple(
  createDecimalArbitrary(0, 3600),
  createDecimalArbitrary(0, 9000),
  createDecimalArbitrary(-90, 90),
  createDecimalArbitrary(-180, 180),
);
const runFields = fc.record({
  ...sessionFields,
  gpsQuality: fc.constantFrom('good', 'poor'),
  bestSustainedSpeedKmh: fc.option(createDecimalArbitrary(1, 30)),
});
const runRecord = fc.record({
  session: runFields.map((run) => buildRun({ ...run, eligible: !findIneligibilityReason(run) })),
  track: fc.array(trackPoint),
});
const rhythm = fc.record(sessionFields).map(buildRhythm);
const test = fc
  .tuple(fc.record(sessionFields), fc.integer({ min: 1, max: 200 }))
  .map(([fields, shuttleCount]) => {
    const score = findScoreForShuttleCount(getProtocol(DEFAULT_PROTOCOL_ID), shuttleCount);
    return buildTest({ ...fields, reachedLevel: score.level, reachedShuttle: score.shuttle });
  });
const sessionRecord = fc.oneof(
  runRecord,
  fc.oneof(rhythm, test).map((session) => ({ session, track: [] })),
);
const goal = fc
  .tuple(fc.constantFrom(...PROFILES), fc.record({ id: goalId, active: fc.boolean() }))
  .map(([profile, fields]) => buildGoal(profile.id, fields));
const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
const practice = fc
  .record({ id: practiceId, name: name.filter((text) => !text.includes('\0')) })
  .map(buildPractice);
const calibration = fc.record({ id: calibrationId, device, updatedAt: revision });
const tombstone = fc.record({ id: sessionId, device, deletedAt: revision });

const byId = { selector: ({ id }) => id };
const userRecords: fc.Arbitrary<UserRecords> = fc
  .record({
    goals: fc.uniqueArray(goal, byId),
    practices: fc.uniqueArray(practice, byId),
    calibrations: fc.uniqueArray(calibration.map(buildCalibration), byId),
    sessions: fc.uniqueArray(sessionRecord, { selector: ({ session }) => session.id }),
    tombstones: fc.uniqueArray(tombstone, byId),
  })
  .map((records) => ({
    ...records,
    goals: records.goals.map((item, index) => ({ ...item, active: item.active && index === 0 })),
    tombstones: records.tombstones.filter(({ id }) =>
      records.sessions.every(({ session }) => session.id !== id),
    ),
  }));

it('export, delete all and restore gives back the same data', async () => {
  const property = fc.asyncProperty(userRecords, async (records) => {
    const { services, stores, readRecords } = await openBackupTestApp(records);
    const backup = stores.backup.getState();
    const expectedRecords = await readRecords();
    expect(expectedRecords.sessions).toHaveLength(records.sessions.length);

    await backup.exportBackup();
    services.backupFiles.fileToPick = services.backupFiles.cachedFile;
    await backup.deleteAllData();
    expect(await readRecords()).toEqual(buildUserRecords());
    await backup.pickBackup();
    await backup.restoreBackup();

    expect(await readRecords()).toEqual(expectedRecords);
  });
  await fc.assert(property, PARAMETERS);
});

it('restoring twice changes nothing', async () => {
  const property = fc.asyncProperty(userRecords, userRecords, async (stored, backedUp) => {
    const app = await openBackupTestApp(stored);
    await app.restoreRecords(backedUp);
    const expectedRecords = await app.readRecords();

    await app.restoreRecords(backedUp);

    expect(app.stores.backup.getState().outcome).toEqual({ task: 'restore', status: 'done' });
    expect(await app.readRecords()).toEqual(expectedRecords);
  });
  await fc.assert(property, PARAMETERS);
});
