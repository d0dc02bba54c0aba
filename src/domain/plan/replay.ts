import { addDays, getDayStartMs } from '../calendar';
import type { Goal } from '../goal';
import { getTarget } from '../profile';
import type { Protocol } from '../protocol';
import { compareScores, type Score } from '../score';
import type { Session } from '../session';
import {
  findBaseline,
  findRunBaseline,
  findTestBaseline,
  selectRecentSessions,
  type Baseline,
} from './baseline';
import { isTrainingSession } from './completion';
import { calculateNextTarget } from './progression';
import type { ScheduledWeek } from './schedule';

/** A week with fewer sessions is repeated instead of built on. */
const MIN_SESSIONS_TO_ADVANCE = 2;
/** After this long with no session, the plan starts again from whatever is still recent. */
const MAX_BREAK_DAYS = 28;

export interface PlanInput {
  goal: Goal;
  /** The goal's rhythm protocol. */
  protocol: Protocol;
  /** Sessions under any goal and from either device, oldest first. */
  sessions: Session[];
}

/** What one week hands to the next: `score` is where the next target rises from. */
export interface Progress {
  baseline: Baseline;
  score: Score;
  /** The target of a week that had too few sessions. The next week repeats it. */
  deferredTarget: Score | null;
}

export interface WeekOutcome {
  week: ScheduledWeek;
  /** Null when the week began with no baseline. */
  target: Score | null;
  isTargetRepeated: boolean;
  trainingSessions: Session[];
  progress: Progress | null;
}

function createProgress(baseline: Baseline | null): Progress | null {
  return baseline && { baseline, score: baseline.score, deferredTarget: null };
}

function clampScore(score: Score, minScore: Score, maxScore: Score): Score {
  if (compareScores(score, minScore) < 0) return minScore;
  return compareScores(score, maxScore) > 0 ? maxScore : score;
}

/** A test always replaces the baseline. A run replaces only a run, and only to raise the plan. */
function findNewBaseline(
  protocol: Protocol,
  goalScore: Score,
  sessions: Session[],
  baseline: Baseline | null,
  target: Score | null,
): Baseline | null {
  const testBaseline = findTestBaseline(protocol, sessions);
  if (testBaseline || baseline?.source === 'test') return testBaseline;
  const runBaseline = findRunBaseline(protocol, goalScore, sessions);
  if (!runBaseline || !target) return runBaseline;
  return compareScores(runBaseline.score, target) > 0 ? runBaseline : null;
}

/**
 * Applies the sessions of a past or current `week` to `previousProgress`. The current week is
 * expected to be completed, however few sessions it has so far.
 */
export function replayWeek(
  { goal, protocol, sessions }: PlanInput,
  week: ScheduledWeek,
  previousProgress: Progress | null,
  isCurrentWeek: boolean,
): WeekOutcome {
  const goalScore = getTarget(goal);
  const startMs = getDayStartMs(week.startDate);
  const endMs = getDayStartMs(addDays(week.endDate, 1));
  const weekSessions = sessions.filter(
    ({ startedAt }) => startedAt >= startMs && startedAt < endMs,
  );
  const trainingSessions = weekSessions.filter(isTrainingSession);

  // A test taken earlier on the day the goal was set is already the baseline of week 1.
  const cutoffMs = Math.max(startMs, goal.createdAt);
  const earlierSessions = sessions.filter(({ startedAt }) => startedAt < cutoffMs);
  const isAfterBreak =
    selectRecentSessions(earlierSessions, week.startDate, MAX_BREAK_DAYS).length === 0;
  const progress =
    previousProgress && !isAfterBreak
      ? previousProgress
      : createProgress(findBaseline(protocol, goalScore, earlierSessions, week.startDate));

  const raiseScore = (score: Score): Score =>
    calculateNextTarget(protocol, score, goalScore, week.remainingWeekCount);
  const repeatedTarget = week.remainingWeekCount > 0 ? progress?.deferredTarget : null;
  const target = progress && (repeatedTarget ?? raiseScore(progress.score));
  const outcome = { week, target, isTargetRepeated: false, trainingSessions };

  const laterSessions = weekSessions.filter(({ startedAt }) => startedAt >= cutoffMs);
  const baseline = findNewBaseline(
    protocol,
    goalScore,
    laterSessions,
    progress?.baseline ?? null,
    target,
  );
  if (baseline) {
    // The week's own target moves only as far as the new baseline requires.
    const revisedTarget = target && clampScore(target, baseline.score, raiseScore(baseline.score));
    return { ...outcome, target: revisedTarget, progress: createProgress(baseline) };
  }
  if (!progress || !target) return { ...outcome, progress: null };

  const isCompleted = isCurrentWeek || trainingSessions.length >= MIN_SESSIONS_TO_ADVANCE;
  return {
    ...outcome,
    isTargetRepeated: target === repeatedTarget,
    progress: isCompleted
      ? { ...progress, score: target, deferredTarget: null }
      : { ...progress, deferredTarget: target },
  };
}
