import { useEffect, useState } from 'react';

import type { Query } from '../database/sqlConnection';
import { reportError } from '../services/reportError';
import { useAppStore } from './useAppStore';

export type QueryResult<Data> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'ready'; data: Data };

/**
 * Runs `query` now, when it changes, and after every commit. The previous result stays until the
 * next one arrives. `query` must be stable: a module-level function or a `useCallback` result.
 */
export function useDatabaseQuery<Data>(query: Query<Data>): QueryResult<Data> {
  const read = useAppStore('userData', (state) => state.read);
  const revision = useAppStore('userData', (state) => state.revision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    read(query).then(
      (data) => isCurrent && setResult({ status: 'ready', data }),
      (error: unknown) => {
        reportError('Database query failed', error);
        if (isCurrent)
          setResult({ status: 'error', retry: () => setAttemptCount(attemptCount + 1) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [read, query, revision, attemptCount]);

  return result;
}
