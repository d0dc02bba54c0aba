import { getStage, type Protocol } from '../protocol';
import { countShuttles, findScoreForShuttleCount, getTopScore, type Score } from '../score';

const MIN_RISE_SHUTTLES = 2;

/** Returns half a level above `score`, in whole shuttles of the shorter level that it can span. */
function getMaxRiseShuttles(protocol: Protocol, { level }: Score): number {
  const nextLevel = Math.min(level + 1, protocol.stages.length);
  const shuttleCounts = [level, nextLevel].map((each) => getStage(protocol, each).shuttles);
  return Math.floor(Math.min(...shuttleCounts) / 2);
}

/**
 * Returns the target one week after `score`. The gap to `goalScore` is spread over
 * `buildWeekCount` weeks, at most half a level each. A `score` at or above `goalScore` is held.
 */
export function calculateNextTarget(
  protocol: Protocol,
  score: Score,
  goalScore: Score,
  buildWeekCount: number,
): Score {
  const shuttleCount = countShuttles(protocol, score);
  const gapShuttles = countShuttles(protocol, goalScore) - shuttleCount;
  if (gapShuttles <= 0 || buildWeekCount === 0) return score;
  const evenRiseShuttles = Math.max(MIN_RISE_SHUTTLES, Math.ceil(gapShuttles / buildWeekCount));
  const riseShuttles = Math.min(evenRiseShuttles, gapShuttles, getMaxRiseShuttles(protocol, score));
  return findScoreForShuttleCount(protocol, shuttleCount + riseShuttles) ?? getTopScore(protocol);
}

/** Returns the target `buildWeekCount` weeks after `score`. */
export function calculateFinalTarget(
  protocol: Protocol,
  score: Score,
  goalScore: Score,
  buildWeekCount: number,
): Score {
  const target = calculateNextTarget(protocol, score, goalScore, buildWeekCount);
  if (target === score) return score;
  return calculateFinalTarget(protocol, target, goalScore, buildWeekCount - 1);
}

/** Returns the fewest weeks in which targets can rise from `score` to `goalScore`. */
export function countWeeksToGoal(protocol: Protocol, score: Score, goalScore: Score): number {
  const target = calculateNextTarget(protocol, score, goalScore, 1);
  return target === score ? 0 : 1 + countWeeksToGoal(protocol, target, goalScore);
}
