import type { PhaseResult } from '../session';
import type { RunWorkout } from '../workout';

/** A span of active time. The last phase of every workout is `free`, and ends at Infinity. */
export interface Phase {
  index: number;
  type: PhaseResult['type'];
  startS: number;
  endS: number;
}

/** Returns the number of work and recovery phases. */
export function countPlannedPhases(workout: RunWorkout): number {
  if (workout.mode === 'open') return 0;
  return workout.mode === 'steady' ? 1 : 2 * workout.repeats - 1;
}

function getPhaseStartS(workout: RunWorkout, index: number): number {
  if (workout.mode === 'open') return 0;
  const recoveryS = workout.mode === 'intervals' ? workout.recoveryS : 0;
  return Math.ceil(index / 2) * workout.workS + Math.floor(index / 2) * recoveryS;
}

export function getPlannedDurationS(workout: RunWorkout): number {
  return getPhaseStartS(workout, countPlannedPhases(workout));
}

/** `index` runs from 0 to `countPlannedPhases(workout)`, which is the free phase. */
export function getPhase(workout: RunWorkout, index: number): Phase {
  const startS = getPhaseStartS(workout, index);
  if (index >= countPlannedPhases(workout)) return { index, type: 'free', startS, endS: Infinity };
  const type = index % 2 === 0 ? 'work' : 'recovery';
  return { index, type, startS, endS: getPhaseStartS(workout, index + 1) };
}

/** Returns the phase that contains `activeS`. A boundary belongs to the later phase. */
export function findPhase(workout: RunWorkout, activeS: number): Phase {
  if (workout.mode === 'open' || activeS >= getPlannedDurationS(workout)) {
    return getPhase(workout, countPlannedPhases(workout));
  }
  if (workout.mode === 'steady') return getPhase(workout, 0);
  const repeatS = workout.workS + workout.recoveryS;
  const isRecovery = activeS % repeatS >= workout.workS;
  return getPhase(workout, 2 * Math.floor(activeS / repeatS) + (isRecovery ? 1 : 0));
}

/** Returns the 1-based repeat that the phase at `index` belongs to. */
export function getRepeatNumber(index: number): number {
  return Math.floor(index / 2) + 1;
}
