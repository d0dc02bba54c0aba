import { useCallback } from 'react';

import type { SqlConnection } from '../database/sqlConnection';
import { findSessionRecord } from '../database/sessionRecords';
import type { SessionRecord } from '../domain/session';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

/** The data is null when the session has been deleted. */
export function useSessionRecord(sessionId: string): QueryResult<SessionRecord | null> {
  return useDatabaseQuery(
    useCallback(
      (connection: SqlConnection) => findSessionRecord(connection, sessionId),
      [sessionId],
    ),
  );
}
