import { addDays, DAY_MS, getCalendarDate, HOUR_MS } from '../../src/domain/calendar';
import type { Goal } from '../../src/domain/goal';
import type { RunSession, Session, TestSession } from '../../src/domain/session';
import { DEFAULT_START_TIME_MS } from '../fakes/manualClock';
import { buildGoal, buildRhythm, buildRun, buildTest } from './records';

// A `day` is an offset from the manual clock's start date, 13 January 2027.

export function getDate(day: number): string {
  return addDays(getCalendarDate(DEFAULT_START_TIME_MS), day);
}

/** Returns a time on `day`, an hour after the time at which goals are set. */
export function getSessionTimeMs(day: number): number {
  return DEFAULT_START_TIME_MS + day * DAY_MS + HOUR_MS;
}

/** A goal set on `setDay`. The default profile asks for 8.8 on the standard 20 m test. */
export function buildPlanGoal(dueDay: number | null, profileId?: string, setDay = 0): Goal {
  return buildGoal(profileId, {
    createdAt: DEFAULT_START_TIME_MS + setDay * DAY_MS,
    dueDate: dueDay === null ? null : getDate(dueDay),
  });
}

export function buildTestOn(
  day: number,
  reachedLevel: number,
  reachedShuttle: number,
  overrides: Partial<TestSession> = {},
): TestSession {
  return buildTest({
    startedAt: getSessionTimeMs(day),
    reachedLevel,
    reachedShuttle,
    ...overrides,
  });
}

/** An eligible open run whose best six minutes are at `speedKmh`. */
export function buildRunOn(
  day: number,
  speedKmh: number,
  overrides: Partial<RunSession> = {},
): RunSession {
  return buildRun({
    startedAt: getSessionTimeMs(day),
    distanceM: Math.round((speedKmh * 600) / 3.6),
    bestSustainedSpeedKmh: speedKmh,
    ...overrides,
  });
}

export function buildIntervalsOn(day: number): RunSession {
  return buildRun({
    startedAt: getSessionTimeMs(day),
    workout: { mode: 'intervals', targetSpeedKmh: 13, workS: 60, recoveryS: 60, repeats: 6 },
    bestSustainedSpeedKmh: null,
    eligible: false,
  });
}

/** Intervals, an easy run and Beep Rhythm on alternate days from `firstDay`. */
export function buildTrainingWeek(firstDay: number): Session[] {
  return [
    buildIntervalsOn(firstDay),
    buildRunOn(firstDay + 2, 8.5, { device: 'watch' }),
    buildRhythm({ startedAt: getSessionTimeMs(firstDay + 4) }),
  ];
}
