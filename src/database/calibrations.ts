import type { Calibration } from '../domain/calibration';
import type { SqlConnection } from './sqlConnection';

type CalibrationRow = Omit<Calibration, 'points'> & { points: string };

/** Returns every calibration, newest first. */
export async function listCalibrations(connection: SqlConnection): Promise<Calibration[]> {
  const rows = await connection.getAllAsync<CalibrationRow>(
    `SELECT id, device, points, created_at AS createdAt, updated_at AS updatedAt
     FROM calibrations ORDER BY created_at DESC, id`,
    [],
  );
  return rows.map((row) => ({ ...row, points: JSON.parse(row.points) }));
}

/** Stores `calibration` unless the stored copy was edited at the same time or later. */
export async function mergeCalibration(
  connection: SqlConnection,
  { id, device, points, createdAt, updatedAt }: Calibration,
): Promise<void> {
  await connection.runAsync(
    `INSERT INTO calibrations (id, device, points, created_at, updated_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET points = excluded.points, updated_at = excluded.updated_at
     WHERE excluded.updated_at > updated_at`,
    [id, device, JSON.stringify(points), createdAt, updatedAt],
  );
}
