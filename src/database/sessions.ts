import type { Session } from '../domain/session';
import { convertRowToSession, convertSessionToRow, type SessionRow } from './sessionRows';
import { upsertRow, type SqlConnection, type SqlValue } from './sqlConnection';

/**
 * `local`: recorded on this phone. `synced`: the watch has the same revision. `pending`: a change
 * to a watch session that the watch has not been sent.
 */
export type SyncState = 'local' | 'pending' | 'synced';

/** Returns the sessions that `clauses`, the SQL after `FROM sessions`, selects. */
export async function selectSessions<Result extends Session = Session>(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Result[]> {
  const rows = await connection.getAllAsync<SessionRow>(
    `SELECT * FROM sessions ${clauses}`,
    parameters,
  );
  return rows.map(convertRowToSession) as Result[];
}

async function findStoredId(
  connection: SqlConnection,
  table: 'goals' | 'practices',
  id: string | null,
): Promise<string | null> {
  if (id === null) return null;
  const rows = await connection.getAllAsync(`SELECT 1 FROM ${table} WHERE id = ?`, [id]);
  return rows.length > 0 ? id : null;
}

/** A `goalId` or `practiceId` that this phone does not have is stored as null. */
export async function saveSession(
  connection: SqlConnection,
  session: Session,
  syncState: SyncState,
): Promise<void> {
  await upsertRow(connection, 'sessions', {
    ...convertSessionToRow(session),
    goal_id: await findStoredId(connection, 'goals', session.goalId),
    practice_id: await findStoredId(connection, 'practices', session.practiceId),
    sync_state: syncState,
  });
}
