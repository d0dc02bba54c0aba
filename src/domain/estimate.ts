import { convertToShuttleSpeedKmh } from './benchmark';
import { DAY_MS } from './calendar';
import type { Goal } from './goal';
import { findStageForSpeed, type Protocol } from './protocol';

export const ESTIMATE_WINDOW_MS = 28 * DAY_MS;
const MEDIUM_CONFIDENCE_RUN_COUNT = 3;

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

export type EstimateResult =
  | ({ status: 'estimated'; goal: Goal; basis: EstimateBasis; protocol: Protocol } & Estimate)
  | { status: 'belowFirstLevel'; goal: Goal; basis: EstimateBasis; protocol: Protocol }
  | { status: 'noEligibleRun'; goal: Goal; basis: null }
  | { status: 'noProtocol'; goal: Goal; basis: EstimateBasis | null }
  | { status: 'noGoal'; goal: null; basis: EstimateBasis | null };

export type ProtocolLookup = (protocolId: string) => Protocol;

/** Returns the level whose speed is nearest at or below `speedKmh`, or null below level 1. */
export function findLevelForSpeed(protocol: Protocol, speedKmh: number): number | null {
  return findStageForSpeed(protocol, speedKmh)?.level ?? null;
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
  const endIndex = runs.findIndex((run) => nowMs - run.startedAt > ESTIMATE_WINDOW_MS);
  if (endIndex === 0) return { runs: [latestRun], bestRun: latestRun, isOutdated: true };
  const recentRuns = runs.slice(0, endIndex === -1 ? runs.length : endIndex);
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

/** Returns the estimate for `goal`, or the reason why there is none. */
export function resolveEstimate(
  goal: Goal | null,
  basis: EstimateBasis | null,
  getProtocol: ProtocolLookup,
): EstimateResult {
  if (!goal) return { status: 'noGoal', goal, basis };
  if (goal.protocolId === null) return { status: 'noProtocol', goal, basis };
  if (!basis) return { status: 'noEligibleRun', goal, basis };
  const protocol = getProtocol(goal.protocolId);
  const estimate = calculateEstimate(protocol, basis);
  if (!estimate) return { status: 'belowFirstLevel', goal, basis, protocol };
  return { status: 'estimated', goal, basis, protocol, ...estimate };
}
