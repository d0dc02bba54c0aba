import type { PhaseResult } from '../session';
import { calculateSpeedKmh } from '../units';

export interface Repeat {
  work: PhaseResult;
  /** Null after the last repeat, or when the run stopped before it. */
  recovery: PhaseResult | null;
}

export function listRepeats(phases: PhaseResult[]): Repeat[] {
  return phases.flatMap((work, index) => {
    if (work.type !== 'work') return [];
    const next = phases[index + 1];
    return [{ work, recovery: next?.type === 'recovery' ? next : null }];
  });
}

/** Returns the mean speed over `phases`, or 0 when they have no distance or no duration. */
export function calculatePhaseSpeedKmh(...phases: Omit<PhaseResult, 'type'>[]): number {
  const durationS = phases.reduce((totalS, phase) => totalS + phase.durationS, 0);
  const distanceM = phases.reduce((totalM, phase) => totalM + (phase.distanceM ?? 0), 0);
  return durationS > 0 ? calculateSpeedKmh(distanceM, durationS) : 0;
}
