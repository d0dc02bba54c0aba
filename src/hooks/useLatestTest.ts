import { useCallback } from 'react';

import { findLatestCompletedTest } from '../database/protocolTests';
import type { SqlConnection } from '../database/sqlConnection';
import type { TestSession } from '../domain/session';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

/** The data is the latest uninterrupted test on `protocolId`, or null when there is none. */
export function useLatestTest(protocolId: string | null): QueryResult<TestSession | null> {
  return useDatabaseQuery(
    useCallback(
      async (connection: SqlConnection) =>
        protocolId === null ? null : findLatestCompletedTest(connection, protocolId),
      [protocolId],
    ),
  );
}
