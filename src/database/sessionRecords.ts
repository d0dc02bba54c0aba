import type { Session, SessionRecord, Tombstone } from '../domain/session';
import { saveSession, selectSessions, type SyncState } from './sessions';
import { upsertRow, type SqlConnection } from './sqlConnection';

// Every change to a session, from this phone, the watch or a backup, goes through the two merge
// functions here: the latest revision wins, and a deletion wins a tie.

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

/** Returns whether the record was stored. An empty `track` leaves a stored track as it is. */
export async function mergeSessionRecord(
  connection: SqlConnection,
  { session, track }: SessionRecord,
  origin: Origin,
): Promise<boolean> {
  const revision = await findRevision(connection, session.id);
  if (revision !== null && revision >= session.updatedAt) return false;
  if (revision !== null) {
    await connection.runAsync('DELETE FROM tombstones WHERE id = ?', [session.id]);
  }
  await saveSession(connection, session, getSyncState(session.device, origin));
  if (track.length > 0) {
    await upsertRow(connection, 'tracks', {
      session_id: session.id,
      points: JSON.stringify(track),
    });
  }
  return true;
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
