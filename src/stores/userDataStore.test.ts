import {
  buildCalibration,
  buildGoal,
  buildPractice,
  buildRun,
  buildTest,
} from '../../dev/sample/records';
import { createTestServices, createTestStores } from '../../dev/testing/testServices';
import { findSessionRecord } from '../database/sessionRecords';
import { DAY_MS } from '../domain/calendar';

let services;
let stores;
const getUserData = () => stores.userData.getState();
const saveSession = (session) => stores.recording.getState().saveSession({ session, track: [] });
const findSession = async ({ id }) => (await findSessionRecord(services.connection, id))?.session;

beforeEach(async () => {
  services = await createTestServices();
  stores = await createTestStores(services);
});

it('keeps one goal active', async () => {
  const nextGoal = buildGoal('gb-police-officer');
  await getUserData().saveGoal(buildGoal());

  await getUserData().saveGoal(nextGoal);

  expect(getUserData().goals.filter(({ active }) => active)).toEqual([nextGoal]);
});

it('stores text that looks like SQL as text', async () => {
  const practice = buildPractice({ name: `'); DROP TABLE goals; --` });

  await getUserData().savePractice(practice);

  expect(getUserData().practices).toEqual([practice]);
});

it('keeps the sessions of a deleted practice', async () => {
  const practice = buildPractice();
  const run = buildRun({ practiceId: practice.id });
  await getUserData().savePractice(practice);
  await saveSession(run);

  await getUserData().deletePractice(practice.id);

  expect(await findSession(run)).toEqual({ ...run, practiceId: null });
});

it('applies the newest calibration, whichever was stored last', async () => {
  const newerCalibration = buildCalibration({ createdAt: 2, device: 'watch' });
  await getUserData().saveCalibration(newerCalibration);

  await getUserData().saveCalibration(buildCalibration({ createdAt: 1 }));

  expect(getUserData().calibration).toEqual(newerCalibration);
});

it('applies an edit after the clock was set back', async () => {
  const test = buildTest();
  await saveSession(test);
  services.clock.shiftWallTime(-DAY_MS);

  await getUserData().updateSession({ ...test, reachedShuttle: 2 });

  expect((await findSession(test)).reachedShuttle).toBe(2);
});

it('publishes nothing from a failed write', async () => {
  services.faults.add('diskFull');

  await expect(getUserData().saveGoal(buildGoal())).rejects.toThrow('SQLITE_FULL');

  expect(getUserData().activeGoal).toBeNull();
});
