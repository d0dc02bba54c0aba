import type { Checkpoint } from '../domain/checkpoint';
import { sessionSchema, type TrackPoint } from '../domain/session';
import { findRevision } from './sessionRecords';
import { upsertRow, type SqlConnection } from './sqlConnection';

/** Replaces the checkpoint's state, and appends only the points that are not stored yet. */
export async function saveCheckpoint(
  connection: SqlConnection,
  { session, track, resumeState }: Checkpoint,
): Promise<void> {
  // A checkpoint that was queued behind the final save must not offer that session again.
  if ((await findRevision(connection, session.id)) !== null) return;
  const [row] = await connection.getAllAsync<{ point_count: number }>(
    'SELECT point_count FROM checkpoints WHERE session_id = ?',
    [session.id],
  );
  const startIndex = row?.point_count ?? 0;
  const newPoints = track.slice(startIndex);
  await upsertRow(connection, 'checkpoints', {
    session_id: session.id,
    session: JSON.stringify(session),
    resume_state: JSON.stringify(resumeState),
    point_count: startIndex + newPoints.length,
  });
  if (newPoints.length === 0) return;
  await connection.runAsync(
    'INSERT INTO checkpoint_points (session_id, start_index, points) VALUES (?, ?, ?)',
    [session.id, startIndex, JSON.stringify(newPoints)],
  );
}

/** Returns the most recently started checkpoint, or null. */
export async function findCheckpoint(connection: SqlConnection): Promise<Checkpoint | null> {
  const [row] = await connection.getAllAsync<{ session: string; resume_state: string }>(
    'SELECT session, resume_state FROM checkpoints ORDER BY rowid DESC LIMIT 1',
    [],
  );
  if (!row) return null;
  const session = sessionSchema.parse(JSON.parse(row.session));
  const pointRows = await connection.getAllAsync<{ points: string }>(
    'SELECT points FROM checkpoint_points WHERE session_id = ? ORDER BY start_index',
    [session.id],
  );
  const track = pointRows.flatMap(({ points }): TrackPoint[] => JSON.parse(points));
  return { session, track, resumeState: JSON.parse(row.resume_state) };
}

export async function deleteCheckpoint(
  connection: SqlConnection,
  sessionId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM checkpoints WHERE session_id = ?', [sessionId]);
}
