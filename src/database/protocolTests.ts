import type { TestSession } from '../domain/session';
import { selectSessions } from './sessions';
import type { SqlConnection } from './sqlConnection';

/** Returns the direct tests on one protocol, oldest first. Only tests have a `protocol_id`. */
export function listProtocolTests(
  connection: SqlConnection,
  protocolId: string,
): Promise<TestSession[]> {
  return selectSessions(connection, 'WHERE protocol_id = ? ORDER BY started_at, id', [protocolId]);
}

/** Returns the latest direct test on `protocolId` that started before `endMs`, or null. */
export async function findLatestTest(
  connection: SqlConnection,
  protocolId: string,
  endMs: number,
): Promise<TestSession | null> {
  const [test = null] = await selectSessions<TestSession>(
    connection,
    'WHERE protocol_id = ? AND started_at < ? ORDER BY started_at DESC, id DESC LIMIT 1',
    [protocolId, endMs],
  );
  return test;
}

/** Returns the latest test on `protocolId` that was not interrupted, or null. */
export async function findLatestCompletedTest(
  connection: SqlConnection,
  protocolId: string,
): Promise<TestSession | null> {
  const [test = null] = await selectSessions<TestSession>(
    connection,
    'WHERE protocol_id = ? AND interrupted = 0 ORDER BY started_at DESC, id DESC LIMIT 1',
    [protocolId],
  );
  return test;
}
