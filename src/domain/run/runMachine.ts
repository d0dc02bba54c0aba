import { z } from 'zod';

import { MAX_FIX_GAP_S } from '../eligibility';
import type { TrackPoint } from '../session';
import { calculateSpeedKmh } from '../units';
import type { RunWorkout } from '../workout';
import {
  filterFix,
  INITIAL_DISTANCE_FILTER,
  type DistanceFilter,
  type Step,
} from './distanceFilter';
import type { Fix } from './fix';
import { advanceOdometer, odometerTotalsSchema, startOdometer, type Odometer } from './odometer';
import { addPaceStep, calculateWindowSpeedKmh, type PaceWindow } from './pace';
import { findPhase } from './phases';
import { isAccurateFix } from './signal';

/** The average speed of a shorter distance is mostly GPS error. */
const MIN_AVERAGE_DISTANCE_M = 30;

const coverageSchema = z.object({
  hasAcceptedFix: z.boolean(),
  isUntrusted: z.boolean(),
  coveredS: z.number().nonnegative(),
});

/** All that a run needs to continue in a new process. */
export const runProgressSchema = z.object({
  activeS: z.number().nonnegative(),
  totals: odometerTotalsSchema,
  coverage: coverageSchema,
});
export type RunProgress = z.infer<typeof runProgressSchema>;

const INITIAL_PROGRESS: RunProgress = {
  activeS: 0,
  totals: { measuredS: 0, distanceM: 0, phaseEndsM: [], bestSustainedSpeedKmh: null },
  coverage: { hasAcceptedFix: false, isUntrusted: false, coveredS: 0 },
};

export interface RunState {
  workout: RunWorkout;
  isPaused: boolean;
  /** The time of the latest start, pause or resume, and the active time at that moment. */
  changedAtMs: number;
  changedAtActiveS: number;
  filter: DistanceFilter;
  odometer: Odometer;
  coverage: RunProgress['coverage'];
  /** The active time of the latest accepted fix, or of the latest start or resume. */
  acceptedS: number;
  paceWindow: PaceWindow;
}

/** Every time, a fix's `timestampMs` included, is on one clock. A fix can arrive late. */
export type RunEvent =
  | { type: 'fix'; fix: Fix }
  | { type: 'pause'; timeMs: number }
  | { type: 'resume'; timeMs: number };

/** The caller owns the track and appends `points` to it, so that the state stays small. */
export interface RunTransition {
  state: RunState;
  points: TrackPoint[];
}

/** Returns a paused run that continues from `progress`. */
export function restoreRun(workout: RunWorkout, progress: RunProgress, timeMs: number): RunState {
  return {
    workout,
    isPaused: true,
    changedAtMs: timeMs,
    changedAtActiveS: progress.activeS,
    filter: INITIAL_DISTANCE_FILTER,
    odometer: startOdometer(progress.totals, progress.activeS),
    coverage: progress.coverage,
    acceptedS: progress.activeS,
    paceWindow: [],
  };
}

/** `startTimeMs` can be in the future: fixes during a countdown prepare the filter. */
export function startRun(workout: RunWorkout, startTimeMs: number): RunState {
  return { ...restoreRun(workout, INITIAL_PROGRESS, startTimeMs), isPaused: false };
}

export function getActiveS(state: RunState, timeMs: number): number {
  const offsetS = (timeMs - state.changedAtMs) / 1000;
  const activeOffsetS = state.isPaused ? Math.min(0, offsetS) : Math.max(0, offsetS);
  return Math.max(0, state.changedAtActiveS + activeOffsetS);
}

export function getRunProgress(state: RunState, timeMs: number): RunProgress {
  const { measuredS, distanceM, phaseEndsM, bestSustainedSpeedKmh } = state.odometer;
  return {
    activeS: getActiveS(state, timeMs),
    totals: { measuredS, distanceM, phaseEndsM, bestSustainedSpeedKmh },
    coverage: state.coverage,
  };
}

export function hasFixGap(state: RunState, activeS: number): boolean {
  return activeS - state.acceptedS > MAX_FIX_GAP_S;
}

/** Returns the speed of the last seconds of this phase, or null when it is unknown. */
export function getCurrentSpeedKmh(state: RunState, timeMs: number): number | null {
  if (state.isPaused || hasFixGap(state, getActiveS(state, timeMs))) return null;
  return calculateWindowSpeedKmh(state.paceWindow);
}

/** Returns the mean speed up to the latest fix, so that a signal gap does not lower it. */
export function getAverageSpeedKmh({ odometer }: RunState): number | null {
  if (odometer.distanceM < MIN_AVERAGE_DISTANCE_M) return null;
  return calculateSpeedKmh(odometer.distanceM, odometer.measuredS);
}

export function applyRunEvent(state: RunState, event: RunEvent): RunTransition {
  if (event.type === 'fix') return applyFix(state, event.fix);
  const isPaused = event.type === 'pause';
  if (isPaused === state.isPaused) return { state, points: [] };

  const activeS = getActiveS(state, event.timeMs);
  const changed = { ...state, isPaused, changedAtMs: event.timeMs, changedAtActiveS: activeS };
  if (isPaused) return { state: changed, points: [] };
  const odometer = { ...state.odometer, continuousSinceS: activeS };
  return { state: { ...changed, odometer, acceptedS: activeS, paceWindow: [] }, points: [] };
}

/** Returns the part of `step` that was run. A gap that includes a pause cannot be divided. */
function getActiveDistanceM(step: Step, activeDurationS: number): number {
  if (step.distanceM === 0) return 0;
  const activeRatio = Math.min(1, activeDurationS / step.durationS);
  const includesPause = step.durationS - activeDurationS > MAX_FIX_GAP_S;
  return includesPause ? 0 : activeRatio * step.distanceM;
}

/** The filter sees fixes during a pause too, so that it is ready when the run resumes. */
function applyFix(state: RunState, fix: Fix): RunTransition {
  const filtered = filterFix(state.filter, fix);
  if (!filtered) return { state, points: [] };
  const { filter, step } = filtered;
  const { workout } = state;
  const startS = state.odometer.measuredS;
  const endS = getActiveS(state, fix.timestampMs);
  if (endS <= startS) return { state: { ...state, filter }, points: [] };

  const isAfterGap = hasFixGap(state, endS);
  const { odometer, points } = advanceOdometer(
    isAfterGap ? { ...state.odometer, continuousSinceS: endS } : state.odometer,
    workout,
    { endS, stepM: getActiveDistanceM(step, endS - startS), position: fix },
  );
  if (!step.isAccepted) return { state: { ...state, filter, odometer }, points };

  const isCovered = !isAfterGap && isAccurateFix(fix);
  const coverage = {
    hasAcceptedFix: true,
    isUntrusted: state.coverage.isUntrusted || fix.mocked === true,
    coveredS: state.coverage.coveredS + (isCovered ? Math.min(endS - startS, step.durationS) : 0),
  };
  const isNewPhase = findPhase(workout, endS).startS > state.acceptedS;
  const paceWindow = isNewPhase || isAfterGap ? [] : addPaceStep(state.paceWindow, step);
  return { state: { ...state, filter, odometer, coverage, acceptedS: endS, paceWindow }, points };
}
