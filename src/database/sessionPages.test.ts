import { buildRhythm, buildRun, buildTest } from '../../dev/sample/records';
import { openSessionDatabase } from '../../dev/testing/sessionDatabase';
import { createPageReader } from './sessionPages';
import { mergeSessionRecord } from './sessionRecords';

const FIRST_TWO = { filter: 'all', revision: 0, rowCount: 2 } as const;

function buildRuns(startTimesMs: number[]) {
  return startTimesMs.map((startedAt) => buildRun({ startedAt }));
}

describe('createPageReader', () => {
  it.each([
    [2, false],
    [3, true],
  ])('with %p sessions and a rowCount of 2, sets hasMore to %p', async (count, expected) => {
    const connection = await openSessionDatabase(buildRuns(Array(count).fill(1)));

    expect((await createPageReader()(connection, FIRST_TWO)).hasMore).toBe(expected);
  });

  it('neither skips nor repeats sessions with one start time across pages', async () => {
    const runs = buildRuns([5, 5, 5, 5]);
    const connection = await openSessionDatabase(runs);
    const readPages = createPageReader();
    await readPages(connection, FIRST_TWO);

    const { sessions } = await readPages(connection, { ...FIRST_TWO, rowCount: 4 });

    expect(sessions).toEqual(runs.toReversed());
  });

  it('does not read the first page again for the second', async () => {
    const connection = await openSessionDatabase(buildRuns([4, 3, 2, 1]));
    const readPages = createPageReader();
    const firstPage = await readPages(connection, FIRST_TWO);

    const { sessions } = await readPages(connection, { ...FIRST_TWO, rowCount: 4 });

    expect(sessions[0]).toBe(firstPage.sessions[0]);
  });

  it('starts again from the newest session at a new revision', async () => {
    const connection = await openSessionDatabase(buildRuns([2, 1]));
    const readPages = createPageReader();
    await readPages(connection, FIRST_TWO);
    await mergeSessionRecord(
      connection,
      { session: buildRun({ startedAt: 3 }), track: [] },
      'phone',
    );

    const { sessions } = await readPages(connection, { ...FIRST_TWO, revision: 1 });

    expect(sessions.map((session) => session.startedAt)).toEqual([3, 2]);
  });

  describe('filters', () => {
    const test = buildTest({ startedAt: 4 });
    const rhythm = buildRhythm({ startedAt: 3 });
    const eligibleRun = buildRun({ startedAt: 2 });
    const ineligibleRun = buildRun({ startedAt: 1, gpsQuality: 'poor', eligible: false });

    it.each([
      ['formalTest', [test]],
      ['beepRhythm', [rhythm]],
      ['run', [eligibleRun, ineligibleRun]],
      ['estimate', [eligibleRun]],
    ] as const)('selects only the sessions of %s', async (filter, expectedSessions) => {
      const connection = await openSessionDatabase([test, rhythm, eligibleRun, ineligibleRun]);
      const readPages = createPageReader();
      await readPages(connection, FIRST_TWO);

      const { sessions } = await readPages(connection, { ...FIRST_TWO, filter });

      expect(sessions).toEqual(expectedSessions);
    });
  });
});
