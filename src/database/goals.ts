import type { Goal } from '../domain/goal';
import { upsertRow, type SqlConnection } from './sqlConnection';

type GoalRow = Omit<Goal, 'source' | 'active'> & { source: string; active: number };

/** Returns every goal, newest first. */
export async function listGoals(connection: SqlConnection): Promise<Goal[]> {
  const rows = await connection.getAllAsync<GoalRow>(
    `SELECT id, profile_id AS profileId, source, target_level AS targetLevel,
       target_shuttle AS targetShuttle, protocol_id AS protocolId,
       rhythm_protocol_id AS rhythmProtocolId, exactness, notation, due_date AS dueDate, active,
       created_at AS createdAt
     FROM goals ORDER BY created_at DESC, id`,
    [],
  );
  return rows.map((row) => ({ ...row, source: JSON.parse(row.source), active: row.active === 1 }));
}

/** Saving an active goal deactivates the previous one. */
export async function saveGoal(connection: SqlConnection, goal: Goal): Promise<void> {
  if (goal.active) await connection.runAsync('UPDATE goals SET active = 0 WHERE active = 1', []);
  await upsertRow(connection, 'goals', {
    id: goal.id,
    profile_id: goal.profileId,
    source: JSON.stringify(goal.source),
    target_level: goal.targetLevel,
    target_shuttle: goal.targetShuttle,
    protocol_id: goal.protocolId,
    rhythm_protocol_id: goal.rhythmProtocolId,
    exactness: goal.exactness,
    notation: goal.notation,
    due_date: goal.dueDate,
    active: Number(goal.active),
    created_at: goal.createdAt,
  });
}

/** The goal's sessions stay, unlinked. */
export async function deleteGoal(connection: SqlConnection, goalId: string): Promise<void> {
  await connection.runAsync('DELETE FROM goals WHERE id = ?', [goalId]);
}
