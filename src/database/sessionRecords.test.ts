import { buildRhythm, buildRun, buildTest, buildTrack } from '../../dev/sample/records';
import { createSqlJsConnection, openSqlJsDatabase } from '../../dev/testing/sqlJsConnection';
import { openDatabase } from './database';
import {
  findSessionRecord,
  mergeSessionRecord,
  mergeTombstone,
  saveSessionRecords,
} from './sessionRecords';

let connection;

beforeEach(async () => {
  connection = createSqlJsConnection(await openSqlJsDatabase());
  await openDatabase(connection);
});

const mergeSession = (session, track = []) =>
  mergeSessionRecord(connection, { session, track }, 'phone');
const deleteSession = ({ id, device }, deletedAt) =>
  mergeTombstone(connection, { id, device, deletedAt }, 'phone');
const findSession = async ({ id }) => (await findSessionRecord(connection, id))?.session ?? null;

it.each([buildRun(), buildRhythm(), buildTest({ reachedShuttle: 10 })])(
  'reads back a $kind as it was stored',
  async (session) => {
    await mergeSession(session);

    expect(await findSession(session)).toEqual(session);
  },
);

it('stores every record of several batches', async () => {
  const records = Array.from({ length: 201 }, () => ({ session: buildTest(), track: [] }));

  await saveSessionRecords(connection, records, 'phone');

  expect(await connection.getAllAsync('SELECT id FROM sessions', [])).toHaveLength(201);
});

it('stores an unknown goal and practice as null', async () => {
  const run = buildRun({ goalId: 'unknown', practiceId: 'unknown' });

  await mergeSession(run);

  expect(await findSession(run)).toMatchObject({ goalId: null, practiceId: null });
});

it('keeps the later edit when an earlier one arrives after it', async () => {
  const test = buildTest({ updatedAt: 2, reachedShuttle: 1 });
  await mergeSession(test);

  await mergeSession({ ...test, updatedAt: 1, reachedShuttle: 3 });

  expect(await findSession(test)).toEqual(test);
});

it('keeps the track through an edit that carries none', async () => {
  const run = buildRun();
  await mergeSession(run, buildTrack(run));

  await mergeSession({ ...run, updatedAt: run.updatedAt + 1 });

  expect((await findSessionRecord(connection, run.id)).track).toEqual(buildTrack(run));
});

it('lets a deletion win a tie', async () => {
  const run = buildRun();
  await mergeSession(run);

  await deleteSession(run, run.updatedAt);

  expect(await findSession(run)).toBeNull();
});

it('does not restore a deleted session from a late copy', async () => {
  const run = buildRun();
  await deleteSession(run, run.updatedAt);

  await mergeSession(run);

  expect(await findSession(run)).toBeNull();
});

it('erases the track with its session', async () => {
  const run = buildRun();
  await mergeSession(run, buildTrack(run));

  await deleteSession(run, run.updatedAt + 1);

  expect(await connection.getAllAsync('SELECT * FROM tracks', [])).toEqual([]);
});
