import { useCallback } from 'react';

import { selectSessions } from '../database/sessions';
import type { SqlConnection } from '../database/sqlConnection';
import type { TestSession } from '../domain/session';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

/** The data is the latest direct test on `protocolId`, or null when there is none. */
export function useLatestTest(protocolId: string | null): QueryResult<TestSession | null> {
  return useDatabaseQuery(
    useCallback(
      async (connection: SqlConnection) => {
        const [test = null] = await selectSessions<TestSession>(
          connection,
          'WHERE protocol_id = ? ORDER BY started_at DESC LIMIT 1',
          [protocolId],
        );
        return test;
      },
      [protocolId],
    ),
  );
}
