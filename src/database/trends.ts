import { getDayStartMs, type CalendarDate } from '../domain/calendar';
import {
  listWeekStarts,
  sumWeeklyDistances,
  type RunDistance,
  type WeeklyDistance,
} from '../domain/history';
import type { TrendRecords } from '../domain/levelTrend';
import type { TestSession } from '../domain/session';
import { listLatestEligibleRuns, listPrecedingRuns } from './eligibleRuns';
import { selectSessions } from './sessions';
import type { SqlConnection } from './sqlConnection';

const WEEK_COUNT = 8;

const TREND_LIMITS = {
  recent: { testCount: 10, runCount: 30 },
  extended: { testCount: 500, runCount: 500 },
};
export type TrendRange = keyof typeof TREND_LIMITS;

export interface Trend extends TrendRecords {
  range: TrendRange;
  hasOlderTests: boolean;
  hasOlderRuns: boolean;
}

/** Returns the latest direct tests and eligible runs, up to the limits of `range`. */
export async function readTrend(connection: SqlConnection, range: TrendRange): Promise<Trend> {
  const { testCount, runCount } = TREND_LIMITS[range];
  // Each query reads one extra row, which shows whether older sessions exist.
  const tests = await selectSessions<TestSession>(
    connection,
    "WHERE kind = 'formalTest' ORDER BY started_at DESC, id DESC LIMIT ?",
    [testCount + 1],
  );
  const runs = await listLatestEligibleRuns(connection, runCount + 1);
  const hasOlderRuns = runs.length > runCount;
  const oldestRun = hasOlderRuns ? runs[runCount - 1] : undefined;
  return {
    range,
    tests: tests.slice(0, testCount),
    runs: runs.slice(0, runCount),
    precedingRuns: oldestRun ? await listPrecedingRuns(connection, oldestRun) : [],
    hasOlderTests: tests.length > testCount,
    hasOlderRuns,
  };
}

/** Returns the distance run in each of the eight weeks up to `today`, oldest first. */
export async function readWeeklyDistances(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<WeeklyDistance[]> {
  const weekStarts = listWeekStarts(today, WEEK_COUNT);
  const runs = await connection.getAllAsync<RunDistance>(
    `SELECT started_at AS startedAt, distance_m AS distanceM FROM sessions
     WHERE kind = 'run' AND started_at >= ? AND distance_m IS NOT NULL`,
    [Math.min(...weekStarts.map(getDayStartMs))],
  );
  return sumWeeklyDistances(runs, weekStarts);
}
