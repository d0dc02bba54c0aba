import { calculateBenchmark } from '../benchmark';
import type { Goal } from '../goal';
import type { Protocol } from '../protocol';
import { compareScores, countShuttles, type Score } from '../score';
import { getReachedScore, type TestSession } from '../session';

type TestResultFields = Pick<
  TestSession,
  'protocolId' | 'reachedLevel' | 'reachedShuttle' | 'durationS'
>;

export interface TestComparison {
  /** True when other tests exist and this one is higher than all of them. */
  isBest: boolean;
  /** Shuttles gained since the previous uninterrupted test. Null when that says nothing. */
  shuttleChange: number | null;
}

/** The duration is the time of the beep that completed `score`, not of the tap. */
export function getTestResultFields(protocol: Protocol, score: Score): TestResultFields {
  return {
    protocolId: protocol.id,
    reachedLevel: score.level,
    reachedShuttle: score.shuttle,
    durationS: Math.round(calculateBenchmark(protocol, score).durationS),
  };
}

/** Corrects a late tap. Throws unless `score` is below the recorded result. */
export function lowerTestResult(test: TestSession, protocol: Protocol, score: Score): TestSession {
  if (compareScores(score, getReachedScore(test)) >= 0) {
    throw new RangeError(
      `level ${score.level} shuttle ${score.shuttle} is not below the result of test ${test.id}`,
    );
  }
  return { ...test, ...getTestResultFields(protocol, score) };
}

/** `protocolTests` are all tests on `protocol`, oldest first. They may include `test`. */
export function compareTest(
  test: TestSession,
  protocol: Protocol,
  protocolTests: TestSession[],
): TestComparison {
  const getChange = (other: TestSession): number =>
    countShuttles(protocol, getReachedScore(test)) -
    countShuttles(protocol, getReachedScore(other));
  const others = protocolTests.filter(({ id }) => id !== test.id);
  const previous = others.findLast(
    (other) => !other.interrupted && other.startedAt < test.startedAt,
  );
  return {
    isBest: others.length > 0 && others.every((other) => getChange(other) > 0),
    shuttleChange: previous && !test.interrupted ? getChange(previous) : null,
  };
}

/**
 * Returns the goal to compare `test` with: its own, or the active goal when it has none. A target
 * on another protocol, or one whose organizer's timing is not verified, is not comparable.
 */
export function findTestGoal(test: TestSession, goals: Goal[]): Goal | null {
  const goal = goals.find(({ id, active }) => (test.goalId === null ? active : id === test.goalId));
  return goal?.exactness === 'EXACT' && goal.rhythmProtocolId === test.protocolId ? goal : null;
}
