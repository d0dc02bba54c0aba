import { convertToShuttleSpeedKmh } from '../benchmark';
import { addDays, getDayStartMs, type CalendarDate } from '../calendar';
import { findLevelForSpeed } from '../estimate';
import type { Protocol } from '../protocol';
import { compareScores, isScoreInProtocol, type Score } from '../score';
import { getReachedScore, type RunSession, type Session, type TestSession } from '../session';
import { INTRODUCTORY_SPEED_KMH } from './workouts';

export const MAX_TEST_AGE_DAYS = 84;
const MAX_RUN_AGE_DAYS = 28;

/** The recorded session that targets are derived from. Only a test's `score` is a result. */
export type Baseline =
  | { source: 'test'; session: TestSession; score: Score }
  | { source: 'run'; session: RunSession; score: Score; speedKmh: number; isBelowLevel1: boolean };

export function isTestOnProtocol(session: Session, protocol: Protocol): session is TestSession {
  return (
    session.kind === 'formalTest' &&
    session.protocolId === protocol.id &&
    isScoreInProtocol(protocol, getReachedScore(session))
  );
}

/** The easy run of a baseline week follows a fixed slow pace, so it shows nothing about a level. */
export function isBaselineRun(session: Session): session is RunSession {
  if (session.kind !== 'run' || !session.eligible) return false;
  const { workout } = session;
  return workout.mode !== 'steady' || workout.targetSpeedKmh !== INTRODUCTORY_SPEED_KMH;
}

/** Returns the latest uninterrupted test of `sessions`, which are sorted oldest first. */
export function findTestBaseline(protocol: Protocol, sessions: Session[]): Baseline | null {
  const session = sessions
    .filter((each) => isTestOnProtocol(each, protocol))
    .findLast((test) => !test.interrupted);
  return session ? { source: 'test', session, score: getReachedScore(session) } : null;
}

/**
 * Returns the best six minutes of `sessions`, as the first shuttle of the level they suggest. A run
 * is no measurement, so the score is at most `goalScore`.
 */
export function findRunBaseline(
  protocol: Protocol,
  goalScore: Score,
  sessions: Session[],
): Baseline | null {
  const runs = sessions.filter(isBaselineRun);
  const speedKmh = Math.max(...runs.map((run) => run.bestSustainedSpeedKmh ?? 0));
  const session = runs.findLast((run) => run.bestSustainedSpeedKmh === speedKmh);
  if (!session) return null;
  const level = findLevelForSpeed(protocol, convertToShuttleSpeedKmh(speedKmh));
  const runScore = { level: level ?? 1, shuttle: 1 };
  const score = compareScores(runScore, goalScore) > 0 ? goalScore : runScore;
  return { source: 'run', session, score, speedKmh, isBelowLevel1: level === null };
}

/** Returns the sessions that started at most `dayCount` days before `date`, or later. */
export function selectRecentSessions(
  sessions: Session[],
  date: CalendarDate,
  dayCount: number,
): Session[] {
  const startMs = getDayStartMs(addDays(date, -dayCount));
  return sessions.filter((session) => session.startedAt >= startMs);
}

/** Returns what a plan that begins on `date` starts from: a recent test, else a recent run. */
export function findBaseline(
  protocol: Protocol,
  goalScore: Score,
  sessions: Session[],
  date: CalendarDate,
): Baseline | null {
  return (
    findTestBaseline(protocol, selectRecentSessions(sessions, date, MAX_TEST_AGE_DAYS)) ??
    findRunBaseline(protocol, goalScore, selectRecentSessions(sessions, date, MAX_RUN_AGE_DAYS))
  );
}
