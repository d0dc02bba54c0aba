import { useCallback } from 'react';

import type { SqlConnection } from '../database/sqlConnection';
import { readWeeklyDistances } from '../database/trends';
import type { WeeklyDistance } from '../domain/history';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useWeeklyDistances(): QueryResult<WeeklyDistance[]> {
  const today = useToday();
  return useDatabaseQuery(
    useCallback((connection: SqlConnection) => readWeeklyDistances(connection, today), [today]),
  );
}
