import { calculateReadinessSpeedKmh } from '../benchmark';
import { CALIBRATION_POINT_RANGE } from '../calibration';
import { getSpeedRange } from '../practiceForm';
import { getStage, type Protocol } from '../protocol';
import { convertSpeedFromKmh, convertSpeedToKmh, type UnitSystem } from '../units';

const MIN_SPAN_KMH = 4;
const MAX_GAP_KMH = 4;
const MIN_SUGGESTED_COUNT = 3;
/** Suggestions are multiples of this, in the user's unit. */
export const SPEED_INCREMENT = 0.5;

/** Returns a speed to add to `speeds`: one km/h or mph above the fastest, within the range. */
export function suggestNextSpeed(speeds: readonly number[], units: UnitSystem): number {
  const { min, max } = getSpeedRange(units);
  return Math.min(Math.max(min, ...speeds) + 1, max);
}

/**
 * Returns three to five ascending speeds, in km/h or mph, from level 1 of `protocol` to the
 * readiness pace of `targetLevel`. They cover the rising rhythm and the practices of that goal.
 */
export function suggestSpeeds(
  protocol: Protocol,
  targetLevel: number | null,
  units: UnitSystem,
): number[] {
  const lowKmh = getStage(protocol, 1).speedKmh;
  const readinessKmh = calculateReadinessSpeedKmh(protocol, targetLevel ?? 1);
  const highKmh = Math.max(readinessKmh, lowKmh + MIN_SPAN_KMH);

  const countIncrements = (speedKmh: number): number =>
    convertSpeedFromKmh(speedKmh, units) / SPEED_INCREMENT;
  const low = Math.floor(countIncrements(lowKmh));
  const high = Math.min(
    Math.ceil(countIncrements(highKmh)),
    Math.floor(getSpeedRange(units).max / SPEED_INCREMENT),
  );
  const spanKmh = convertSpeedToKmh((high - low) * SPEED_INCREMENT, units);
  const speedCount = Math.min(
    Math.max(Math.ceil(spanKmh / MAX_GAP_KMH) + 1, MIN_SUGGESTED_COUNT),
    CALIBRATION_POINT_RANGE.max,
  );
  return Array.from(
    { length: speedCount },
    (_, index) => Math.round(low + ((high - low) * index) / (speedCount - 1)) * SPEED_INCREMENT,
  );
}
