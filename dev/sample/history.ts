import { calculateBenchmark } from '../../src/domain/benchmark';
import { DAY_MS, HOUR_MS } from '../../src/domain/calendar';
import type { Goal } from '../../src/domain/goal';
import { getTarget } from '../../src/domain/profile';
import { getStage } from '../../src/domain/protocol';
import { countShuttles, findScoreForShuttleCount } from '../../src/domain/score';
import type { Session, SessionRecord } from '../../src/domain/session';
import { getProtocol } from '../../src/library/library';
import { buildRhythm, buildRun, buildTest, buildTrack } from './records';

const MAX_SPAN_MS = 20 * 365 * DAY_MS;
const SESSION_CYCLE = ['formalTest', 'run', 'beepRhythm', 'run', 'run'] as const;

/** `progress` is 0 for the oldest session and 1 for the newest. */
function buildSession(goal: Goal, ageIndex: number, progress: number, startedAt: number): Session {
  const protocol = getProtocol(goal.rhythmProtocolId);
  const common = { goalId: goal.id, startedAt };
  const kind = SESSION_CYCLE[ageIndex % SESSION_CYCLE.length];
  if (kind === 'run') {
    const levelSpeedKmh = getStage(protocol, goal.targetLevel).speedKmh;
    const bestSustainedSpeedKmh = Number((levelSpeedKmh * (0.9 + 0.13 * progress)).toFixed(2));
    const durationS = 900 + (ageIndex % 4) * 180;
    const distanceM = Math.round((durationS * bestSustainedSpeedKmh * 0.975) / 3.6);
    return buildRun({ ...common, durationS, distanceM, bestSustainedSpeedKmh });
  }
  const { exactness, notation } = goal;
  const shuttleCount = Math.round(
    countShuttles(protocol, getTarget(goal)) * (0.5 + 0.28 * progress),
  );
  const score = findScoreForShuttleCount(protocol, shuttleCount) ?? { level: 1, shuttle: 1 };
  const durationS = Math.round(calculateBenchmark(protocol, score).durationS);
  if (kind === 'formalTest' && exactness === 'EXACT') {
    const result = { reachedLevel: score.level, reachedShuttle: score.shuttle };
    return buildTest({ ...common, ...result, durationS, notation, protocolId: protocol.id });
  }
  return buildRhythm({
    ...common,
    durationS,
    playedShuttleCount: shuttleCount,
    workout: { mode: 'rising', startLevel: 1, protocolId: protocol.id, exactness, notation },
  });
}

/** Returns `sessionCount` sessions that improve towards `goal`, the newest just before `nowMs`. */
export function buildHistory(goal: Goal, sessionCount: number, nowMs: number): SessionRecord[] {
  const intervalMs = Math.round(Math.min(2.4 * DAY_MS, MAX_SPAN_MS / sessionCount));
  return Array.from({ length: sessionCount }, (_, ageIndex) => {
    const startedAt = nowMs - HOUR_MS - ageIndex * intervalMs;
    const session = buildSession(goal, ageIndex, 1 - ageIndex / sessionCount, startedAt);
    return { session, track: session.kind === 'run' ? buildTrack(session) : [] };
  });
}
