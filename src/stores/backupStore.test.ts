import { buildCalibration, buildGoal, buildPractice, buildRun } from '../../dev/sample/records';
import { buildOneOfEachRecord, buildUserRecords } from '../../dev/sample/userRecords';
import { openBackupTestApp } from '../../dev/testing/backupTestApp';
import { MAX_BACKUP_BYTES } from '../domain/backup';
import type { Session } from '../domain/session';
import type { UserRecords } from '../domain/userRecords';

const records = buildOneOfEachRecord();
const run = buildRun();

function buildSessionRecords(session: Session): UserRecords {
  return buildUserRecords({ sessions: [{ session, track: [] }] });
}

function buildDeletionRecords({ id, device }: Session, deletedAt: number): UserRecords {
  return buildUserRecords({ tombstones: [{ id, device, deletedAt }] });
}

afterEach(() => jest.restoreAllMocks());

describe('export', () => {
  it('shares every record', async () => {
    const { services, stores } = await openBackupTestApp(records);

    await stores.backup.getState().exportBackup();

    expect(JSON.parse(services.backupFiles.cachedFile.text)).toMatchObject(records);
    expect(stores.backup.getState().outcome).toEqual({ task: 'export', status: 'done' });
  });

  it('reports a full disk', async () => {
    const { services, stores } = await openBackupTestApp(records);
    services.faults.add('diskFull');

    await stores.backup.getState().exportBackup();

    expect(stores.backup.getState().outcome).toEqual({ task: 'export', status: 'failed' });
  });

  it('warns when the file is too large to restore', async () => {
    const practices = [buildPractice({ name: 'x'.repeat(MAX_BACKUP_BYTES) })];
    const { stores } = await openBackupTestApp(buildUserRecords({ practices }));

    await stores.backup.getState().exportBackup();

    expect(stores.backup.getState().outcome.status).toBe('tooLargeToRestore');
  });

  it('opens one share sheet for a double tap', async () => {
    const { services, stores } = await openBackupTestApp(records);
    const shareFile = jest.spyOn(services.backupFiles, 'shareFile');
    const { exportBackup } = stores.backup.getState();

    await Promise.all([exportBackup(), exportBackup()]);

    expect(shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('picking a file', () => {
  it('changes no stored data', async () => {
    const app = await openBackupTestApp();

    await app.pickRecords(records);

    expect(await app.readRecords()).toEqual(buildUserRecords());
  });

  it('counts only the records that the phone lacks', async () => {
    const app = await openBackupTestApp({ ...records, sessions: records.sessions.slice(0, 1) });

    await app.pickRecords(records);

    expect(app.stores.backup.getState().preview.newCounts).toEqual({
      formalTest: 1,
      run: 0,
      beepRhythm: 1,
      goal: 0,
      practice: 0,
      calibration: 0,
    });
  });

  it('counts the stored sessions that the backup deletes', async () => {
    const app = await openBackupTestApp(buildSessionRecords(run));

    await app.pickRecords(buildDeletionRecords(run, run.updatedAt + 1));

    expect(app.stores.backup.getState().preview.deletedSessionCount).toBe(1);
  });

  it.each([
    ['is cancelled', null, null],
    ['cannot be read', new Error('EIO'), { task: 'pick', status: 'failed' }],
    [
      'is one byte over the limit',
      { name: 'film.json', text: ' '.repeat(MAX_BACKUP_BYTES + 1) },
      { task: 'pick', status: 'refused', refusal: { cause: 'tooLarge' } },
    ],
  ])('gives no preview when it %s', async (_description, fileToPick, outcome) => {
    const { services, stores } = await openBackupTestApp();
    services.backupFiles.fileToPick = fileToPick;

    await stores.backup.getState().pickBackup();

    expect(stores.backup.getState()).toMatchObject({ preview: null, activeTask: null, outcome });
  });
});

describe('restore', () => {
  it('stores nothing from a file with one invalid record', async () => {
    const app = await openBackupTestApp();
    const invalidRecord = { session: buildRun({ gpsQuality: 'poor' }), track: [] };

    await app.restoreRecords({ ...records, sessions: [...records.sessions, invalidRecord] });

    expect(await app.readRecords()).toEqual(buildUserRecords());
  });

  it('rolls back when its last write fails', async () => {
    const app = await openBackupTestApp();
    app.services.sqlite.exec(
      `CREATE TRIGGER fail BEFORE INSERT ON tombstones BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );

    await app.restoreRecords(records);

    expect(app.stores.backup.getState().outcome).toEqual({ task: 'restore', status: 'failed' });
    expect(await app.readRecords()).toEqual(buildUserRecords());
  });

  it('can be retried after a failure', async () => {
    const app = await openBackupTestApp(undefined, { faults: ['diskFull'] });
    await app.restoreRecords(records);

    app.services.faults.clear();
    await app.stores.backup.getState().restoreBackup();

    expect(await app.readRecords()).toEqual(records);
  });

  it('activates the goal of the backup on a phone that has none', async () => {
    const app = await openBackupTestApp();

    await app.restoreRecords(records);

    expect(app.stores.userData.getState().activeGoal).toEqual(records.goals[0]);
  });

  it('keeps the active goal, and adds the goal of the backup as an earlier one', async () => {
    const activeGoal = buildGoal();
    const app = await openBackupTestApp(buildUserRecords({ goals: [activeGoal] }));

    await app.restoreRecords(records);

    expect((await app.readRecords()).goals).toEqual([
      { ...records.goals[0], active: false },
      activeGoal,
    ]);
  });

  it('keeps a stored practice as it is', async () => {
    const practice = buildPractice({ name: 'Renamed' });
    const app = await openBackupTestApp(buildUserRecords({ practices: [practice] }));

    await app.restoreRecords(buildUserRecords({ practices: [{ ...practice, name: 'Old name' }] }));

    expect((await app.readRecords()).practices).toEqual([practice]);
  });

  it('takes a later revision of a calibration', async () => {
    const calibration = buildCalibration();
    const calibrations = [{ ...calibration, updatedAt: calibration.updatedAt + 1 }];
    const app = await openBackupTestApp(buildUserRecords({ calibrations: [calibration] }));

    await app.restoreRecords(buildUserRecords({ calibrations }));

    expect((await app.readRecords()).calibrations).toEqual(calibrations);
  });

  it('unlinks a session from a goal that the backup lacks', async () => {
    const app = await openBackupTestApp();

    await app.restoreRecords(buildSessionRecords({ ...run, goalId: buildGoal().id }));

    expect(await app.readRecords()).toEqual(buildSessionRecords(run));
  });

  const editedRun = { ...run, durationS: 601, updatedAt: run.updatedAt + 1 };
  describe.each([
    ['a later edit wins', buildSessionRecords(editedRun), buildSessionRecords(run)],
    [
      'a later deletion wins',
      buildDeletionRecords(run, run.updatedAt + 1),
      buildSessionRecords(run),
    ],
    ['a deletion wins a tie', buildDeletionRecords(run, run.updatedAt), buildSessionRecords(run)],
    [
      'an edit after a deletion wins',
      buildSessionRecords(editedRun),
      buildDeletionRecords(run, run.updatedAt),
    ],
  ])('%s', (_description, expectedRecords, otherRecords) => {
    it('when it is on the phone', async () => {
      const app = await openBackupTestApp(expectedRecords);

      await app.restoreRecords(otherRecords);

      expect(await app.readRecords()).toEqual(expectedRecords);
    });

    it('when it is in the backup', async () => {
      const app = await openBackupTestApp(otherRecords);

      await app.restoreRecords(expectedRecords);

      expect(await app.readRecords()).toEqual(expectedRecords);
    });
  });
});
