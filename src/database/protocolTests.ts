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
