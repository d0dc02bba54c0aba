import type { Practice } from '../domain/practice';
import { upsertRow, type SqlConnection } from './sqlConnection';

type PracticeRow = Omit<Practice, 'workout'> & { workout: string };

/** Returns every practice, newest first. */
export async function listPractices(connection: SqlConnection): Promise<Practice[]> {
  const rows = await connection.getAllAsync<PracticeRow>(
    `SELECT id, name, source_profile_id AS sourceProfileId, workout, haptic,
       created_at AS createdAt
     FROM practices ORDER BY created_at DESC, id`,
    [],
  );
  return rows.map((row) => ({ ...row, workout: JSON.parse(row.workout) }));
}

export function savePractice(connection: SqlConnection, practice: Practice): Promise<void> {
  return upsertRow(connection, 'practices', {
    id: practice.id,
    name: practice.name,
    source_profile_id: practice.sourceProfileId,
    workout: JSON.stringify(practice.workout),
    haptic: practice.haptic,
    created_at: practice.createdAt,
  });
}

/** The practice's sessions stay, unlinked. */
export async function deletePractice(connection: SqlConnection, practiceId: string): Promise<void> {
  await connection.runAsync('DELETE FROM practices WHERE id = ?', [practiceId]);
}
