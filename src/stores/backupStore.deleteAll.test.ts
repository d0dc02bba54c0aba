import { buildRun } from '../../dev/sample/records';
import { buildOneOfEachRecord } from '../../dev/sample/userRecords';
import { openBackupTestApp, type BackupTestApp } from '../../dev/testing/backupTestApp';
import { openSqlJsDatabase } from '../../dev/testing/sqlJsConnection';
import { flushPromises, type TestOptions } from '../../dev/testing/testServices';

/** Every point of a sample track has this longitude. */
const SAVED_LONGITUDE = '-3.19';
const CHECKPOINT_LONGITUDE = '-5.678';
const PRIVATE_TEXTS = [SAVED_LONGITUDE, CHECKPOINT_LONGITUDE, 'Series de', 'Scottish'];

async function openFilledApp(options?: TestOptions): Promise<BackupTestApp> {
  const app = await openBackupTestApp(buildOneOfEachRecord(), options);
  await app.stores.recording.getState().writeCheckpoint({
    session: buildRun(),
    track: [[5, 15, 43.21, Number(CHECKPOINT_LONGITUDE)]],
    resumeState: {},
  });
  return app;
}

async function deleteAllData({ stores }: BackupTestApp): Promise<void> {
  await stores.backup.getState().deleteAllData();
  await flushPromises();
}

function listFilledTables({ services: { sqlite } }: BackupTestApp): string[] {
  const [{ values }] = sqlite.exec(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  return values.map(String).filter((name) => sqlite.exec(`SELECT 1 FROM ${name}`).length > 0);
}

function findPrivateTexts({ services }: BackupTestApp): string[] {
  const fileBytes = Buffer.from(services.sqlite.export());
  return PRIVATE_TEXTS.filter((text) => fileBytes.includes(text));
}

afterEach(() => jest.restoreAllMocks());

it('empties the tables, checkpoints included', async () => {
  const app = await openFilledApp();

  await deleteAllData(app);

  expect(listFilledTables(app)).toEqual([]);
});

it('keeps the ids that stop the watch from resending deleted records', async () => {
  const app = await openFilledApp();
  app.services.sqlite.run('INSERT INTO received_watch_ids (id) VALUES (?)', [buildRun().id]);

  await deleteAllData(app);

  expect(listFilledTables(app)).toEqual(['received_watch_ids']);
});

it('leaves no route or name in the bytes of the database file', async () => {
  const app = await openFilledApp();
  expect(findPrivateTexts(app)).toEqual(PRIVATE_TEXTS);
  // Without secure_delete, deleted rows stay in free pages until the file is rewritten.
  app.services.sqlite.exec('PRAGMA secure_delete = OFF');

  await deleteAllData(app);

  expect(findPrivateTexts(app)).toEqual([]);
});

it('leaves no frame in the write-ahead log', async () => {
  const sqlite = await openSqlJsDatabase();
  // sql.js has no shared memory, and SQLite uses a WAL without it only in this locking mode.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  const countFrames = () => sqlite.exec('PRAGMA wal_checkpoint(PASSIVE)')[0].values[0][1];
  const app = await openFilledApp({ sqlite });
  expect(countFrames()).toBeGreaterThan(0);

  await deleteAllData(app);

  expect(countFrames()).toBe(0);
});

it('removes the goal and calibration from memory', async () => {
  const app = await openFilledApp();

  await deleteAllData(app);

  expect(app.stores.userData.getState()).toMatchObject({ activeGoal: null, calibration: null });
});

it('removes the stored settings', async () => {
  const app = await openFilledApp();
  await app.stores.settings.getState().updateSettings({ units: 'imperial' });

  await deleteAllData(app);

  expect(await app.services.keyValueStorage.getItem('settings')).toBeNull();
});

it('removes the cached export', async () => {
  const app = await openFilledApp();
  await app.stores.backup.getState().exportBackup();

  await deleteAllData(app);

  expect(app.services.backupFiles.cachedFile).toBeNull();
});

it('clears the watch inbox before the tables', async () => {
  const app = await openFilledApp();
  let filledTables: string[] = [];
  jest.spyOn(app.services.watch, 'clearInbox').mockImplementation(async () => {
    filledTables = listFilledTables(app);
  });

  await deleteAllData(app);

  expect(filledTables).toContain('sessions');
});

it('reports a failed step and still runs the others', async () => {
  const app = await openFilledApp();
  jest.spyOn(app.services.backupFiles, 'clearCache').mockRejectedValue(new Error('EIO'));

  await deleteAllData(app);

  expect(app.stores.backup.getState().outcome).toEqual({ task: 'deleteAll', status: 'failed' });
  expect(listFilledTables(app)).toEqual([]);
});
