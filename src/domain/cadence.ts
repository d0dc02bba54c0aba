import type { CalibrationPoint } from './calibration';
import { SPEED_TOLERANCE_KMH } from './units';

const QUICK_BASE_SPM = 150;
const QUICK_SPM_PER_KMH = 3;
const QUICK_MAX_SPM = 200;

/** Returns the approximate Quick Guide cadence in steps per minute: 150 + 3 × speed, in 150–200. */
export function cadenceQuick(speedKmh: number): number {
  const cadenceSpm = QUICK_BASE_SPM + QUICK_SPM_PER_KMH * speedKmh;
  return Math.min(Math.max(cadenceSpm, QUICK_BASE_SPM), QUICK_MAX_SPM);
}

export function sortBySpeed<Point extends { speedKmh: number }>(points: readonly Point[]): Point[] {
  return [...points].sort((first, second) => first.speedKmh - second.speedKmh);
}

/**
 * Returns the unrounded Personal Guide cadence in steps per minute, linear between the two `points`
 * around `speedKmh`, or null outside their speed range. `points` may be in any order.
 */
export function interpolateCadence(
  points: readonly CalibrationPoint[],
  speedKmh: number,
): number | null {
  const sortedPoints = sortBySpeed(points);
  const lower = sortedPoints.findLast((point) => point.speedKmh <= speedKmh + SPEED_TOLERANCE_KMH);
  const upper = sortedPoints.find((point) => point.speedKmh >= speedKmh - SPEED_TOLERANCE_KMH);
  if (!lower || !upper) return null;
  if (upper.speedKmh <= lower.speedKmh) return lower.cadenceSpm;
  const fraction = (speedKmh - lower.speedKmh) / (upper.speedKmh - lower.speedKmh);
  return lower.cadenceSpm + fraction * (upper.cadenceSpm - lower.cadenceSpm);
}
