import { convertToShuttleSpeedKmh } from './benchmark';
import { findStageForSpeed, type Protocol } from './protocol';
import type { Session } from './session';

export const ESTIMATE_WINDOW_DAYS = 28;
export const ESTIMATE_WINDOW_MS = ESTIMATE_WINDOW_DAYS * 86_400_000;
export const MEDIUM_CONFIDENCE_RUN_COUNT = 3;

/** The part of an eligible run that an estimate uses. */
export interface EligibleRun {
  id: string;
  startedAt: number;
  bestSustainedSpeedKmh: number;
}

/** The runs behind an estimate. */
export interface EstimateBasis {
  /** Newest first. Never empty. */
  runs: EligibleRun[];
  /** The newest of the runs with the highest `bestSustainedSpeedKmh`. */
  bestRun: EligibleRun;
  /** True when no run is in the window, so that `runs` holds only the latest eligible run. */
  isOutdated: boolean;
}

export interface Estimate {
  /** The level whose speed is nearest at or below the best sustained speed. */
  estimatedLevel: number;
  /** The level after allowing for turns: at most `estimatedLevel`. Compare goals with this one. */
  lowerLevel: number;
  confidence: 'low' | 'medium';
}

export type NoEstimateReason = 'noGoal' | 'noProtocol' | 'noEligibleRun' | 'belowFirstLevel';

export type EstimateResult =
  | ({ status: 'estimated'; basis: EstimateBasis; protocol: Protocol } & Estimate)
  | { status: NoEstimateReason; basis: EstimateBasis | null };

/** Returns the level whose speed is nearest at or below `speedKmh`, or null below level 1. */
export function findLevelForSpeed(protocol: Protocol, speedKmh: number): number | null {
  return findStageForSpeed(protocol, speedKmh)?.level ?? null;
}

/** Drops tests, rhythm sessions and ineligible runs. */
export function selectEligibleRuns(sessions: readonly Session[]): EligibleRun[] {
  return sessions.flatMap((session) => {
    if (session.kind !== 'run' || !session.eligible) return [];
    const { id, startedAt, bestSustainedSpeedKmh } = session;
    return bestSustainedSpeedKmh === null ? [] : [{ id, startedAt, bestSustainedSpeedKmh }];
  });
}

/**
 * Selects the runs that started at most 28 days before `nowMs`, or else the latest run. `runs` is
 * newest first. Returns null when it is empty.
 */
export function selectEstimateBasis(
  runs: readonly EligibleRun[],
  nowMs: number,
): EstimateBasis | null {
  const [latestRun] = runs;
  if (!latestRun) return null;
  const recentRuns = runs.filter((run) => nowMs - run.startedAt <= ESTIMATE_WINDOW_MS);
  if (recentRuns.length === 0) return { runs: [latestRun], bestRun: latestRun, isOutdated: true };
  const bestRun = recentRuns.reduce((best, run) =>
    run.bestSustainedSpeedKmh > best.bestSustainedSpeedKmh ? run : best,
  );
  return { runs: recentRuns, bestRun, isOutdated: false };
}

/** Returns null when the best run is slower than level 1 of `protocol`. */
export function calculateEstimate(protocol: Protocol, basis: EstimateBasis): Estimate | null {
  const speedKmh = basis.bestRun.bestSustainedSpeedKmh;
  const estimatedLevel = findLevelForSpeed(protocol, speedKmh);
  const lowerLevel = findLevelForSpeed(protocol, convertToShuttleSpeedKmh(speedKmh));
  if (estimatedLevel === null || lowerLevel === null) return null;
  const confidence = basis.runs.length >= MEDIUM_CONFIDENCE_RUN_COUNT ? 'medium' : 'low';
  return { estimatedLevel, lowerLevel, confidence };
}

/** Returns the estimate or why there is none. `goal.protocol` is null for an unknown table. */
export function resolveEstimate(
  goal: { protocol: Protocol | null } | null,
  basis: EstimateBasis | null,
): EstimateResult {
  if (!goal) return { status: 'noGoal', basis };
  const { protocol } = goal;
  if (!protocol) return { status: 'noProtocol', basis };
  if (!basis) return { status: 'noEligibleRun', basis };
  const estimate = calculateEstimate(protocol, basis);
  if (!estimate) return { status: 'belowFirstLevel', basis };
  return { status: 'estimated', basis, protocol, ...estimate };
}
