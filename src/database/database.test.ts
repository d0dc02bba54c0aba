import { buildGoal } from '../../dev/sample/records';
import { createSqlJsConnection, openSqlJsDatabase } from '../../dev/testing/sqlJsConnection';
import { openDatabase } from './database';
import { listGoals, saveGoal } from './goals';
import { NewerDatabaseError } from './migrations';

async function failAfterSaving(connection) {
  await saveGoal(connection, buildGoal());
  throw new Error('failure inside the transaction');
}

let sqlite;
const openTestDatabase = () => openDatabase(createSqlJsConnection(sqlite));

beforeEach(async () => {
  sqlite = await openSqlJsDatabase();
});

it('keeps stored rows when it is opened again', async () => {
  const goal = buildGoal();
  await (await openTestDatabase()).transact((connection) => saveGoal(connection, goal));

  expect(await (await openTestDatabase()).execute(listGoals)).toEqual([goal]);
});

it('rolls back a transaction that throws', async () => {
  const database = await openTestDatabase();

  await expect(database.transact(failAfterSaving)).rejects.toThrow('failure inside');

  expect(await database.execute(listGoals)).toEqual([]);
});

it('keeps a concurrent write out of a failing transaction', async () => {
  const database = await openTestDatabase();
  const goal = buildGoal();

  await Promise.allSettled([
    database.transact(failAfterSaving),
    database.transact((connection) => saveGoal(connection, goal)),
  ]);

  expect(await database.execute(listGoals)).toEqual([goal]);
});

it('refuses a newer database', async () => {
  sqlite.exec('PRAGMA user_version = 999');

  await expect(openTestDatabase()).rejects.toBeInstanceOf(NewerDatabaseError);
});

it('leaves no table behind when a migration fails', async () => {
  sqlite.exec('CREATE TABLE checkpoints (id)');

  await expect(openTestDatabase()).rejects.toThrow('already exists');

  expect(sqlite.exec('SELECT name FROM sqlite_schema')[0].values).toEqual([['checkpoints']]);
});
