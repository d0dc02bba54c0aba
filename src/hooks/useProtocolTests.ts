import { useCallback } from 'react';

import { listProtocolTests } from '../database/protocolTests';
import type { SqlConnection } from '../database/sqlConnection';
import type { TestSession } from '../domain/session';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

/** Returns the direct tests on one protocol, oldest first. */
export function useProtocolTests(protocolId: string): QueryResult<TestSession[]> {
  return useDatabaseQuery(
    useCallback(
      (connection: SqlConnection) => listProtocolTests(connection, protocolId),
      [protocolId],
    ),
  );
}
