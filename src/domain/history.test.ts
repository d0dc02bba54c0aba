import { buildRun } from '../../dev/sample/records';
import { getDayStartMs } from './calendar';
import { groupSessionsByWeek, listWeekStarts, sumWeeklyDistances } from './history';

const MONDAY_START_MS = getDayStartMs('2027-01-11');

describe('groupSessionsByWeek', () => {
  it('starts a week at local midnight on Monday', () => {
    const mondayRun = buildRun({ startedAt: MONDAY_START_MS });
    const sundayRun = buildRun({ startedAt: MONDAY_START_MS - 1 });

    expect(groupSessionsByWeek([mondayRun, sundayRun])).toEqual([
      { weekStart: '2027-01-11', sessions: [mondayRun] },
      { weekStart: '2027-01-04', sessions: [sundayRun] },
    ]);
  });

  it('keeps a week that spans the new year together', () => {
    const runs = ['2027-01-02', '2026-12-29'].map((date) =>
      buildRun({ startedAt: getDayStartMs(date) }),
    );

    expect(groupSessionsByWeek(runs)).toEqual([{ weekStart: '2026-12-28', sessions: runs }]);
  });
});

describe('listWeekStarts', () => {
  it('ends with the week of today', () => {
    expect(listWeekStarts('2027-01-13', 3)).toEqual(['2026-12-28', '2027-01-04', '2027-01-11']);
  });
});

describe('sumWeeklyDistances', () => {
  it('adds each run to its local week', () => {
    const runs = [
      { startedAt: MONDAY_START_MS - 1, distanceM: 1000 },
      { startedAt: MONDAY_START_MS, distanceM: 2000 },
      { startedAt: MONDAY_START_MS + 1, distanceM: 500 },
    ];

    expect(sumWeeklyDistances(runs, ['2027-01-04', '2027-01-11'])).toEqual([
      { weekStart: '2027-01-04', distanceM: 1000 },
      { weekStart: '2027-01-11', distanceM: 2500 },
    ]);
  });

  it('gives 0 m for a week without a run', () => {
    expect(sumWeeklyDistances([], ['2027-01-11'])[0].distanceM).toBe(0);
  });
});
