import { classifyGpsQuality, findIneligibilityReason } from '../eligibility';
import type { PhaseResult, RunSession } from '../session';
import { findBestSustainedSpeedKmh } from './odometer';
import { findPhase, getPhase } from './phases';
import { getActiveS, hasFixGap, type RunState } from './runMachine';

export type RunResult = Pick<
  RunSession,
  'durationS' | 'distanceM' | 'gpsQuality' | 'bestSustainedSpeedKmh' | 'eligible' | 'phases'
>;

function getPhaseResults(state: RunState, durationS: number): PhaseResult[] {
  const { phaseEndsM, distanceM } = state.odometer;
  const phaseCount = findPhase(state.workout, durationS).index + 1;
  return Array.from({ length: phaseCount }, (_, index) => {
    const { type, startS, endS } = getPhase(state.workout, index);
    const startM = index === 0 ? 0 : (phaseEndsM[index - 1] ?? distanceM);
    const endM = phaseEndsM[index] ?? distanceM;
    return {
      type,
      durationS: Math.min(endS, durationS) - startS,
      distanceM: state.coverage.hasAcceptedFix ? Math.round((endM - startM) * 10) / 10 : null,
    };
  }).filter((phase) => phase.durationS > 0);
}

/** Returns the measurements of the run as it would be saved at `timeMs`. */
export function getRunResult(state: RunState, timeMs: number): RunResult {
  const activeS = getActiveS(state, timeMs);
  const durationS = Math.floor(activeS);
  const gpsQuality = classifyGpsQuality({ ...state.coverage, activeS });
  // A run stopped at 6:00 has its last fix just before that, and still has a full window.
  const bestSustainedSpeedKmh = hasFixGap(state, activeS)
    ? state.odometer.bestSustainedSpeedKmh
    : findBestSustainedSpeedKmh(state.odometer, state.workout, activeS);
  return {
    durationS,
    distanceM: gpsQuality === 'none' ? null : Math.round(state.odometer.distanceM),
    gpsQuality,
    bestSustainedSpeedKmh,
    eligible: findIneligibilityReason({ durationS, gpsQuality, bestSustainedSpeedKmh }) === null,
    phases: getPhaseResults(state, durationS),
  };
}
