import { buildRun, buildTest } from '../../dev/sample/records';
import { openSessionDatabase } from '../../dev/testing/sessionDatabase';
import { DAY_MS, getDayStartMs } from '../domain/calendar';
import { HISTORY_FILTERS } from '../domain/history';
import { listEstimateCandidates } from './eligibleRuns';
import { createPageReader } from './sessionPages';
import type { Query, SqlConnection } from './sqlConnection';
import { readTrend, readWeeklyDistances } from './trends';

function listDailyStarts(dayCount: number) {
  return Array.from({ length: dayCount }, (_, day) => ({ startedAt: day * DAY_MS }));
}

describe('readTrend', () => {
  it.each([
    [10, false],
    [11, true],
  ])('with %p tests, sets hasOlderTests to %p in the recent range', async (count, expected) => {
    const connection = await openSessionDatabase(listDailyStarts(count).map(buildTest));

    expect((await readTrend(connection, 'recent')).hasOlderTests).toBe(expected);
  });

  it('returns the 28 days before the oldest plotted run as precedingRuns', async () => {
    const connection = await openSessionDatabase(listDailyStarts(70).map(buildRun));

    const { runs, precedingRuns } = await readTrend(connection, 'recent');

    const boundaryRuns = [runs.at(-1), precedingRuns.at(0), precedingRuns.at(-1)];
    expect(boundaryRuns.map((run) => run.startedAt / DAY_MS)).toEqual([40, 39, 12]);
  });

  it('returns at most 500 runs in the extended range', async () => {
    const connection = await openSessionDatabase(listDailyStarts(501).map(buildRun));

    expect((await readTrend(connection, 'extended')).runs).toHaveLength(500);
  });
});

describe('readWeeklyDistances', () => {
  it('counts only runs with a distance', async () => {
    const startedAt = getDayStartMs('2027-01-12');
    const connection = await openSessionDatabase([
      buildRun({ startedAt, distanceM: 3000 }),
      buildRun({ startedAt, distanceM: null, gpsQuality: 'none', eligible: false }),
      buildTest({ startedAt }),
    ]);

    const weeks = await readWeeklyDistances(connection, '2027-01-13');

    expect(weeks.map((week) => week.distanceM)).toEqual([0, 0, 0, 0, 0, 0, 0, 3000]);
  });
});

describe('query plans', () => {
  /** Runs `query` and returns the steps of the plan of each of its statements. */
  async function explainQuery(connection: SqlConnection, query: Query<unknown>) {
    const steps: string[] = [];
    await query({
      ...connection,
      async getAllAsync(sql, parameters) {
        const explainSql = `EXPLAIN QUERY PLAN ${sql}`;
        const rows = await connection.getAllAsync<{ detail: string }>(explainSql, parameters);
        steps.push(...rows.map((row) => row.detail));
        return connection.getAllAsync(sql, parameters);
      },
    });
    return steps;
  }

  const queries: [string, Query<unknown>][] = [
    ['the trend', (connection) => readTrend(connection, 'recent')],
    ['weekly distances', (connection) => readWeeklyDistances(connection, '2027-01-13')],
    ['the estimate', (connection) => listEstimateCandidates(connection, 100 * DAY_MS)],
    ...HISTORY_FILTERS.map((filter): [string, Query<unknown>] => [
      `a page of ${filter}`,
      (connection) => createPageReader()(connection, { filter, revision: 0, rowCount: 30 }),
    ]),
  ];

  it.each(queries)('reads %s in index order, with no table scan or sort', async (_name, query) => {
    const connection = await openSessionDatabase(listDailyStarts(31).map(buildRun));

    const steps = await explainQuery(connection, query);

    expect(steps).toEqual(steps.map(() => expect.stringContaining('sessions USING INDEX')));
  });
});
