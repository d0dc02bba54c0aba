import type { Tombstone } from '../domain/session';
import type { UserRecords } from '../domain/userRecords';
import { listCalibrations, mergeCalibration } from './calibrations';
import { listGoals, saveGoal } from './goals';
import { listPractices, savePractice } from './practices';
import { mergeTombstone, saveSessionRecords } from './sessionRecords';
import { selectSessions } from './sessions';
import type { SqlConnection } from './sqlConnection';

export type StoredCounts = Record<'sessions' | 'goals' | 'practices' | 'calibrations', number>;

/** What restoring a backup changes on this phone. */
export interface RestorePlan {
  /** The backup's records that the phone lacks, or has in an older revision. */
  changes: UserRecords;
  /** The stored sessions that the backup's tombstones erase. */
  deletedSessionCount: number;
}

export async function countStoredRecords(connection: SqlConnection): Promise<StoredCounts> {
  async function countRows(table: keyof StoredCounts): Promise<number> {
    const sql = `SELECT COUNT(*) AS rowCount FROM ${table}`;
    const [row] = await connection.getAllAsync<{ rowCount: number }>(sql, []);
    return row?.rowCount ?? 0;
  }
  return {
    sessions: await countRows('sessions'),
    goals: await countRows('goals'),
    practices: await countRows('practices'),
    calibrations: await countRows('calibrations'),
  };
}

export async function readUserRecords(connection: SqlConnection): Promise<UserRecords> {
  const sessions = await selectSessions(connection, 'ORDER BY started_at, id');
  const trackRows = await connection.getAllAsync<{ id: string; points: string }>(
    'SELECT session_id AS id, points FROM tracks',
    [],
  );
  const pointsById = new Map(trackRows.map(({ id, points }) => [id, points]));
  return {
    goals: await listGoals(connection),
    practices: await listPractices(connection),
    calibrations: await listCalibrations(connection),
    sessions: sessions.map((session) => ({
      session,
      track: JSON.parse(pointsById.get(session.id) ?? '[]'),
    })),
    tombstones: await connection.getAllAsync<Tombstone>(
      'SELECT id, device, deleted_at AS deletedAt FROM tombstones ORDER BY deleted_at, id',
      [],
    ),
  };
}

async function readRevisions(
  connection: SqlConnection,
  table: 'sessions' | 'tombstones' | 'calibrations',
): Promise<Map<string, number>> {
  const column = table === 'tombstones' ? 'deleted_at' : 'updated_at';
  const rows = await connection.getAllAsync<{ id: string; revision: number }>(
    `SELECT id, ${column} AS revision FROM ${table}`,
    [],
  );
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

function omitStored<Row extends { id: string }>(rows: Row[], storedRows: Row[]): Row[] {
  const storedIds = new Set(storedRows.map(({ id }) => id));
  return rows.filter(({ id }) => !storedIds.has(id));
}

/** A goal or practice that is already stored is kept, and so is the active goal. */
export async function planRestore(
  connection: SqlConnection,
  records: UserRecords,
): Promise<RestorePlan> {
  const storedGoals = await listGoals(connection);
  const hasActiveGoal = storedGoals.some((goal) => goal.active);
  const calibratedAt = await readRevisions(connection, 'calibrations');
  const editedAt = await readRevisions(connection, 'sessions');
  const deletedAt = await readRevisions(connection, 'tombstones');
  const getRevision = (revisions: Map<string, number>, id: string): number =>
    revisions.get(id) ?? -Infinity;

  const changes = {
    goals: omitStored(records.goals, storedGoals).map((goal) => ({
      ...goal,
      active: goal.active && !hasActiveGoal,
    })),
    practices: omitStored(records.practices, await listPractices(connection)),
    calibrations: records.calibrations.filter(
      ({ id, updatedAt }) => updatedAt > getRevision(calibratedAt, id),
    ),
    sessions: records.sessions.filter(
      ({ session: { id, updatedAt } }) =>
        updatedAt > getRevision(editedAt, id) && updatedAt > getRevision(deletedAt, id),
    ),
    tombstones: records.tombstones.filter(
      (tombstone) =>
        tombstone.deletedAt >= getRevision(editedAt, tombstone.id) &&
        tombstone.deletedAt > getRevision(deletedAt, tombstone.id),
    ),
  };
  const deletedSessions = changes.tombstones.filter(({ id }) => editedAt.has(id));
  return { changes, deletedSessionCount: deletedSessions.length };
}

/** Merges `records` by id. Run it in a transaction. */
export async function restoreUserRecords(
  connection: SqlConnection,
  records: UserRecords,
): Promise<void> {
  const { changes } = await planRestore(connection, records);
  // Sessions refer to goals and practices, so those are stored first.
  for (const goal of changes.goals) await saveGoal(connection, goal);
  for (const practice of changes.practices) await savePractice(connection, practice);
  for (const calibration of changes.calibrations) await mergeCalibration(connection, calibration);
  await saveSessionRecords(connection, changes.sessions, 'phone');
  for (const tombstone of changes.tombstones) await mergeTombstone(connection, tombstone, 'phone');
}
