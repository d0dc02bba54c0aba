import { ESTIMATE_WINDOW_MS, type EligibleRun } from '../domain/estimate';
import type { SqlConnection, SqlValue } from './sqlConnection';

// The schema allows `eligible` only on runs, so no test or rhythm session can reach an estimate.
const FROM_ELIGIBLE_RUNS =
  'FROM sessions WHERE eligible = 1 AND best_sustained_speed_kmh IS NOT NULL';
const NEWEST_FIRST = 'ORDER BY started_at DESC, id DESC';

function selectEligibleRuns(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<EligibleRun[]> {
  return connection.getAllAsync(
    `SELECT id, started_at AS startedAt, best_sustained_speed_kmh AS bestSustainedSpeedKmh
     ${FROM_ELIGIBLE_RUNS} ${clauses}`,
    parameters,
  );
}

/** Returns at most `limit` eligible runs, newest first. */
export function listLatestEligibleRuns(
  connection: SqlConnection,
  limit: number,
): Promise<EligibleRun[]> {
  return selectEligibleRuns(connection, `${NEWEST_FIRST} LIMIT ?`, [limit]);
}

/** Returns the eligible runs in the estimate window at `nowMs`, or else the latest one. */
export async function listEstimateCandidates(
  connection: SqlConnection,
  nowMs: number,
): Promise<EligibleRun[]> {
  const runs = await selectEligibleRuns(connection, `AND started_at >= ? ${NEWEST_FIRST}`, [
    nowMs - ESTIMATE_WINDOW_MS,
  ]);
  return runs.length > 0 ? runs : listLatestEligibleRuns(connection, 1);
}

/** Returns the eligible runs in the estimate window that ends at `run`, newest first. */
export function listPrecedingRuns(
  connection: SqlConnection,
  { id, startedAt }: EligibleRun,
): Promise<EligibleRun[]> {
  return selectEligibleRuns(
    connection,
    `AND started_at >= ? AND (started_at, id) < (?, ?) ${NEWEST_FIRST}`,
    [startedAt - ESTIMATE_WINDOW_MS, startedAt, id],
  );
}
