import { useCallback, useState } from 'react';

import type { SqlConnection } from '../database/sqlConnection';
import { readTrend, type Trend, type TrendRange } from '../database/trends';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';

export type { Trend };

/** Returns the sessions that the charts plot, and a function that shows or hides older ones. */
export function useTrend(): { query: QueryResult<Trend>; toggleRange: () => void } {
  const [range, setRange] = useState<TrendRange>('recent');
  const query = useDatabaseQuery(
    useCallback((connection: SqlConnection) => readTrend(connection, range), [range]),
  );
  return { query, toggleRange: () => setRange(range === 'recent' ? 'extended' : 'recent') };
}
