import { sortBySpeed } from '../cadence';
import type { CalibrationPoint } from '../calibration';

const MIN_RUNNING_SPEED_KMH = 7;
/** Runners take 140 or more steps per minute; a count of one foot gives half of that. */
const MIN_RUNNING_CADENCE_SPM = 120;
/** Two miscounted steps. */
const CADENCE_TOLERANCE_SPM = 4;
const SPEED_TOLERANCE_RATIO = 0.07;

/** Returns whether the cadence is too low for the speed, as it is after counting one foot. */
export function isCadenceLow({ speedKmh, cadenceSpm }: CalibrationPoint): boolean {
  return speedKmh >= MIN_RUNNING_SPEED_KMH && cadenceSpm < MIN_RUNNING_CADENCE_SPM;
}

/** Returns whether cadence falls between two consecutive speeds, which suggests a miscount. */
export function hasCadenceDrop(points: readonly CalibrationPoint[]): boolean {
  return sortBySpeed(points).some(({ cadenceSpm }, index, sortedPoints) => {
    const slowerCadenceSpm = sortedPoints[index - 1]?.cadenceSpm ?? 0;
    return slowerCadenceSpm - cadenceSpm > CADENCE_TOLERANCE_SPM;
  });
}

/** Returns whether the runner was too far from `targetSpeedKmh` for the count to describe it. */
export function isOffTargetSpeed(measuredSpeedKmh: number, targetSpeedKmh: number): boolean {
  return Math.abs(measuredSpeedKmh / targetSpeedKmh - 1) > SPEED_TOLERANCE_RATIO;
}
