import type { Step } from './distanceFilter';

const PACE_WINDOW_S = 14;
const MIN_PACE_WINDOW_S = 3;
const MIN_PACE_SPEED_KMH = 3;
/** A speed within this ratio of the target is on pace. */
export const ON_PACE_TOLERANCE = 0.04;

export type PaceVerdict = 'slower' | 'onPace' | 'faster';

/** The latest steps, oldest first. */
export type PaceWindow = Step[];

function sumDurationS(steps: Step[]): number {
  return steps.reduce((totalS, step) => totalS + step.durationS, 0);
}

export function addPaceStep(paceWindow: PaceWindow, step: Step): PaceWindow {
  const steps = [...paceWindow, step];
  while (sumDurationS(steps) > PACE_WINDOW_S + 0.5) steps.shift();
  return steps;
}

/** Returns the mean speed, or null when standing or when the window is too short to be steady. */
export function calculateWindowSpeedKmh(paceWindow: PaceWindow): number | null {
  const durationS = sumDurationS(paceWindow);
  if (durationS < MIN_PACE_WINDOW_S) return null;
  const distanceM = paceWindow.reduce((totalM, step) => totalM + step.speedMps * step.durationS, 0);
  const speedKmh = (3.6 * distanceM) / durationS;
  return speedKmh < MIN_PACE_SPEED_KMH ? null : speedKmh;
}

export function comparePace(speedKmh: number, targetSpeedKmh: number): PaceVerdict {
  if (Math.abs(speedKmh / targetSpeedKmh - 1) <= ON_PACE_TOLERANCE) return 'onPace';
  return speedKmh < targetSpeedKmh ? 'slower' : 'faster';
}
