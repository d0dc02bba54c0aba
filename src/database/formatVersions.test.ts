import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openBackupTestApp, type BackupTestApp } from '../../dev/testing/backupTestApp';
import { openSqlJsDatabase } from '../../dev/testing/sqlJsConnection';
import { countRecords } from '../domain/userRecords';
import { checkedUserRecordsSchema } from '../library/recordSchemas';

// The two fixtures hold the same records. Every later version must open them: never edit them.

function readFixture(name: string): Buffer {
  return readFileSync(join(__dirname, 'fixtures', name));
}

const backupText = readFixture('backup-v1.json').toString();
const { goals, practices, calibrations, sessions, tombstones } = JSON.parse(backupText);
const expectedRecords = { goals, practices, calibrations, sessions, tombstones };

async function openDatabaseFixture(): Promise<BackupTestApp> {
  const sqlite = await openSqlJsDatabase(readFixture('database-v1.sqlite'));
  return openBackupTestApp(undefined, { sqlite });
}

function describeSchema({ services }: BackupTestApp): unknown {
  return services.sqlite.exec('SELECT name, sql FROM sqlite_master ORDER BY name');
}

describe('a database of format version 1', () => {
  it('keeps every record', async () => {
    const records = await (await openDatabaseFixture()).readRecords();

    expect(records).toMatchObject(expectedRecords);
    expect(countRecords(records)).toEqual({
      formalTest: 2,
      run: 3,
      beepRhythm: 2,
      goal: 3,
      practice: 3,
      calibration: 2,
    });
  });

  it('holds only records that the current library can show', async () => {
    const records = await (await openDatabaseFixture()).readRecords();

    expect(checkedUserRecordsSchema.safeParse(records).error).toBeUndefined();
  });

  it('has the schema of a fresh install once it is open', async () => {
    const expectedSchema = describeSchema(await openBackupTestApp());

    expect(describeSchema(await openDatabaseFixture())).toEqual(expectedSchema);
  });

  it('resumes its interrupted run', async () => {
    const { stores, readRecords } = await openDatabaseFixture();
    const { checkpoint } = stores.recording.getState().phase;

    await stores.run.getState().recoverSession(checkpoint);
    await stores.run.getState().stopRun();

    const savedRecord = (await readRecords()).sessions.at(-1);
    expect(savedRecord.session).toMatchObject({
      id: checkpoint.session.id,
      durationS: 60,
      distanceM: 200,
    });
    expect(savedRecord.track).toHaveLength(12);
  });
});

describe('a backup of format version 1', () => {
  it('restores every record', async () => {
    const { services, stores, readRecords } = await openBackupTestApp();
    services.backupFiles.fileToPick = { name: 'backup-v1.json', text: backupText };

    await stores.backup.getState().pickBackup();
    await stores.backup.getState().restoreBackup();

    expect(await readRecords()).toMatchObject(expectedRecords);
  });
});
