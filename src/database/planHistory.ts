import type { Session } from '../domain/session';
import { findLatestTest } from './protocolTests';
import { selectSessions } from './sessions';
import type { SqlConnection } from './sqlConnection';

/** More than two sessions a day for the 64 weeks that a plan can look back. */
const MAX_SESSION_COUNT = 1000;

/** Returns the newest sessions from `startMs`, and the last test on `protocolId` before it. */
export async function listPlanHistory(
  connection: SqlConnection,
  protocolId: string,
  startMs: number,
): Promise<Session[]> {
  const recentSessions = await selectSessions(
    connection,
    'WHERE started_at >= ? ORDER BY started_at DESC, id DESC LIMIT ?',
    [startMs, MAX_SESSION_COUNT],
  );
  const earlierTest = await findLatestTest(connection, protocolId, startMs);
  return earlierTest ? [...recentSessions, earlierTest] : recentSessions;
}
