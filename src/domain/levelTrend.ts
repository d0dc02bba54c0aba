import {
  calculateEstimate,
  selectEstimateBasis,
  type EligibleRun,
  type ProtocolLookup,
} from './estimate';
import type { Goal } from './goal';
import { getTarget } from './profile';
import { getStage, type Protocol } from './protocol';
import type { Notation, Score } from './score';
import { getReachedScore, type TestSession } from './session';

/** The sessions that the charts plot. Every list is newest first. */
export interface TrendRecords {
  tests: TestSession[];
  runs: EligibleRun[];
  /** The runs in the estimate window of the oldest of `runs`. They are not plotted. */
  precedingRuns: EligibleRun[];
}

export interface LevelPoint {
  sessionId: string;
  startedAt: number;
  /** See `getScorePosition`. */
  position: number;
}

export interface TestPoint extends LevelPoint {
  score: Score;
}

/** The tests of one protocol, oldest first. */
interface TestSeries {
  protocol: Protocol;
  completed: TestPoint[];
  /** An interrupted test is only a lower bound, so no line passes through it. */
  interrupted: TestPoint[];
}

export interface LevelTrend {
  /** The goal's protocol, or else the latest test's. Null when there is neither. */
  scale: { protocol: Protocol; notation: Notation } | null;
  /** Null without a goal, and for a goal whose protocol is unknown. */
  goalPosition: number | null;
  /** The tests on the protocol of `scale`. */
  tests: TestSeries | null;
  /** Levels of other protocols are not comparable with `tests` or with the goal. */
  otherTests: TestSeries[];
  /** Oldest first. Each `position` is a whole level. */
  estimates: LevelPoint[];
}

/** Returns where `score` lies on a level axis. The first shuttle of a level is the level itself. */
export function getScorePosition(protocol: Protocol, { level, shuttle }: Score): number {
  return level + (shuttle - 1) / getStage(protocol, level).shuttles;
}

/** Returns, for each run, the lower level of the estimate as it stood after that run. */
function createEstimateSeries(protocol: Protocol, records: TrendRecords): LevelPoint[] {
  const allRuns = [...records.runs, ...records.precedingRuns];
  const points = records.runs.flatMap(({ id, startedAt }, index) => {
    const basis = selectEstimateBasis(allRuns.slice(index), startedAt);
    const estimate = basis && calculateEstimate(protocol, basis);
    return estimate ? [{ sessionId: id, startedAt, position: estimate.lowerLevel }] : [];
  });
  return points.reverse();
}

function createTestSeries(protocol: Protocol, tests: readonly TestSession[]): TestSeries {
  const series: TestSeries = { protocol, completed: [], interrupted: [] };
  for (const test of tests.filter(({ protocolId }) => protocolId === protocol.id).reverse()) {
    const score = getReachedScore(test);
    const position = getScorePosition(protocol, score);
    const point = { sessionId: test.id, startedAt: test.startedAt, position, score };
    (test.interrupted ? series.interrupted : series.completed).push(point);
  }
  return series;
}

export function createLevelTrend(
  records: TrendRecords,
  goal: Goal | null,
  getProtocol: ProtocolLookup,
): LevelTrend {
  const protocolIds = [...new Set(records.tests.map((test) => test.protocolId))];
  const allSeries = protocolIds.map((id) => createTestSeries(getProtocol(id), records.tests));
  const goalProtocol = goal?.protocolId ? getProtocol(goal.protocolId) : null;
  const protocol = goalProtocol ?? allSeries[0]?.protocol;
  const notation = (goalProtocol ? goal : records.tests[0])?.notation;
  return {
    scale: protocol && notation ? { protocol, notation } : null,
    goalPosition: goal && goalProtocol && getScorePosition(goalProtocol, getTarget(goal)),
    tests: allSeries.find((series) => series.protocol.id === protocol?.id) ?? null,
    otherTests: allSeries.filter((series) => series.protocol.id !== protocol?.id),
    estimates: goalProtocol ? createEstimateSeries(goalProtocol, records) : [],
  };
}
