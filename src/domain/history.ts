import { getCalendarDate, getWeekStart, type CalendarDate } from './calendar';
import type { Session } from './session';

/** An estimate is not a session: the `estimate` filter selects the eligible runs behind it. */
export const HISTORY_FILTERS = ['all', 'formalTest', 'run', 'beepRhythm', 'estimate'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export interface SessionWeek {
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
