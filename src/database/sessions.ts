import type { Session } from '../domain/session';
import { convertRowToSession, type SessionRow } from './sessionRows';
import type { SqlConnection, SqlValue } from './sqlConnection';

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
