import { buildPlanGoal, getDate } from '../../../dev/sample/planScenarios';
import { createSchedule } from './schedule';

function listDateRanges(dueDay: number | null, today = 0) {
  const { pastWeeks, currentWeek, futureWeeks } = createSchedule(
    buildPlanGoal(dueDay),
    getDate(today),
  );
  return [...pastWeeks, currentWeek, ...futureWeeks].map((week) => [week.startDate, week.endDate]);
}

describe('createSchedule', () => {
  it('gives a goal set on a Wednesday a full first week', () => {
    expect(listDateRanges(41)[0]).toEqual(['2027-01-13', '2027-01-19']);
  });

  it('makes the last week the seven days up to the due date', () => {
    expect(listDateRanges(30).at(-1)).toEqual([getDate(24), getDate(30)]);
  });

  it('joins a remainder of four days to the week before it', () => {
    expect(listDateRanges(17)).toEqual([
      [getDate(0), getDate(10)],
      [getDate(11), getDate(17)],
    ]);
  });

  it('makes a remainder of five days a week of its own', () => {
    expect(listDateRanges(18)[1]).toEqual([getDate(7), getDate(11)]);
  });

  it('has a single week when the goal is set ten days before its due date', () => {
    expect(listDateRanges(10)).toEqual([[getDate(0), getDate(10)]]);
  });

  it('has eight weeks without a due date', () => {
    expect(listDateRanges(null)).toHaveLength(8);
  });

  it('numbers the ninth week 1 without a due date', () => {
    expect(createSchedule(buildPlanGoal(null), getDate(56)).currentWeek.number).toBe(1);
  });

  it('marks every fourth week for a test, except the week of the due date', () => {
    const { futureWeeks } = createSchedule(buildPlanGoal(83), getDate(0));

    expect(futureWeeks.filter((week) => week.isTestWeek).map((week) => week.number)).toEqual([
      4, 8,
    ]);
  });

  it('lists one year of a plan whose due date is centuries away', () => {
    expect(createSchedule(buildPlanGoal(100_000), getDate(0)).futureWeeks).toHaveLength(52);
  });

  it('starts today when the clock is set back before the goal was created', () => {
    expect(listDateRanges(41, -3)[0]).toEqual([getDate(-3), getDate(3)]);
  });
});
