import type { Session, SessionRecord, Tombstone } from '../domain/session';
import { convertSessionToRow } from './sessionRows';
import { selectSessions } from './sessions';
import { upsertRow, upsertRows, type SqlConnection } from './sqlConnection';

/** Records per statement. 100 sessions bind 2,100 of SQLite's 32,766 parameters. */
const BATCH_SIZE = 100;

/**
 * `local`: recorded on this phone. `synced`: the watch has the same revision. `pending`: a change
 * to a watch session that the watch has not been sent.
 */
type SyncState = 'local' | 'pending' | 'synced';

/** Where a change comes from. A change from `phone` to a watch session is queued for the watch. */
type Origin = Session['device'];

function getSyncState(device: Session['device'], origin: Origin): SyncState {
  if (device === 'phone') return 'local';
  return origin === 'watch' ? 'synced' : 'pending';
}

/** Returns the stored `updatedAt` or `deletedAt` of `sessionId`, or null for an unknown id. */
export async function findRevision(
  connection: SqlConnection,
  sessionId: string,
): Promise<number | null> {
  const [row] = await connection.getAllAsync<{ revision: number }>(
    `SELECT updated_at AS revision FROM sessions WHERE id = ?
     UNION ALL SELECT deleted_at FROM tombstones WHERE id = ?`,
    [sessionId, sessionId],
  );
  return row?.revision ?? null;
}

export async function findSessionRecord(
  connection: SqlConnection,
  sessionId: string,
): Promise<SessionRecord | null> {
  const [session] = await selectSessions(connection, 'WHERE id = ?', [sessionId]);
  if (!session) return null;
  const [row] = await connection.getAllAsync<{ points: string }>(
    'SELECT points FROM tracks WHERE session_id = ?',
    [sessionId],
  );
  return { session, track: row ? JSON.parse(row.points) : [] };
}

/**
 * Stores `records` over any earlier revision or tombstone. An empty track leaves a stored one as it
 * is, and a `goalId` or `practiceId` that this phone does not have is stored as null.
 */
export async function saveSessionRecords(
  connection: SqlConnection,
  records: readonly SessionRecord[],
  origin: Origin,
): Promise<void> {
  const idRows = await connection.getAllAsync<{ id: string; tableName: string }>(
    `SELECT id, 'goals' AS tableName FROM goals UNION ALL SELECT id, 'practices' FROM practices`,
    [],
  );
  const findStoredId = (tableName: string, id: string | null): string | null =>
    idRows.find((row) => row.id === id && row.tableName === tableName)?.id ?? null;

  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = records.slice(startIndex, startIndex + BATCH_SIZE);
    const sessionRows = batch.map(({ session }) => ({
      ...convertSessionToRow(session),
      goal_id: findStoredId('goals', session.goalId),
      practice_id: findStoredId('practices', session.practiceId),
      sync_state: getSyncState(session.device, origin),
    }));
    const trackRows = batch
      .filter(({ track }) => track.length > 0)
      .map(({ session, track }) => ({ session_id: session.id, points: JSON.stringify(track) }));
    await connection.runAsync(
      `DELETE FROM tombstones WHERE id IN (${batch.map(() => '?').join(', ')})`,
      batch.map(({ session }) => session.id),
    );
    await upsertRows(connection, 'sessions', sessionRows);
    await upsertRows(connection, 'tracks', trackRows);
  }
}

/** Stores `record` unless the session was edited or deleted at the same time or later. */
export async function mergeSessionRecord(
  connection: SqlConnection,
  record: SessionRecord,
  origin: Origin,
): Promise<void> {
  const revision = await findRevision(connection, record.session.id);
  if (revision !== null && revision >= record.session.updatedAt) return;
  await saveSessionRecords(connection, [record], origin);
}

/** Erases the session and its track, unless it was edited after `tombstone.deletedAt`. */
export async function mergeTombstone(
  connection: SqlConnection,
  { id, device, deletedAt }: Tombstone,
  origin: Origin,
): Promise<void> {
  const revision = await findRevision(connection, id);
  if (revision !== null && revision > deletedAt) return;
  await connection.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
  await upsertRow(connection, 'tombstones', {
    id,
    device,
    deleted_at: deletedAt,
    sync_state: getSyncState(device, origin),
  });
}
