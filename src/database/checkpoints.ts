import type { Checkpoint } from '../domain/checkpoint';
import { sessionRecordSchema } from '../domain/session';
import { reportError } from '../services/reportError';
import { findRevision } from './sessionRecords';
import { upsertRow, type SqlConnection } from './sqlConnection';

interface CheckpointRow {
  session_id: string;
  session: string;
  resume_state: string;
}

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

/**
 * Returns the most recently started checkpoint that is valid, or null. An invalid one is skipped,
 * so that it cannot prevent every launch, and stays stored until Delete all.
 */
export async function findCheckpoint(connection: SqlConnection): Promise<Checkpoint | null> {
  const rows = await connection.getAllAsync<CheckpointRow>(
    'SELECT session_id, session, resume_state FROM checkpoints ORDER BY rowid DESC',
    [],
  );
  for (const row of rows) {
    const pointRows = await connection.getAllAsync<{ points: string }>(
      'SELECT points FROM checkpoint_points WHERE session_id = ? ORDER BY start_index',
      [row.session_id],
    );
    try {
      const record = sessionRecordSchema.parse({
        session: JSON.parse(row.session),
        track: pointRows.flatMap(({ points }) => JSON.parse(points)),
      });
      return { ...record, resumeState: JSON.parse(row.resume_state) };
    } catch (error) {
      reportError(`The checkpoint of session ${row.session_id} is invalid`, error);
    }
  }
  return null;
}

export async function deleteCheckpoint(
  connection: SqlConnection,
  sessionId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM checkpoints WHERE session_id = ?', [sessionId]);
}
