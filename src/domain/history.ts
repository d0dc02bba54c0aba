import {
  addDays,
  getCalendarDate,
  getDayStartMs,
  getWeekStart,
  type CalendarDate,
} from './calendar';
import type { Session } from './session';

/** An estimate is not a session: the `estimate` filter selects the eligible runs behind it. */
export const HISTORY_FILTERS = ['all', 'formalTest', 'run', 'beepRhythm', 'estimate'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

interface SessionWeek {
  weekStart: CalendarDate;
  sessions: Session[];
}

/** Groups `sessions`, which are sorted by `startedAt`, by their week in the device's time zone. */
export function groupSessionsByWeek(sessions: readonly Session[]): SessionWeek[] {
  const weeks: SessionWeek[] = [];
  for (const session of sessions) {
    const weekStart = getWeekStart(getCalendarDate(session.startedAt));
    const lastWeek = weeks.at(-1);
    if (lastWeek?.weekStart === weekStart) lastWeek.sessions.push(session);
    else weeks.push({ weekStart, sessions: [session] });
  }
  return weeks;
}

export interface RunDistance {
  startedAt: number;
  distanceM: number;
}

export interface WeeklyDistance {
  weekStart: CalendarDate;
  distanceM: number;
}

/** Returns the starts of the `weekCount` weeks up to the week of `today`, oldest first. */
export function listWeekStarts(today: CalendarDate, weekCount: number): CalendarDate[] {
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: weekCount }, (_, index) =>
    addDays(currentWeekStart, 7 * (index + 1 - weekCount)),
  );
}

/** Returns the total distance in each of `weekStarts`. Runs of any other week are ignored. */
export function sumWeeklyDistances(
  runs: readonly RunDistance[],
  weekStarts: readonly CalendarDate[],
): WeeklyDistance[] {
  return weekStarts.map((weekStart) => {
    const startMs = getDayStartMs(weekStart);
    const endMs = getDayStartMs(addDays(weekStart, 7));
    const distanceM = runs
      .filter((run) => run.startedAt >= startMs && run.startedAt < endMs)
      .reduce((totalM, run) => totalM + run.distanceM, 0);
    return { weekStart, distanceM };
  });
}
