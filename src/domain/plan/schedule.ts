import { addDays, countDays, getCalendarDate, type CalendarDate } from '../calendar';
import type { Goal } from '../goal';

const DAYS_PER_WEEK = 7;
/** Three workouts with a rest day between each two. */
const MIN_WEEK_DAYS = 5;
const UNDATED_WEEK_COUNT = 8;
const TEST_INTERVAL_WEEKS = 4;
/** The most weeks that are computed on either side of the current one. */
const WINDOW_WEEKS = 52;

export interface ScheduledWeek {
  /** Counted from the day the goal was set. */
  index: number;
  /** Counted from 1. Without a due date it starts again after `UNDATED_WEEK_COUNT`. */
  number: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** The number of later weeks in the plan: 0 in the last week. */
  remainingWeekCount: number;
  endsOnDueDate: boolean;
  /** Every fourth week, except the week of the due date. Only an EXACT goal is tested in it. */
  isTestWeek: boolean;
}

/** The weeks of a goal. Their dates and numbers depend on the goal alone. */
export interface Schedule {
  weekCount: number;
  currentWeek: ScheduledWeek;
  pastWeeks: ScheduledWeek[];
  futureWeeks: ScheduledWeek[];
}

/** The last week is the seven days up to `dueDate`. A short remainder joins the week before it. */
function countDatedWeeks(startDate: CalendarDate, dueDate: CalendarDate): number {
  const earlierDayCount = Math.max(0, countDays(startDate, dueDate) + 1 - DAYS_PER_WEEK);
  return Math.floor((earlierDayCount + DAYS_PER_WEEK - MIN_WEEK_DAYS) / DAYS_PER_WEEK) + 1;
}

function listIndexes(firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Week 1 starts on the day the goal was set. `today` must not be after `goal.dueDate`. */
export function createSchedule(goal: Goal, today: CalendarDate): Schedule {
  const { dueDate } = goal;
  const createdDate = getCalendarDate(goal.createdAt);
  // `today` is the earlier date after the clock was set back.
  const firstDate = createdDate < today ? createdDate : today;
  const weekCount = dueDate === null ? UNDATED_WEEK_COUNT : countDatedWeeks(firstDate, dueDate);

  function getStartDate(index: number): CalendarDate {
    const endsOnDueDate = dueDate !== null && index > 0 && index === weekCount - 1;
    return endsOnDueDate
      ? addDays(dueDate, 1 - DAYS_PER_WEEK)
      : addDays(firstDate, index * DAYS_PER_WEEK);
  }

  function createWeek(index: number): ScheduledWeek {
    const number = (index % weekCount) + 1;
    const endsOnDueDate = dueDate !== null && number === weekCount;
    return {
      index,
      number,
      startDate: getStartDate(index),
      endDate: endsOnDueDate ? dueDate : addDays(getStartDate(index + 1), -1),
      remainingWeekCount: weekCount - number,
      endsOnDueDate,
      isTestWeek: number % TEST_INTERVAL_WEEKS === 0 && !endsOnDueDate,
    };
  }

  function findCurrentIndex(): number {
    const elapsedWeekCount = Math.floor(countDays(firstDate, today) / DAYS_PER_WEEK);
    if (dueDate === null) return elapsedWeekCount;
    const lastIndex = weekCount - 1;
    return today >= getStartDate(lastIndex) ? lastIndex : Math.min(elapsedWeekCount, lastIndex - 1);
  }

  const currentWeek = createWeek(findCurrentIndex());
  const { index, remainingWeekCount } = currentWeek;
  const lastListedIndex = index + Math.min(remainingWeekCount, WINDOW_WEEKS);
  return {
    weekCount,
    currentWeek,
    pastWeeks: listIndexes(Math.max(0, index - WINDOW_WEEKS), index - 1).map(createWeek),
    futureWeeks: listIndexes(index + 1, lastListedIndex).map(createWeek),
  };
}
