import type { Session, Tombstone } from '../domain/session';
import type { PhoneMessage, WatchMessage } from '../domain/syncMessage';
import { mergeCalibration } from './calibrations';
import { mergeSessionRecord, mergeTombstone } from './sessionRecords';
import { selectSessions } from './sessions';
import type { SqlConnection } from './sqlConnection';

/** Returns whether `id` was received before and has no row now, which only Delete all causes. */
async function wasErased(connection: SqlConnection, id: string): Promise<boolean> {
  const rows = await connection.getAllAsync(
    `SELECT 1 FROM received_watch_ids WHERE id = ?1
       AND NOT EXISTS (SELECT 1 FROM sessions WHERE id = ?1)
       AND NOT EXISTS (SELECT 1 FROM tombstones WHERE id = ?1)
       AND NOT EXISTS (SELECT 1 FROM calibrations WHERE id = ?1)`,
    [id],
  );
  return rows.length > 0;
}

/** Merges a validated message. A record that Delete all erased is discarded. */
export async function mergeWatchMessage(
  connection: SqlConnection,
  message: WatchMessage,
): Promise<void> {
  if (await wasErased(connection, message.id)) return;
  await connection.runAsync('INSERT OR IGNORE INTO received_watch_ids VALUES (?)', [message.id]);
  switch (message.type) {
    case 'session':
      return mergeSessionRecord(connection, message.record, 'watch');
    case 'deletion':
      return mergeTombstone(connection, message.record, 'watch');
    case 'calibration':
      return mergeCalibration(connection, message.record);
  }
}

export async function countPendingChanges(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ changeCount: number }>(
    `SELECT (SELECT COUNT(*) FROM sessions WHERE sync_state = 'pending')
       + (SELECT COUNT(*) FROM tombstones WHERE sync_state = 'pending') AS changeCount`,
    [],
  );
  return row?.changeCount ?? 0;
}

/** Returns up to `limit` edits and `limit` deletions that the watch has not received. */
export async function listPendingChanges(
  connection: SqlConnection,
  limit: number,
): Promise<{ sessions: Session[]; tombstones: Tombstone[] }> {
  const clauses = "WHERE sync_state = 'pending' ORDER BY id LIMIT ?";
  return {
    sessions: await selectSessions(connection, clauses, [limit]),
    tombstones: await connection.getAllAsync<Tombstone>(
      `SELECT id, device, deleted_at AS deletedAt FROM tombstones ${clauses}`,
      [limit],
    ),
  };
}

/** Marks the revision in `message` synced. A session that changed again stays pending. */
export async function markDelivered(
  connection: SqlConnection,
  message: PhoneMessage,
): Promise<void> {
  if (message.type === 'edit') {
    await connection.runAsync(
      "UPDATE sessions SET sync_state = 'synced' WHERE id = ? AND updated_at = ?",
      [message.session.id, message.session.updatedAt],
    );
  } else if (message.type === 'deletion') {
    await connection.runAsync(
      "UPDATE tombstones SET sync_state = 'synced' WHERE id = ? AND deleted_at = ?",
      [message.tombstone.id, message.tombstone.deletedAt],
    );
  }
}
