import { useCallback } from 'react';

import { listProtocolTests } from '../database/protocolTests';
import type { SqlConnection } from '../database/sqlConnection';
import type { TestSession } from '../domain/session';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

/** Returns the direct tests on one protocol, oldest first. A null `protocolId` has none. */
export function useProtocolTests(protocolId: string | null): QueryResult<TestSession[]> {
  return useDatabaseQuery(
    useCallback(
      async (connection: SqlConnection) =>
        protocolId === null ? [] : listProtocolTests(connection, protocolId),
      [protocolId],
    ),
  );
}
