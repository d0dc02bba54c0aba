import { useCallback } from 'react';

import { listPlanHistory } from '../database/planHistory';
import type { SqlConnection } from '../database/sqlConnection';
import type { Goal } from '../domain/goal';
import { createPlan, getHistoryStartMs, type Plan } from '../domain/plan/plan';
import { getProtocol } from '../library/library';
import { useDatabaseQuery, type QueryResult } from './useDatabaseQuery';
import { useToday } from './useToday';

/** Returns the plan for `goal`. It follows every saved, synced or deleted session, and the date. */
export function usePlan(goal: Goal): QueryResult<Plan> {
  const today = useToday();
  return useDatabaseQuery(
    useCallback(
      async (connection: SqlConnection) => {
        const protocol = getProtocol(goal.rhythmProtocolId);
        const startMs = getHistoryStartMs(goal, today);
        const history = await listPlanHistory(connection, protocol.id, startMs);
        return createPlan(goal, protocol, history, today);
      },
      [goal, today],
    ),
  );
}
