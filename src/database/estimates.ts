import type { Estimate } from '../domain/estimate';
import { upsertRow, type SqlConnection } from './sqlConnection';

/** The current estimate for one goal. It is derived from the sessions, and never edited. */
export interface StoredEstimate extends Pick<Estimate, 'estimatedLevel' | 'confidence'> {
  id: string;
  goalId: string;
  basedOnSessionIds: string[];
  computedAt: number;
}

type EstimateRow = Omit<StoredEstimate, 'basedOnSessionIds'> & { basedOnSessionIds: string };

export async function findEstimate(
  connection: SqlConnection,
  goalId: string,
): Promise<StoredEstimate | null> {
  const [row] = await connection.getAllAsync<EstimateRow>(
    `SELECT id, goal_id AS goalId, based_on_session_ids AS basedOnSessionIds,
       estimated_level AS estimatedLevel, confidence, computed_at AS computedAt
     FROM estimates WHERE goal_id = ?`,
    [goalId],
  );
  return row ? { ...row, basedOnSessionIds: JSON.parse(row.basedOnSessionIds) } : null;
}

/** Replaces the estimate of `estimate.goalId`. */
export function saveEstimate(connection: SqlConnection, estimate: StoredEstimate): Promise<void> {
  return upsertRow(connection, 'estimates', {
    goal_id: estimate.goalId,
    id: estimate.id,
    based_on_session_ids: JSON.stringify(estimate.basedOnSessionIds),
    estimated_level: estimate.estimatedLevel,
    confidence: estimate.confidence,
    computed_at: estimate.computedAt,
  });
}

export async function deleteEstimate(connection: SqlConnection, goalId: string): Promise<void> {
  await connection.runAsync('DELETE FROM estimates WHERE goal_id = ?', [goalId]);
}
